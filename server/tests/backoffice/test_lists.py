import re

import pytest

from tests.factories import (
    build_complex,
    build_line,
    build_project,
    build_source,
    build_stage_fields,
    publish,
)


def list_ids(client, kind, **parameters):
    page = client.get(f"/records/{kind}", params=parameters)
    assert page.status_code == 200
    return re.findall(r'class="item" href="/\w+/\w+/([\w-]+)\?', page.text)


def build_project_with_news(record_id, news_date):
    return build_project(
        id=record_id,
        actual_dates={"planned": {"date": news_date}},
        sources=[build_source(published_at=news_date)],
    )


@pytest.mark.parametrize(
    ("parameters", "matching_fields"),
    [
        ({"q": "공원 한들"}, {"title": "한들 근린공원"}),
        ({"q": "%"}, {"title": "100% 공원"}),
        ({"type": "jobs", "stage": ""}, {"subtype": "factory"}),
        ({"stage": "confirmed"}, build_stage_fields("confirmed")),
        ({"status": "suspended"}, {"lifecycle_status": "suspended"}),
        ({"region": "4100000000"}, {"region_code": "4111100000", "lat": 37.304, "lng": 127.01}),
        ({"work": "unknown_location"}, {"precision": "unknown", "lat": None, "lng": None}),
        ({"work": "passed_target"}, {"target_dates": {"completed": {"date": "2027-01-08"}}}),
    ],
)
def test_filter_lists_only_matching_projects(client, session, parameters, matching_fields):
    publish(session, build_project(id="other"), build_project(id="match", **matching_fields))

    assert list_ids(client, "project", **parameters) == ["match"]


def test_project_has_no_news_after_twelve_whole_months(client, session):
    publish(
        session,
        build_project_with_news("twelve", "2026-01-09"),
        build_project_with_news("eleven", "2026-01-10"),
    )

    assert list_ids(client, "project", work="no_news") == ["twelve"]


def test_list_shows_the_next_target_of_a_project(client, session):
    target = {"date": "2026-12-31", "precision": "year"}
    publish(session, build_project(target_dates={"construction": target}))

    assert "2026년 착공 목표" in client.get("/records/project").text


def test_line_list_has_only_lines(client, session):
    publish(session, build_project(), build_line())

    assert list_ids(client, "line") == ["L-1"]


def test_complexes_without_ratios_can_be_listed(client, session):
    complete = build_complex(id="complete", floor_area_ratio=250, coverage_ratio=20)
    publish(session, complete, build_complex(id="partial", floor_area_ratio=250))

    assert list_ids(client, "complex", lacks_ratios="true") == ["partial"]


@pytest.mark.parametrize("page_number", [2, 99])
def test_last_page_holds_the_remaining_rows(client, session, page_number):
    publish(session, *(build_complex(id=f"A{number:02}") for number in range(52)))

    assert list_ids(client, "complex", page=page_number) == ["A50", "A51"]


@pytest.mark.parametrize(
    "path", ["/records/project/missing", "/records/other", "/drafts?page=0", "/imports/9"]
)
def test_address_of_no_page_is_not_found(client, path):
    assert client.get(path).status_code == 404

from datetime import date

import pytest

from app.core.enums import RecordKind
from tests.api_helpers import (
    GANGNAM_CODE,
    SEOUL_CODE,
    build_project_at,
    build_unlocated_project,
    fetch_ids,
    fetch_json,
    fetch_pages,
)
from tests.factories import build_line, build_project, withdraw

JAMSIL_CELL = "127,37.5,127.125,37.625"
CONFIRMED = {
    "current_stage": "confirmed",
    "actual_dates": {"planned": {"date": "2026-03-05"}, "confirmed": {"date": "2026-09-01"}},
}


def test_list_includes_stages_and_sources(client, publish):
    publish(build_project())

    (project,) = fetch_json(client, "/projects")["items"]

    assert project["stages"][0]["actualDate"] == "2026-03-05"
    assert project["sources"][0]["url"] == "https://example.org/notices/1"


def test_list_omits_cancelled_projects_and_keeps_suspended_ones(client, publish):
    publish(
        build_project(id="cancelled", lifecycle_status="cancelled"),
        build_project(id="suspended", lifecycle_status="suspended"),
    )

    assert fetch_ids(client, "/projects") == ["suspended"]


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({"types": "jobs"}, ["factory"]),
        ({"types": "jobs,housing"}, ["factory", "renewal"]),
        ({"types": ["jobs", "housing"]}, ["factory", "renewal"]),
        ({"subtypes": "park"}, ["park"]),
        ({"stages": "confirmed"}, ["renewal"]),
        ({"grades": "S,A"}, ["factory"]),
        ({"precisions": "unknown"}, ["park"]),
        ({"types": "jobs,housing", "grades": "C"}, ["renewal"]),
    ],
)
def test_list_applies_filters(client, publish, parameters, expected_ids):
    publish(
        build_project(id="factory", subtype="factory", grade_override="A"),
        build_unlocated_project(id="park", subtype="park"),
        build_project(id="renewal", subtype="redevelopment", **CONFIRMED),
    )

    assert fetch_ids(client, "/projects", **parameters) == expected_ids


def test_bbox_includes_its_edge_and_nothing_beyond(client, publish):
    publish(
        build_project_at(37.5, 127.11, id="edge"),
        build_project_at(37.4999999, 127.11, id="outside"),
    )

    assert fetch_ids(client, "/projects", bbox=JAMSIL_CELL) == ["edge"]


def test_bbox_matches_a_line_by_any_station(client, publish):
    publish(build_line())

    assert fetch_ids(client, "/projects", bbox="127.1,37.49,127.12,37.51") == ["L-1"]


def test_bbox_lists_a_line_with_several_stations_once(client, publish):
    publish(build_line())

    assert fetch_ids(client, "/projects", bbox=JAMSIL_CELL) == ["L-1"]


def test_bbox_includes_unknown_locations_of_intersecting_districts(client, publish):
    publish(
        build_unlocated_project(id="songpa"),
        build_unlocated_project(id="haeundae", region_code="2635000000"),
    )

    assert fetch_ids(client, "/projects", bbox=JAMSIL_CELL) == ["songpa"]


def test_bbox_includes_unknown_locations_of_a_city_but_not_of_a_province(client, publish):
    publish(
        build_unlocated_project(id="suwon", region_code="4111000000"),
        build_unlocated_project(id="gyeonggi", region_code="4100000000"),
    )

    assert fetch_ids(client, "/projects", bbox="127,37.25,127.125,37.375") == ["suwon"]


def test_region_code_matches_only_that_district(client, publish):
    publish(build_project(id="songpa"), build_project_at(37.5, 127.05, id="gangnam"))

    assert fetch_ids(client, "/projects", regionCode=GANGNAM_CODE) == ["gangnam"]


def test_province_code_matches_its_districts_and_province_only_projects(client, publish):
    publish(build_project(id="songpa"), build_unlocated_project(id="seoul", region_code=SEOUL_CODE))

    assert fetch_ids(client, "/projects", regionCode=SEOUL_CODE) == ["seoul", "songpa"]


@pytest.mark.usefixtures("page_size_of_two")
@pytest.mark.parametrize(
    "expected_pages", [[["가", "나"], ["다"]], [["가", "나"], ["다", "라"]], [["가", "나"]]]
)
def test_cursor_visits_each_project_once(client, publish, expected_pages):
    publish(*(build_project(id=project_id) for page in expected_pages for project_id in page))

    pages = fetch_pages(client, "/projects", bbox=JAMSIL_CELL)

    assert [[project["id"] for project in page] for page in pages] == expected_pages


def test_detail_includes_address_facts_and_size(client, publish):
    publish(build_project(address="서울특별시 송파구 예시로 1", facts={"floor_area_m2": 6200}))

    project = fetch_json(client, "/projects/P-1")

    assert project["address"] == "서울특별시 송파구 예시로 1"
    assert project["facts"]["floorAreaM2"] == 6200
    assert project["size"] == {"metric": "floor_area_m2", "value": 6200}


def test_detail_lists_procedure_steps_in_order(client, publish):
    steps = [
        {"name": "정비구역 지정", "started_at": date(2020, 1, 2)},
        {"name": "조합설립인가", "started_at": date(2022, 3, 4), "is_current": True},
        {"name": "건축심의"},
    ]
    publish(build_project(subtype="redevelopment", procedure_steps=steps))

    project = fetch_json(client, "/projects/P-1")

    assert [
        (step["name"], step["endedAt"], step["isCurrent"]) for step in project["procedureSteps"]
    ] == [
        ("정비구역 지정", "2022-03-04", False),
        ("조합설립인가", None, True),
        ("건축심의", None, False),
    ]


def test_detail_lists_its_own_history_newest_first(client, publish):
    publish(build_project(), build_project(id="other"))
    publish(build_project(**CONFIRMED))

    changes = fetch_json(client, "/projects/P-1")["changes"]

    assert [(change["kind"], change["at"]) for change in changes] == [
        ("stage", "2027-01-09"),
        ("created", "2026-03-05"),
    ]


def test_detail_of_a_cancelled_project_stays_readable(client, publish):
    publish(build_project(lifecycle_status="cancelled"))

    assert fetch_json(client, "/projects/P-1")["lifecycleStatus"] == "cancelled"


def test_detail_of_a_withdrawn_project_is_404(client, publish, session):
    publish(build_project())
    withdraw(session, RecordKind.PROJECT, "P-1")

    assert client.get("/projects/P-1").status_code == 404

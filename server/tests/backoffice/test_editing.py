import json

import pytest
from sqlmodel import select

from app.publishing.models import DraftRow
from tests.backoffice.browser import (
    edit_project,
    read_field_errors,
    read_form,
    read_text,
    submit_form,
)
from tests.factories import build_complex, build_line, build_project, build_source, publish

DETAILED_PROJECT = build_project(
    subtype="small_block",
    precision="approximate",
    radius_m=300,
    current_stage="confirmed",
    actual_dates={
        "planned": {"date": "2020-01-01", "precision": "upper_bound"},
        "confirmed": {"date": "2025-10-31", "precision": "month"},
    },
    target_dates={"construction": {"date": "2027-06-30", "precision": "quarter"}},
    target_texts={"completed": "착공 후 3년"},
    facts={"site_area_m2": 12345.678, "household_count": 1200},
    aliases=["나루 1, 2구역", "나루연립"],
    procedure_steps=[{"name": "건축심의", "started_at": "2024-05-01", "is_current": True}],
    sources=[build_source(), build_source(title="현황", is_dataset=True)],
)


def get_draft_payload(session):
    return session.exec(select(DraftRow.payload)).one()


@pytest.mark.parametrize("record", [DETAILED_PROJECT, build_line(), build_complex(households=90)])
def test_saving_an_untouched_form_changes_no_value(client, session, record):
    publish(session, record)

    submit_form(client, client.get(f"/edit/{record.record_kind}/{record.id}"))

    assert get_draft_payload(session) == record.model_dump(mode="json")


def test_new_project_is_saved_as_a_draft(client, session):
    values = {
        "id": "P-9",
        "title": "새솔공원",
        "subtype": "park",
        "region_code": "1171000000",
        "precision": "unknown",
        "sources-0-title": "계획 공고",
        "sources-0-issuer": "예시 기관",
        "sources-0-published_at": "2026. 3. 5.",
        "sources-0-url": "https://example.org/1",
    }

    submit_form(client, client.get("/edit/project"), values)

    draft = session.exec(select(DraftRow)).one()
    assert (draft.record_id, draft.base_version, draft.author) == ("P-9", 0, "민지")


def test_new_project_needs_no_typed_code(client):
    assert "id" not in read_field_errors(submit_form(client, client.get("/edit/project")))


def test_empty_form_marks_every_required_field(client):
    page = submit_form(client, client.get("/edit/complex"))

    assert set(read_field_errors(page)) == {"id", "name", "address", "region_code", "lat", "lng"}


def test_new_record_cannot_take_a_published_id(client, session):
    publish(session, build_project())

    page = submit_form(client, client.get("/edit/project/P-1"), action="/edit/project")

    assert read_field_errors(page) == {"id": "이미 쓰고 있는 코드예요."}


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"title": " "}, {"title": "꼭 필요한 항목이에요."}),
        ({"title": "가" * 201}, {"title": "200자까지 쓸 수 있어요."}),
        ({"precision": "approximate"}, {"radius_m": "대략적인 위치에는 반경이 필요해요."}),
        ({"current_stage": "other"}, {"current_stage": "목록에서 골라 주세요."}),
        ({"lng": ""}, {"lng": "좌표를 넣거나 미확인을 골라 주세요."}),
        ({"other_news_at": "2026.2.30"}, {"other_news_at": "달력에 없는 날짜예요."}),
        ({"other_news_at": "20270301"}, {"other_news_at": "아직 오지 않은 날짜예요: 2027.03.01"}),
        (
            {"current_stage": "confirmed", "actual_dates-confirmed": "2025년"},
            {"actual_dates-confirmed": "앞 단계보다 날짜가 빨라요."},
        ),
        (
            {"sources-0-url": "javascript:alert(1)"},
            {"sources-0-url": "http://나 https://로 시작하는 주소여야 해요."},
        ),
    ],
)
def test_invalid_value_gets_a_message_beside_its_field(client, session, changes, expected_errors):
    publish(session, build_project())

    assert read_field_errors(edit_project(client, changes)) == expected_errors


def test_invalid_form_keeps_what_was_typed(client, session):
    publish(session, build_project())
    typed_values = {"title": "고친 이름", "target_dates-completed": "내년쯤"}

    page = edit_project(client, typed_values)

    assert typed_values.items() <= read_form(page).items()


def test_target_is_typed_as_a_period(client, session):
    publish(session, build_project())

    edit_project(client, {"target_dates-completed": "2028 하반기"})

    assert get_draft_payload(session)["target_dates"] == {
        "completed": {"date": "2028-12-31", "precision": "half"}
    }


def test_reached_stage_without_a_date_gets_an_upper_bound(client, session):
    publish(session, build_project())

    edit_project(client, {"current_stage": "confirmed"})

    actual_dates = get_draft_payload(session)["actual_dates"]
    assert actual_dates["confirmed"] == {"date": "2026-03-05", "precision": "upper_bound"}


@pytest.mark.parametrize(
    ("command", "expected_titles"),
    [
        ("add sources", ["가", "나", ""]),
        ("remove sources-0", ["나"]),
        ("move-up sources-1", ["나", "가"]),
    ],
)
def test_row_command_edits_the_form(client, session, command, expected_titles):
    publish(session, build_project(sources=[build_source(title="가"), build_source(title="나")]))

    values = read_form(edit_project(client, {"command": command}))

    assert [values[name] for name in sorted(values) if name.endswith("-title")] == expected_titles


def test_template_fills_the_steps_of_the_subtype(client, session):
    publish(session, build_project(subtype="remodeling"))

    page = edit_project(client, {"command": "template"})

    assert read_form(page)["procedure_steps-3-name"] == "리모델링 허가"


def test_geocoding_a_dong_fills_an_approximate_location(client, session):
    publish(session, build_project())

    values = read_form(
        edit_project(client, {"command": "geocode", "address": "서울 강남구 역삼동"})
    )

    assert (values["region_code"], values["precision"]) == ("1168000000", "approximate")


def test_address_without_a_region_is_geocoded_in_the_selected_one(client, session):
    publish(session, build_project())

    values = read_form(edit_project(client, {"command": "geocode", "address": "문정동"}))

    assert (values["address"], values["precision"]) == ("서울 송파구 문정동", "approximate")


def test_failed_geocoding_says_so(client, session):
    publish(session, build_project())

    page = edit_project(client, {"command": "geocode", "address": "어딘가"})

    assert "지점을 찾지 못했어요" in read_text(page)


@pytest.mark.parametrize("address", ["어딘가", "", "예시\x00로 1"])
def test_failed_geocoding_keeps_the_coordinates(client, session, address):
    publish(session, build_project())

    page = edit_project(client, {"command": "geocode", "address": address})

    assert read_form(page)["lat"] == "37.505"


def test_section_accepts_a_geojson_feature_collection(client, session):
    publish(session, build_line())
    geometry = {"type": "LineString", "coordinates": [[127.05, 37.5, 12], [127.1, 37.51, 15]]}
    feature = {"type": "Feature", "geometry": geometry, "properties": {}}
    text = json.dumps({"type": "FeatureCollection", "features": [feature]})

    submit_form(client, client.get("/edit/line/L-1"), {"sections-0-coordinates": text})

    assert get_draft_payload(session)["sections"][0]["coordinates"] == [
        [127.05, 37.5],
        [127.1, 37.51],
    ]


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("선", "GeoJSON 선이어야"),
        ('{"type": "Point", "coordinates": [127, 37.5]}', "이어진 선"),
        ('{"type": "LineString", "coordinates": [[127, 37.5]]}', "점이 둘 이상"),
        ('{"type": "LineString", "coordinates": [[37.5, 127], [37.6, 127]]}', "국내 좌표"),
    ],
)
def test_section_refuses_what_is_not_a_line_in_korea(client, session, text, expected_words):
    publish(session, build_line())

    page = submit_form(client, client.get("/edit/line/L-1"), {"sections-0-coordinates": text})

    assert expected_words in read_field_errors(page)["sections-0-coordinates"]

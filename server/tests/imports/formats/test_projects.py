import pytest

from tests.imports.files import PROJECT_ROW, format_dates, get_only_record, import_rows

NO_COORDINATES = {"위도": "", "경도": ""}


def import_project(session, cells):
    import_rows(session, "projects", PROJECT_ROW | cells)
    return get_only_record(session)


def test_a_stage_without_a_date_gets_the_next_date_as_its_upper_bound(session):
    project = import_project(session, {"현재단계": "공사중"})

    assert format_dates(project.actual_dates) == {
        "planned": "2025-04-10 upper_bound",
        "confirmed": "2025-04-10 day",
        "construction": "2026-03-05 upper_bound",
    }


@pytest.mark.parametrize("text", ["2024-01-01", "2027-06-01", "2026-13-01"])
def test_the_stated_stage_overrides_a_contradicting_date(session, text):
    row = PROJECT_ROW | {"현재단계": "공사 중", "착공일": text}

    [result] = import_rows(session, "projects", row)

    assert get_only_record(session).actual_dates["construction"].precision == "upper_bound"
    assert result.warnings[0].startswith(f"착공일 ‘{text}’")


def test_a_target_that_is_not_a_date_is_kept_as_text(session):
    project = import_project(session, {"착공목표": "보상 완료 후"})

    assert project.target_texts == {"construction": "보상 완료 후"}


def test_a_row_without_coordinates_is_geocoded_on_address_points(session):
    import_rows(
        session,
        "address-points",
        {"주소": "서울 송파구 잠실동 900", "위도": "37.511", "경도": "127.081"},
    )

    project = import_project(session, NO_COORDINATES)

    assert (project.precision, project.lat, project.lng) == ("exact", 37.511, 127.081)


def test_a_dong_match_stays_approximate_although_the_row_claims_more(session):
    assert (
        import_project(session, NO_COORDINATES | {"위치정확도": "정확"}).precision == "approximate"
    )


def test_a_stated_radius_makes_the_location_approximate(session):
    project = import_project(session, {"반경": "1,500m"})

    assert (project.precision, project.radius_m) == ("approximate", 1500)


def test_an_unknown_location_has_a_district_and_no_coordinates(session):
    project = import_project(session, {"위치정확도": "미확인"})

    assert (project.region_code, project.lat) == ("1171000000", None)


@pytest.mark.parametrize(
    ("cells", "column"),
    [
        ({"위도": "35.1", "경도": "129.0"}, "주소"),
        (NO_COORDINATES | {"주소": "어딘가"}, "주소"),
        ({"출처URL": "javascript:alert(1)"}, "출처URL"),
        ({"출처일자": "2027-01-10"}, "출처일자"),
        ({"사업코드": "P/1"}, "사업코드"),
    ],
)
def test_an_invalid_required_value_rejects_the_row(session, cells, column):
    [result] = import_rows(session, "projects", PROJECT_ROW | cells)

    assert (result.outcome, result.column_name) == ("rejected", column)


@pytest.mark.parametrize(
    ("subtype", "unit", "metric"),
    [
        ("공원", "㎡", "site_area_m2"),
        ("학교", "m2", "floor_area_m2"),
        ("병원", "병상", "bed_count"),
    ],
)
def test_the_size_is_the_metric_of_its_subtype_and_unit(session, subtype, unit, metric):
    project = import_project(session, {"세부유형": subtype, "규모": "1,200", "규모단위": unit})

    assert project.facts.model_dump(exclude_none=True) == {metric: 1200}


def test_a_source_that_lists_many_projects_is_a_dataset(session):
    project = import_project(session, {"출처제목": "공공건축 사업 현황"})

    assert project.sources[0].is_dataset


def test_an_html_entity_in_a_source_title_is_decoded(session):
    project = import_project(session, {"출처제목": "나루&middot;솔빛 고시"})

    assert project.sources[0].title == "나루·솔빛 고시"

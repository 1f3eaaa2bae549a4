"""The three formats that describe complexes, alone and together."""

import pytest

from app.imports.errors import ImportFileError
from tests.factories import build_source
from tests.imports.files import COMPLEX_ROW, correct_only_record, get_only_record, import_rows

APARTMENT_ROW = {
    "k-아파트코드": "A00000001",
    "k-아파트명": "옛나루마을",
    "kapt도로명주소": "서울특별시 송파구 예시로 99",
    "k-전체세대수": "1100",
    "k-수정일자": "2024-07-14 15:02:23.0",
    "좌표X": "127.081",
    "좌표Y": "37.511",
}
REGISTER_ROW = {
    "대지위치": "서울특별시 송파구 잠실동 900번지",
    "도로명대지위치": "서울특별시 송파구 예시로 99 (잠실동)",
    "건폐율(%)": "20.23",
    "용적률(%)": "223.2",
    "주용도코드명": "공동주택",
    "세대수(세대)": "1200",
    "생성일자": "20260204",
}


def test_a_zero_ratio_is_missing(session):
    import_rows(session, "complexes", COMPLEX_ROW | {"용적률": "276%", "건폐율": "0"})

    record = get_only_record(session)
    assert (record.floor_area_ratio, record.coverage_ratio) == (276, None)


def test_a_complex_without_an_exact_location_is_rejected(session):
    row = COMPLEX_ROW | {"주소": "서울 송파구 잠실동", "위도": "", "경도": ""}

    [result] = import_rows(session, "complexes", row)

    assert (result.outcome, result.column_name) == ("rejected", "주소")


def test_the_x_coordinate_of_seoul_apartments_is_the_longitude(session):
    import_rows(session, "seoul-apartments", APARTMENT_ROW)

    record = get_only_record(session)
    assert (record.lat, record.lng) == (37.511, 127.081)


def test_an_older_file_of_another_format_only_fills_missing_values(session):
    import_rows(session, "complexes", COMPLEX_ROW | {"세대수": ""})

    import_rows(session, "seoul-apartments", APARTMENT_ROW)

    record = get_only_record(session)
    assert (record.name, record.households) == ("나루마을", 1100)


def test_the_register_adds_ratios_to_the_complex_at_its_address(session):
    import_rows(session, "complexes", COMPLEX_ROW)

    import_rows(session, "building-register", REGISTER_ROW)

    record = get_only_record(session)
    assert (record.floor_area_ratio, record.coverage_ratio) == (223.2, 20.2)


def test_of_two_register_rows_the_one_of_the_same_size_applies(session):
    import_rows(session, "complexes", COMPLEX_ROW)
    annex_row = REGISTER_ROW | {"세대수(세대)": "90", "용적률(%)": "15"}

    import_rows(session, "building-register", annex_row, REGISTER_ROW)

    assert get_only_record(session).floor_area_ratio == 223.2


@pytest.mark.parametrize(
    "cells",
    [
        {"도로명대지위치": "서울특별시 송파구 예시로 9-9"},
        {"주용도코드명": "제1종근린생활시설", "세대수(세대)": "0"},
        {"건폐율(%)": "0", "용적률(%)": "0"},
    ],
)
def test_a_register_row_without_ratios_of_a_complex_is_skipped(session, cells):
    import_rows(session, "complexes", COMPLEX_ROW)

    [result] = import_rows(session, "building-register", REGISTER_ROW | cells)

    assert result.outcome == "skipped"


def test_reimporting_complexes_keeps_the_ratios_of_the_register(session):
    import_rows(session, "complexes", COMPLEX_ROW)
    import_rows(session, "building-register", REGISTER_ROW)

    [result] = import_rows(session, "complexes", COMPLEX_ROW)

    assert result.outcome == "unchanged"


def test_a_correction_is_kept_after_the_register_is_imported(session):
    import_rows(session, "complexes", COMPLEX_ROW)
    correct_only_record(session, name="나루마을 1단지")
    import_rows(session, "building-register", REGISTER_ROW)

    import_rows(session, "complexes", COMPLEX_ROW | {"단지명": "나루"})

    assert get_only_record(session).name == "나루마을 1단지"


def test_a_register_row_with_only_unreadable_ratios_is_rejected(session):
    import_rows(session, "complexes", COMPLEX_ROW)
    row = REGISTER_ROW | {"건폐율(%)": "20,23", "용적률(%)": "223,2"}

    [result] = import_rows(session, "building-register", row)

    assert (result.outcome, result.column_name) == ("rejected", "용적률(%)")


def test_a_register_without_a_readable_date_is_refused_with_the_name_of_the_column(session):
    with pytest.raises(ImportFileError, match="생성일자"):
        import_rows(session, "building-register", REGISTER_ROW | {"생성일자": "04/02/2026"})


def test_a_complex_that_only_an_older_file_lists_is_held_for_review(session):
    import_rows(session, "complexes", COMPLEX_ROW | {"단지코드": "A2", "사용승인일": "2026-06-30"})

    [result] = import_rows(session, "seoul-apartments", APARTMENT_ROW)

    assert "철거" in result.reason
    assert get_only_record(session).id == "A2"


def import_edition(session, cells, source_date=None):
    source = build_source(published_at=source_date) if source_date else None
    [result] = import_rows(session, "complexes", COMPLEX_ROW | cells, source=source)
    return result


def test_an_undated_file_fills_an_empty_value(session):
    import_edition(session, {}, "2026-06-01")

    import_edition(session, {"용적률": "276"})

    assert get_only_record(session).floor_area_ratio == 276


@pytest.mark.parametrize("households", ["900", ""])
@pytest.mark.parametrize(
    ("first_date", "second_date"), [(None, None), ("2026-06-01", None), (None, "2026-06-01")]
)
def test_a_replaced_value_is_held_for_review_if_the_order_of_the_files_is_unknown(
    session, first_date, second_date, households
):
    import_edition(session, {}, first_date)

    result = import_edition(session, {"세대수": households}, second_date)

    assert result.reason.startswith("세대수: 출처 일자 없이")
    assert get_only_record(session).households == 1200


def test_an_undated_file_does_not_replace_the_value_of_another_format(session):
    import_edition(session, {})
    import_rows(session, "building-register", REGISTER_ROW)

    import_edition(session, {"용적률": "199"})

    assert get_only_record(session).floor_area_ratio == 223.2


def test_a_file_dated_on_the_day_of_an_undated_import_replaces_its_values(session):
    import_edition(session, {})

    import_edition(session, {"세대수": "900"}, "2027-01-09")

    assert get_only_record(session).households == 900


@pytest.mark.parametrize(
    ("source_date", "expected_households"), [("2026-12-01", 900), ("2025-12-01", 1200)]
)
def test_a_held_file_applies_once_it_is_dated_after_the_published_one(
    session, source_date, expected_households
):
    import_edition(session, {}, "2026-06-01")
    import_edition(session, {"세대수": "900"})

    import_edition(session, {"세대수": "900"}, source_date)

    assert get_only_record(session).households == expected_households

import pytest

from app.core.enums import Subtype
from app.imports.errors import CellError
from app.imports.infrastructure.sizes import parse_sizes


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("ㆍ부지 4,225.5㎡", 4225.5),
        ("ㆍ부지면적: 35천㎡", 35_000),
        ("ㆍ사업면적 1.5ha", 15_000),
        ("ㆍ부지 9,000㎡ - 청사부지 2,000㎡", 9_000),
        ("ㆍ부지 0㎡", None),
        ("ㆍ부지 300평", None),
    ],
)
def test_site_area_is_the_first_labeled_area_in_square_meters(description, expected):
    assert parse_sizes(description, Subtype.PARK).site_area_m2 == expected


def test_footprint_is_not_a_floor_area():
    assert parse_sizes("ㆍ건축면적 1,200㎡", Subtype.PUBLIC_OFFICE).floor_area_m2 is None


def test_floor_area_ignores_a_footnote():
    description = "ㆍ부지 900㎡ ※ 기존 연면적 1,000㎡ ㆍ연면적 2,500㎡"

    assert parse_sizes(description, Subtype.CULTURAL_FACILITY).floor_area_m2 == 2_500


def test_a_park_has_no_floor_area():
    assert parse_sizes("ㆍ부지 90,000㎡ ㆍ연면적 300㎡", Subtype.PARK).floor_area_m2 is None


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("(지상 9층 450병상)", 450),
        ("- 병상 120개, 응급실", 120),
        ("- 병상 700병상 (일반 500병상, 특화 200병상)", 700),
        ("- 일반 150병상, 재활·격리 각 20병상", None),
    ],
)
def test_bed_count_is_a_stated_total(description, expected):
    assert parse_sizes(description, Subtype.HOSPITAL).bed_count == expected


def test_a_school_has_a_class_count():
    assert parse_sizes("ㆍ37학급(특수 1학급 포함)", Subtype.SCHOOL).class_count == 37


def test_a_misplaced_thousands_separator_is_an_error():
    with pytest.raises(CellError):
        parse_sizes("ㆍ부지 10,00㎡", Subtype.PARK)

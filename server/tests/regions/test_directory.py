import unicodedata
from collections import Counter

import pytest

from app.regions.directory import get_region_directory


def test_has_the_regions_of_july_2026():
    levels = Counter(region.level for region in get_region_directory().regions)

    assert levels == {"province": 16, "city": 13, "district": 256}


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("1171000000", "서울 송파구"),
        ("4111100000", "경기 수원시 장안구"),
        ("4159700000", "경기 화성시 동탄구"),
        ("1287000000", "전남광주 신안군"),
        ("3611000000", "세종시"),
    ],
)
def test_label_names_the_province(code, expected):
    assert get_region_directory().get_label(code) == expected


def test_abolished_code_has_no_region():
    assert get_region_directory().get_region("2826000000") is None


def test_lists_ancestors_nearest_first():
    assert get_region_directory().list_ancestor_codes("4111100000") == ["4111000000", "4100000000"]


def test_parent_is_not_inferred_from_the_digits_of_a_code():
    # 증평군 43745 shares its first four digits with 영동군 43740.
    assert get_region_directory().list_ancestor_codes("4374500000") == ["4300000000"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("서울특별시 송파구", "1171000000"),
        ("서울시송파구", "1171000000"),
        ("서울 송파", "1171000000"),
        (unicodedata.normalize("NFD", "송파구"), "1171000000"),
        ("경기", "4100000000"),
        ("경기 수원시", "4111000000"),
        ("경기도 화성병점구", "4159500000"),
        ("세종특별자치시", "3611000000"),
        ("강원도 고성군", "5182000000"),
        ("전라북도 군산시", "5213000000"),
        ("전라남도 순천시", "1215000000"),
        ("광주광역시 서구", "1224000000"),
        ("광주시 북구", "1230000000"),
        ("광주시", "4161000000"),
        ("경북 군위군", "2772000000"),
        ("인천 동구", "2812500000"),
        ("인천 서구", "2800000000"),
    ],
)
def test_resolves_current_short_and_former_names(text, expected):
    assert get_region_directory().resolve_region_code(text) == expected


@pytest.mark.parametrize("text", ["", "중구", "고성군", "광주", "세종대로 1", "없는시"])
def test_does_not_resolve_unknown_or_ambiguous_text(text):
    assert get_region_directory().resolve_region_code(text) is None

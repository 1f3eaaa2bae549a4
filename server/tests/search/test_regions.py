import pytest


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("송파", ["서울 송파구"]),
        ("송ㅍ", ["서울 송파구"]),
        ("ㅇㄷㅍ", ["서울 영등포구"]),
        ("서울시", ["서울특별시"]),
        ("강원도", ["강원특별자치도"]),
        ("전라북도", ["전북특별자치도"]),
        ("전라남도", ["전남광주통합특별시"]),
        ("광주", ["전남광주통합특별시", "경기 광주시"]),
        ("광주광역시 서구", ["전남광주 서구"]),
        ("인천 서구", ["인천 서해구", "인천 검단구"]),
        ("강서구 부산", ["부산 강서구"]),
        ("수원장안구", ["경기 수원시 장안구"]),
        ("고성군", ["경남 고성군", "강원 고성군"]),
        ("thdvkrn", ["서울 송파구"]),
    ],
)
def test_finds_regions_by_current_short_and_former_names(search, text, expected_labels):
    assert [region.label for region in search(text).regions] == expected_labels

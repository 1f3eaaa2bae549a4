import pytest

from tests.addresses.factories import store_points

POINTS = [
    ("서울특별시 송파구 예시로 12-3", 37.511, 127.084),
    ("서울특별시 송파구 예시로35길", 37.512, 127.085),
    ("서울특별시 강남구 예시로 700", 37.5, 127.04),
    ("서울특별시 송파구 잠실동 901", 37.513, 127.086),
]


@pytest.fixture(autouse=True)
def store_default_points(session):
    store_points(session, *POINTS)


def list_addresses(results):
    return [(result.region_label, result.label, result.precision) for result in results.addresses]


@pytest.mark.parametrize(
    "text",
    ["예시로 12-3", "송파구예시로12-3", "예시로 12-3 송파구", "서울 예시로 12-3, 101동 202호"],
)
def test_finds_building_by_road_address(search, text):
    assert list_addresses(search(text)) == [("서울 송파구", "예시로 12-3", "exact")]


def test_finds_lot(search):
    assert list_addresses(search("잠실동901번지")) == [("서울 송파구", "잠실동 901", "exact")]


def test_unknown_building_number_gives_the_road(search):
    assert list_addresses(search("송파구 예시로 123")) == [("서울 송파구", "예시로", "approximate")]


def test_unknown_lot_number_gives_the_dong(search):
    assert list_addresses(search("잠실동 90-1")) == [("서울 송파구", "잠실동", "approximate")]


def test_half_typed_road_lists_each_district_and_branch(search):
    assert list_addresses(search("예실")) == [
        ("서울 강남구", "예시로", "approximate"),
        ("서울 송파구", "예시로", "approximate"),
        ("서울 송파구", "예시로35길", "approximate"),
    ]


def test_number_after_a_road_also_suggests_the_branch_road(search):
    assert ("서울 송파구", "예시로35길", "approximate") in list_addresses(search("예시로 35"))


@pytest.mark.parametrize("text", ["압구정동", "압구저", "강남 압구정", "압구정1동"])
def test_finds_bundled_dong(search, text):
    assert list_addresses(search(text)) == [("서울 강남구", "압구정동", "approximate")]


def test_lists_dongs_of_the_same_name_with_their_districts(search):
    assert list_addresses(search("서울 신사동")) == [
        ("서울 은평구", "신사동", "approximate"),
        ("서울 강남구", "신사동", "approximate"),
    ]


def test_complete_road_name_outranks_six_dongs_that_start_with_it(session, search):
    store_points(session, ("서울특별시 중구 을지로", 37.566, 126.99))

    assert list_addresses(search("을지로"))[0] == ("서울 중구", "을지로", "approximate")

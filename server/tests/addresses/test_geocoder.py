import pytest

from app.addresses.errors import OutsideRegionError
from app.addresses.geocoder import (
    GeocodeResult,
    geocode_address,
    geocode_addresses,
    resolve_district_code,
)
from tests.addresses.factories import store_points
from tests.factories import SONGPA_CODE

# 잠실동 covers about 5.3 km², the area of a circle with a radius of 1.3 km.
JAMSIL_RADIUS_M = pytest.approx(1_300, abs=100)


@pytest.mark.parametrize("address", ["서울 송파구 예시로 12-3", "서울 송파구 잠실동 12-3"])
def test_building_or_lot_match_is_exact(session, address):
    store_points(session, (address, 37.51, 127.08))

    assert geocode_address(session, address) == GeocodeResult(SONGPA_CODE, "exact", 37.51, 127.08)


@pytest.mark.parametrize("lot", ["가온리 123", "가온리 12", "가온리 산12-3", "솔빛리 12-3", "12-3"])
def test_similar_lot_is_not_an_exact_match(session, lot):
    store_points(session, ("화성시 남양읍 가온리 12-3", 37.2, 126.82))

    assert geocode_address(session, f"화성시 남양읍 {lot}").precision == "approximate"


def test_each_address_of_a_batch_gets_its_own_point(session):
    store_points(session, ("송파구 예시로 1", 37.51, 127.08), ("송파구 예시로 2", 37.512, 127.08))
    addresses = ["송파구 예시로 2", "송파구", "송파구 예시로 1"]

    results = geocode_addresses(session, addresses)

    assert [results[address].lat for address in addresses] == [37.512, None, 37.51]


def test_mountain_lot_is_distinguished_from_the_plain_lot(session):
    store_points(
        session, ("송파구 잠실동 12", 37.51, 127.08), ("송파구 잠실동 산12", 37.512, 127.08)
    )

    assert geocode_address(session, "송파구 잠실동 산 12").lat == 37.512


def test_lot_of_an_administrative_dong_is_approximate(session):
    store_points(session, ("송파구 잠실동 12", 37.51, 127.08))

    result = geocode_address(session, "송파구 잠실4동 12")

    assert (result.precision, result.radius_m) == ("approximate", JAMSIL_RADIUS_M)


def test_road_match_has_the_radius_of_its_dong(session):
    store_points(session, ("송파구 예시로", 37.51, 127.08))

    result = geocode_address(session, "송파구 예시로 500")

    assert result == GeocodeResult(SONGPA_CODE, "approximate", 37.51, 127.08, JAMSIL_RADIUS_M)


def test_road_match_prefers_a_building_with_a_close_number(session):
    store_points(session, ("송파구 예시로", 37.49, 127.13), ("송파구 예시로 20", 37.51, 127.08))

    result = geocode_address(session, "송파구 예시로 4")

    assert (result.precision, result.lat) == ("approximate", 37.51)


def test_stated_dong_overrides_a_road_point_in_another_dong(session):
    store_points(session, ("송파구 예시로", 37.49, 127.13))

    result = geocode_address(session, "송파구 예시로 4 (잠실동)")

    assert result.lng == pytest.approx(127.083, abs=0.005)


@pytest.mark.parametrize(
    ("address", "expected_code"),
    [("경기도 안양시 호계동 12", "4117300000"), ("인천 서구 오류동 12", "2829000000")],
)
def test_dong_decides_the_district(session, address, expected_code):
    assert geocode_address(session, address).region_code == expected_code


@pytest.mark.parametrize(
    ("address", "expected_code"),
    [
        pytest.param("서울 송파구 일원", SONGPA_CODE, id="district only"),
        pytest.param("경기도 수원시 예시로 1", "4111000000", id="unknown road"),
        pytest.param("강원 홍천군 내면", "5172000000", id="radius over 8 km"),
        pytest.param("서울 중구 무학동", "1114000000", id="dong without geometry"),
    ],
)
def test_location_is_unknown(session, address, expected_code):
    assert geocode_address(session, address) == GeocodeResult(expected_code, "unknown")


def test_lot_in_an_ambiguous_dong_is_unknown(session):
    store_points(session, ("서울 강남구 신사동 12", 37.523, 127.025))

    assert geocode_address(session, "서울 신사동 12") == GeocodeResult("1100000000", "unknown")


@pytest.mark.parametrize("address", ["", "예시로 12", "중구 일원"])
def test_address_without_a_recognized_region_has_no_result(session, address):
    assert geocode_address(session, address) is None


@pytest.mark.parametrize(
    ("address", "lat", "lng", "expected"),
    [
        pytest.param("인천 서구 예시로 1", 37.6, 126.66, "2829000000", id="north of a split"),
        pytest.param("인천 서구 예시로 1", 37.53, 126.65, "2827500000", id="south of a split"),
        pytest.param("서울 강남구 예시로 1", 37.51, 127.075, "1168000000", id="within 1 km"),
        pytest.param("예시로 1", 37.51, 127.075, SONGPA_CODE, id="no stated region"),
    ],
)
def test_resolves_district_of_an_address_with_coordinates(address, lat, lng, expected):
    assert resolve_district_code(address, lat, lng) == expected


def test_rejects_coordinates_over_one_kilometer_outside_the_district():
    with pytest.raises(OutsideRegionError, match="outside 서울 강남구"):
        resolve_district_code("서울 강남구 예시로 1", 37.515, 127.11)


def test_rejects_coordinates_on_the_open_sea():
    with pytest.raises(OutsideRegionError, match="outside every district"):
        resolve_district_code("예시로 1", 36.0, 124.8)

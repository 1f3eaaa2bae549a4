import pytest

from app.addresses.errors import IncompleteAddressError, OutsideRegionError
from app.addresses.geocoder import geocode_address
from app.addresses.points import build_address_point
from tests.addresses.factories import store_points


def test_reports_the_outcome_of_each_point_in_order(session):
    store_points(session, ("송파구 예시로 1", 37.51, 127.08), ("송파구 예시로 2", 37.51, 127.08))

    outcomes = store_points(
        session,
        ("송파구 예시로 3", 37.51, 127.08),
        ("송파구 예시로 2", 37.512, 127.08),
        ("서울특별시 송파구 예시로1", 37.51, 127.08),
        ("송파구 예시로 3", 37.513, 127.08),
    )

    assert outcomes == ["created", "updated", "unchanged", "merged"]


def test_update_moves_the_point(session):
    store_points(session, ("송파구 예시로 1", 37.51, 127.08))

    store_points(session, ("송파구 예시로 1", 37.512, 127.08))

    assert geocode_address(session, "송파구 예시로 1").lat == 37.512


def test_imported_road_point_replaces_the_one_inferred_from_a_building(session):
    store_points(session, ("송파구 예시로 1", 37.51, 127.08))

    store_points(session, ("송파구 예시로", 37.512, 127.08))

    assert geocode_address(session, "송파구 예시로").lat == 37.512


def test_building_does_not_move_an_imported_road_point(session):
    store_points(session, ("송파구 예시로", 37.512, 127.08))

    store_points(session, ("송파구 예시로 1", 37.51, 127.08))

    assert geocode_address(session, "송파구 예시로").lat == 37.512


@pytest.mark.parametrize("address", ["", "송파구", "송파구 잠실동", "송파구 예시로 BL-3"])
def test_rejects_address_that_is_not_a_road_building_or_lot(address):
    with pytest.raises(IncompleteAddressError):
        build_address_point(address, 37.51, 127.08)


def test_rejects_point_outside_its_district():
    with pytest.raises(OutsideRegionError):
        build_address_point("종로구 예시로 1", 37.51, 127.08)

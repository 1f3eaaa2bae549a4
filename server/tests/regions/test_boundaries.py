import pytest

from app.regions.boundaries import get_boundary_index


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(37.5133, 127.1001, "1171000000", id="Jamsil station"),
        pytest.param(37.2003, 127.0957, "4159700000", id="Dongtan station"),
        pytest.param(37.4602, 126.4407, "2815500000", id="Incheon airport"),
        pytest.param(37.2394, 131.8695, "4794000000", id="east islet of Dokdo"),
        pytest.param(35.152, 129.165, "2635000000", id="off Haeundae beach"),
        pytest.param(36.0, 124.8, None, id="open sea"),
    ],
)
def test_finds_district_at_point(lat, lng, expected):
    assert get_boundary_index().find_district_code(lat, lng) == expected


def test_finds_dong_at_point():
    assert get_boundary_index().find_dong(37.526, 126.922).name == "여의도동"


@pytest.mark.parametrize("region_code", ["4159700000", "4159000000", "4100000000"])
def test_distance_is_zero_inside_a_region_of_any_level(region_code):
    assert get_boundary_index().calculate_distance_outside_m(region_code, 37.2003, 127.0957) == 0


def test_distance_outside_is_measured_to_the_nearest_border():
    # Seoul's northernmost point is at 37.701°N, and 0.1° of latitude is 11.1 km.
    distance_m = get_boundary_index().calculate_distance_outside_m("1100000000", 37.801, 127.02)

    assert distance_m == pytest.approx(11_100, abs=200)

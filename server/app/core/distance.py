"""Great-circle distance, identical to the app's `calculateDistanceMeters`."""

from collections.abc import Iterable
from itertools import pairwise
from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_008.8


def calculate_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(1.0, haversine)))


def calculate_path_length_m(positions: Iterable[tuple[float, float]]) -> float:
    """Each position is (lng, lat), as in GeoJSON."""
    return sum(
        calculate_distance_m(from_lat, from_lng, to_lat, to_lng)
        for (from_lng, from_lat), (to_lng, to_lat) in pairwise(positions)
    )

"""Bounding boxes and the PostGIS expressions that filter by position."""

from dataclasses import dataclass
from math import asin, cos, degrees, radians, sin
from typing import Any

from sqlalchemy import ColumnElement, Float, and_, func

from app.core.distance import EARTH_RADIUS_M

SRID = 4326


@dataclass(frozen=True)
class BoundingBox:
    west: float
    south: float
    east: float
    north: float


def calculate_circle_bbox(lat: float, lng: float, radius_m: float) -> BoundingBox:
    angle = radius_m / EARTH_RADIUS_M
    lat_delta = degrees(angle)
    lng_delta = degrees(asin(sin(angle) / cos(radians(lat))))
    return BoundingBox(lng - lng_delta, lat - lat_delta, lng + lng_delta, lat + lat_delta)


def build_envelope(bbox: BoundingBox) -> ColumnElement[Any]:
    return func.ST_MakeEnvelope(bbox.west, bbox.south, bbox.east, bbox.north, SRID)


def build_point_filter(table: Any, bbox: BoundingBox) -> ColumnElement[bool]:
    """Match the rows in `bbox`, edges included. `table` has `point`, `lat` and `lng` columns."""
    # && uses the index but compares single-precision boxes; the ranges make the match exact.
    return and_(
        table.point.intersects(build_envelope(bbox)),
        table.lng.between(bbox.west, bbox.east),
        table.lat.between(bbox.south, bbox.north),
    )


def build_distance_m(point: Any, lat: float, lng: float) -> ColumnElement[float]:
    """Build the SQL equivalent of `calculate_distance_m` for the geometry `point`."""
    return func.ST_DistanceSphere(point, func.ST_Point(lng, lat, SRID), EARTH_RADIUS_M, type_=Float)

"""Bounding boxes and the PostGIS expressions that filter by position."""

from dataclasses import dataclass
from math import asin, cos, degrees, radians, sin
from typing import Any

from sqlalchemy import ColumnElement, Float, and_, bindparam, func

from app.core.distance import EARTH_RADIUS_M

SRID = 4326


@dataclass(frozen=True)
class BoundingBox:
    west: float
    south: float
    east: float
    north: float


class BboxPlaceholder:
    """The edges as bind parameters, for a statement that is built once and run with many boxes."""

    west = bindparam("west", type_=Float)
    south = bindparam("south", type_=Float)
    east = bindparam("east", type_=Float)
    north = bindparam("north", type_=Float)


BBOX = BboxPlaceholder()


def calculate_circle_bbox(lat: float, lng: float, radius_m: float) -> BoundingBox:
    angle = radius_m / EARTH_RADIUS_M
    lat_delta = degrees(angle)
    lng_delta = degrees(asin(sin(angle) / cos(radians(lat))))
    return BoundingBox(lng - lng_delta, lat - lat_delta, lng + lng_delta, lat + lat_delta)


def build_envelope(bbox: BoundingBox | BboxPlaceholder) -> ColumnElement[Any]:
    return func.ST_MakeEnvelope(bbox.west, bbox.south, bbox.east, bbox.north, SRID)


def build_point_filter(table: Any, bbox: BoundingBox | BboxPlaceholder) -> ColumnElement[bool]:
    """Match the rows in `bbox`, edges included. `table` has `point`, `lat` and `lng` columns."""
    # && uses the index but compares single-precision boxes; the ranges make the match exact.
    return and_(
        table.point.intersects(build_envelope(bbox)),
        table.lng.between(bbox.west, bbox.east),
        table.lat.between(bbox.south, bbox.north),
    )


def build_distance_m(from_point: Any, to_point: Any) -> ColumnElement[float]:
    """Build the SQL equivalent of `calculate_distance_m` for two geometries."""
    return func.ST_DistanceSphere(from_point, to_point, EARTH_RADIUS_M, type_=Float)

"""The base layer of the location editor: boundaries, their names and complexes, in pixels."""

from collections.abc import Iterable, Iterator
from dataclasses import astuple, dataclass, replace
from math import cos, radians
from typing import Literal, NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry
from sqlmodel import Session, col, select

from app.complexes.models import ComplexRow
from app.core.spatial import BoundingBox, build_point_filter
from app.regions.boundaries import PolygonLayer, get_boundary_index
from app.regions.directory import get_region_directory
from app.regions.dongs import list_dongs

# The coarsest scales, in degrees of latitude per pixel, at which each layer is drawn.
MAX_DONG_SCALE = 0.0005
MAX_COMPLEX_SCALE = 0.00008
MAX_COMPLEX_COUNT = 200
LABEL_CHARACTER_WIDTH = 12
LABEL_ROW_HEIGHT = 34
MAINLAND_BOUNDS = [[126, 34.3], [129.6, 38.4]]


class MapLabel(NamedTuple):
    kind: Literal["region", "complex"]
    text: str
    x: float
    y: float

    def fits_in(self, viewport: "Viewport") -> bool:
        margin_x, margin_y = len(self.text) * LABEL_CHARACTER_WIDTH / 2, LABEL_ROW_HEIGHT * 0.75
        return (
            margin_x <= self.x <= viewport.width - margin_x
            and margin_y <= self.y <= viewport.height - margin_y
        )

    def overlaps(self, other: "MapLabel") -> bool:
        min_distance = (len(self.text) + len(other.text) + 2) * LABEL_CHARACTER_WIDTH / 2
        return abs(self.x - other.x) < min_distance and abs(self.y - other.y) < LABEL_ROW_HEIGHT


@dataclass(frozen=True)
class Viewport:
    """An equirectangular view. static/scripts/mapView.js uses the same projection."""

    lat: float
    lng: float
    # Degrees of latitude per pixel.
    scale: float
    width: int
    height: int

    @property
    def lng_scale(self) -> float:
        return self.scale / cos(radians(self.lat))

    @property
    def bbox(self) -> BoundingBox:
        lng_extent, lat_extent = self.width / 2 * self.lng_scale, self.height / 2 * self.scale
        return BoundingBox(
            self.lng - lng_extent,
            self.lat - lat_extent,
            self.lng + lng_extent,
            self.lat + lat_extent,
        )

    def project_position(self, lng: float, lat: float) -> tuple[float, float]:
        x = self.width / 2 + (lng - self.lng) / self.lng_scale
        y = self.height / 2 - (lat - self.lat) / self.scale
        return round(x, 1), round(y, 1)


@dataclass(frozen=True)
class BaseMap:
    district_paths: dict[str, str]
    # The districts of the selected region.
    selected_codes: set[str]
    dong_paths: list[str]
    labels: list[MapLabel]


def get_map_bounds(region_code: str | None) -> list[list[float]]:
    """Return the region's corners as [lng, lat], or the mainland's if there is no such region."""
    region = get_region_directory().get_region(region_code or "")
    return [[region.west, region.south], [region.east, region.north]] if region else MAINLAND_BOUNDS


def build_base_map(session: Session, viewport: Viewport, region_code: str) -> BaseMap:
    boundaries, directory = get_boundary_index(), get_region_directory()
    districts = clip_polygons(boundaries.districts, viewport)
    if viewport.scale <= MAX_DONG_SCALE:
        dongs = clip_polygons(boundaries.dongs, viewport)
        labels = build_region_labels(dongs, {dong.id: dong.name for dong in list_dongs()}, viewport)
    else:
        dongs = {}
        names = {region.code: region.name for region in directory.regions}
        labels = build_region_labels(districts, names, viewport)
    return BaseMap(
        district_paths={code: format_polygon(area, viewport) for code, area in districts.items()},
        selected_codes={
            code for code in districts if region_code in directory.list_enclosing_codes(code)
        },
        dong_paths=[format_polygon(area, viewport) for area in dongs.values()],
        labels=select_labels([*labels, *generate_complex_labels(session, viewport)], viewport),
    )


def clip_polygons(layer: PolygonLayer, viewport: Viewport) -> dict[str, BaseGeometry]:
    """Return the visible part of each polygon in view, by polygon ID."""
    # The margin keeps the stroke of a clipped edge out of view.
    bounds = astuple(replace(viewport, width=viewport.width + 4, height=viewport.height + 4).bbox)
    polygon_ids = list(layer.polygon_by_id)
    visible_parts = {
        polygon_ids[index]: shapely.clip_by_rect(layer.tree.geometries[index], *bounds)
        for index in layer.tree.query(shapely.box(*bounds))
    }
    return {polygon_id: part for polygon_id, part in visible_parts.items() if not part.is_empty}


def format_polygon(polygon: BaseGeometry, viewport: Viewport) -> str:
    rings = shapely.get_rings(shapely.get_parts(polygon.simplify(viewport.scale / 2)))
    return "".join(format_ring(shapely.get_coordinates(ring).tolist(), viewport) for ring in rings)


def format_ring(positions: list[list[float]], viewport: Viewport) -> str:
    points = (viewport.project_position(lng, lat) for lng, lat in positions)
    return f"M{'L'.join(f'{x} {y}' for x, y in points)}Z"


def build_region_labels(
    polygons: dict[str, BaseGeometry], names: dict[str, str], viewport: Viewport
) -> list[MapLabel]:
    """Return a label inside each polygon, largest first. Both dictionaries are by polygon ID."""
    labels = []
    for polygon_id, polygon in sorted(polygons.items(), key=lambda item: -item[1].area):
        point = polygon.point_on_surface()
        x, y = viewport.project_position(point.x, point.y)
        labels.append(MapLabel("region", names[polygon_id], x, y))
    return labels


def generate_complex_labels(session: Session, viewport: Viewport) -> Iterator[MapLabel]:
    if viewport.scale > MAX_COMPLEX_SCALE:
        return
    statement = (
        select(ComplexRow)
        .where(build_point_filter(ComplexRow, viewport.bbox))
        .order_by(col(ComplexRow.households).desc().nulls_last())
        .limit(MAX_COMPLEX_COUNT)
    )
    for row in session.exec(statement):
        yield MapLabel("complex", row.name, *viewport.project_position(row.lng, row.lat))


def select_labels(candidates: Iterable[MapLabel], viewport: Viewport) -> list[MapLabel]:
    """Keep each candidate that fits in the view and overlaps no earlier one."""
    selected: list[MapLabel] = []
    for label in candidates:
        if label.fits_in(viewport) and not any(label.overlaps(other) for other in selected):
            selected.append(label)
    return selected

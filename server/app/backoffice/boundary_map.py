"""The base layer of the location editor: boundaries, their names and complexes, in pixels."""

from collections.abc import Iterable, Iterator
from dataclasses import astuple, dataclass
from math import cos, radians
from typing import Literal, NamedTuple

import shapely
from sqlmodel import Session, col, select

from app.complexes.models import ComplexRow
from app.core.enums import RegionLevel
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


class MapLabel(NamedTuple):
    kind: Literal["region", "complex"]
    text: str
    x: float
    y: float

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
    district_paths: list[str]
    # The districts of the selected region.
    selected_paths: list[str]
    dong_paths: list[str]
    labels: list[MapLabel]


def build_base_map(session: Session, viewport: Viewport, region_code: str) -> BaseMap:
    boundaries = get_boundary_index()
    district_paths = build_paths(boundaries.districts, viewport)
    dong_paths = build_paths(boundaries.dongs, viewport) if viewport.scale <= MAX_DONG_SCALE else {}
    candidates = [*generate_region_labels(viewport), *generate_complex_labels(session, viewport)]
    return BaseMap(
        district_paths=list(district_paths.values()),
        selected_paths=[
            path
            for code, path in district_paths.items()
            if region_code in get_region_directory().list_enclosing_codes(code)
        ],
        dong_paths=list(dong_paths.values()),
        labels=select_labels(candidates, viewport),
    )


def build_paths(layer: PolygonLayer, viewport: Viewport) -> dict[str, str]:
    """Return the SVG path data of each polygon in view, by polygon ID."""
    view_box = shapely.box(*astuple(viewport.bbox))
    polygon_ids = list(layer.polygon_by_id)
    return {
        polygon_ids[index]: format_polygon(layer.tree.geometries[index], viewport)
        for index in layer.tree.query(view_box)
    }


def format_polygon(polygon: shapely.MultiPolygon, viewport: Viewport) -> str:
    rings = shapely.get_rings(shapely.get_parts(polygon.simplify(viewport.scale / 2)))
    return "".join(format_ring(shapely.get_coordinates(ring).tolist(), viewport) for ring in rings)


def format_ring(positions: list[list[float]], viewport: Viewport) -> str:
    points = (viewport.project_position(lng, lat) for lng, lat in positions)
    return f"M{'L'.join(f'{x} {y}' for x, y in points)}Z"


def generate_region_labels(viewport: Viewport) -> Iterator[MapLabel]:
    if viewport.scale <= MAX_DONG_SCALE:
        for dong in list_dongs():
            if dong.lat is not None and dong.lng is not None:
                yield MapLabel("region", dong.name, *viewport.project_position(dong.lng, dong.lat))
        return
    for region in get_region_directory().regions:
        if region.level is RegionLevel.DISTRICT:
            yield MapLabel(
                "region", region.name, *viewport.project_position(region.lng, region.lat)
            )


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
    """Keep each candidate in view that overlaps no earlier one."""
    selected: list[MapLabel] = []
    for label in candidates:
        is_in_view = 0 <= label.x <= viewport.width and 0 <= label.y <= viewport.height
        if is_in_view and not any(label.overlaps(other) for other in selected):
            selected.append(label)
    return selected

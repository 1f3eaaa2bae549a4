"""Point queries on the bundled district and dong boundaries."""

from functools import cache

import shapely
from pydantic_core import from_json
from shapely import MultiPolygon, Point, STRtree

from app.core.bulk import defer_garbage_collection
from app.core.distance import calculate_distance_m
from app.regions.bundled_files import BundledFile, read_bundled_file
from app.regions.directory import get_region_directory
from app.regions.dongs import Dong, list_dongs
from app.regions.topology import decode_layers

# Coordinates farther than this outside their stated region are an error.
MAX_DISTANCE_OUTSIDE_M = 1_000
# The bundled coast is simplified and lacks piers, bridges and recently reclaimed land.
MAX_DISTANCE_OFFSHORE_M = 3_000


def calculate_distance_to_polygon_m(polygon: MultiPolygon, lat: float, lng: float) -> float:
    if shapely.intersects_xy(polygon, lng, lat):
        return 0.0
    nearest_lng, nearest_lat = shapely.shortest_line(polygon, Point(lng, lat)).coords[0]
    return calculate_distance_m(lat, lng, nearest_lat, nearest_lng)


class PolygonLayer:
    def __init__(self, polygon_by_id: dict[str, MultiPolygon]) -> None:
        self.polygon_by_id = polygon_by_id
        self._ids = list(polygon_by_id)
        self.tree = STRtree(list(polygon_by_id.values()))
        shapely.prepare(self.tree.geometries)

    def find_polygon_id(self, lat: float, lng: float) -> str | None:
        """Return the polygon at the point, else the nearest within MAX_DISTANCE_OFFSHORE_M."""
        point = Point(lng, lat)
        for index in self.tree.query(point):
            if shapely.intersects_xy(self.tree.geometries[index], lng, lat):
                return self._ids[int(index)]
        nearest_id = self._ids[int(self.tree.query_nearest(point)[0])]
        distance_m = calculate_distance_to_polygon_m(self.polygon_by_id[nearest_id], lat, lng)
        return nearest_id if distance_m <= MAX_DISTANCE_OFFSHORE_M else None


class BoundaryIndex:
    def __init__(self, districts: PolygonLayer, dongs: PolygonLayer) -> None:
        self.districts = districts
        self.dongs = dongs
        # A dong in two districts has two rows. The first is the district that holds its polygon.
        self._dong_by_id = {dong.id: dong for dong in reversed(list_dongs())}

    def find_district_code(self, lat: float, lng: float) -> str | None:
        """Return the leaf district at the point, or None on the open sea and abroad."""
        return self.districts.find_polygon_id(lat, lng)

    def find_dong(self, lat: float, lng: float) -> Dong | None:
        """Return the legal dong at the point, or None on the open sea and abroad."""
        dong_id = self.dongs.find_polygon_id(lat, lng)
        return self._dong_by_id[dong_id] if dong_id else None

    def calculate_distance_outside_m(self, region_code: str, lat: float, lng: float) -> float:
        """Return the distance from the point to a region of any level, which is 0 inside it."""
        return min(
            calculate_distance_to_polygon_m(self.districts.polygon_by_id[code], lat, lng)
            for code in get_region_directory().get_district_codes(region_code)
        )


@cache
@defer_garbage_collection()
def get_boundary_index() -> BoundaryIndex:
    topology = from_json(read_bundled_file(BundledFile.BOUNDARIES))
    districts, dongs = decode_layers(topology, "districts", "dongs")
    return BoundaryIndex(PolygonLayer(districts), PolygonLayer(dongs))

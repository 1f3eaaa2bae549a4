"""Reads the source's GeoJSON features from stdin and prints the current regions and dongs."""

import json
import sys
from dataclasses import dataclass, field
from functools import cached_property
from math import cos, pi, radians, sqrt
from typing import Any

import shapely
from polygon_coverage import GRID_SIZE_DEGREES, build_coverage
from reorganization import (
    NEW_NAME_BY_DONG_CODE,
    PROVINCE_NAMES,
    SECOND_DISTRICT_CODE_BY_DONG_CODE,
    SEJONG_DISTRICT,
    get_current_district,
)
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry
from shapely.ops import polylabel

METERS_PER_DEGREE = 111_195
# The source's simplification shrinks the smallest dongs to a fraction of their real area.
MIN_DONG_RADIUS_M = 100
JsonObject = dict[str, Any]


@dataclass
class Region:
    code: str
    name: str
    short_name: str
    label: str
    level: str
    ancestors: list["Region"]
    dong_geometries: list[BaseGeometry] = field(default_factory=list)

    @cached_property
    def geometry(self) -> BaseGeometry:
        return shapely.union_all(self.dong_geometries)


def pad_code(code_prefix: str) -> str:
    return code_prefix.ljust(10, "0")


def shorten_name(name: str) -> str:
    """Drop the 시, 군 or 구 suffix, unless a single syllable would remain (중구)."""
    return name[:-1] if len(name) > 2 else name


def build_region_path(district_code: str, district_name: str) -> list[Region]:
    """Return the province, the city if `district_name` has one (수원시 장안구) and the district."""
    province_name, label = PROVINCE_NAMES[district_code[:2]]
    path = [
        Region(pad_code(district_code[:2]), province_name, label, province_name, "province", [])
    ]
    city_name, _, leaf_name = district_name.rpartition(" ")
    levels = [(district_code[:4], city_name, "city"), (district_code, leaf_name, "district")]
    for code, name, level in levels:
        if name:
            label = name if (code, name) == SEJONG_DISTRICT else f"{label} {name}"
            path.append(Region(pad_code(code), name, shorten_name(name), label, level, path.copy()))
    return path


def read_geometry(feature: JsonObject) -> BaseGeometry:
    """Return a valid polygonal geometry, which is empty if the source's is missing or collapsed."""
    if feature["geometry"] is None:
        return shapely.Polygon()
    return shapely.make_valid(shape(feature["geometry"]), method="structure", keep_collapsed=False)


def calculate_center(geometry: BaseGeometry) -> JsonObject:
    """Return an interior point of the largest part of `geometry`: its centroid where possible."""
    part = max(shapely.get_parts(geometry), key=shapely.area)
    center = part.centroid if part.contains(part.centroid) else polylabel(part, GRID_SIZE_DEGREES)
    return {"lat": round(center.y, 5), "lng": round(center.x, 5)}


def calculate_equal_area_circle(geometry: BaseGeometry) -> JsonObject:
    if geometry.is_empty:
        return {"lat": None, "lng": None, "radiusM": None}
    area_m2 = geometry.area * METERS_PER_DEGREE**2 * cos(radians(geometry.centroid.y))
    return calculate_center(geometry) | {
        "radiusM": max(MIN_DONG_RADIUS_M, round(sqrt(area_m2 / pi)))
    }


def serialize_region(region: Region) -> JsonObject:
    bounds = zip(("west", "south", "east", "north"), region.geometry.bounds, strict=True)
    return {
        "code": region.code,
        "name": region.name,
        "shortName": region.short_name,
        "label": region.label,
        "level": region.level,
        "parentCode": region.ancestors[-1].code if region.ancestors else None,
        "parentName": " ".join(ancestor.name for ancestor in region.ancestors) or None,
        **calculate_center(region.geometry),
        **{side: round(degrees, 5) for side, degrees in bounds},
    }


def serialize_layer(geometry_by_id: dict[str, BaseGeometry]) -> JsonObject:
    features = [
        {"type": "Feature", "id": feature_id, "geometry": mapping(geometry)}
        for feature_id, geometry in geometry_by_id.items()
        if not geometry.is_empty
    ]
    return {"type": "FeatureCollection", "features": features}


def build_output(source: JsonObject) -> JsonObject:
    source_district_names = {
        feature["properties"]["CODE"][:5]: feature["properties"]["KOR_NM"]
        for feature in source["districts"]
    }
    geometries = build_coverage([read_geometry(feature) for feature in source["dongs"]])

    region_by_code: dict[str, Region] = {}
    dongs = []
    geometry_by_dong_code = {}
    for feature, geometry in zip(source["dongs"], geometries, strict=True):
        code, name = feature["properties"]["CODE"], feature["properties"]["KOR_NM"]
        district_code, district_name = get_current_district(
            code[:5], source_district_names[code[:5]], name
        )
        for region in build_region_path(district_code, district_name):
            region_by_code.setdefault(region.code, region).dong_geometries.append(geometry)
        geometry_by_dong_code[code] = geometry
        dong = {
            "id": code,
            "districtCode": pad_code(district_code),
            "name": NEW_NAME_BY_DONG_CODE.get(code, name),
            **calculate_equal_area_circle(geometry),
        }
        dongs.append(dong)
        if second_district_code := SECOND_DISTRICT_CODE_BY_DONG_CODE.get(code):
            dongs.append(dong | {"districtCode": pad_code(second_district_code)})

    regions = [region_by_code[code] for code in sorted(region_by_code)]
    region_layers = {
        f"{level}s": serialize_layer(
            {region.code: region.geometry for region in regions if region.level == level}
        )
        for level in ("province", "district")
    }
    return {
        "regions": [serialize_region(region) for region in regions],
        "dongs": dongs,
        "layers": region_layers | {"dongs": serialize_layer(geometry_by_dong_code)},
        "transform": {"scale": [GRID_SIZE_DEGREES] * 2, "translate": [124, 33]},
    }


if __name__ == "__main__":
    json.dump(build_output(json.load(sys.stdin.buffer)), sys.stdout)

import json

import pytest
import shapely

from app.regions.boundaries import MAX_DISTANCE_OUTSIDE_M, get_boundary_index
from app.regions.bundled_files import BundledFile, read_bundled_file
from app.regions.dongs import list_dongs
from app.regions.topology import decode_layers


@pytest.fixture(scope="module")
def polygons_by_layer():
    layer_names = ("provinces", "districts", "dongs")
    layers = decode_layers(json.loads(read_bundled_file(BundledFile.BOUNDARIES)), *layer_names)
    return {name: list(layer.values()) for name, layer in zip(layer_names, layers, strict=True)}


def collect_vertices(polygons):
    return set(map(tuple, shapely.get_coordinates(polygons).tolist()))


@pytest.mark.parametrize("bundled_file", BundledFile)
def test_file_is_under_two_megabytes(bundled_file):
    assert len(read_bundled_file(bundled_file)) < 2_000_000


@pytest.mark.parametrize("layer_name", ["provinces", "districts", "dongs"])
def test_neighbors_share_edges_and_do_not_overlap(polygons_by_layer, layer_name):
    assert shapely.coverage_is_valid(polygons_by_layer[layer_name])


def test_the_only_gap_between_districts_is_hwaseong_lake(polygons_by_layer):
    land = shapely.coverage_union_all(polygons_by_layer["districts"])

    gap_centers = [ring.centroid for part in land.geoms for ring in part.interiors]

    assert [(round(center.y, 1), round(center.x, 1)) for center in gap_centers] == [(37.1, 126.8)]


def test_district_borders_follow_dong_borders(polygons_by_layer):
    district_vertices = collect_vertices(polygons_by_layer["districts"])

    assert district_vertices <= collect_vertices(polygons_by_layer["dongs"])


def test_every_dong_center_is_a_valid_location_in_its_district():
    distances_m = [
        get_boundary_index().calculate_distance_outside_m(dong.district_code, dong.lat, dong.lng)
        for dong in list_dongs()
        if dong.lat is not None
    ]

    assert max(distances_m) <= MAX_DISTANCE_OUTSIDE_M

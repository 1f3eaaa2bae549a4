import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.core.distance import calculate_distance_m
from app.regions.boundaries import get_boundary_index
from tests.api_helpers import build_project_at, fetch_json
from tests.factories import build_complex, build_line

SITE_COUNT = 15

# An area of about 6 × 6 km, so that many points fall on each side of the radius.
points = st.tuples(
    st.integers(37_480_000, 37_535_000).map(lambda microdegrees: microdegrees / 1e6),
    st.integers(127_060_000, 127_130_000).map(lambda microdegrees: microdegrees / 1e6),
)


def build_records(center, sites, stations):
    nodes = [
        {"name": f"{index}번", "kind": "station", "precision": "exact", "lat": lat, "lng": lng}
        for index, (lat, lng) in enumerate(stations)
    ]
    region_code = get_boundary_index().find_district_code(*center)
    return [
        build_complex(lat=center[0], lng=center[1], region_code=region_code),
        build_line(nodes=nodes),
        *(build_project_at(*site, id=f"P-{index}") for index, site in enumerate(sites)),
    ]


def scan_distances(center, sites, stations):
    points_by_id = {f"P-{index}": [site] for index, site in enumerate(sites)} | {"L-1": stations}
    distances = {
        project_id: min(calculate_distance_m(*center, *point) for point in project_points)
        for project_id, project_points in points_by_id.items()
    }
    return {project_id: distance for project_id, distance in distances.items() if distance <= 3000}


# Each example overwrites the same IDs, so the examples can share the fixtures.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    center=points,
    sites=st.lists(points, min_size=SITE_COUNT, max_size=SITE_COUNT),
    stations=st.lists(points, min_size=1, max_size=5),
)
def test_complex_projects_match_a_brute_force_scan(client, publish, center, sites, stations):
    publish(*build_records(center, sites, stations))
    expected_distances = scan_distances(center, sites, stations)

    items = fetch_json(client, "/complexes/A00000001/projects")["items"]

    distances = {item["project"]["id"]: item["distanceM"] for item in items}
    assert distances == pytest.approx(expected_distances, abs=0.001)
    assert [item["distanceM"] for item in items] == sorted(distances.values())

import pytest

from tests.api_helpers import (
    GANGNAM_CODE,
    SEOUL_CODE,
    build_project_at,
    build_unlocated_project,
    fetch_json,
)
from tests.factories import build_complex, build_line, build_project

PROJECTS_PATH = "/complexes/A00000001/projects"


def fetch_nearby_ids(client):
    return [item["project"]["id"] for item in fetch_json(client, PROJECTS_PATH)["items"]]


def fetch_unknown_location_ids(client):
    return [item["id"] for item in fetch_json(client, PROJECTS_PATH)["unknownLocationProjects"]]


def test_list_has_the_markers_inside_the_bbox(client, publish):
    publish(build_complex(households=820), build_complex(id="outside", lat=37.49, lng=127.12))

    markers = fetch_json(client, "/complexes", bbox="127,37.5,127.125,37.625")["items"]

    assert markers == [
        {
            "id": "A00000001",
            "name": "나루마을 아파트",
            "lat": 37.51,
            "lng": 127.1,
            "households": 820,
        }
    ]


def test_detail_has_the_ratios_and_null_for_missing_values(client, publish):
    publish(build_complex(floor_area_ratio=249.5, coverage_ratio=18.2))

    assert fetch_json(client, "/complexes/A00000001") == {
        "id": "A00000001",
        "name": "나루마을 아파트",
        "address": "서울특별시 송파구 예시로 99",
        "lat": 37.51,
        "lng": 127.1,
        "households": None,
        "floorAreaRatio": 249.5,
        "coverageRatio": 18.2,
        "completionYear": None,
        "regionCode": "1171000000",
        "regionLabel": "서울 송파구",
    }


def test_projects_are_sorted_by_distance_in_meters(client, publish):
    publish(
        build_complex(),
        build_project_at(37.49, 127.1, id="far"),
        build_project_at(37.5, 127.1, id="near"),
    )

    items = fetch_json(client, PROJECTS_PATH)["items"]

    assert [item["distanceM"] for item in items] == pytest.approx([1111.95, 2223.90], abs=0.01)


def test_radius_ends_at_3000_meters(client, publish):
    publish(
        build_complex(),
        build_project_at(37.536975, 127.1, id="2999.5m"),
        build_project_at(37.536984, 127.1, id="3000.5m"),
    )

    assert fetch_nearby_ids(client) == ["2999.5m"]


def test_line_is_listed_once_with_its_nearest_station(client, publish):
    publish(build_complex(lat=37.51, lng=127.0815), build_line())

    (item,) = fetch_json(client, PROJECTS_PATH)["items"]

    assert item["location"] == {
        "kind": "station",
        "name": "가온",
        "lat": 37.5,
        "lng": 127.11,
        "precision": "exact",
        "radiusM": None,
        "stage": "planned",
    }


def test_cancelled_projects_are_in_neither_list(client, publish):
    publish(
        build_complex(),
        build_project(lifecycle_status="cancelled"),
        build_unlocated_project(id="P-2", lifecycle_status="cancelled"),
    )

    assert fetch_json(client, PROJECTS_PATH) == {"items": [], "unknownLocationProjects": []}


@pytest.mark.usefixtures("page_size_of_two")
def test_projects_are_not_truncated_to_the_page_size(client, publish):
    publish(build_complex(), *(build_project(id=f"P-{index}") for index in range(4)))

    assert fetch_nearby_ids(client) == ["P-0", "P-1", "P-2", "P-3"]


def test_unknown_locations_come_from_the_districts_that_the_circle_reaches(client, publish):
    publish(
        build_complex(),
        build_unlocated_project(id="songpa"),
        build_unlocated_project(id="gangnam", region_code=GANGNAM_CODE),
        build_unlocated_project(id="mapo", region_code="1144000000"),
        build_unlocated_project(id="seoul", region_code=SEOUL_CODE),
    )

    assert fetch_unknown_location_ids(client) == ["gangnam", "songpa"]


def test_district_that_only_the_square_around_the_circle_reaches_is_omitted(client, publish):
    corner = fetch_json(client, f"/regions/{GANGNAM_CODE}")["bbox"]
    # About 2.5 km north and 2.5 km east of the corner, which is 3.5 km away.
    site = build_project_at(corner["north"] + 0.0225, corner["east"] + 0.0283)
    publish(
        build_complex(lat=site.lat, lng=site.lng, region_code=site.region_code),
        build_unlocated_project(region_code=GANGNAM_CODE),
    )

    assert fetch_unknown_location_ids(client) == []

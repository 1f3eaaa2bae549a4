from app.regions.boundaries import get_boundary_index
from tests.factories import build_project

INSTALL_ID = "7b0f6f0e-4a53-4c0b-9d1e-2f6a8c3d5e71"
INSTALL_ID_HEADERS = {"X-Install-Id": INSTALL_ID}

REGION_EVENT = {"name": "screen_viewed", "screen": "RegionDetail", "regionCode": "1171000000"}
SEOUL_CODE = "1100000000"
GANGNAM_CODE = "1168000000"


def build_project_at(lat, lng, **overrides):
    region_code = get_boundary_index().find_district_code(lat, lng)
    return build_project(lat=lat, lng=lng, region_code=region_code, **overrides)


def build_unlocated_project(**overrides):
    return build_project(precision="unknown", lat=None, lng=None, **overrides)


def fetch_json(client, path, **parameters):
    response = client.get(path, params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


def fetch_ids(client, path, **parameters):
    return [item["id"] for item in fetch_json(client, path, **parameters)["items"]]


def fetch_pages(client, path, **parameters):
    """Return the items of each page, following `nextCursor` to the end."""
    pages = [fetch_json(client, path, **parameters)]
    while pages[-1]["nextCursor"] is not None:
        pages.append(fetch_json(client, path, **parameters, cursor=pages[-1]["nextCursor"]))
    return [page["items"] for page in pages]

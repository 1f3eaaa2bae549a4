"""Behavior that every route of the public API shares."""

import pytest
from sqlalchemy import Engine, event

from benchmarks.statements import record_statements
from tests.api_helpers import build_unlocated_project, fetch_json
from tests.factories import TODAY, build_complex, build_line, build_project, build_source


@pytest.mark.parametrize("install_id", ["", "not-a-uuid"])
def test_data_request_requires_a_uuid_install_id(client, install_id):
    response = client.get("/projects", headers={"X-Install-Id": install_id})

    assert response.status_code == 401
    assert response.json() == {"detail": "the X-Install-Id header must be a UUID"}


def test_only_health_is_documented_without_an_install_id(client):
    paths = fetch_json(client, "/openapi.json")["paths"]

    open_paths = [
        path
        for path, operations in paths.items()
        for operation in operations.values()
        if "security" not in operation
    ]

    assert open_paths == ["/health"]


@pytest.mark.parametrize(
    ("url", "parameter"),
    [
        ("/projects?bbox=127,37,128", "bbox"),
        ("/projects?bbox=128,37,127,38", "bbox"),
        ("/lines?bbox=127,38,128,37", "bbox"),
        ("/complexes?bbox=NaN,37,128,38", "bbox"),
        ("/complexes?bbox=127,37,inf,38", "bbox"),
        ("/projects?types=jobs,retail", "types"),
        ("/projects?grades=", "grades"),
        ("/projects?regionCode=11", "regionCode"),
        ("/projects?cursor=%00", "cursor"),
        ("/projects/P%00", "id"),
        ("/clusters?cursor=99999999999", "cursor"),
        ("/regions/seoul", "code"),
        ("/changes?since=30", "since"),
        ("/changes?cursor=0-1", "cursor"),
    ],
)
def test_invalid_parameter_gets_a_422_that_names_it(client, url, parameter):
    response = client.get(url)

    assert response.status_code == 422
    assert [error["loc"][1] for error in response.json()["detail"]] == [parameter]


@pytest.mark.parametrize(
    ("path", "expected_detail"),
    [
        ("/projects/X", "project 'X' does not exist"),
        ("/lines/X", "line 'X' does not exist"),
        ("/complexes/X", "complex 'X' does not exist"),
        ("/complexes/X/projects", "complex 'X' does not exist"),
        ("/regions/9900000000", "region '9900000000' does not exist"),
    ],
)
def test_unknown_id_is_404(client, path, expected_detail):
    response = client.get(path)

    assert (response.status_code, response.json()["detail"]) == (404, expected_detail)


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/complexes/A00000001", "no-store"),
        ("/complexes/A00000001/projects", "no-store"),
        ("/complexes?bbox=127,37.5,127.125,37.625", "private, no-cache"),
    ],
)
def test_response_is_cacheable_only_without_a_record_id(client, publish, path, expected):
    publish(build_complex())

    assert client.get(path).headers["Cache-Control"] == expected


def test_response_is_gzipped(client):
    assert client.get("/regions").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("header_format", ["{}", '"other", {}'])
def test_matching_etag_gets_an_empty_304(client, header_format):
    etag = client.get("/regions").headers["ETag"]

    response = client.get("/regions", headers={"If-None-Match": header_format.format(etag)})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize(
    ("bbox", "expected_status"), [("127,37.5,127.125,37.625", 200), ("129,35,129.125,35.125", 304)]
)
def test_publish_changes_the_etag_of_only_its_cell(client, publish, bbox, expected_status):
    etag = client.get(f"/projects?bbox={bbox}").headers["ETag"]
    publish(build_project())

    response = client.get(f"/projects?bbox={bbox}", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


def test_publish_between_the_statements_of_a_request_is_invisible_to_it(client, publish, request):
    def publish_title(title):
        publish(
            build_complex(),
            build_project(title=title),
            build_unlocated_project(id="P-2", title=title),
        )

    publish_title("이전 이름")

    def publish_after_distance_query(connection, cursor, statement, *_):
        if "distance_m" in statement:
            publish_title("새 이름")

    listener = (Engine, "after_cursor_execute", publish_after_distance_query)
    event.listen(*listener)
    request.addfinalizer(lambda: event.remove(*listener))

    body = fetch_json(client, "/complexes/A00000001/projects")

    assert body["items"][0]["project"]["title"] == "이전 이름"
    assert body["unknownLocationProjects"][0]["title"] == "이전 이름"
    assert fetch_json(client, "/projects/P-2")["title"] == "새 이름"


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/projects", 1),
        ("/clusters", 1),
        ("/lines", 1),
        ("/complexes", 1),
        ("/changes", 1),
        ("/changes/ids", 1),
        ("/complexes/A0/projects", 3),
        ("/regions/1171000000", 2),
    ],
)
def test_statement_count_does_not_grow_with_the_result(client, publish, path, expected_count):
    news = {
        "sources": [build_source(published_at=TODAY)],
        "target_dates": {"completed": {"date": "2029-01-01"}},
    }
    publish(
        *(build_project(id=f"P-{index}", **news) for index in range(5)),
        *(build_line(id=f"L-{index}") for index in range(5)),
        *(build_complex(id=f"A{index}") for index in range(5)),
    )

    with record_statements() as statements:
        fetch_json(client, path)

    assert len(statements) == expected_count

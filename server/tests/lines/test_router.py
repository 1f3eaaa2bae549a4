import pytest

from tests.api_helpers import fetch_ids, fetch_json
from tests.factories import build_line, build_project


def test_list_includes_the_geometry(client, publish):
    publish(build_line())

    (line,) = fetch_json(client, "/lines")["items"]

    assert line["geometry"]["coordinates"] == [[[127.05, 37.5], [127.11, 37.5]]]


@pytest.mark.parametrize(
    ("bbox", "expected_ids"),
    [("127.07,37.49,127.08,37.51", ["L-1"]), ("127.07,37.51,127.08,37.52", [])],
)
def test_bbox_matches_a_route_that_crosses_it(client, publish, bbox, expected_ids):
    publish(build_line())

    assert fetch_ids(client, "/lines", bbox=bbox) == expected_ids


def test_list_omits_cancelled_lines(client, publish):
    publish(build_line(lifecycle_status="cancelled"))

    assert fetch_ids(client, "/lines") == []


def test_detail_has_sections_nodes_and_the_project(client, publish):
    publish(build_line())

    line = fetch_json(client, "/lines/L-1")

    assert line["sections"] == [{"name": "1단계", "stage": "planned", "from": "솔빛", "to": "가온"}]
    assert [node["name"] for node in line["nodes"]] == ["솔빛", "가온"]
    assert line["project"]["sources"][0]["title"] == "사업 계획 고시"


def test_site_project_is_not_a_line(client, publish):
    publish(build_project())

    assert client.get("/lines/P-1").status_code == 404


def test_coordinates_are_rounded_to_five_decimals(client, publish):
    section = dict(
        build_line().sections[0], coordinates=[(127.0512341, 37.5000069), (127.11, 37.5)]
    )
    publish(build_line(sections=[section]))

    (line,) = fetch_json(client, "/lines")["items"]

    assert line["geometry"]["coordinates"][0][0] == [127.05123, 37.50001]

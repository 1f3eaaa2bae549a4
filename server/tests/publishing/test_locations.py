import pytest

from app.publishing.locations import list_locations, list_section_indexes
from tests.factories import build_line, build_project


def build_node(name, lng=None, precision="exact"):
    if lng is None:
        return {"name": name, "kind": "station", "precision": "unknown"}
    return {"name": name, "kind": "station", "precision": precision, "lat": 37.5, "lng": lng}


def build_two_section_line(nodes):
    first = {"name": "1단계", "from_name": "가", "to_name": "다", "stage": "planned"}
    second = {"name": "2단계", "from_name": "다", "to_name": "마", "stage": "completed"}
    return build_line(
        nodes=nodes,
        sections=[
            first | {"coordinates": [(127.0, 37.5), (127.05, 37.5)]},
            second | {"coordinates": [(127.05, 37.5), (127.1, 37.5)]},
        ],
    )


def test_unknown_project_has_no_location():
    assert list_locations(build_project(precision="unknown", lat=None, lng=None)) == []


def test_line_with_every_node_located_has_no_route_points():
    assert [location.name for location in list_locations(build_line())] == ["솔빛", "가온"]


def test_approximate_node_has_a_radius_of_500_m():
    line = build_line(nodes=[build_node("솔빛", 127.05, "approximate")])

    assert [location.radius_m for location in list_locations(line)] == [500]


def test_line_without_nodes_has_a_route_point_every_kilometer():
    # One kilometer is 0.011336° of longitude at latitude 37.5.
    expected = [127.05, 127.06134, 127.07267, 127.08401, 127.09534, 127.10668]

    locations = list_locations(build_line(nodes=[]))

    assert [location.lng for location in locations] == pytest.approx(expected, abs=1e-5)


def test_route_points_within_one_kilometer_of_a_located_node_are_left_out():
    line = build_line(nodes=[build_node("솔빛", 127.078), build_node("가온")])

    locations = list_locations(line)

    route_longitudes = [round(point.lng, 3) for point in locations if point.kind == "route"]
    assert route_longitudes == [127.05, 127.061, 127.095, 127.107]


def test_node_has_the_stage_of_its_nearest_section():
    line = build_two_section_line([build_node("나", 127.02), build_node("라", 127.08)])

    assert [location.stage for location in list_locations(line)] == ["planned", "completed"]


def test_junction_has_the_stage_of_its_most_advanced_section():
    line = build_two_section_line([build_node("다", 127.05)])

    assert [location.stage for location in list_locations(line)] == ["completed"]


def test_unlocated_node_belongs_to_the_section_whose_ends_enclose_it():
    line = build_two_section_line([build_node(name) for name in "가나다라마"])

    assert list_section_indexes(line) == [0, 0, 1, 1, 1]

"""The points that a project's distance is measured to, and the regions that they lie in."""

from collections.abc import Iterator
from itertools import pairwise

from shapely import LineString, Point

from app.core.distance import calculate_distance_m
from app.core.enums import LocationKind, Precision
from app.projects.schemas import ProjectLocation
from app.publishing.inputs import LineInput, NodeInput, SectionInput, StagedRecord
from app.regions.boundaries import get_boundary_index

APPROXIMATE_LINE_RADIUS_M = 500
ROUTE_POINT_INTERVAL_M = 1_000
# About 50 m. A node within this distance of two sections is their junction.
JUNCTION_TOLERANCE_DEGREES = 0.0005


def list_locations(record: StagedRecord) -> list[ProjectLocation]:
    if isinstance(record, LineInput):
        return list_line_locations(record)
    if record.lat is None or record.lng is None:
        return []
    return [
        ProjectLocation(
            kind=LocationKind.SITE,
            name=None,
            lat=record.lat,
            lng=record.lng,
            precision=record.precision,
            radius_m=record.radius_m,
            stage=None,
        )
    ]


def list_line_locations(line: LineInput) -> list[ProjectLocation]:
    """Return the located nodes, followed by route points unless every node is located."""
    node_locations = [
        ProjectLocation(
            kind=LocationKind(node.kind),
            name=node.name,
            lat=node.lat,
            lng=node.lng,
            precision=node.precision,
            radius_m=None if node.precision is Precision.EXACT else APPROXIMATE_LINE_RADIUS_M,
            stage=line.sections[section_index].stage,
        )
        for node, section_index in zip(line.nodes, list_section_indexes(line), strict=True)
        if node.lat is not None and node.lng is not None
    ]
    if line.nodes and len(node_locations) == len(line.nodes):
        return node_locations
    return node_locations + [
        point
        for section in line.sections
        for point in generate_route_points(section)
        if all(
            calculate_distance_m(point.lat, point.lng, node.lat, node.lng) > ROUTE_POINT_INTERVAL_M
            for node in node_locations
        )
    ]


def generate_route_points(section: SectionInput) -> Iterator[ProjectLocation]:
    """Yield the start of `section` and a point after each ROUTE_POINT_INTERVAL_M along it."""
    offset_m = 0.0
    for (from_lng, from_lat), (to_lng, to_lat) in pairwise(section.coordinates):
        segment_length_m = calculate_distance_m(from_lat, from_lng, to_lat, to_lng)
        while offset_m < segment_length_m:
            fraction = offset_m / segment_length_m
            yield ProjectLocation(
                kind=LocationKind.ROUTE,
                name=None,
                lat=round(from_lat + (to_lat - from_lat) * fraction, 6),
                lng=round(from_lng + (to_lng - from_lng) * fraction, 6),
                precision=Precision.APPROXIMATE,
                radius_m=APPROXIMATE_LINE_RADIUS_M,
                stage=section.stage,
            )
            offset_m += ROUTE_POINT_INTERVAL_M
        offset_m -= segment_length_m


def list_section_indexes(line: LineInput) -> list[int]:
    """Return the index of each node's section."""
    routes = [LineString(section.coordinates) for section in line.sections]
    section_indexes = []
    section_index = 0
    for node_index, node in enumerate(line.nodes):
        candidates = find_nearest_sections(routes, node) or find_named_sections(line, node_index)
        # A junction opens with its most advanced section. Without a candidate, a node stays in
        # the section of the previous node.
        section_index = max(
            candidates, key=lambda index: line.sections[index].stage.order, default=section_index
        )
        section_indexes.append(section_index)
    return section_indexes


def find_nearest_sections(routes: list[LineString], node: NodeInput) -> list[int]:
    if node.lat is None or node.lng is None:
        return []
    distances = [route.distance(Point(node.lng, node.lat)) for route in routes]
    max_distance = min(distances) + JUNCTION_TOLERANCE_DEGREES
    return [index for index, distance in enumerate(distances) if distance <= max_distance]


def find_named_sections(line: LineInput, node_index: int) -> list[int]:
    """Return the sections that end at the node, or else the first whose end nodes enclose it."""
    names = [node.name for node in line.nodes]
    ending_indexes = [
        index
        for index, section in enumerate(line.sections)
        if names[node_index] in (section.from_name, section.to_name)
    ]
    enclosing_indexes = [
        index
        for index, section in enumerate(line.sections)
        if section.from_name in names[:node_index] and section.to_name in names[node_index:]
    ]
    return ending_indexes or enclosing_indexes[:1]


def list_district_codes(locations: list[ProjectLocation]) -> list[str]:
    """Return the distinct districts of `locations` in order. A location at sea has none."""
    boundary_index = get_boundary_index()
    codes = (boundary_index.find_district_code(point.lat, point.lng) for point in locations)
    return [code for code in dict.fromkeys(codes) if code is not None]

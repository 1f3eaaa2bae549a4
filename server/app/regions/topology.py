"""Decodes the polygon layers of a quantized TopoJSON document."""

from itertools import accumulate
from typing import Any

from shapely import GeometryType, MultiPolygon, from_ragged_array

Position = tuple[float, float]


def decode_layers(topology: dict[str, Any], *layer_names: str) -> list[dict[str, MultiPolygon]]:
    """Return, for each of `layer_names`, its geometries by ID."""
    arcs = [decode_arc(deltas, topology["transform"]) for deltas in topology["arcs"]]
    return [decode_layer(topology["objects"][name]["geometries"], arcs) for name in layer_names]


def decode_arc(deltas: list[list[int]], transform: dict[str, list[float]]) -> list[Position]:
    (scale_x, scale_y), (offset_x, offset_y) = transform["scale"], transform["translate"]
    x_deltas, y_deltas = zip(*deltas, strict=True)
    return [
        (x * scale_x + offset_x, y * scale_y + offset_y)
        for x, y in zip(accumulate(x_deltas), accumulate(y_deltas), strict=True)
    ]


def decode_layer(
    geometries: list[dict[str, Any]], arcs: list[list[Position]]
) -> dict[str, MultiPolygon]:
    positions: list[Position] = []
    ring_offsets, polygon_offsets, geometry_offsets = [0], [0], [0]
    for geometry in geometries:
        for rings in [geometry["arcs"]] if geometry["type"] == "Polygon" else geometry["arcs"]:
            for arc_indexes in rings:
                positions += join_arcs(arc_indexes, arcs)
                ring_offsets.append(len(positions))
            polygon_offsets.append(len(ring_offsets) - 1)
        geometry_offsets.append(len(polygon_offsets) - 1)
    multipolygons = from_ragged_array(
        GeometryType.MULTIPOLYGON, positions, (ring_offsets, polygon_offsets, geometry_offsets)
    )
    return dict(zip((geometry["id"] for geometry in geometries), multipolygons, strict=True))


def join_arcs(arc_indexes: list[int], arcs: list[list[Position]]) -> list[Position]:
    """A negative index is the one's complement of the index of an arc to traverse in reverse."""
    positions: list[Position] = []
    for index in arc_indexes:
        arc = arcs[index] if index >= 0 else arcs[~index][::-1]
        positions.extend(arc[1:] if positions else arc)
    return positions

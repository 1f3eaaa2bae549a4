"""Turns independently simplified polygons into a coverage: no overlaps and no gaps."""

from collections import Counter, defaultdict

import shapely
from shapely import Polygon, STRtree
from shapely.geometry.base import BaseGeometry

GRID_SIZE_DEGREES = 0.0001
# About 10 km². The only larger hole in the source is a lake, 화성호.
MAX_GAP_AREA_SQUARE_DEGREES = 0.001
# About 1 ha.
MAX_SLIVER_AREA_SQUARE_DEGREES = 0.000001


def build_coverage(polygons: list[BaseGeometry]) -> list[BaseGeometry]:
    """Return one geometry per item of `polygons`, such that neighbors share identical edges."""
    edges = shapely.union_all(shapely.boundary(polygons), grid_size=GRID_SIZE_DEGREES)
    faces = list(shapely.polygonize([edges]).geoms)
    owner_by_face = assign_covered_faces(faces, polygons)
    assign_gaps(faces, owner_by_face)
    return remove_slivers(merge_faces(faces, owner_by_face, len(polygons)))


def merge_faces(
    faces: list[Polygon], owner_by_face: dict[int, int], owner_count: int
) -> list[BaseGeometry]:
    faces_by_owner = defaultdict(list)
    for face_index, owner_index in sorted(owner_by_face.items()):
        faces_by_owner[owner_index].append(faces[face_index])
    return [shapely.union_all(faces_by_owner[index]) for index in range(owner_count)]


def remove_slivers(coverage: list[BaseGeometry]) -> list[BaseGeometry]:
    """Merge each tiny detached part into a neighbor. Islands have no neighbor and are kept."""
    parts, owner_indexes = shapely.get_parts(coverage, return_index=True)
    tree = STRtree(parts)
    owner_by_part = {}
    for part_index, (part, owner_index) in enumerate(zip(parts, owner_indexes, strict=True)):
        is_tiny = part.area < min(MAX_SLIVER_AREA_SQUARE_DEGREES, coverage[owner_index].area / 10)
        neighbor_indexes = owner_indexes[tree.query(part, predicate="touches")]
        if not is_tiny or all(neighbor_indexes == owner_index):
            owner_by_part[part_index] = owner_index
    assign_gaps(parts, owner_by_part)
    return merge_faces(parts, owner_by_part, len(coverage))


def assign_covered_faces(faces: list[Polygon], polygons: list[BaseGeometry]) -> dict[int, int]:
    """Map face indexes to polygon indexes. An overlap goes to the smallest polygon."""
    tree = STRtree(polygons)
    owner_by_face = {}
    for face_index, face in enumerate(faces):
        owner_indexes = tree.query(face.point_on_surface(), predicate="within").tolist()
        if owner_indexes:
            owner_by_face[face_index] = min(owner_indexes, key=lambda index: polygons[index].area)
    return owner_by_face


def assign_gaps(faces: list[Polygon], owner_by_face: dict[int, int]) -> None:
    """Add each uncovered face to `owner_by_face`, under the owner of most of its border."""
    tree = STRtree(faces)
    for face_index, face in enumerate(faces):
        if face_index in owner_by_face or face.area > MAX_GAP_AREA_SQUARE_DEGREES:
            continue
        border_lengths = Counter()
        for neighbor_index in tree.query(face, predicate="touches").tolist():
            if neighbor_index in owner_by_face:
                border = face.intersection(faces[neighbor_index])
                border_lengths[owner_by_face[neighbor_index]] += border.length
        owner_by_face[face_index] = border_lengths.most_common(1)[0][0]

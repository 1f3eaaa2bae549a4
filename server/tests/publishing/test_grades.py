import pytest

from app.publishing.grades import calculate_grade
from app.publishing.inputs import FactsInput


@pytest.mark.parametrize(
    ("subtype", "facts", "expected_grade"),
    [
        ("rail", {"length_km": 40}, "S"),
        ("road", {"length_km": 39.9}, "A"),
        ("industrial_complex", {"site_area_m2": 300_000}, "B"),
        ("factory", {"floor_area_m2": 29_999}, "C"),
        ("park", {"site_area_m2": 100_000}, "A"),
        ("hospital", {"bed_count": 300}, "B"),
        ("hospital", {"bed_count": 301}, "A"),
        ("public_office", {"floor_area_m2": 5_000}, "B"),
        ("reconstruction", {"household_count": 2_000}, "S"),
    ],
)
def test_grade_follows_the_thresholds_of_the_subtype(subtype, facts, expected_grade):
    assert calculate_grade(subtype, FactsInput(**facts)) == expected_grade


def test_unpublished_size_is_grade_c():
    assert calculate_grade("park", FactsInput()) == "C"


def test_school_is_graded_by_class_count_before_floor_area():
    assert calculate_grade("school", FactsInput(class_count=18, floor_area_m2=30_000)) == "B"


def test_school_with_only_a_floor_area_uses_the_floor_area_thresholds():
    assert calculate_grade("school", FactsInput(floor_area_m2=30_000)) == "A"

import pytest
from pydantic import ValidationError

from app.publishing.validation import find_record_problems
from tests.factories import TODAY, build_complex, build_line, build_project, build_source

SEOUL_CODE = "1100000000"


def list_problem_fields(record):
    return [problem.field for problem in find_record_problems(record, TODAY)]


def test_title_of_invisible_characters_is_refused():
    with pytest.raises(ValidationError, match="visible character"):
        build_project(title="\u200b \u200b")


def test_unknown_region_code_is_a_problem():
    assert list_problem_fields(build_project(region_code="9999999999")) == ["region_code"]


@pytest.mark.parametrize("build_record", [build_project, build_complex])
def test_coordinates_far_outside_the_district_are_a_problem(build_record):
    assert list_problem_fields(build_record(lat=37.5, lng=127.03)) == ["lat"]


def test_coordinates_just_outside_the_district_are_accepted():
    assert list_problem_fields(build_project(lat=37.508, lng=127.063)) == []


def test_located_project_needs_a_district():
    assert list_problem_fields(build_project(region_code=SEOUL_CODE)) == ["region_code"]


def test_unknown_location_can_belong_to_a_province_alone():
    project = build_project(region_code=SEOUL_CODE, precision="unknown", lat=None, lng=None)

    assert list_problem_fields(project) == []


def test_actual_date_in_the_future_is_a_problem():
    project = build_project(actual_dates={"planned": {"date": "2027-01-10"}})

    assert list_problem_fields(project) == ["actual_dates.planned"]


def test_actual_date_in_the_current_month_is_accepted():
    project = build_project(actual_dates={"planned": {"date": "2027-01-31", "precision": "month"}})

    assert list_problem_fields(project) == []


def test_source_date_in_the_future_is_a_problem():
    line = build_line(sources=[build_source(published_at="2027-02-01")])

    assert list_problem_fields(line) == ["sources.0.published_at"]


def test_step_dated_before_its_predecessor_is_a_problem():
    steps = [
        {"name": "조합설립인가", "started_at": "2022-01-01"},
        {"name": "건축심의", "started_at": "2021-01-01", "is_current": True},
    ]
    project = build_project(subtype="small_block", procedure_steps=steps)

    assert list_problem_fields(project) == ["procedure_steps.1.started_at"]


def test_dated_step_after_the_current_one_is_a_problem():
    steps = [
        {"name": "조합설립인가", "is_current": True},
        {"name": "건축심의", "started_at": "2021-01-01"},
    ]
    project = build_project(subtype="small_block", procedure_steps=steps)

    assert list_problem_fields(project) == ["procedure_steps.1.started_at"]


def test_line_that_is_entirely_at_sea_is_a_problem():
    line = build_line(nodes=[])
    line.sections[0].coordinates = [(130.5, 36.0), (130.6, 36.0)]

    assert list_problem_fields(line) == ["sections"]

import json
from datetime import date

from sqlmodel import select

from app.core.enums import RecordKind
from app.lines.models import LineRow
from app.projects.models import ProcedureStepRow, ProjectRegionRow, ProjectRow
from app.regions.models import RegionCountRow
from tests.factories import build_line, build_project, build_stage_fields, publish, withdraw


def get_counts_by_region(session):
    return dict(
        session.exec(select(RegionCountRow.region_code, RegionCountRow.project_count)).all()
    )


def test_grade_and_size_are_derived_from_the_facts(session):
    publish(session, build_project(facts={"floor_area_m2": 31_000}))

    project = session.get(ProjectRow, "P-1")
    assert (project.grade, project.size) == ("A", {"metric": "floor_area_m2", "value": 31_000})


def test_grade_override_replaces_the_derived_grade(session):
    publish(session, build_project(facts={"floor_area_m2": 31_000}, grade_override="B"))

    assert session.get(ProjectRow, "P-1").grade == "B"


def test_summary_has_all_four_stages(session):
    project = build_project(
        **build_stage_fields("confirmed"),
        target_dates={"construction": {"date": "2028-12-31", "precision": "year"}},
        target_texts={"completed": "착공 후 3년"},
    )

    publish(session, project)

    stages = json.loads(session.get(ProjectRow, "P-1").summary_json)["stages"]
    assert [list(stage.values()) for stage in stages] == [
        ["planned", "done", "2026-03-05", None, None, "day"],
        ["confirmed", "current", "2026-05-12", None, None, "day"],
        ["construction", "future", None, "2028-12-31", None, "year"],
        ["completed", "future", None, None, "착공 후 3년", None],
    ]


def test_procedure_step_ends_when_the_next_one_starts(session):
    steps = [
        {"name": "조합설립인가", "started_at": "2020-01-10"},
        {"name": "건축심의", "started_at": "2021-06-01", "is_current": True},
        {"name": "착공"},
    ]

    publish(session, build_project(subtype="small_block", procedure_steps=steps))

    end_dates = session.exec(select(ProcedureStepRow.ended_at).order_by(ProcedureStepRow.order))
    assert end_dates.all() == [date(2021, 6, 1), None, None]


def test_line_project_takes_its_point_and_region_from_its_first_location(session):
    publish(session, build_line())

    project = session.get(ProjectRow, "L-1")
    assert (project.lat, project.lng, project.region_code) == (37.5, 127.05, "1168000000")


def test_line_summary_has_one_geometry_part_per_section(session):
    publish(session, build_line())

    summary = json.loads(session.exec(select(LineRow.summary_json)).one())
    assert summary["geometry"]["coordinates"] == [[[127.05, 37.5], [127.11, 37.5]]]


def test_project_belongs_to_its_district_city_and_province(session):
    publish(session, build_project(region_code="4111100000", lat=37.304, lng=127.01))

    region_codes = session.exec(select(ProjectRegionRow.region_code))
    assert set(region_codes) == {"4100000000", "4111000000", "4111100000"}


def test_line_counts_once_in_each_district_and_once_in_their_province(session):
    publish(session, build_line(nodes=[]))

    assert get_counts_by_region(session) == {"1100000000": 1, "1168000000": 1, "1171000000": 1}


def test_cancelled_project_is_not_counted(session):
    publish(session, build_project(lifecycle_status="cancelled"))

    assert get_counts_by_region(session) == {}


def test_withdrawn_project_is_not_counted(session):
    publish(session, build_project())

    withdraw(session, RecordKind.PROJECT, "P-1")

    assert get_counts_by_region(session) == {}

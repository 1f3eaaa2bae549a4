"""Builds the table rows of one project or line."""

from collections.abc import Iterator
from datetime import date
from itertools import zip_longest
from typing import Any

from shapely import MultiLineString
from sqlmodel import SQLModel

from app.changes.models import ChangeEventRow
from app.lines.models import LineRow
from app.projects.models import ProcedureStepRow, ProjectLocationRow, ProjectRegionRow, ProjectRow
from app.projects.schemas import Project
from app.publishing.change_detection import Change
from app.publishing.grades import find_size
from app.publishing.inputs import LineInput, ProjectInput, StagedRecord
from app.publishing.locations import list_district_codes
from app.publishing.summaries import build_line_summary
from app.regions.directory import get_region_directory

# A table model and the column values of one row.
TableRow = tuple[type[SQLModel], dict[str, Any]]

SUMMARY_COLUMN_NAMES = set(Project.model_fields) & set(ProjectRow.model_fields)


def generate_project_rows(record: StagedRecord, project: Project) -> Iterator[TableRow]:
    yield ProjectRow, build_project_values(record, project)
    for position, location in enumerate(project.locations):
        values = {
            "project_id": project.id,
            "position": position,
            **location.model_dump(by_alias=False),
        }
        yield ProjectLocationRow, values
    for region_code in list_counting_region_codes(project):
        yield ProjectRegionRow, {"project_id": project.id, "region_code": region_code}
    if isinstance(record, LineInput):
        yield LineRow, build_line_values(record, project)
    else:
        yield from generate_step_rows(record)


def build_project_values(record: StagedRecord, project: Project) -> dict[str, Any]:
    size = find_size(record.subtype, record.facts)
    values = {
        **project.model_dump(include=SUMMARY_COLUMN_NAMES, by_alias=False),
        "address": record.address if isinstance(record, ProjectInput) else None,
        "size": size.model_dump() if size else None,
        "facts": record.facts.model_dump(),
        "summary_json": project.model_dump_json(),
    }
    for stage in project.stages:
        values[f"{stage.name}_date"] = stage.actual_date or stage.target_date
        values[f"{stage.name}_date_precision"] = stage.date_precision
        values[f"{stage.name}_target_text"] = stage.target_text
    return values


def list_counting_region_codes(project: Project) -> set[str]:
    """Return the project's own regions and all their ancestors."""
    own_codes = list_district_codes(project.locations) if project.line_id else [project.region_code]
    directory = get_region_directory()
    return set(own_codes).union(*map(directory.list_ancestor_codes, own_codes))


def build_line_values(line: LineInput, project: Project) -> dict[str, Any]:
    route = MultiLineString([section.coordinates for section in line.sections])
    return {
        "id": line.id,
        "route": f"SRID=4326;{route.wkt}",
        "summary_json": build_line_summary(line, project).model_dump_json(),
    }


def generate_step_rows(record: ProjectInput) -> Iterator[TableRow]:
    """`order` starts at 1. A step ends on the day that the next one starts."""
    steps = record.procedure_steps
    end_dates = [step.started_at for step in steps[1:]]
    for order, (step, ended_at) in enumerate(zip_longest(steps, end_dates), start=1):
        values = {"project_id": record.id, "order": order, "ended_at": ended_at}
        yield ProcedureStepRow, values | step.model_dump()


def build_change_event_row(project: Project, change: Change, at: date) -> TableRow:
    return ChangeEventRow, {
        "project_id": project.id,
        "region_code": project.region_code,
        "kind": change.kind,
        "text": change.text,
        "at": at,
        "old_value": change.old_value.model_dump() if change.old_value else None,
        "new_value": change.new_value.model_dump(),
    }

"""Builds the API representation of a project or a line from its input record."""

from datetime import date

from app.core.enums import STAGE_NAMES, TYPE_BY_SUBTYPE, Precision, StageName, StageStatus
from app.lines.schemas import Line, LineGeometry, LineNode, LineSection
from app.projects.schemas import Project, Source, Stage
from app.publishing.grades import calculate_grade
from app.publishing.inputs import LineInput, StagedRecord
from app.publishing.locations import list_district_codes, list_locations, list_section_indexes
from app.regions.directory import get_region_directory


def build_project_summary(record: StagedRecord, last_activity_at: date) -> Project:
    locations = list_locations(record)
    first_location = locations[0] if locations else None
    region_code = (
        list_district_codes(locations)[0] if isinstance(record, LineInput) else record.region_code
    )
    return Project(
        id=record.id,
        type=TYPE_BY_SUBTYPE[record.subtype],
        subtype=record.subtype,
        title=record.title,
        region_code=region_code,
        region_label=get_region_directory().get_label(region_code),
        grade=record.grade_override or calculate_grade(record.subtype, record.facts),
        precision=first_location.precision if first_location else Precision.UNKNOWN,
        lat=first_location.lat if first_location else None,
        lng=first_location.lng if first_location else None,
        radius_m=first_location.radius_m if first_location else None,
        locations=locations,
        current_stage=record.current_stage,
        stages=[build_stage(record, name) for name in STAGE_NAMES],
        lifecycle_status=record.lifecycle_status,
        last_activity_at=last_activity_at,
        work_kind=record.work_kind,
        is_provisional_name=record.is_provisional_name,
        line_id=record.id if isinstance(record, LineInput) else None,
        sources=[Source(**source.model_dump()) for source in record.sources],
    )


def build_stage(record: StagedRecord, name: StageName) -> Stage:
    actual, target = record.actual_dates.get(name), record.target_dates.get(name)
    stage_date = actual or target
    if name is record.current_stage:
        status = StageStatus.CURRENT
    else:
        status = StageStatus.DONE if actual else StageStatus.FUTURE
    return Stage(
        name=name,
        status=status,
        actual_date=actual.date if actual else None,
        target_date=target.date if target else None,
        target_text=record.target_texts.get(name),
        date_precision=stage_date.precision if stage_date else None,
    )


def build_line_summary(line: LineInput, project: Project) -> Line:
    return Line(
        id=line.id,
        mode=line.mode,
        name=line.title,
        precision=line.precision,
        grade=project.grade,
        current_stage=line.current_stage,
        lifecycle_status=line.lifecycle_status,
        geometry=LineGeometry(
            coordinates=[
                [list(position) for position in section.coordinates] for section in line.sections
            ]
        ),
        sections=[
            LineSection(**section.model_dump(exclude={"coordinates"})) for section in line.sections
        ],
        nodes=[
            LineNode(**node.model_dump(), section_index=section_index)
            for node, section_index in zip(line.nodes, list_section_indexes(line), strict=True)
        ],
    )

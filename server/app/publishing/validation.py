"""The rules that an input schema cannot check, because they need the date or the boundaries."""

from collections.abc import Iterator
from datetime import date

from app.core.enums import RegionLevel
from app.core.partial_date import format_date
from app.publishing.inputs import ComplexInput, LineInput, ProjectInput, RecordInput, StagedInput
from app.publishing.locations import list_district_codes, list_locations
from app.publishing.problems import RecordProblem
from app.regions.boundaries import MAX_DISTANCE_OUTSIDE_M, get_boundary_index
from app.regions.directory import get_region_directory


def find_record_problems(record: RecordInput, today: date) -> list[RecordProblem]:
    """Return every reason why `publish_drafts` would refuse the content of `record`."""
    match record:
        case ComplexInput():
            return [*find_location_problems(record)]
        case LineInput():
            return [*find_route_problems(record), *find_future_dates(record, today)]
        case ProjectInput():
            return [
                *find_location_problems(record),
                *find_future_dates(record, today),
                *find_step_order_problems(record),
            ]


def find_location_problems(record: ProjectInput | ComplexInput) -> Iterator[RecordProblem]:
    region = get_region_directory().get_region(record.region_code)
    if region is None:
        yield RecordProblem("region_code", f"없는 지역 코드예요: {record.region_code}")
        return
    if record.lat is None or record.lng is None:
        return
    if region.level is not RegionLevel.DISTRICT:
        yield RecordProblem(
            "region_code", f"좌표가 있으면 {region.label}의 시·군·구까지 정해 주세요."
        )
        return
    distance_m = get_boundary_index().calculate_distance_outside_m(
        region.code, record.lat, record.lng
    )
    if distance_m > MAX_DISTANCE_OUTSIDE_M:
        yield RecordProblem(
            "lat", f"좌표가 {region.label} 경계에서 {distance_m / 1000:.1f} km 벗어나 있어요."
        )


def find_route_problems(line: LineInput) -> Iterator[RecordProblem]:
    if not list_district_codes(list_locations(line)):
        yield RecordProblem("sections", "노선이 어느 시·군·구도 지나지 않아요.")


def find_future_dates(record: StagedInput, today: date) -> Iterator[RecordProblem]:
    dates_by_field = {"other_news_at": record.other_news_at}
    for stage, actual in record.actual_dates.items():
        dates_by_field[f"actual_dates.{stage}"] = actual.earliest_date
    for index, source in enumerate(record.sources):
        dates_by_field[f"sources.{index}.published_at"] = source.published_at
    if isinstance(record, ProjectInput):
        for index, step in enumerate(record.procedure_steps):
            dates_by_field[f"procedure_steps.{index}.started_at"] = step.started_at
    for field, value in dates_by_field.items():
        if value is not None and value > today:
            yield RecordProblem(field, f"아직 오지 않은 날짜예요: {format_date(value)}")


def find_step_order_problems(project: ProjectInput) -> Iterator[RecordProblem]:
    previous_date = date.min
    is_after_current = False
    for index, step in enumerate(project.procedure_steps):
        field = f"procedure_steps.{index}.started_at"
        if step.started_at and is_after_current:
            yield RecordProblem(
                field, f"현재 절차 뒤의 절차에는 날짜를 넣을 수 없어요: {step.name}"
            )
        elif step.started_at and step.started_at < previous_date:
            yield RecordProblem(field, f"앞 절차보다 날짜가 빨라요: {step.name}")
        previous_date = step.started_at or previous_date
        is_after_current = is_after_current or step.is_current

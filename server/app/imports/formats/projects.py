"""The product's own format for projects of every subtype."""

import html
from collections.abc import Sequence

from app.core.enums import Grade, Precision, SizeMetric, StageName, Subtype
from app.core.labels import SIZE_METRIC_UNITS, STAGE_LABELS, SUBTYPE_LABELS
from app.imports.adapter import Adapter, ImportContext, ImportedRecord, reject_conflicting_rows
from app.imports.field_values import ACTUAL_DATE_LABELS, TARGET_LABELS
from app.imports.formats.location_cells import (
    geocode_rows,
    read_site_location,
    read_stated_precision,
)
from app.imports.formats.sources import is_dataset_title
from app.imports.formats.stage_cells import read_stage_fields
from app.imports.formats.titles import split_title
from app.imports.table.dates import parse_date
from app.imports.table.headers import Column, normalize_label
from app.imports.table.numbers import parse_area_m2, parse_count, parse_length_km
from app.imports.table.rows import Row
from app.imports.table.texts import create_choice_parser, parse_record_id, parse_web_url
from app.publishing.grades import SIZE_THRESHOLDS
from app.publishing.inputs import FactsInput, ProjectInput, SourceInput

TARGET_COLUMNS: dict[StageName, str] = {
    stage: label for stage, label in TARGET_LABELS.items() if stage is not StageName.PLANNED
}
SIZE_PARSERS = {"km": parse_length_km, "㎡": parse_area_m2}

parse_subtype = create_choice_parser(SUBTYPE_LABELS, {"가로주택": Subtype.SMALL_BLOCK})
parse_stage = create_choice_parser(
    STAGE_LABELS, {"착공": StageName.CONSTRUCTION, "준공": StageName.COMPLETED}
)
parse_grade = create_choice_parser({grade: grade.value for grade in Grade})


class ProjectsAdapter(Adapter):
    name = "projects"
    label = "사업 목록"
    columns = (
        *(Column(name, is_required=True) for name in ("사업코드", "사업명", "세부유형", "주소")),
        *map(Column, ("위도", "경도", "위치정확도", "반경", "규모", "규모단위", "규모등급")),
        Column("현재단계", is_required=True),
        *map(Column, (*ACTUAL_DATE_LABELS.values(), *TARGET_COLUMNS.values())),
        *(
            Column(name, is_required=True)
            for name in ("출처제목", "출처기관", "출처일자", "출처URL")
        ),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.geocoded = geocode_rows(context.session, context.rows)

    def get_record_key(self, row: Row) -> str:
        return row.require_value("사업코드", parse_record_id)

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        reject_conflicting_rows(rows, "사업코드")
        row, today = rows[0], self.context.today
        subtype = row.require_value("세부유형", parse_subtype)
        stage = row.require_value("현재단계", parse_stage)
        title_fields = split_title(row.require_text("사업명"))
        source_title = html.unescape(row.require_text("출처제목"))
        source = SourceInput(
            title=source_title,
            issuer=row.require_text("출처기관"),
            published_at=row.require_value("출처일자", parse_date),
            url=row.require_value("출처URL", parse_web_url),
            is_dataset=is_dataset_title(source_title, title_fields["title"]),
        )
        if source.published_at > today:
            raise row.build_rejection("출처일자", "아직 오지 않은 날짜예요.")
        project = ProjectInput(
            id=record_id,
            subtype=subtype,
            sources=[source],
            facts=read_facts(row, subtype),
            grade_override=row.get_value("규모등급", parse_grade),
            **title_fields,
            **read_site_location(self.geocoded, row),
            **read_stage_fields(
                row, stage, ACTUAL_DATE_LABELS, TARGET_COLUMNS, source.published_at, today
            ),
        )
        is_estimated = project.precision is not Precision.EXACT and (
            read_stated_precision(row) in (None, Precision.EXACT)
        )
        return ImportedRecord(project, is_location_estimated=is_estimated)


def read_facts(row: Row, subtype: Subtype) -> FactsInput:
    if not row.get_text("규모"):
        return FactsInput()
    metric = find_size_metric(subtype, row.get_text("규모단위") or row.get_text("규모"))
    if metric is None:
        units = ", ".join(dict.fromkeys(SIZE_METRIC_UNITS.values()))
        row.omit_value("규모", f"규모단위가 {units} 중 하나여야 해요.")
        return FactsInput()
    parse_size = SIZE_PARSERS.get(SIZE_METRIC_UNITS[metric], parse_count)
    return FactsInput.model_validate({metric: row.get_value("규모", parse_size)})


def find_size_metric(subtype: Subtype, text: str) -> SizeMetric | None:
    """Return the metric of the unit in `text`. ㎡ is the area by which `subtype` is graded."""
    unit = normalize_label(text).lstrip("0123456789").replace("제곱미터", "m2")
    metrics = (*SIZE_THRESHOLDS[subtype], *SizeMetric)
    return next(
        (metric for metric in metrics if normalize_label(SIZE_METRIC_UNITS[metric]) == unit), None
    )

"""The product's own format for rail and road lines: GeoJSON with one feature per line."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Literal

from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from app.core.enums import LineMode, Precision, RecordKind, StageName
from app.imports.adapter import Adapter, ImportedRecord
from app.imports.errors import ImportFileError
from app.imports.formats.sources import is_dataset_title
from app.imports.formats.stage_cells import read_stage_fields
from app.imports.formats.titles import split_title
from app.imports.limits import validate_file_size, validate_row_count
from app.imports.manifest import CamelCaseSource
from app.imports.table.numbers import parse_length_km
from app.imports.table.reader import clean_text, decode_text
from app.imports.table.rows import Row, build_schema_rejection
from app.imports.table.texts import parse_record_id
from app.publishing.inputs import FactsInput, LineInput, NodeInput, SectionInput, SourceInput

ACTUAL_COLUMNS = {stage: f"actualDates.{stage}" for stage in StageName}
TARGET_COLUMNS = {stage: f"targetDates.{stage}" for stage in StageName}
JSON_POSITION_PATTERN = re.compile(r"at line (?P<line>\d+)")

Position = Annotated[list[float], Field(min_length=2, max_length=3)]
CellValue = str | int | float | None


class Geometry(BaseModel):
    type: Literal["MultiLineString"]
    coordinates: list[list[Position]]


class Section(BaseModel):
    name: str
    from_name: str = Field(alias="from")
    to_name: str = Field(alias="to")
    stage: StageName


class Properties(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    code: CellValue
    name: CellValue
    mode: LineMode
    precision: Literal[Precision.EXACT, Precision.APPROXIMATE]
    length_km: CellValue = None
    stage: StageName
    actual_dates: dict[StageName, CellValue] = {}
    target_dates: dict[StageName, CellValue] = {}
    sections: list[Section]
    nodes: list[NodeInput] = []
    sources: list[CamelCaseSource] = Field(min_length=1)


class Feature(BaseModel):
    geometry: Geometry
    properties: Properties


class FeatureCollection(BaseModel):
    # Each feature is validated on its own, so that an invalid one rejects only its row.
    features: list[Any]


@dataclass(slots=True, eq=False, kw_only=True)
class FeatureRow(Row):
    feature: Feature


class LinesAdapter(Adapter):
    name = "lines"
    label = "노선 (GeoJSON)"
    columns = ()
    has_template = False
    record_kind = RecordKind.LINE

    @classmethod
    def read_rows(cls, content: bytes) -> list[Row]:
        validate_file_size(len(content))
        try:
            features = FeatureCollection.model_validate_json(decode_text(content)).features
        except ValidationError as error:
            position = JSON_POSITION_PATTERN.search(error.errors()[0]["msg"])
            cause = (
                f"{position['line']}번째 줄의 JSON 문법이 맞지 않아요."
                if position
                else "features 목록이 있는 FeatureCollection이어야 해요."
            )
            raise ImportFileError(f"GeoJSON으로 읽을 수 없어요. {cause}") from error
        validate_row_count(len(features))
        return [read_feature(number, value) for number, value in enumerate(features, start=1)]

    def get_record_key(self, row: Row) -> str:
        return row.require_value("code", parse_record_id)

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        row = rows[0]
        assert isinstance(row, FeatureRow)
        for duplicate in rows[1:]:
            duplicate.error = duplicate.build_rejection("code", f"{row.number}번째 노선과 겹쳐요.")
        properties = row.feature.properties
        source_date = max(source.published_at for source in properties.sources)
        title_fields = split_title(row.require_text("name"))
        line = LineInput(
            id=record_id,
            mode=properties.mode,
            precision=properties.precision,
            facts=FactsInput(length_km=row.get_value("lengthKm", parse_length_km)),
            sections=build_sections(row),
            nodes=properties.nodes,
            sources=[
                classify_source(source, title_fields["title"]) for source in properties.sources
            ],
            **title_fields,
            **read_stage_fields(
                row,
                properties.stage,
                ACTUAL_COLUMNS,
                TARGET_COLUMNS,
                source_date,
                self.context.today,
            ),
        )
        return ImportedRecord(line)


def read_feature(number: int, value: Any) -> Row:
    """Return a row whose cells are the properties that people type, such as dates."""
    try:
        feature = Feature.model_validate(value)
    except ValidationError as error:
        return Row(number, {}, error=build_schema_rejection(error))
    properties = feature.properties
    values = {
        "code": properties.code,
        "name": properties.name,
        "lengthKm": properties.length_km,
        **{ACTUAL_COLUMNS[stage]: text for stage, text in properties.actual_dates.items()},
        **{TARGET_COLUMNS[stage]: text for stage, text in properties.target_dates.items()},
    }
    cells = {column: clean_text(str(cell or "")) for column, cell in values.items()}
    return FeatureRow(number, cells, feature=feature)


def classify_source(source: SourceInput, line_title: str) -> SourceInput:
    """Set `is_dataset` from the title, unless the file states it."""
    if "is_dataset" in source.model_fields_set:
        return source
    return source.model_copy(update={"is_dataset": is_dataset_title(source.title, line_title)})


def build_sections(row: FeatureRow) -> list[SectionInput]:
    sections, parts = row.feature.properties.sections, row.feature.geometry.coordinates
    if len(sections) != len(parts):
        message = f"구간은 {len(sections)}개인데 MultiLineString의 선은 {len(parts)}개예요."
        raise row.build_rejection("sections", message)
    return [
        SectionInput(**section.model_dump(), coordinates=[(lng, lat) for lng, lat, *_ in part])
        for section, part in zip(sections, parts, strict=True)
    ]

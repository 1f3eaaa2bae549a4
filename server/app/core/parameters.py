"""Query parameters that several routes share."""

from typing import Annotated, Any, TypeVar

from pydantic import BeforeValidator, Field, PlainValidator, WithJsonSchema

from app.core.field_types import RecordId
from app.core.schemas import ApiModel
from app.core.spatial import BoundingBox

ValueT = TypeVar("ValueT")

CURSOR_DESCRIPTION = "The `nextCursor` of the previous page."


def split_comma_separated(values: list[str]) -> list[str]:
    return [part for value in values for part in value.split(",")]


def parse_bbox(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise ValueError("bbox must be four numbers: west,south,east,north") from None
    # NaN fails every comparison, so this condition rejects it too.
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise ValueError(
            "bbox must satisfy -180 <= west <= east <= 180 and -90 <= south <= north <= 90"
        )
    return BoundingBox(west, south, east, north)


CommaSeparated = Annotated[
    list[ValueT],
    Field(description="Comma-separated. Omit it to match every value.", max_length=32),
    BeforeValidator(split_comma_separated),
]
BboxText = Annotated[BoundingBox, PlainValidator(parse_bbox), WithJsonSchema({"type": "string"})]


class BboxListParameters(ApiModel):
    bbox: BboxText | None = Field(
        default=None,
        description="west,south,east,north in degrees, edges included.",
        examples=["127,37.5,127.125,37.625"],
    )
    cursor: RecordId | None = Field(default=None, description=CURSOR_DESCRIPTION)

    def get_bind_values(self) -> dict[str, Any]:
        """Return each field by its name, and the edges of `bbox` by the names that `BBOX` binds."""
        return dict(self) | (vars(self.bbox) if self.bbox else {})

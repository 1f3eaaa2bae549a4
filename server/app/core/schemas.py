"""Base classes and small shapes for JSON payloads."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON fields."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Coordinate(ApiModel):
    lat: float
    lng: float


class ErrorMessage(ApiModel):
    detail: str

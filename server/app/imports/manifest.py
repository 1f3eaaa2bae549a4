"""An `imports.json`: the files to import, in order."""

from pathlib import Path
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, TypeAdapter
from pydantic.alias_generators import to_snake

from app.imports.table.reader import decode_text
from app.publishing.inputs import SourceInput


def convert_keys_to_snake_case(value: Any) -> Any:
    return (
        {to_snake(key): item for key, item in value.items()} if isinstance(value, dict) else value
    )


CamelCaseSource = Annotated[SourceInput, BeforeValidator(convert_keys_to_snake_case)]


class ManifestEntry(BaseModel):
    format: str
    # Relative to the directory of the manifest.
    path: Path
    source: CamelCaseSource | None = None


def read_manifest(path: Path) -> list[ManifestEntry]:
    return TypeAdapter(list[ManifestEntry]).validate_json(decode_text(path.read_bytes()))

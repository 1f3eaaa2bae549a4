"""Parsers of codes, URLs and enumerated values. Each raises CellError."""

import re
from collections.abc import Callable, Mapping

from app.core.field_types import RECORD_ID_PATTERN, normalize_web_url
from app.imports.errors import CellError
from app.imports.table.headers import normalize_label
from app.imports.table.rows import Value


def parse_record_id(text: str) -> str:
    if not re.fullmatch(RECORD_ID_PATTERN, text):
        raise CellError("한글, 영문, 숫자와 - _ . 만 64자까지 쓸 수 있어요.")
    return text


def parse_web_url(text: str) -> str:
    try:
        return normalize_web_url(text)
    except ValueError as error:
        raise CellError("http://나 https://로 시작하는 주소여야 해요.") from error


def create_choice_parser(
    labels: Mapping[Value, str], synonyms: Mapping[str, Value] | None = None
) -> Callable[[str], Value]:
    """Return a parser of the `labels` and their `synonyms` that ignores spaces and case."""
    values_by_label = {label: value for value, label in labels.items()} | dict(synonyms or {})
    values_by_key = {normalize_label(label): value for label, value in values_by_label.items()}

    def parse_choice(text: str) -> Value:
        key = normalize_label(text)
        if key not in values_by_key:
            raise CellError(f"{', '.join(labels.values())} 중 하나여야 해요.")
        return values_by_key[key]

    return parse_choice

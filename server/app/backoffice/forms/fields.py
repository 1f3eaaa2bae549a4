"""Form fields that accept the same spellings as imported files."""

from collections.abc import Callable, Mapping
from typing import Any

from pydantic import TypeAdapter, ValidationError
from wtforms import Field, SelectField
from wtforms.fields.choices import SelectChoice
from wtforms.form import BaseForm
from wtforms.widgets import TextInput

from app.backoffice.formatting import UPPER_BOUND_SUFFIX, format_number
from app.core.enums import DatePrecision
from app.core.field_types import Text
from app.core.partial_date import PartialDate, format_date
from app.imports.table.dates import parse_date, parse_partial_date
from app.publishing.problems import list_schema_problems

TEXT_ADAPTER: TypeAdapter[str] = TypeAdapter(Text)


class ParsedField(Field):
    """A text input whose data is None when blank. `parse` raises ValueError with a message."""

    widget = TextInput()

    def __init__(
        self,
        label: str,
        parse: Callable[[str], Any] = str,
        format_value: Callable[[Any], str] = str,
        *,
        placeholder: str = "",
        **options: Any,
    ) -> None:
        super().__init__(label, render_kw={"placeholder": placeholder or False}, **options)
        self.parse = parse
        self.format_value = format_value

    def _value(self) -> str:
        """Return the text of the input. WTForms widgets call this method."""
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self.format_value(self.data)

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if valuelist and (text := str(valuelist[0]).strip()):
            self.data = self.parse(text)

    def set_data(self, value: Any) -> None:
        """Replace what the editor typed."""
        self.data, self.raw_data = value, None


class ChoiceField(SelectField):
    """A choice whose data is None when blank. The input schema decides whether it is required."""

    def __init__(
        self,
        label: str,
        choices: Mapping[Any, str] | Callable[[], list[SelectChoice]],
        *,
        blank_label: str | None = None,
        **options: Any,
    ) -> None:
        blank_choices = [SelectChoice("", blank_label)] if blank_label else []
        listed_choices = (
            choices() if callable(choices) else [SelectChoice(*item) for item in choices.items()]
        )
        super().__init__(
            label,
            coerce=lambda value: value or None,
            choices=blank_choices + listed_choices,
            invalid_choice_message="목록에서 골라 주세요.",
            **options,
        )

    def post_validate(self, form: BaseForm, validation_stopped: bool) -> None:
        """Replace a value that is not a choice by the default, so `data` is always usable."""
        if self.errors:
            self.data = self.object_data


def create_date_field(label: str, description: str = "") -> ParsedField:
    return ParsedField(
        label, parse_date, format_date, placeholder="연.월.일", description=description
    )


def create_number_field(label: str, parse: Callable[[str], float | None]) -> ParsedField:
    return ParsedField(label, parse, format_number)


def parse_actual_date(text: str) -> PartialDate:
    value = parse_partial_date(text.removesuffix(UPPER_BOUND_SUFFIX))
    if text.endswith(UPPER_BOUND_SUFFIX):
        return PartialDate(date=value.date, precision=DatePrecision.UPPER_BOUND)
    return value


def parse_text(text: str) -> str:
    """Validate a text that is used before, or without, an input schema."""
    try:
        return TEXT_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise ValueError(list_schema_problems(error)[0].message) from error


def parse_lines(text: str) -> list[str]:
    return [line for line in text.splitlines() if line.strip()]

"""Forms parse text. The input schemas and `find_record_problems` hold the rules."""

from collections.abc import Iterable
from datetime import date
from typing import Any, ClassVar

from pydantic import ValidationError
from sqlmodel import Session
from wtforms import Field, FieldList, Form, FormField, HiddenField
from wtforms.widgets import HiddenInput, TextArea

from app.backoffice.forms.fields import ParsedField, parse_lines
from app.imports.table.texts import parse_record_id
from app.publishing.inputs import RecordInput
from app.publishing.problems import RecordProblem, list_schema_problems
from app.publishing.validation import find_record_problems


def index_fields(fields: Iterable[Field]) -> dict[str, Field]:
    """Return every field, nested ones included, by its dotted payload path."""
    fields_by_path = {}
    for field in fields:
        fields_by_path[field.name.replace("-", ".")] = field
        if isinstance(field, FieldList | FormField):
            fields_by_path |= index_fields(field)
    return fields_by_path


class ProblemForm(Form):
    """A form that shows one message beside each field that needs correcting."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # By field name. The key "" holds a message about the whole form.
        self.messages: dict[str, str] = {}

    def add_parse_problems(self) -> None:
        self.validate()
        for field in index_fields(self).values():
            if not isinstance(field, FieldList | FormField) and field.errors:
                self.messages[field.name] = str(field.errors[0])

    def add_problems(self, problems: Iterable[RecordProblem]) -> None:
        """Attach each problem to the innermost field on its path. A field keeps its first one."""
        fields_by_path = index_fields(self)
        for path, message in problems:
            while path and path not in fields_by_path:
                path = path.rpartition(".")[0]
            self.messages.setdefault(fields_by_path[path].name if path else "", message)


class VersionedForm(ProblemForm):
    """A form whose result is a new version of a record."""

    # The published version that the editor started from.
    base_version = ParsedField("", int, widget=HiddenInput())

    def validate_record(
        self, input_class: type[RecordInput], values: dict[str, Any], today: date
    ) -> RecordInput | None:
        """Return the record, or None after filling `messages`."""
        try:
            record = input_class.model_validate(values)
        except ValidationError as error:
            self.add_problems(list_schema_problems(error))
            return None
        self.add_problems(find_record_problems(record, today))
        return None if self.messages else record


class RecordForm(VersionedForm):
    """A complete record. Each field has the name of its field in `input_class`."""

    input_class: ClassVar[type[RecordInput]]

    draft_digest = HiddenField()
    id = ParsedField("코드", parse_record_id, description="한번 정하면 바꿀 수 없어요.")
    aliases = ParsedField(
        "다른 이름",
        parse_lines,
        "\n".join,
        widget=TextArea(),
        description="검색에 써요. 한 줄에 하나씩 적어요.",
    )

    def build_record(self, today: date) -> RecordInput | None:
        self.add_parse_problems()
        return self.validate_record(self.input_class, self.collect_values(today), today)

    def collect_values(self, today: date) -> dict[str, Any]:
        values = {name: self[name].data for name in self.input_class.model_fields}
        return values | {"aliases": self.aliases.data or []}

    def apply_command(self, session: Session, command: str) -> None:
        """Run a button that edits the form without saving it, such as "remove sources-1"."""
        row_lists = {field.name: field for field in self if isinstance(field, FieldList)}
        row_names = {row.name for rows in row_lists.values() for row in rows}
        verb, _, target = command.partition(" ")
        list_name, _, index_text = target.partition("-")
        if verb == "add" and target in row_lists:
            row_lists[target].append_entry()
        elif verb == "remove" and target in row_names:
            row_lists[list_name].pop_entry(int(index_text))
        elif verb == "move-up" and target in row_names:
            move_row_up(row_lists[list_name], int(index_text))
        else:
            self.messages[""] = "처리할 수 없는 요청이에요."


def move_row_up(rows: "FieldList[Any]", index: int) -> None:
    """Move the row itself, so it keeps invalid text. `pop_entry` renumbers the field names."""
    rows.entries.insert(max(index - 1, 0), rows.entries[index])
    rows.pop_entry(index + 1)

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
        self.add_parse_problems()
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
        return self.validate_record(self.input_class, self.collect_values(today), today)

    def collect_values(self, today: date) -> dict[str, Any]:
        values = {name: self[name].data for name in self.input_class.model_fields}
        return values | {"aliases": self.aliases.data or []}

    def apply_command(self, session: Session, command: str) -> None:
        """Run a button that edits the form without saving: "add LIST" or "VERB LIST INDEX"."""
        verb, list_name, *arguments = command.split()
        rows = self[list_name]
        if not isinstance(rows, FieldList):
            raise TypeError(f"command must name a list field, got {command!r}")
        match verb, [int(argument) for argument in arguments]:
            case "add", []:
                rows.append_entry()
            case "remove", [index]:
                rows.pop_entry(index)
            case "raise", [index]:
                # Rows are submitted in the order of their field names, so WTForms must rename them.
                rows.entries.insert(index - 1, rows.entries[index])
                rows.pop_entry(index + 1)

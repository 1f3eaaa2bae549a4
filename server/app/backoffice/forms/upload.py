"""The form that uploads a file to import."""

from pydantic import ValidationError
from starlette.datastructures import UploadFile
from wtforms import FileField, FormField
from wtforms.fields.choices import SelectChoice

from app.backoffice.forms.base import ProblemForm
from app.backoffice.forms.fields import ChoiceField
from app.backoffice.forms.staged import NoticeForm
from app.imports.adapter import ImportFormat
from app.imports.pipeline import ImportRequest
from app.imports.registry import FORMATS
from app.publishing.inputs import SourceInput
from app.publishing.problems import RecordProblem, list_schema_problems


def list_format_choices() -> list[SelectChoice]:
    return [
        SelectChoice(
            name,
            import_format.label,
            {
                "data-requires-source": import_format.requires_source,
                "data-optional-source": import_format.has_optional_source,
            },
        )
        for name, import_format in FORMATS.items()
    ]


class UploadForm(ProblemForm):
    format_name = ChoiceField("형식", list_format_choices)
    file = FileField("파일")
    source = FormField(NoticeForm)

    async def build_request(self, author: str) -> ImportRequest | None:
        """Return the request, or None after filling `messages`."""
        self.add_parse_problems()
        import_format = FORMATS.get(self.format_name.data)
        source = self.build_source(import_format) if import_format else None
        upload = self.file.data
        if not isinstance(upload, UploadFile) or not upload.filename:
            self.messages[self.file.name] = "가져올 파일을 골라 주세요."
            return None
        if self.messages:
            # A browser cannot fill a file input from the page.
            self.messages[self.file.name] = f"파일을 한 번 더 골라 주세요: {upload.filename}"
            return None
        content = await upload.read()
        return ImportRequest(self.format_name.data, upload.filename, content, author, source)

    def build_source(self, import_format: type[ImportFormat]) -> SourceInput | None:
        is_provided = import_format.has_optional_source and any(self.source.data.values())
        if not (import_format.requires_source or is_provided):
            return None
        try:
            return SourceInput.model_validate(self.source.data)
        except ValidationError as error:
            self.add_problems(
                RecordProblem(f"source.{path}", message)
                for path, message in list_schema_problems(error)
            )
            return None

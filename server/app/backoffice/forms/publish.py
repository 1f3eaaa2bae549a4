"""The form under a draft's preview."""

from pydantic import TypeAdapter, ValidationError
from wtforms import HiddenField

from app.backoffice.forms.base import ProblemForm
from app.backoffice.forms.fields import ParsedField
from app.core.field_types import Text
from app.publishing.problems import list_schema_problems

TEXT_ADAPTER: TypeAdapter[str] = TypeAdapter(Text)


def parse_reason(text: str) -> str:
    try:
        return TEXT_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise ValueError(list_schema_problems(error)[0].message) from error


class PublishForm(ProblemForm):
    draft_digest = HiddenField()
    reason = ParsedField(
        "사유", parse_reason, placeholder="편집 이력에만 남고 주민에게는 보이지 않아요."
    )

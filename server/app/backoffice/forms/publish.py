"""The form under a draft's preview."""

from wtforms import HiddenField

from app.backoffice.forms.base import ProblemForm
from app.backoffice.forms.fields import ParsedField, parse_text


class PublishForm(ProblemForm):
    draft_digest = HiddenField()
    reason = ParsedField(
        "사유", parse_text, placeholder="편집 이력에만 남고 주민에게는 보이지 않아요."
    )

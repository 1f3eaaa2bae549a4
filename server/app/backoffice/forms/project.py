from datetime import date
from typing import Any

from sqlmodel import Session
from wtforms import BooleanField, FieldList, Form, FormField
from wtforms.fields.choices import SelectChoice

from app.addresses.geocoder import GeocodeResult
from app.backoffice.forms.fields import ChoiceField, ParsedField, create_date_field
from app.backoffice.forms.site import SiteForm
from app.backoffice.forms.staged import StagedForm
from app.core.enums import TYPE_BY_SUBTYPE, Precision
from app.core.labels import PRECISION_LABELS, PROJECT_TYPE_LABELS, SUBTYPE_LABELS
from app.imports.table.numbers import parse_radius_m
from app.publishing.inputs import ProjectInput
from app.publishing.problems import RecordProblem
from app.publishing.procedure_templates import PROCEDURE_TEMPLATES


def list_subtype_choices() -> list[SelectChoice]:
    return [
        SelectChoice(subtype, SUBTYPE_LABELS[subtype], optgroup=PROJECT_TYPE_LABELS[project_type])
        for subtype, project_type in TYPE_BY_SUBTYPE.items()
    ]


class ProcedureStepForm(Form):
    name = ParsedField("절차 이름")
    started_at = create_date_field("시작일")
    is_current = BooleanField("현재 절차")


class ProjectForm(StagedForm, SiteForm):
    input_class = ProjectInput

    subtype = ChoiceField("세부유형", list_subtype_choices, blank_label="선택")
    precision = ChoiceField("위치 정확도", PRECISION_LABELS, default=Precision.UNKNOWN)
    radius_m = ParsedField("반경 (m)", parse_radius_m)
    procedure_steps = FieldList(FormField(ProcedureStepForm))

    def collect_values(self, today: date) -> dict[str, Any]:
        """The page hides the inputs that do not apply to the precision, so they are ignored."""
        values = super().collect_values(today)
        if self.precision.data == Precision.UNKNOWN:
            values |= {"lat": None, "lng": None}
        if self.precision.data != Precision.APPROXIMATE:
            values["radius_m"] = None
        return values

    def set_location(self, result: GeocodeResult) -> None:
        super().set_location(result)
        self.precision.data = result.precision
        self.radius_m.set_data(result.radius_m)

    def apply_command(self, session: Session, command: str) -> None:
        if command == "template":
            self.append_template_steps()
        else:
            super().apply_command(session, command)

    def append_template_steps(self) -> None:
        if self.subtype.data not in PROCEDURE_TEMPLATES:
            self.add_problems([RecordProblem("subtype", "표준 절차는 주거 유형에만 있어요.")])
            return
        existing_names = {step["name"] for step in self.procedure_steps.data}
        for name in PROCEDURE_TEMPLATES[self.subtype.data]:
            if name not in existing_names:
                self.procedure_steps.append_entry({"name": name})

"""The database refuses rows that break the precision and stage rules, whoever writes them."""

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from app.complexes.models import ComplexRow
from app.projects.models import ProcedureStepRow, ProjectLocationRow, ProjectRow
from tests.factories import TODAY, build_complex, build_project, publish


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"lat": None}, id="exact without coordinates"),
        pytest.param({"radius_m": 100}, id="exact with a radius"),
        pytest.param({"precision": "approximate"}, id="approximate without a radius"),
        pytest.param({"precision": "unknown"}, id="unknown with coordinates"),
    ],
)
def test_precision_rule_is_enforced(session, values):
    publish(session, build_project())

    with pytest.raises(IntegrityError, match="project_precision"):
        session.exec(update(ProjectRow).values(values))


def test_approximate_location_needs_a_radius(session):
    publish(session, build_project())

    with pytest.raises(IntegrityError, match="project_location_precision"):
        session.exec(update(ProjectLocationRow).values(precision="approximate"))


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"current_stage": "confirmed"}, id="reached stage without a date"),
        pytest.param({"planned_target_text": "연내"}, id="reached stage with a target"),
        pytest.param({"completed_date": TODAY}, id="date without a precision"),
        pytest.param(
            {"completed_date": TODAY, "completed_date_precision": "upper_bound"},
            id="upper bound as a target",
        ),
    ],
)
def test_stage_rule_is_enforced(session, values):
    publish(session, build_project())

    with pytest.raises(IntegrityError, match=r"project_\w+_stage"):
        session.exec(update(ProjectRow).values(values))


def test_project_has_at_most_one_current_step(session):
    steps = [{"name": "건축심의"}, {"name": "착공"}]
    publish(session, build_project(subtype="small_block", procedure_steps=steps))

    with pytest.raises(IntegrityError, match="procedure_step_one_current"):
        session.exec(update(ProcedureStepRow).values(is_current=True))


def test_missing_complex_value_cannot_be_stored_as_zero(session):
    publish(session, build_complex())

    with pytest.raises(IntegrityError, match="complex_missing_value_is_null"):
        session.exec(update(ComplexRow).values(coverage_ratio=0))

import datetime

from pydantic import Field

from app.core.enums import ChangeKind, DatePrecision, LifecycleStatus, Precision, StageName
from app.core.schemas import ApiModel


class ChangeValue(ApiModel):
    """One side of a change. The kind of the change determines which fields are set.

    created and stage: `stage`. target: `stage`, with `date` and `datePrecision`, with `text`, or
    with neither when no target is published. location: `precision`. status: `lifecycleStatus`.
    procedure: `text`, the step name. source: `text`, the source title.
    """

    stage: StageName | None = None
    date: datetime.date | None = None
    date_precision: DatePrecision | None = None
    text: str | None = None
    precision: Precision | None = None
    lifecycle_status: LifecycleStatus | None = None


class ChangeEvent(ApiModel):
    id: str
    project_id: str
    region_code: str
    kind: ChangeKind
    text: str
    at: datetime.date
    old_value: ChangeValue | None
    new_value: ChangeValue


class DatasetRevision(ApiModel):
    """The body of `/health` and each message of `/ws/changes`."""

    revision: int = Field(description="Increases with each publish. 0 before the first one.")

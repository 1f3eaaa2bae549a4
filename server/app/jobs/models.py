from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import PrimaryKeyConstraint
from sqlmodel import SQLModel

from app.core.columns import define_creation_time_field, define_enum_field


class JobName(StrEnum):
    REGION_COUNTS = auto()
    CHANGE_FEED = auto()
    ANALYTICS_RETENTION = auto()
    DAILY_DIGEST = auto()


JOB_LABELS = {
    JobName.REGION_COUNTS: "지역별 사업 수 집계",
    JobName.CHANGE_FEED: "소식 피드 정리",
    JobName.ANALYTICS_RETENTION: "오래된 이용 기록 삭제",
    JobName.DAILY_DIGEST: "할 일 메일 발송",
}


class JobRunRow(SQLModel, table=True):
    """The primary key lets only one process run a job on a given day."""

    __tablename__ = "job_run"
    __table_args__ = (PrimaryKeyConstraint("name", "run_date"),)

    name: JobName = define_enum_field(JobName)
    run_date: date
    error: str | None = None
    started_at: datetime = define_creation_time_field()

    @property
    def label(self) -> str:
        return JOB_LABELS[self.name]

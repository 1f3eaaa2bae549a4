from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from app.analytics.schemas import AnalyticsEventName
from app.core.columns import define_creation_time_field, define_enum_field


class AnalyticsEventRow(SQLModel, table=True):
    __tablename__ = "analytics_event"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    install_id: UUID
    name: AnalyticsEventName = define_enum_field(AnalyticsEventName)
    screen: str | None
    region_code: str | None
    received_at: datetime = define_creation_time_field()

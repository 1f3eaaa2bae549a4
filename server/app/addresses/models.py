from sqlalchemy import BigInteger, Index, PrimaryKeyConstraint, String, text
from sqlmodel import Field, SQLModel

from app.addresses.parser import AddressNumber

# Compares by code point, so that indexes serve prefix queries under any database locale.
CODE_POINT_STRING = String(collation="C")


class AddressPointRow(SQLModel, table=True):
    """A building, a lot, or a whole road within one district (`main_number` 0)."""

    __tablename__ = "address_point"
    __table_args__ = (
        PrimaryKeyConstraint(
            "street_name", "main_number", "sub_number", "number_prefix", "district_code"
        ),
        Index("address_point_road_key", "road_key", postgresql_where=text("road_key IS NOT NULL")),
    )

    # A road (올림픽로), a dong (잠실동) or a 읍면 with its 리 (남양읍 무송리).
    street_name: str = Field(sa_type=CODE_POINT_STRING)
    main_number: int
    sub_number: int
    number_prefix: str  # 산, 지하 or empty
    # The boundaries validate this code. A foreign key would add a lookup per imported row.
    district_code: str
    lat: float
    lng: float
    # On a road point, the keystrokes of `street_name`.
    road_key: str | None = Field(sa_type=CODE_POINT_STRING)
    # True for a road point that was copied from one of the road's buildings.
    is_inferred: bool

    @property
    def number(self) -> AddressNumber:
        return AddressNumber(self.main_number, self.sub_number, self.number_prefix)


class AddressPointChangeRow(SQLModel, table=True):
    """The undo log of the points that an unpublished import created or moved."""

    __tablename__ = "address_point_change"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    import_run_id: int
    street_name: str = Field(sa_type=CODE_POINT_STRING)
    main_number: int
    sub_number: int
    number_prefix: str
    district_code: str
    new_lat: float
    new_lng: float
    # All three are None for a created point.
    old_lat: float | None
    old_lng: float | None
    was_inferred: bool | None

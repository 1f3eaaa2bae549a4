from sqlalchemy import CheckConstraint, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel


class SearchEntryRow(SQLModel, table=True):
    """One spelling of one name of a project or complex. It is deleted with its record."""

    __tablename__ = "search_entry"
    __table_args__ = (
        CheckConstraint("num_nonnulls(project_id, complex_id) = 1", name="search_entry_one_record"),
        # With fastupdate, every query would scan the pending list that an import leaves behind.
        Index(
            "search_entry_ngrams",
            "ngrams",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: int | None = Field(default=None, primary_key=True)
    project_id: str | None = Field(foreign_key="project.id", ondelete="CASCADE", index=True)
    complex_id: str | None = Field(foreign_key="complex.id", ondelete="CASCADE", index=True)
    # Orders records that match equally well: households of a complex, the grade of a project.
    size_order: int
    # The station or alias as published. None for the record's own name.
    matched_name: str | None
    normalized_name: str
    name_key: str
    name_initials: str
    # The keystrokes of the record's region, dong and subtype names, each after a space.
    context_key: str
    ngrams: list[int] = Field(sa_type=ARRAY(Integer))

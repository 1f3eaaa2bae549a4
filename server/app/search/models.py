from sqlalchemy import Boolean, CheckConstraint, Column, Computed, Index, Integer, String, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

COMPLEX_NGRAM_INDEX = "search_entry_complex_ngrams"
PROJECT_NGRAM_INDEX = "search_entry_project_ngrams"


def define_largest_first_index(name: str, *expressions: str) -> Index:
    """Order the entries that agree in `expressions` as search lists equally good matches."""
    return Index(
        name,
        "is_complex",
        *map(text, expressions),
        text("size_order DESC"),
        "record_id",
        "id",
        postgresql_include=["normalized_name", "name_initials"],
    )


def define_ngram_index(name: str, condition: str) -> Index:
    return Index(name, "ngrams", postgresql_using="gin", postgresql_where=text(condition))


class SearchEntryRow(SQLModel, table=True):
    """One spelling of one name of a project or complex. It is deleted with its record."""

    __tablename__ = "search_entry"
    __table_args__ = (
        CheckConstraint("num_nonnulls(project_id, complex_id) = 1", name="search_entry_one_record"),
        define_largest_first_index("search_entry_size"),
        define_largest_first_index("search_entry_first_character", '"left"(normalized_name, 1)'),
        define_largest_first_index("search_entry_first_initial", '"left"(name_initials, 1)'),
        define_ngram_index(COMPLEX_NGRAM_INDEX, "is_complex"),
        define_ngram_index(PROJECT_NGRAM_INDEX, "NOT is_complex"),
    )

    # Within a record, its own name has the lowest IDs, then its aliases, then its nodes.
    id: int | None = Field(default=None, primary_key=True)
    project_id: str | None = Field(foreign_key="project.id", ondelete="CASCADE", index=True)
    complex_id: str | None = Field(foreign_key="complex.id", ondelete="CASCADE", index=True)
    record_id: str | None = Field(
        sa_column=Column(
            String(collation="C"), Computed("coalesce(project_id, complex_id)", persisted=True)
        )
    )
    is_complex: bool | None = Field(
        sa_column=Column(Boolean, Computed("complex_id IS NOT NULL", persisted=True))
    )
    # Orders records that match equally well: households of a complex, the grade of a project.
    size_order: int
    # The serialized `Complex`, or for a project the serialized `ProjectMatch`.
    result_json: str
    # Of a complex, without the region: 올림픽로 99.
    street_address: str | None = Field(index=True)
    normalized_name: str
    name_key: str
    name_initials: str = Field(index=True)
    # The keystrokes of the record's region, dong and subtype names and of the numbers in its name,
    # each after a space.
    context_key: str
    ngrams: list[int] = Field(sa_type=ARRAY(Integer))

"""Finds the published project that a new row may repeat under another name.

Most official formats have no ID column, so a renamed project gets a new record key.
"""

from collections.abc import Collection, Iterator

from sqlmodel import Session, col, select

from app.addresses.parser import parse_address
from app.core.bulk import match_any
from app.core.enums import Precision, RecordKind, Subtype
from app.imports.table.headers import normalize_label
from app.projects.models import ProjectRow
from app.publishing.inputs import ProjectInput
from app.publishing.models import RecordRow


class DuplicateFinder:
    def __init__(self, session: Session, listed_ids: Collection[str]) -> None:
        """A project of `listed_ids` has its own row in the file, so no other row repeats it."""
        self._session = session
        self._listed_ids = listed_ids
        self._titles_by_subtype: dict[Subtype, dict[str, str]] = {}

    def find_review_note(self, project: ProjectInput) -> str | None:
        if project.subtype not in self._titles_by_subtype:
            self._titles_by_subtype[project.subtype] = self.load_titles_by_key(project.subtype)
        titles_by_key = self._titles_by_subtype[project.subtype]
        for key in generate_match_keys(project):
            if title := titles_by_key.get(key):
                return f"게시된 ‘{title}’ 사업과 위치나 이름이 같아요. 중복인지 확인해 주세요."
        return None

    def load_titles_by_key(self, subtype: Subtype) -> dict[str, str]:
        statement = (
            select(RecordRow.payload)
            .join(ProjectRow, col(ProjectRow.id) == RecordRow.id)
            .where(
                RecordRow.kind == RecordKind.PROJECT,
                ProjectRow.subtype == subtype,
                ~match_any(ProjectRow.id, self._listed_ids),
            )
        )
        projects = map(ProjectInput.model_validate, self._session.exec(statement))
        return {key: project.title for project in projects for key in generate_match_keys(project)}


def generate_match_keys(project: ProjectInput) -> Iterator[str]:
    """Yield the project's names within its region, its exact point and its numbered address."""
    for name in (project.title, *project.aliases):
        yield f"name {project.region_code} {normalize_label(name)}"
    if project.precision is Precision.EXACT:
        # Four decimals are about 10 m.
        yield f"point {project.lat:.4f} {project.lng:.4f}"
    address = parse_address(project.address or "")
    if address.street_name and address.number:
        yield f"address {project.region_code} {address.street_name} {address.number}"

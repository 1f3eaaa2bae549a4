"""The base of the three infrastructure formats, which share record IDs and evidence."""

from abc import abstractmethod
from collections.abc import Sequence

from app.imports.adapter import Adapter, ImportContext, ImportedRecord
from app.imports.infrastructure.consolidation import build_project, find_review_note
from app.imports.infrastructure.identity import FacilityIndex
from app.imports.infrastructure.reports import Evidence, Report
from app.imports.stored_records import load_evidence
from app.imports.table.rows import Row
from app.publishing.records import load_published_records


class InfrastructureAdapter(Adapter):
    """Rebuilds a project from all its reports, so the order of the imports does not matter."""

    requires_source = True
    id_prefix = "INF"

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.source = context.require_source()
        self.evidence_by_id = {
            record_id: Evidence.model_validate(evidence)
            for record_id, evidence in load_evidence(context.session, self.namespace).items()
        }
        records = load_published_records(context.session, self.record_kind, self.evidence_by_id)
        published_aliases = {
            record_id: record.payload["aliases"]
            for record_id, record in records.items()
            if not record.is_withdrawn
        }
        self.facility_index = FacilityIndex(self.evidence_by_id, published_aliases)

    @abstractmethod
    def build_report(self, rows: Sequence[Row]) -> Report:
        """Build what this file states about the facility of `rows`."""

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        evidence = self.evidence_by_id.get(record_id) or Evidence(
            record_key=self.get_record_key(rows[0])
        )
        evidence.add_report(self.build_report(rows))
        return ImportedRecord(
            build_project(record_id, evidence.reports),
            review_note=find_review_note(evidence.reports),
            evidence=evidence.model_dump(mode="json"),
        )

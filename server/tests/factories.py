"""Valid input records with invented values. Keyword arguments override fields."""

from datetime import date

from app.publishing.drafts import build_drafts, build_withdrawal_draft, publish_records
from app.publishing.inputs import ComplexInput, LineInput, ProjectInput, SourceInput
from app.publishing.publish import publish_drafts
from app.publishing.records import load_published_records

TODAY = date(2027, 1, 9)
SONGPA_CODE = "1171000000"


def build_source(**overrides):
    defaults = {
        "title": "사업 계획 고시",
        "issuer": "예시 기관",
        "published_at": date(2026, 3, 5),
        "url": "https://example.org/notices/1",
    }
    return SourceInput(**defaults | overrides)


def build_project(**overrides):
    defaults = {
        "id": "P-1",
        "title": "나루도서관 건립",
        "subtype": "cultural_facility",
        "region_code": SONGPA_CODE,
        "precision": "exact",
        "lat": 37.505,
        "lng": 127.11,
        "current_stage": "planned",
        "actual_dates": {"planned": {"date": "2026-03-05"}},
        "sources": [build_source()],
    }
    return ProjectInput(**defaults | overrides)


def build_line(**overrides):
    defaults = {
        "id": "L-1",
        "title": "한빛선",
        "mode": "rail",
        "precision": "exact",
        "current_stage": "planned",
        "actual_dates": {"planned": {"date": "2026-03-05"}},
        "sources": [build_source()],
        "sections": [
            {
                "name": "1단계",
                "from_name": "솔빛",
                "to_name": "가온",
                "stage": "planned",
                "coordinates": [(127.05, 37.5), (127.11, 37.5)],
            }
        ],
        "nodes": [
            {"name": "솔빛", "kind": "station", "precision": "exact", "lat": 37.5, "lng": 127.05},
            {"name": "가온", "kind": "station", "precision": "exact", "lat": 37.5, "lng": 127.11},
        ],
    }
    return LineInput(**defaults | overrides)


def build_complex(**overrides):
    defaults = {
        "id": "A00000001",
        "name": "나루마을 아파트",
        "address": "서울특별시 송파구 예시로 99",
        "region_code": SONGPA_CODE,
        "lat": 37.51,
        "lng": 127.1,
    }
    return ComplexInput(**defaults | overrides)


def build_stage_fields(current_stage):
    """Return `current_stage` and an actual date for each stage up to it."""
    dates = {
        "planned": "2026-03-05",
        "confirmed": "2026-05-12",
        "construction": "2026-08-20",
        "completed": "2026-11-02",
    }
    reached_stages = list(dates)[: list(dates).index(current_stage) + 1]
    return {
        "current_stage": current_stage,
        "actual_dates": {stage: {"date": dates[stage]} for stage in reached_stages},
    }


def publish(session, *records):
    return publish_records(session, records, "editor", TODAY)


def withdraw(session, kind, record_id):
    version = load_published_records(session, kind, [record_id])[record_id].version
    publish_drafts(session, [build_withdrawal_draft(kind, record_id, version, "editor")], TODAY)


def create_drafts(session, records, author):
    """Insert one draft per record, without committing."""
    drafts = build_drafts(session, records, author)
    session.add_all(drafts)
    session.flush()
    return drafts

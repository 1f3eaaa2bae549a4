from uuid import uuid4

import pytest
from sqlmodel import delete

from app.core.enums import RecordKind
from app.search.models import SearchEntryRow
from app.search.rebuilding import rebuild_stale_search_entries
from app.search.spellings import ALIASES_BY_SPELLING
from tests.factories import withdraw


@pytest.fixture(autouse=True)
def changed_sources(monkeypatch):
    source_hash = uuid4().hex
    monkeypatch.setattr("app.search.rebuilding.hash_sources", lambda: source_hash)


def test_new_alias_applies_to_a_published_record(session, search, publish_complexes, monkeypatch):
    publish_complexes("나루자이")
    monkeypatch.setitem(ALIASES_BY_SPELLING, "자이", ["zai"])

    rebuild_stale_search_entries(session)

    assert [result.name for result in search("나루zai").complexes] == ["나루자이"]


def test_withdrawn_record_is_not_indexed(session, search, publish_complexes):
    publish_complexes("나루자이")
    withdraw(session, RecordKind.COMPLEX, "A0")

    rebuild_stale_search_entries(session)

    assert search("나루").complexes == []


def test_unchanged_sources_cause_no_rebuild(session, search, publish_complexes):
    publish_complexes("나루자이")
    rebuild_stale_search_entries(session)
    session.exec(delete(SearchEntryRow))

    rebuild_stale_search_entries(session)

    assert search("나루").complexes == []

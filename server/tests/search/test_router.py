import unicodedata

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from benchmarks.statements import record_statements
from tests.factories import build_complex, build_project, publish


def test_returns_all_four_groups_with_their_districts(client, session):
    publish(session, build_project(title="송파 나루도서관"), build_complex(name="송파 나루마을"))

    results = client.get("/search", params={"q": "송파"}).json()

    assert results["addresses"][0]["regionLabel"] == "서울 송파구"
    assert results["regions"][0]["label"] == "서울 송파구"
    assert results["projects"][0]["match"]["regionLabel"] == "서울 송파구"
    assert results["complexes"][0]["regionLabel"] == "서울 송파구"


def test_punctuation_alone_returns_empty_groups(client):
    response = client.get("/search", params={"q": "?!"})

    assert response.json() == {
        "addresses": [],
        "regions": [],
        "projects": [],
        "complexes": [],
        "isSimilar": False,
    }


@pytest.mark.parametrize("text", ["", "   ", "가" * 61, "가\x00"])
def test_rejects_invalid_text_and_names_the_parameter(client, text):
    response = client.get("/search", params={"q": text})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "q"]


def test_counts_length_after_composing_hangul(client):
    response = client.get("/search", params={"q": unicodedata.normalize("NFD", "강" * 60)})

    assert response.status_code == 200


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text(max_size=60) | st.text("송파구잠실동로길산 0129-%_\\'ㄻㅏrkhl", max_size=60))
def test_no_text_causes_a_server_error(client, text):
    assert client.get("/search", params={"q": text}).status_code in {200, 422}


def test_forbids_caching_the_response(client):
    assert client.get("/search", params={"q": "송파"}).headers["Cache-Control"] == "no-store"


def test_reads_projects_and_complexes_in_one_statement(client):
    with record_statements() as statements:
        client.get("/search", params={"q": "송파"})

    assert sum("search_entry" in statement for statement in statements) == 1

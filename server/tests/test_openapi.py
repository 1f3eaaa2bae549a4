"""Generates valid and invalid requests from the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from app.main import app
from benchmarks.servers import run_uvicorn
from tests.api_helpers import INSTALL_ID_HEADERS, build_unlocated_project
from tests.factories import TODAY, build_complex, build_line, build_project, build_source

CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_dict(app.openapi())


@pytest.fixture(scope="module")
def server(engine, tmp_path_factory):
    with run_uvicorn(tmp_path_factory.mktemp("logs") / "api.log") as server:
        yield server


@pytest.fixture(autouse=True)
def published_records(publish):
    publish(
        build_project(sources=[build_source(published_at=TODAY)]),
        build_unlocated_project(id="P-2"),
        build_line(),
        build_complex(),
    )


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, server):
    case.call_and_validate(base_url=server.url, headers=INSTALL_ID_HEADERS, checks=CHECKS)


@pytest.mark.parametrize("template", ["/changes", "/complexes/{id}/projects"])
def test_response_composed_from_raw_json_matches_its_schema(client, template):
    response = client.get(template.format(id="A00000001"))

    assert response.json()["items"]
    schema[template]["GET"].validate_response(response)

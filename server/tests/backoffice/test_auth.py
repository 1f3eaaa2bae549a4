import re

import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from app.backoffice.passwords import password_hasher
from app.backoffice.settings import BackOfficeSettings
from app.cli import cli
from tests.backoffice.browser import PASSWORD, read_text, sign_in, submit_form


def list_routes(client):
    """Return the method and a concrete path of every route."""
    return [
        (method.upper(), re.sub(r"\{\w+\}", "1", path))
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
    ]


def test_every_route_but_sign_in_redirects_an_anonymous_request(anonymous_client):
    routes = [route for route in list_routes(anonymous_client) if route[1] != "/sign-in"]

    responses = [anonymous_client.request(*route, follow_redirects=False) for route in routes]

    assert {response.headers["location"].split("?")[0] for response in responses} == {"/sign-in"}


def test_every_post_without_the_csrf_token_is_refused(client):
    paths = [path for method, path in list_routes(client) if method == "POST"]

    assert {client.post(path).status_code for path in paths} == {403}


def test_assets_are_served_before_sign_in(anonymous_client):
    response = anonymous_client.get("/static/styles/base.css", follow_redirects=False)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [("/", "private, no-cache"), ("/static/logo.svg", "private, max-age=300")],
)
def test_only_assets_are_cached(client, path, expected_header):
    assert client.get(path).headers["cache-control"] == expected_header


def test_sign_in_returns_to_the_requested_page(anonymous_client):
    page = sign_in(anonymous_client, path="/drafts?is_held=true")

    assert page.url == "https://testserver/drafts?is_held=true"


@pytest.mark.parametrize("next_path", ["//testserver/drafts", "https://testserver/drafts"])
def test_sign_in_ignores_a_next_address_with_a_host(anonymous_client, next_path):
    assert sign_in(anonymous_client, path=f"/sign-in?next={next_path}").url.path == "/"


@pytest.mark.parametrize(("name", "password"), [("민지", "wrong"), ("없는 사람", PASSWORD)])
def test_wrong_credentials_get_the_same_message(anonymous_client, name, password):
    page = sign_in(anonymous_client, name, password)

    assert "이름이나 비밀번호가 맞지 않아요." in read_text(page)


def test_sixth_attempt_is_throttled_even_with_the_right_password(anonymous_client):
    for _ in range(5):
        sign_in(anonymous_client, password="wrong")

    assert sign_in(anonymous_client).status_code == 429


def test_session_cookie_is_secure_and_hidden_from_scripts(client):
    cookie_attributes = client.get("/").headers["set-cookie"].split("; ")

    assert {"httponly", "secure", "samesite=lax"} <= set(cookie_attributes)


def test_sign_out_ends_the_session(client):
    submit_form(client, client.get("/"), action="/sign-out")

    assert client.get("/").url.path == "/sign-in"


def test_changed_password_ends_the_session(client, settings):
    settings.editors["민지"] = password_hasher.hash("another password")

    assert client.get("/").url.path == "/sign-in"


@pytest.mark.parametrize(
    "invalid_values",
    [
        pytest.param({"editors": {}}, id="no editor"),
        pytest.param({"editors": {"민지": PASSWORD}}, id="plain password"),
        pytest.param({"secret_key": "short"}, id="short secret key"),
        pytest.param({"url": "http://editors.example.org"}, id="public http address"),
    ],
)
def test_unsafe_settings_are_refused(settings, invalid_values):
    with pytest.raises(ValidationError, match=next(iter(invalid_values))):
        BackOfficeSettings(**dict(settings) | invalid_values)


def test_hash_password_prints_a_hash_of_the_typed_password():
    result = CliRunner().invoke(cli, ["hash-password"], input=f"{PASSWORD}\n{PASSWORD}\n")

    assert password_hasher.verify(PASSWORD, result.stdout.strip())

import pytest

from tests.backoffice.browser import follow_link, read_form, read_text, submit_form
from tests.factories import build_line, build_project, build_source, create_drafts, publish

UNKNOWN_LOCATION = {"precision": "unknown", "lat": None, "lng": None}
SUWON_LOCATION = {"region_code": "4111100000", "lat": 37.304, "lng": 127.01}
SEOUL_DRAFTS_URL = "/drafts?region=1100000000"
UNKNOWN_LOCATIONS_URL = "/records/project?work=unknown_location"


@pytest.fixture
def drafts(session):
    """The list shows the newest first: 송파 도서관, 수원 공원, 송파 공원."""
    records = [
        build_project(id="P-1", title="송파 공원"),
        build_project(id="P-2", title="수원 공원", **SUWON_LOCATION),
        build_project(id="P-3", title="송파 도서관"),
    ]
    drafts = create_drafts(session, records, "editor")
    session.commit()
    return drafts


def open_item(client, list_url, title):
    return follow_link(client, client.get(list_url), title)


def test_publishing_opens_the_next_draft_of_the_filtered_list(client, drafts):
    page = submit_form(client, open_item(client, SEOUL_DRAFTS_URL, "송파 도서관"))

    assert page.url.path == f"/drafts/{drafts[0].id}"


def test_next_draft_names_the_published_one(client, drafts):
    page = submit_form(client, open_item(client, SEOUL_DRAFTS_URL, "송파 도서관"))

    assert "송파 도서관: 게시했어요." in read_text(page)


def test_discarding_opens_the_next_draft(client, drafts):
    preview = open_item(client, SEOUL_DRAFTS_URL, "송파 도서관")
    discard_url = preview.url.copy_with(path=f"{preview.url.path}/discard")

    page = submit_form(client, preview, action=discard_url)

    assert page.url.path == f"/drafts/{drafts[0].id}"


def test_corrected_draft_stays_in_its_queue(client, drafts):
    preview = open_item(client, SEOUL_DRAFTS_URL, "송파 도서관")
    form_page = follow_link(client, preview, "초안 고치기")

    page = submit_form(client, submit_form(client, form_page, {"title": "고친 이름"}))

    assert page.url.path == f"/drafts/{drafts[0].id}"


def test_last_draft_returns_to_the_filtered_list(client, drafts):
    page = submit_form(client, open_item(client, SEOUL_DRAFTS_URL, "송파 공원"))

    assert page.url == f"https://testserver{SEOUL_DRAFTS_URL}"


def test_list_url_with_a_host_is_ignored(client, drafts):
    preview = client.get(f"/drafts/{drafts[0].id}", params={"list": "//testserver/drafts"})

    assert submit_form(client, preview).url.path == "/records/project/P-1"


def test_draft_of_a_line_is_listed_under_a_region(client, session):
    create_drafts(session, [build_line(title="한빛선")], "editor")
    session.commit()

    assert "한빛선" in read_text(client.get(SEOUL_DRAFTS_URL))


def test_publishing_a_location_opens_the_next_unknown_one(client, session):
    publish(
        session,
        build_project(id="P-1", title="송파 공원", **UNKNOWN_LOCATION),
        build_project(id="P-2"),
        build_project(id="P-3", **UNKNOWN_LOCATION),
    )
    form_page = open_item(client, UNKNOWN_LOCATIONS_URL, "송파 공원")
    location = {"precision": "exact", "lat": "37.505", "lng": "127.11"}

    page = submit_form(client, submit_form(client, form_page, location))

    assert read_form(page)["id"] == "P-3"


def test_skipping_a_location_opens_the_project_with_older_news(client, session):
    recent_sources = [build_source(published_at="2026-12-01")]
    publish(
        session,
        build_project(id="P-1", **UNKNOWN_LOCATION),
        build_project(id="P-2", title="송파 공원", sources=recent_sources, **UNKNOWN_LOCATION),
    )

    page = follow_link(client, open_item(client, UNKNOWN_LOCATIONS_URL, "송파 공원"), "건너뛰기")

    assert read_form(page)["id"] == "P-1"


def test_edit_from_another_list_returns_to_that_list(client, session):
    publish(session, build_project(title="송파 공원"), build_project(id="P-2"))
    detail = open_item(client, "/records/project?type=infra", "송파 공원")
    preview = submit_form(client, follow_link(client, detail, "수정"), {"title": "고친 이름"})

    assert submit_form(client, preview).url == "https://testserver/records/project?type=infra"

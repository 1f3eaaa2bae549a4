import pytest
from sqlmodel import select

from app.projects.models import ProjectRow
from app.publishing.models import DraftRow, RecordVersionRow
from tests.backoffice.browser import (
    edit_project,
    read_field_errors,
    read_form,
    read_text,
    submit_form,
)
from tests.factories import build_project, build_source, build_stage_fields, publish

RECORD_PATH = "/records/project/P-1"


def list_published_titles(session):
    return session.exec(select(ProjectRow.title)).all()


def open_draft_form(client, preview):
    return client.get("/edit/project/P-1", params={"draft_id": preview.url.path.split("/")[-1]})


def press_record_button(client, action):
    return submit_form(client, client.get(RECORD_PATH), action=f"{RECORD_PATH}/{action}")


def test_saved_draft_is_not_published(client, session):
    publish(session, build_project(title="옛 이름"))

    edit_project(client, {"title": "새 이름"})

    assert list_published_titles(session) == ["옛 이름"]


def test_form_that_is_submitted_twice_saves_one_draft(client, session):
    publish(session, build_project())
    edit_project(client, {"title": "새 이름"})

    edit_project(client, {"title": "새 이름"})

    assert session.exec(select(DraftRow.record_id)).all() == ["P-1"]


def test_withdrawal_that_is_submitted_twice_saves_one_draft(client, session):
    publish(session, build_project())
    press_record_button(client, "withdraw")

    press_record_button(client, "withdraw")

    assert session.exec(select(DraftRow.record_id)).all() == ["P-1"]


def test_preview_shows_old_and_new_values(client, session):
    publish(session, build_project(title="옛 이름"))

    preview = edit_project(client, {"title": "새 이름"})

    assert "사업명 옛 이름 새 이름" in read_text(preview)


def test_preview_shows_the_text_that_residents_will_see(client, session):
    publish(session, build_project())

    preview = edit_project(client, {"target_dates-construction": "2028"})

    assert "착공 목표 미공개 → 2028년" in read_text(preview)


def test_publishing_records_the_editor_and_the_reason(client, session):
    publish(session, build_project())

    submit_form(client, edit_project(client, {"title": "새 이름"}), {"reason": "오타"})

    entry = session.get(RecordVersionRow, ("project", "P-1", 2))
    assert (entry.author, entry.reason) == ("민지", "오타")


def test_publishing_an_unchanged_draft_says_that_nothing_changed(client, session):
    publish(session, build_project())

    page = submit_form(client, edit_project(client, {}))

    assert "달라진 내용이 없어서" in read_text(page)


def test_moving_a_stage_back_asks_for_a_reason(client, session):
    publish(session, build_project(**build_stage_fields("confirmed")))

    page = submit_form(client, edit_project(client, {"current_stage": "planned"}))

    assert read_field_errors(page) == {"reason": "단계를 되돌리려면 사유를 적어 주세요."}


def test_form_opened_before_another_publish_cannot_overwrite_it(client, session):
    publish(session, build_project())
    form_page = client.get("/edit/project/P-1")
    publish(session, build_project(title="동료의 수정"))

    page = submit_form(client, submit_form(client, form_page, {"title": "내 수정"}))

    assert "다른 수정이 먼저 게시됐어요" in read_text(page)
    assert list_published_titles(session) == ["동료의 수정"]


def test_rebased_draft_keeps_the_edits_of_both_editors(client, session):
    publish(session, build_project())
    preview = edit_project(client, {"address": "내가 고친 주소"})
    publish(session, build_project(title="동료의 수정"))

    submit_form(client, submit_form(client, preview, action=f"{preview.url}/rebase"))

    project = session.get(ProjectRow, "P-1")
    assert (project.title, project.address) == ("동료의 수정", "내가 고친 주소")


def test_rebased_draft_keeps_the_typed_reason(client, session):
    publish(session, build_project())
    preview = edit_project(client, {"address": "내가 고친 주소"})
    publish(session, build_project(title="동료의 수정"))
    conflict_page = submit_form(client, preview, {"reason": "주소 오타"})

    page = submit_form(client, conflict_page, action=f"{preview.url}/rebase")

    assert read_form(page)["reason"] == "주소 오타"


def test_rebased_draft_keeps_a_source_that_the_other_editor_added(client, session):
    publish(session, build_project())
    preview = edit_project(client, {"sources-0-title": "고친 제목"})
    publish(session, build_project(sources=[build_source(), build_source(title="동료의 출처")]))

    submit_form(client, preview, action=f"{preview.url}/rebase")

    sources = session.exec(select(DraftRow.payload)).one()["sources"]
    assert [source["title"] for source in sources] == ["고친 제목", "동료의 출처"]


def test_concurrent_edits_of_one_draft_become_two_drafts(client, session):
    publish(session, build_project())
    form_page = open_draft_form(client, edit_project(client, {"title": "초안"}))
    submit_form(client, form_page, {"title": "동료의 수정"})

    submit_form(client, form_page, {"title": "내 수정"})

    titles = {payload["title"] for payload in session.exec(select(DraftRow.payload))}
    assert titles == {"동료의 수정", "내 수정"}


def test_draft_that_changed_after_its_preview_is_not_published(client, session):
    publish(session, build_project(title="옛 이름"))
    preview = edit_project(client, {"title": "초안"})
    submit_form(client, open_draft_form(client, preview), {"title": "동료의 수정"})

    submit_form(client, preview)

    assert list_published_titles(session) == ["옛 이름"]


def test_discarding_deletes_the_draft(client, session):
    publish(session, build_project())
    preview = edit_project(client, {"title": "초안"})

    submit_form(client, preview, action=f"{preview.url}/discard")

    assert session.exec(select(DraftRow)).all() == []


def test_withdrawal_asks_for_a_reason(client, session):
    publish(session, build_project())

    page = submit_form(client, press_record_button(client, "withdraw"))

    assert list(read_field_errors(page)) == ["reason"]


def test_withdrawn_record_moves_to_the_withdrawn_list(client, session):
    publish(session, build_project(title="중복 사업"))

    submit_form(client, press_record_button(client, "withdraw"), {"reason": "중복"})

    assert list_published_titles(session) == []
    assert "중복 사업" in read_text(client.get("/withdrawn"))


def test_withdrawn_record_can_be_published_again(client, session):
    publish(session, build_project(title="옛 이름"))
    submit_form(client, press_record_button(client, "withdraw"), {"reason": "중복"})

    submit_form(client, press_record_button(client, "versions/2/restore"))

    assert list_published_titles(session) == ["옛 이름"]


def test_earlier_version_can_be_restored(client, session):
    publish(session, build_project(title="옛 이름"))
    publish(session, build_project(title="새 이름"))

    submit_form(client, press_record_button(client, "versions/1/restore"))

    assert list_published_titles(session) == ["옛 이름"]


@pytest.mark.parametrize(
    "path",
    [
        "/",
        "/drafts",
        "/records/project",
        "/edit/project/P-1",
        RECORD_PATH,
        f"{RECORD_PATH}/stage",
        f"{RECORD_PATH}/versions/1",
    ],
)
def test_markup_in_a_title_stays_text(client, session, path):
    publish(session, build_project(title='"><b>공원</b>'))
    preview = edit_project(client, {"lifecycle_status": "suspended"})

    for page in (preview, client.get(path)):
        assert "&lt;b&gt;공원" in page.text
        assert "<b>" not in page.text

from sqlmodel import select

from app.addresses.models import AddressPointRow
from app.complexes.models import ComplexRow
from app.publishing.models import DraftRow
from tests.backoffice.browser import read_field_errors, read_form, read_text, submit_form
from tests.factories import TODAY, build_complex, publish
from tests.imports.files import POINT_ROW, build_csv, count_rows

COMPLEXES_CSV = """단지코드,단지명,주소,위도,경도
A1,나루마을,서울 송파구 예시로 1,37.51,127.1
A2,호수파크,서울 송파구 예시로 2,37.50,127.1
A3,바다마을,서울 송파구 예시로 3,35.10,129.0
""".encode("cp949")


def upload_file(client, content=COMPLEXES_CSV, format_name="complexes", source=None):
    values = {
        "csrf_token": read_form(client.get("/imports"))["csrf_token"],
        "format_name": format_name,
        **(source or {}),
    }
    return client.post("/imports", data=values, files={"file": ("단지.csv", content)})


def press_run_button(client, run_page, action, values):
    return submit_form(client, run_page, values, action=f"{run_page.url}/{action}")


def list_published_names(session):
    return session.exec(select(ComplexRow.name).order_by(ComplexRow.id)).all()


def test_upload_shows_the_outcomes(client):
    assert "전체 3 게시 전 2 신규 2 오류 1" in read_text(upload_file(client))


def test_upload_publishes_nothing(client, session):
    upload_file(client)

    assert list_published_names(session) == []


def test_file_that_is_uploaded_twice_has_one_draft_per_record(client, session):
    upload_file(client)

    upload_file(client)

    assert count_rows(session, DraftRow) == 2


def test_outcome_tab_lists_only_its_rows(client):
    text = read_text(client.get(upload_file(client).url, params={"view": "created"}))

    assert "나루마을" in text
    assert "바다마을" not in text


def test_all_drafts_of_a_file_are_published(client, session):
    press_run_button(client, upload_file(client), "publish", {"scope": "all"})

    assert list_published_names(session) == ["나루마을", "호수파크"]


def test_only_the_selected_rows_are_published(client, session):
    press_run_button(client, upload_file(client), "publish", {"row_number": ["3"]})

    assert list_published_names(session) == ["호수파크"]


def test_empty_selection_publishes_nothing(client, session):
    press_run_button(client, upload_file(client), "publish", {})

    assert list_published_names(session) == []


def test_discarding_deletes_the_selected_drafts(client, session):
    press_run_button(client, upload_file(client), "discard", {"row_number": ["2"]})

    assert session.exec(select(DraftRow.record_id)).all() == ["A2"]


def test_address_points_upload_offers_to_revert_them(client):
    page = upload_file(client, build_csv(POINT_ROW), "address-points")

    assert "주소 좌표 1건을 바로 반영했어요. 되돌리기" in read_text(page)


def test_reverting_deletes_the_uploaded_address_points(client, session):
    run_page = upload_file(client, build_csv(POINT_ROW), "address-points")

    press_run_button(client, run_page, "revert-points", {})

    assert count_rows(session, AddressPointRow) == 0


def test_refused_publish_names_the_stale_draft(client, session):
    run_page = upload_file(client)
    publish(session, build_complex(id="A2", name="동료의 단지"))

    page = press_run_button(client, run_page, "publish", {"scope": "all"})

    assert "3 호수파크 다른 수정이 먼저 게시됐어요" in read_text(page)


def test_stale_draft_stops_the_publish_of_the_other_rows(client, session):
    run_page = upload_file(client)
    publish(session, build_complex(id="A2", name="동료의 단지"))

    press_run_button(client, run_page, "publish", {"scope": "all"})

    assert list_published_names(session) == ["동료의 단지"]


def test_correction_of_a_draft_survives_a_reimport(client, session):
    run_page = upload_file(client)
    draft_id = session.exec(select(DraftRow.id).where(DraftRow.record_id == "A1")).one()
    submit_form(client, client.get(f"/edit/complex/A1?draft_id={draft_id}"), {"name": "고친 이름"})
    press_run_button(client, run_page, "publish", {"scope": "all"})

    press_run_button(client, upload_file(client), "publish", {"scope": "all"})

    assert list_published_names(session) == ["고친 이름", "호수파크"]


def test_unreadable_file_gets_a_message_beside_the_file_field(client):
    assert list(read_field_errors(upload_file(client, b"a,b\n1,2\n"))) == ["file"]


def test_official_format_requires_a_source(client):
    errors = read_field_errors(upload_file(client, format_name="seoul-renewal"))

    assert list(errors) == [
        "file",
        "source-title",
        "source-issuer",
        "source-published_at",
        "source-url",
    ]


def test_complexes_file_with_a_source_replaces_older_values(client, session):
    source = {
        "source-title": "공동주택 현황",
        "source-issuer": "예시 기관",
        "source-published_at": TODAY.isoformat(),
        "source-url": "https://example.org",
    }
    press_run_button(client, upload_file(client), "publish", {"scope": "all"})
    new_edition = COMPLEXES_CSV.decode("cp949").replace("호수파크", "호수숲").encode()

    run_page = upload_file(client, new_edition, source=source)
    press_run_button(client, run_page, "publish", {"scope": "all"})

    assert list_published_names(session) == ["나루마을", "호수숲"]


def test_original_file_can_be_downloaded(client):
    assert client.get(f"{upload_file(client).url}/original").content == COMPLEXES_CSV


def test_upload_says_when_its_original_cannot_be_saved(client, settings):
    settings.upload_directory.rmdir()

    assert "파일은 가져왔지만, 원본을 서버에 보관하지 못했어요." in read_text(upload_file(client))


def test_rejected_rows_can_be_downloaded(client):
    response = client.get(f"{upload_file(client).url}/rejected.csv")

    assert [line[:11] for line in response.text.splitlines()[1:]] == ['"A3","바다마을"']


def test_template_has_the_columns_of_its_format(client):
    assert '"단지코드","단지명"' in client.get("/imports/templates/complexes.csv").text

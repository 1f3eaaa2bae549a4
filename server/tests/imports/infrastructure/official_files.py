"""Rows of the three formats with invented values, and shortcuts for importing them."""

from datetime import date

from sqlmodel import select

from app.imports.queries import list_results
from app.publishing.models import DraftRow
from tests.factories import build_source
from tests.imports.files import import_content, import_rows
from tests.imports.infrastructure.hwpx_documents import build_document, build_plain_table

CONTRACT_ROW = {
    "프로젝트 코드": "1000000000001",
    "프로젝트 명": "나루도서관 신축공사(건축,토목)",
    "사업기간": "2025-03-10~2027-06-30",
    "프로젝트 종료여부(진행:0 종료:1)": "0",
    "프로젝트 주소": "서울 송파구 잠실동 900",
    "위치좌표(위도)": "37.51",
    "위치좌표(경도)": "127.08",
    "자치구 구분": "",
    "사업금액(억원)": "987.65",
}
REVIEW_ROW = {
    "광역명\n(시군명)": "서울\n(송파구)",
    "사업명": "나루도서관\n건립사업\n(신규)",
    "사업\n기간": "2026\n∼\n2029",
    "사업량": "ㆍ부지 2,000㎡\nㆍ연면적 6,500㎡",
    "사업비\n(억원)": "987.65",
    "심사 결과": "조건부",
}
SCHOOL_ROW = {
    "시도교육청명": "서울특별시교육청",
    "학교명": "(가칭)나루초등학교",
    "학교종류명": "초등학교",
    "도로명주소": "서울특별시 송파구 예시로 10",
    "도로명상세주소": "(잠실동)",
    "설립일자": "20290301",
    "개교기념일": "20290301",
}


def build_dated_source(source_date):
    return build_source(title=f"{source_date} 자료", published_at=date.fromisoformat(source_date))


def build_review_row(kind, result):
    return REVIEW_ROW | {"사업명": f"나루도서관 건립({kind})", "심사 결과": result}


def import_contracts(session, *rows, source_date="2026-05-31"):
    return import_rows(session, "seoul-construction", *rows, source=build_dated_source(source_date))


def import_schools(session, *rows, source_date="2026-05-31"):
    return import_rows(session, "neis-schools", *rows, source=build_dated_source(source_date))


def import_reviews(session, *rows, source_date="2026-04-20"):
    table = build_plain_table([list(rows[0]), *(list(row.values()) for row in rows)])
    source = build_dated_source(source_date)
    run = import_content(session, "investment-review", build_document(table), source)
    return list_results(session, run.id)


def get_only_draft(session):
    return session.exec(select(DraftRow)).one()

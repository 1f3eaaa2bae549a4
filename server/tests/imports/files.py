"""Small files with invented values, and shortcuts for importing them."""

import csv
from io import BytesIO, StringIO

from openpyxl import Workbook
from sqlmodel import func, select

from app.imports.pipeline import ImportRequest, import_file
from app.imports.queries import list_results
from app.publishing.drafts import publish_records
from app.publishing.inputs import INPUT_CLASS_BY_KIND
from app.publishing.models import RecordRow
from tests.factories import TODAY

PROJECT_ROW = {
    "사업코드": "P-1",
    "사업명": "나루도서관 건립",
    "세부유형": "문화시설",
    "주소": "서울특별시 송파구 잠실동 900",
    "위도": "37.51",
    "경도": "127.08",
    "위치정확도": "",
    "반경": "",
    "규모": "",
    "규모단위": "",
    "규모등급": "",
    "현재단계": "확정",
    "계획일": "",
    "확정일": "2025-04-10",
    "착공일": "",
    "완료일": "",
    "확정목표": "",
    "착공목표": "",
    "완료목표": "2029년",
    "출처제목": "도서관 건립 고시",
    "출처기관": "예시 기관",
    "출처일자": "2026-03-05",
    "출처URL": "https://example.org/notices/1",
}
COMPLEX_ROW = {
    "단지코드": "A00000001",
    "단지명": "나루마을",
    "주소": "서울특별시 송파구 예시로 99",
    "위도": "37.51",
    "경도": "127.08",
    "세대수": "1,200",
    "용적률": "",
    "건폐율": "",
    "사용승인일": "2008-09-30",
}
POINT_ROW = {"주소": "서울특별시 송파구 예시로 99", "위도": "37.51", "경도": "127.08"}


def build_csv(*rows):
    output = StringIO()
    writer = csv.DictWriter(output, rows[0])
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


def build_xlsx(*sheets, merged_ranges=()):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        for merged_range in merged_ranges:
            sheet.merge_cells(merged_range)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def drop_columns(row, *columns):
    return {column: text for column, text in row.items() if column not in columns}


def import_content(session, format_name, content, source=None, publish=True):
    request = ImportRequest(format_name, "example", content, "editor", source)
    return import_file(session, request, TODAY, publish=publish)


def import_rows(session, format_name, *rows, **options):
    """Import `rows` as a CSV file, and return the result of each."""
    run = import_content(session, format_name, build_csv(*rows), **options)
    return list_results(session, run.id)


def get_only_record(session):
    row = session.exec(select(RecordRow)).one()
    return INPUT_CLASS_BY_KIND[row.kind].model_validate(row.payload)


def correct_only_record(session, **corrections):
    record = get_only_record(session)
    corrected = record.model_validate(record.model_dump() | corrections)
    publish_records(session, [corrected], "editor", TODAY)


def count_rows(session, row_class):
    return session.exec(select(func.count()).select_from(row_class)).one()


def format_dates(dates):
    return {stage: f"{value.date} {value.precision}" for stage, value in dates.items()}

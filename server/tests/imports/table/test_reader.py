import csv
import unicodedata
from contextlib import suppress
from datetime import date
from io import BytesIO, StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from app.imports import limits
from app.imports.errors import ImportFileError, RowRejectedError, RowSkippedError
from app.imports.table.headers import Column
from app.imports.table.reader import read_table
from tests.imports.files import build_xlsx

COLUMNS = (Column("구역명", is_required=True), Column("면적(㎡)"), Column("CODE"))
TEXT = "구역명,면적(㎡),CODE\n한빛3,1200,7\n"
CELLS = [{"구역명": "한빛3", "면적(㎡)": "1200", "CODE": "7"}]


def read_cells(content, columns=COLUMNS):
    return [row.cells for row in read_table(content, columns)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp949", "utf-16"])
def test_reads_each_encoding(encoding):
    assert read_cells(TEXT.encode(encoding)) == CELLS


@pytest.mark.parametrize("delimiter", ["\t", ";", "|"])
def test_reads_each_delimiter(delimiter):
    assert read_cells(TEXT.replace(",", delimiter).encode()) == CELLS


def test_composes_decomposed_hangul():
    assert read_cells(unicodedata.normalize("NFD", TEXT).encode()) == CELLS


def test_finds_reordered_columns_among_unknown_ones():
    assert read_cells("CODE,비고,면적(㎡),구역명\n7,신규,1200,한빛3".encode()) == CELLS


def test_ignores_spaces_case_and_remarks_in_headers():
    assert read_cells("구 역 명(필수), 면적 ,code\n한빛3,1200,7".encode()) == CELLS


def test_does_not_read_a_column_of_another_unit():
    assert read_cells("구역명,면적(천㎡)\n한빛3,12".encode()) == [{"구역명": "한빛3"}]


def test_numbers_rows_as_a_spreadsheet_does_despite_title_and_empty_rows():
    content = f"정비구역 현황, 2026년\n\n{TEXT},,\n솔빛1,900,8\n".encode()

    assert [row.number for row in read_table(content, COLUMNS)] == [4, 6]


def test_ignores_a_repeated_header():
    assert read_cells((TEXT * 2).encode()) == CELLS * 2


def test_reads_a_missing_value_marker_as_empty():
    assert read_cells("구역명,CODE\n한빛3,-".encode()) == [{"구역명": "한빛3", "CODE": ""}]


@pytest.mark.parametrize("line", ["합계,1200,", "※ 6월 말 기준", ",(㎡),"])
def test_skips_a_total_or_a_note(line):
    rows = read_table((TEXT + line).encode(), COLUMNS)

    assert isinstance(rows[1].error, RowSkippedError)


def test_rejects_a_row_that_an_unquoted_comma_shifts():
    [row] = read_table(TEXT.replace("1200", "1,200").encode(), COLUMNS)

    assert isinstance(row.error, RowRejectedError)


def test_distinguishes_equal_labels_by_their_merged_header():
    rows = [
        ["구역명", "구역지정", None, "사업시행인가", None],
        [None, "최초", "변경", "최초", "변경"],
        ["한빛3", 1, 2, 3, 4],
    ]
    content = build_xlsx(rows, merged_ranges=["A1:A2", "B1:C1", "D1:E1"])

    cells = read_cells(
        content, [Column("구역명"), Column("구역지정 변경"), Column("사업시행인가 변경")]
    )

    assert cells == [{"구역명": "한빛3", "구역지정 변경": "2", "사업시행인가 변경": "4"}]


def test_applies_a_vertically_merged_cell_to_each_row():
    content = build_xlsx([["구역명", "CODE"], ["한빛3", 7], [None, 8]], merged_ranges=["A2:A3"])

    assert read_cells(content)[1] == {"구역명": "한빛3", "CODE": "8"}


def test_reads_a_date_cell_in_iso_format():
    content = build_xlsx([["지정일"], [date(2026, 3, 5)]])

    assert read_cells(content, [Column("지정일")]) == [{"지정일": "2026-03-05"}]


def test_finds_the_table_after_a_cover_sheet():
    content = build_xlsx([["작성 요령"]], [["구역명"], ["한빛3"]])

    assert read_cells(content) == [{"구역명": "한빛3"}]


def test_refuses_a_workbook_with_two_tables():
    sheet = [["구역명"], ["한빛3"]]

    with pytest.raises(ImportFileError, match="시트가 여러 개"):
        read_cells(build_xlsx(sheet, sheet))


def test_names_a_missing_required_column():
    with pytest.raises(ImportFileError, match="구역명"):
        read_cells(b"CODE\n7")


def test_refuses_a_duplicated_column():
    with pytest.raises(ImportFileError, match="구역명 열이 여러 개"):
        read_cells("구역명,구역명\n한빛3,솔빛1".encode())


def test_names_the_row_of_an_unclosed_quote():
    with pytest.raises(ImportFileError, match="3행"):
        read_cells(f'{TEXT}"솔빛1,900,8\n가온2,800,9\n'.encode())


@pytest.mark.parametrize(
    ("limit_name", "message"),
    [
        ("MAX_FILE_BYTES", "파일이 0MB"),
        ("MAX_UNPACKED_BYTES", "압축을 푼 크기"),
        ("MAX_ROW_COUNT", "1행을 넘어요"),
    ],
)
def test_refuses_a_file_beyond_a_limit(monkeypatch, limit_name, message):
    monkeypatch.setattr(limits, limit_name, 1)

    with pytest.raises(ImportFileError, match=message):
        read_cells(build_xlsx([["구역명"], ["한빛3"]]))


def test_refuses_a_sheet_with_one_distant_cell():
    workbook, output = Workbook(), BytesIO()
    workbook.active["A1"] = workbook.active["XFD400000"] = "구역명"
    workbook.save(output)

    with pytest.raises(ImportFileError, match="표의 범위"):
        read_cells(output.getvalue())


@given(
    st.lists(
        st.from_regex(r'[가-힣][가-힣0-9,;|"]{0,8}구역', fullmatch=True), min_size=1, max_size=5
    ),
    st.sampled_from(",\t;|"),
    st.sampled_from(["utf-8", "utf-8-sig", "cp949", "utf-16"]),
)
def test_reads_back_any_written_table(names, delimiter, encoding):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows([("CODE", "구역명"), *enumerate(names)])

    cells = read_cells(output.getvalue().encode(encoding))

    assert [row["구역명"] for row in cells] == names


@given(
    st.sampled_from([TEXT.encode(), build_xlsx([["구역명"], ["한빛3"]])]),
    st.floats(0, 1),
    st.binary(max_size=8),
)
def test_raises_only_file_errors_for_a_corrupted_file(content, fraction, noise):
    index = int(fraction * len(content))

    with suppress(ImportFileError):
        cells = read_cells(content[:index] + noise + content[index + len(noise) :])
        assert all("구역명" in row for row in cells)

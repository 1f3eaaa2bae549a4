import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.imports.errors import ImportFileError
from app.imports.infrastructure.hwpx import read_hwpx_grid
from tests.imports.infrastructure.hwpx_documents import (
    build_cell,
    build_document,
    build_plain_table,
    build_table,
)


def build_single_cell_document(markup, doctype=""):
    return build_document(build_table([[build_cell(0, 0, markup)]], 1), doctype=doctype)


def test_reads_the_tables_of_all_sections_in_numeric_order():
    sections = [build_plain_table([[str(index)]]) for index in range(11)]

    grid = read_hwpx_grid(build_document(*sections))

    assert grid[-3:] == [["8"], ["9"], ["10"]]


def test_repeats_a_vertically_merged_cell_in_each_of_its_rows():
    first_row = [build_cell(0, 0, "서울", row_span=2), build_cell(0, 1, "도서관")]
    table = build_table([first_row, [build_cell(1, 1, "공원")]], column_count=2)

    assert read_hwpx_grid(build_document(table)) == [["서울", "도서관"], ["서울", "공원"]]


def test_keeps_the_column_of_a_cell_after_a_horizontally_merged_cell():
    cells = [build_cell(0, 0, "사업명", column_span=2), build_cell(0, 2, "결과")]

    grid = read_hwpx_grid(build_document(build_table([cells], column_count=3)))

    assert grid == [["사업명", "", "결과"]]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("나루\n도서관", "나루\n도서관"),
        ("나루<hp:lineBreak/>도서관", "나루 도서관"),
        ("나루<hp:fwSpace/>도서관", "나루 도서관"),
        ("나루<hp:markpenBegin/>도서<hp:markpenEnd/>관", "나루도서관"),
    ],
)
def test_reads_the_text_around_inline_elements(markup, expected):
    assert read_hwpx_grid(build_single_cell_document(markup)) == [[expected]]


def test_reads_a_nested_table_as_text_of_its_cell():
    content = build_single_cell_document(f"규모</hp:t>{build_plain_table([['부지']])}<hp:t>")

    [[text]] = read_hwpx_grid(content)

    assert text.split() == ["규모", "부지"]


def test_tells_the_editor_to_convert_a_binary_hwp_file():
    with pytest.raises(ImportFileError, match="HWPX로 저장"):
        read_hwpx_grid(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1")


def test_refuses_a_document_without_a_table():
    with pytest.raises(ImportFileError, match="표가 없어요"):
        read_hwpx_grid(build_document("<hp:p/>"))


def test_refuses_an_entity_declaration():
    content = build_single_cell_document("&name;", doctype='<!DOCTYPE sec [<!ENTITY name "x">]>')

    with pytest.raises(ImportFileError, match="손상"):
        read_hwpx_grid(content)


def test_refuses_a_cell_outside_its_table():
    content = build_document(build_table([[build_cell(0, 5, "나루")]], column_count=1))

    with pytest.raises(ImportFileError, match="손상"):
        read_hwpx_grid(content)


def test_refuses_a_declared_row_count_over_the_limit():
    table = build_table([[build_cell(0, 0, "나루")]], column_count=1, row_count=10**9)

    with pytest.raises(ImportFileError, match="행을 넘어요"):
        read_hwpx_grid(build_document(table))


def test_refuses_an_unpacked_size_over_the_limit(monkeypatch):
    monkeypatch.setattr("app.imports.limits.MAX_UNPACKED_BYTES", 100)

    with pytest.raises(ImportFileError, match="압축을 푼 크기"):
        read_hwpx_grid(build_single_cell_document("나루"))


@given(st.data())
def test_a_corrupted_byte_is_ignored_or_refuses_the_file(data):
    content = bytearray(build_single_cell_document("나루"))
    content[data.draw(st.integers(0, len(content) - 1))] = data.draw(st.integers(0, 255))

    try:
        grid = read_hwpx_grid(bytes(content))
    except ImportFileError:
        return

    assert grid == [["나루"]]

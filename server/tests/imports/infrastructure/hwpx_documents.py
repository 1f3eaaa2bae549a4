"""Builds small HWPX documents."""

from io import BytesIO
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

NAMESPACES = (
    'xmlns:hs="http://www.hancom.co.kr/hwpml/2011/section" '
    'xmlns:hp="http://www.hancom.co.kr/hwpml/2011/paragraph"'
)


def build_cell(row_index, column_index, markup, row_span=1, column_span=1):
    """Each line of `markup` becomes a paragraph."""
    paragraphs = "".join(
        f"<hp:p><hp:run><hp:t>{line}</hp:t></hp:run></hp:p>" for line in markup.split("\n")
    )
    return (
        f"<hp:tc><hp:subList>{paragraphs}</hp:subList>"
        f'<hp:cellAddr colAddr="{column_index}" rowAddr="{row_index}"/>'
        f'<hp:cellSpan colSpan="{column_span}" rowSpan="{row_span}"/></hp:tc>'
    )


def build_table(cell_rows, column_count, row_count=None):
    rows = "".join(f"<hp:tr>{''.join(cells)}</hp:tr>" for cells in cell_rows)
    return (
        f'<hp:p><hp:run><hp:tbl rowCnt="{row_count or len(cell_rows)}" colCnt="{column_count}">'
        f"{rows}</hp:tbl></hp:run></hp:p>"
    )


def build_plain_table(grid):
    cell_rows = [
        [build_cell(row_index, index, escape(text)) for index, text in enumerate(cells)]
        for row_index, cells in enumerate(grid)
    ]
    return build_table(cell_rows, len(grid[0]))


def build_document(*sections, doctype=""):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("mimetype", "application/hwp+zip")
        for index, section in enumerate(sections):
            xml = f"{doctype}<hs:sec {NAMESPACES}>{section}</hs:sec>"
            archive.writestr(f"Contents/section{index}.xml", xml)
    return buffer.getvalue()

"""Reads the sheets of an xlsx or xls workbook as text."""

import re
import zlib
from io import BytesIO
from zipfile import BadZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    SheetTypeEnum,
    SheetVisibleEnum,
)
from python_calamine import CellError as SpreadsheetError

from app.imports.errors import ImportFileError
from app.imports.limits import open_archive, validate_cell_count, validate_row_count

XLSX_SIGNATURE = b"PK\x03\x04"
# Starts an OLE compound file, which both xls and the binary HWP format are.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
COLUMN_REFERENCE_PATTERN = re.compile(rb"""r=["']([A-Z]{1,7})\d""")
ROW_REFERENCE_PATTERN = re.compile(rb"""r=["'][A-Z]*(\d{1,10})["']""")


def is_workbook(content: bytes) -> bool:
    return content.startswith((XLSX_SIGNATURE, OLE_SIGNATURE))


def read_sheets(content: bytes) -> dict[str, list[list[str]]]:
    """Return the rows of each visible worksheet, by sheet name."""
    try:
        if content.startswith(XLSX_SIGNATURE):
            validate_sheet_extents(content)
        with CalamineWorkbook.from_filelike(BytesIO(content)) as workbook:
            return {
                sheet.name: read_sheet(
                    workbook.get_sheet_by_name(sheet.name, load_merged_cells=True)
                )
                for sheet in workbook.sheets_metadata
                if sheet.typ == SheetTypeEnum.WorkSheet
                and sheet.visible == SheetVisibleEnum.Visible
            }
    except (
        CalamineError,
        BadZipFile,
        zlib.error,
        EOFError,
        RuntimeError,
        ValueError,
        OSError,
    ) as error:
        raise ImportFileError(
            "엑셀 파일로 열 수 없어요. 손상되었거나 암호가 걸려 있는지 확인해 주세요."
        ) from error


def validate_sheet_extents(content: bytes) -> None:
    """Calamine allocates the whole rectangle of a sheet, so one distant cell can exhaust memory."""
    with open_archive(content) as archive:
        # Calamine also opens ods and xlsb, whose extents this function cannot check.
        if "xl/workbook.xml" not in archive.namelist():
            raise ImportFileError("CSV, xlsx, xls 파일만 읽을 수 있어요.")
        for name in archive.namelist():
            # Reading every member also verifies the size that the archive declares for it.
            xml = archive.read(name)
            if b"sheetData" not in xml:
                continue
            row_count = max(map(int, set(ROW_REFERENCE_PATTERN.findall(xml))), default=0)
            validate_row_count(row_count)
            for letters in set(COLUMN_REFERENCE_PATTERN.findall(xml)):
                validate_cell_count(row_count * parse_column_number(letters))


def parse_column_number(letters: bytes) -> int:
    """Return 1 for b"A" and 27 for b"AA"."""
    number = 0
    for letter in letters:
        number = number * 26 + letter - ord("A") + 1
    return number


def read_sheet(sheet: CalamineSheet) -> list[list[str]]:
    last_row_index, last_column_index = sheet.end or (0, 0)
    validate_cell_count((last_row_index + 1) * (last_column_index + 1))
    values = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    rows = [[format_cell(value) for value in row] for row in values]
    # A cell that is merged over several rows applies to each of them.
    for (top, left), (bottom, _) in sheet.merged_cell_ranges:
        for row in rows[top + 1 : bottom + 1]:
            if left < len(row):
                row[left] = rows[top][left]
    return rows


def format_cell(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, SpreadsheetError):
        return value.value
    return str(value)

"""Size limits of an imported file. Each is checked before the work that it bounds."""

from io import BytesIO
from zipfile import BadZipFile, ZipFile

from app.imports.errors import ImportFileError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 150 * MEGABYTE
MAX_UNPACKED_BYTES = 500 * MEGABYTE
MAX_ROW_COUNT = 500_000
MAX_CELL_COUNT = 20_000_000


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ImportFileError(f"파일이 {MAX_FILE_BYTES // MEGABYTE}MB를 넘어요. 나누어 주세요.")


def validate_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(f"파일이 {MAX_ROW_COUNT:,}행을 넘어요. 나누어 주세요.")


def validate_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        raise ImportFileError(
            f"표의 범위가 {MAX_CELL_COUNT:,}칸을 넘어요. 쓰지 않는 행과 열을 지워 주세요."
        )


def open_archive(content: bytes) -> ZipFile:
    """Open a zipped document (xlsx, hwpx) whose unpacked size is within the limit."""
    try:
        archive = ZipFile(BytesIO(content))
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise ImportFileError("파일이 손상되었거나 이 형식의 파일이 아니에요.") from error
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise ImportFileError(f"압축을 푼 크기가 {MAX_UNPACKED_BYTES // MEGABYTE}MB를 넘어요.")
    return archive

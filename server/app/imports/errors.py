"""Import failures. Editors read their messages, so the messages are in Korean."""


class ImportFileError(Exception):
    """The whole file is refused, and nothing is saved."""


class MissingSourceError(ImportFileError):
    def __init__(self) -> None:
        super().__init__("이 형식은 출처(제목, 기관, 일자, URL)가 필요해요.")


class CellError(ValueError):
    """A cell's text is not a value of the expected type."""


class RowError(Exception):
    """The row yields no record because of the value in `column`."""

    def __init__(self, column: str | None, reason: str) -> None:
        super().__init__(reason)
        self.column = column
        self.reason = reason


class RowRejectedError(RowError):
    """The row is invalid, and an editor must correct it."""


class RowSkippedError(RowError):
    """The row is valid but out of scope."""

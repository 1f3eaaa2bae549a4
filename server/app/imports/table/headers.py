"""Finds the header of a table, and each expected column in it."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import product, zip_longest

MAX_HEADER_DEPTH = 5
MAX_COLUMN_COUNT = 500
TRAILING_REMARK_PATTERN = re.compile(r"(?<=.)\([^()]*\)\W*$")


@dataclass(frozen=True)
class Column:
    """An expected column. Under a multi-row header, a name joins the levels: "구역지정 최초"."""

    name: str
    aliases: tuple[str, ...] = ()
    # Whether the header must have the column. Its cells can still be empty.
    is_required: bool = False


@dataclass(frozen=True)
class Header:
    # The number of rows above the data, title rows included.
    row_count: int
    # More than one index means that the header is ambiguous.
    indexes_by_name: dict[str, list[int]]

    def list_missing_names(self, columns: Sequence[Column]) -> list[str]:
        return [
            column.name
            for column in columns
            if column.is_required and column.name not in self.indexes_by_name
        ]


@lru_cache(maxsize=4_096)
def normalize_label(text: str) -> str:
    """Return `text` without spaces, punctuation and differences of case or character width."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def remove_remark(text: str) -> str:
    """Remove a trailing remark in parentheses, such as the unit of "건폐율(%)"."""
    return TRAILING_REMARK_PATTERN.sub("", text)


def find_header(rows: Sequence[Sequence[str]], columns: Sequence[Column]) -> Header:
    """Return the first run of `rows` that names the most `columns`."""
    best_header = Header(row_count=0, indexes_by_name={})
    for row_count in range(1, len(rows) + 1):
        paths = list_label_paths(rows[max(0, row_count - MAX_HEADER_DEPTH) : row_count])
        indexes_by_name = match_columns(paths, columns)
        if len(indexes_by_name) > len(best_header.indexes_by_name):
            best_header = Header(row_count, indexes_by_name)
        is_past_header = row_count >= best_header.row_count + MAX_HEADER_DEPTH
        if is_past_header and not best_header.list_missing_names(columns):
            break
    return best_header


def list_label_paths(header_rows: Sequence[Sequence[str]]) -> list[list[str]]:
    """Return the labels of each column from top to bottom.

    A merged cell has its text in its first column only, also after the sheet is saved as CSV.
    So a column inherits the labels above its own first label from the column to its left.
    """
    paths = []
    labels = [""] * len(header_rows)
    for cells in zip_longest(*(row[:MAX_COLUMN_COUNT] for row in header_rows), fillvalue=""):
        first_level = next((level for level, text in enumerate(cells) if text), 0)
        labels = [*labels[:first_level], *cells[first_level:]]
        paths.append([label for label in dict.fromkeys(labels) if label])
    return paths


def match_columns(paths: list[list[str]], columns: Sequence[Column]) -> dict[str, list[int]]:
    """Match each name to the end of a path. Either side may omit a remark that the other has."""
    exact_indexes = defaultdict(set)
    remarkless_indexes = defaultdict(set)
    for index, path in enumerate(paths):
        keys = [normalize_label(label) for label in path]
        key_choices = [
            {normalize_label(label), normalize_label(remove_remark(label))} for label in path
        ]
        for level in range(len(path)):
            exact_indexes["".join(keys[level:])].add(index)
            for chosen_keys in product(*key_choices[level:]):
                remarkless_indexes["".join(chosen_keys)].add(index)

    indexes_by_name = {}
    for column in columns:
        for name in (column.name, *column.aliases):
            if indexes := (
                exact_indexes.get(normalize_label(name))
                or remarkless_indexes.get(normalize_label(name))
                or exact_indexes.get(normalize_label(remove_remark(name)))
            ):
                indexes_by_name[column.name] = sorted(indexes)
                break
    return indexes_by_name

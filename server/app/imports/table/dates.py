"""Parsers of dates as Korean offices write them. Each raises CellError for other text."""

import re
import unicodedata
from datetime import date, datetime, timedelta
from functools import lru_cache

from app.core.clock import SEOUL_TIME_ZONE
from app.core.enums import DatePrecision
from app.core.partial_date import PartialDate
from app.imports.errors import CellError

MIN_YEAR = 1900
MAX_YEAR = 2100
EXCEL_EPOCH = date(1899, 12, 30)
# '69 is 2069 and '70 is 1970.
CENTURY_PIVOT = 70

YEAR = r"(\d{4}) ?(?:년도?|[-./ ]) ?"
WEEKDAY = r"(?: ?\([월화수목금토일]\)| [월화수목금토일]요일)?"
TIME = r"(?:[ T](?:오[전후] )?\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[AP]M)?)?"
DAY_PATTERN = re.compile(rf"{YEAR}(\d{{1,2}}) ?[-./월 ] ?(\d{{1,2}}) ?[.일]?{WEEKDAY}{TIME}")
COMPACT_DAY_PATTERN = re.compile(r"(\d{4})(\d{2})(\d{2})(?:\.0+)?")
MONTH_PATTERN = re.compile(rf"{YEAR}(\d{{1,2}}) ?[.월]?")
COMPACT_MONTH_PATTERN = re.compile(r"(\d{4})(\d{2})")
QUARTER_PATTERN = re.compile(rf"{YEAR}(?:([1-4])(?:/4)? ?(?:분기|Q)|Q([1-4]))")
HALF_PATTERN = re.compile(r"(\d{4}) ?(?:년도?|[-./])? ?([상하])반기")
YEAR_PATTERN = re.compile(r"(\d{4}) ?(?:년도?|\.0?)?")
# Serial numbers below 22000 (1960) are excluded: 20263 is more likely a mistyped month.
EXCEL_SERIAL_PATTERN = re.compile(r"(2[2-9]\d{3}|[3-6]\d{4})(?:\.\d+)?")
ZONED_TIME_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}[T ][\d:.]+(?:Z|[+-]\d{2}:?\d{2})")
# A spreadsheet that takes 20260305 or 2026 for a number can save it with thousands separators.
GROUPED_DIGITS_PATTERN = re.compile(r"\d,\d{3}|\d{2},\d{3},\d{3}")
SHORT_YEAR_PATTERN = re.compile(r"^['‘’`](\d{2})(?!\d)")


@lru_cache(maxsize=16_384)
def parse_partial_date(text: str) -> PartialDate:
    """Parse a day, month, quarter, half or year. The year must come first."""
    normalized_text = " ".join(unicodedata.normalize("NFKC", text).upper().split())
    normalized_text = SHORT_YEAR_PATTERN.sub(expand_short_year, normalized_text)
    if GROUPED_DIGITS_PATTERN.fullmatch(normalized_text):
        normalized_text = normalized_text.replace(",", "")
    if re.fullmatch(r"\d{4}\.1", normalized_text):
        # A spreadsheet stores the typed month 2026.10 as the number 2026.1.
        raise CellError("1월인지 10월인지 알 수 없어요. 2026-01처럼 적어 주세요.")
    try:
        value = match_partial_date(normalized_text)
    except (ValueError, OverflowError) as error:
        raise CellError("달력에 없는 날짜예요.") from error
    if value is None:
        raise CellError("날짜로 읽을 수 없어요. 2026-03-05처럼 네 자리 연도부터 적어 주세요.")
    if not MIN_YEAR <= value.date.year <= MAX_YEAR:
        raise CellError(f"연도가 {MIN_YEAR}~{MAX_YEAR}년을 벗어나요.")
    return value


def parse_date(text: str) -> date:
    value = parse_partial_date(text)
    if value.precision is not DatePrecision.DAY:
        raise CellError("연, 월, 일이 모두 있어야 해요.")
    return value.date


def parse_year(text: str) -> int:
    return parse_partial_date(text).date.year


def expand_short_year(match: re.Match[str]) -> str:
    short_year = int(match[1])
    return str(short_year + (2000 if short_year < CENTURY_PIVOT else 1900))


def match_partial_date(text: str) -> PartialDate | None:
    if match := DAY_PATTERN.fullmatch(text) or COMPACT_DAY_PATTERN.fullmatch(text):
        return PartialDate(date=date(int(match[1]), int(match[2]), int(match[3])))
    if match := YEAR_PATTERN.fullmatch(text):
        return PartialDate.from_period(int(match[1]), 12, DatePrecision.YEAR)
    if match := MONTH_PATTERN.fullmatch(text) or COMPACT_MONTH_PATTERN.fullmatch(text):
        return PartialDate.from_period(int(match[1]), int(match[2]), DatePrecision.MONTH)
    if match := QUARTER_PATTERN.fullmatch(text):
        last_month = 3 * int(match[2] or match[3])
        return PartialDate.from_period(int(match[1]), last_month, DatePrecision.QUARTER)
    if match := HALF_PATTERN.fullmatch(text):
        last_month = 6 if match[2] == "상" else 12
        return PartialDate.from_period(int(match[1]), last_month, DatePrecision.HALF)
    if match := EXCEL_SERIAL_PATTERN.fullmatch(text):
        return PartialDate(date=EXCEL_EPOCH + timedelta(days=int(match[1])))
    if ZONED_TIME_PATTERN.fullmatch(text):
        return PartialDate(date=datetime.fromisoformat(text).astimezone(SEOUL_TIME_ZONE).date())
    return None

from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.core.partial_date import PartialDate, format_partial_date
from app.imports.errors import CellError
from app.imports.table.dates import parse_date, parse_partial_date

DAYS = st.dates(date(1900, 1, 1), date(2100, 12, 31))


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-05",
        "2026.3.5.",
        "2026. 3. 5.(목)",
        "2026/03/05",
        "20260305",
        "20,260,305",
        "2026년 3월 5일",
        "'26.3.5",
        "２０２６．３．５",
        "2026-03-05 00:00:00.0",
        "2026-03-05 오전 12:00",
        "2026-03-04T15:00:00Z",
        "46086",
    ],
)
def test_parse_date_reads_each_spelling_of_a_day(text):
    assert parse_date(text) == date(2026, 3, 5)


@pytest.mark.parametrize(
    ("text", "last_day", "precision"),
    [
        ("2026년 3월", "2026-03-31", "month"),
        ("2028.2", "2028-02-29", "month"),
        ("202603", "2026-03-31", "month"),
        ("2026년 3/4분기", "2026-09-30", "quarter"),
        ("2026 q1", "2026-03-31", "quarter"),
        ("2027 상반기", "2027-06-30", "half"),
        ("2028년", "2028-12-31", "year"),
    ],
)
def test_parse_partial_date_returns_the_last_day_of_a_period(text, last_day, precision):
    assert parse_partial_date(text) == PartialDate(date=last_day, precision=precision)


@pytest.mark.parametrize("text", ["03/05/2026", "26.3.5", "2026.1", "20263"])
def test_parse_partial_date_refuses_an_ambiguous_date(text):
    with pytest.raises(CellError):
        parse_partial_date(text)


@pytest.mark.parametrize("text", ["2026-02-30", "2026년 13월", "3035", "9999-12-31", "00000000"])
def test_parse_partial_date_refuses_an_impossible_date(text):
    with pytest.raises(CellError):
        parse_partial_date(text)


def test_parse_date_does_not_invent_a_day():
    with pytest.raises(CellError):
        parse_date("2026년 3월")


@given(DAYS, st.sampled_from(["{}.{}.{}.", "{}{:02}{:02}", " {}년 {}월 {}일", "{}/{:02}/{}"]))
def test_parse_date_reads_any_formatted_day(day, template):
    assert parse_date(template.format(day.year, day.month, day.day)) == day


@given(DAYS, st.sampled_from(["day", "month", "quarter", "half", "year"]))
def test_parse_partial_date_reads_what_the_product_prints(day, precision):
    text = format_partial_date(PartialDate(date=day, precision=precision))

    parsed = parse_partial_date(text)

    assert parsed.precision == precision
    assert parsed.earliest_date <= day <= parsed.date


@given(st.text() | st.text("0129.-/ 년월일'TZ:+Q", max_size=20))
def test_parse_partial_date_raises_only_cell_errors(text):
    with suppress(CellError):
        assert 1900 <= parse_partial_date(text).date.year <= 2100

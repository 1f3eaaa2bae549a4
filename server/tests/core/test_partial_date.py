from datetime import date

import pytest

from app.core.partial_date import PartialDate, format_partial_date


@pytest.mark.parametrize(
    ("precision", "expected_text"),
    [
        ("day", "2027.12.31"),
        ("month", "2027.12"),
        ("quarter", "2027 4분기"),
        ("half", "2027 하반기"),
        ("year", "2027년"),
        ("upper_bound", "날짜 미공개"),
    ],
)
def test_only_the_known_part_is_printed(precision, expected_text):
    assert format_partial_date(PartialDate(date="2027-12-31", precision=precision)) == expected_text


@pytest.mark.parametrize(
    ("precision", "expected_month"), [("month", 12), ("quarter", 10), ("half", 7), ("year", 1)]
)
def test_earliest_date_is_the_first_day_of_the_period(precision, expected_month):
    value = PartialDate(date="2027-12-31", precision=precision)

    assert value.earliest_date == date(2027, expected_month, 1)

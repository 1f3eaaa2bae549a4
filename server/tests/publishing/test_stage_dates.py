from datetime import date

from app.core.enums import StageName
from app.core.partial_date import PartialDate
from app.publishing.stage_dates import fill_missing_actual_dates

SOURCE_DATE = date(2026, 6, 30)


def test_missing_date_is_bounded_by_the_next_known_date():
    known_dates = {StageName.CONFIRMED: PartialDate(date="2020-05-01")}

    actual_dates = fill_missing_actual_dates(StageName.CONFIRMED, known_dates, SOURCE_DATE)

    assert actual_dates == {
        "planned": PartialDate(date="2020-05-01", precision="upper_bound"),
        "confirmed": PartialDate(date="2020-05-01"),
    }


def test_missing_date_without_a_later_date_is_bounded_by_the_source_date():
    known_dates = {StageName.PLANNED: PartialDate(date="2020-05-01")}

    actual_dates = fill_missing_actual_dates(StageName.CONFIRMED, known_dates, SOURCE_DATE)

    assert actual_dates["confirmed"] == PartialDate(date="2026-06-30", precision="upper_bound")


def test_date_of_a_stage_that_is_not_reached_is_dropped():
    known_dates = {StageName.COMPLETED: PartialDate(date="2020-05-01")}

    actual_dates = fill_missing_actual_dates(StageName.PLANNED, known_dates, SOURCE_DATE)

    assert actual_dates == {"planned": PartialDate(date="2026-06-30", precision="upper_bound")}

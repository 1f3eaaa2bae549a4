from datetime import date

from app.core.enums import StageName
from app.core.partial_date import PartialDate
from app.publishing.stage_dates import build_stage_change, fill_missing_actual_dates
from tests.factories import build_project, build_stage_fields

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


def test_stage_change_keeps_only_the_targets_that_are_still_ahead():
    project = build_project(target_texts={"confirmed": "심사 후", "completed": "착공 후 3년"})

    fields = build_stage_change(project, StageName.CONFIRMED, None, SOURCE_DATE)

    assert fields["target_texts"] == {"completed": "착공 후 3년"}


def test_stage_change_backwards_keeps_the_original_date():
    project = build_project(**build_stage_fields("confirmed"))

    fields = build_stage_change(project, StageName.PLANNED, None, SOURCE_DATE)

    assert fields["actual_dates"] == {"planned": PartialDate(date="2026-03-05")}

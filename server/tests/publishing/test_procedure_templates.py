from datetime import date

from app.publishing.procedure_templates import build_procedure_steps

STEP_NAMES = ("지정", "추진위", "조합", "인가")


def build_steps(start_years, current_name):
    start_dates = {name: date(year, 1, 1) for name, year in start_years.items()}
    steps = build_procedure_steps(STEP_NAMES, start_dates, current_name)
    return [(step.name, step.started_at and step.started_at.year) for step in steps]


def test_only_the_stated_step_is_current():
    steps = build_procedure_steps(STEP_NAMES, {}, "조합")

    assert [step.is_current for step in steps] == [False, False, True, False]


def test_no_step_is_current_before_the_procedure_starts():
    steps = build_procedure_steps(STEP_NAMES, {}, None)

    assert [step.is_current for step in steps] == [False, False, False, False]


def test_steps_before_the_current_one_are_sorted_by_date():
    steps = build_steps({"지정": 2012, "추진위": 2010, "조합": 2015}, "조합")

    assert steps == [("추진위", 2010), ("지정", 2012), ("조합", 2015), ("인가", None)]


def test_later_template_step_that_already_happened_precedes_the_current_one():
    steps = build_steps({"지정": 2012, "추진위": 2010}, "지정")

    assert steps == [("추진위", 2010), ("지정", 2012), ("조합", None), ("인가", None)]


def test_earlier_step_dated_after_the_current_one_loses_its_date():
    steps = build_steps({"지정": 2020, "추진위": 2010, "조합": 2015}, "조합")

    assert steps == [("지정", None), ("추진위", 2010), ("조합", 2015), ("인가", None)]


def test_step_after_an_undated_current_one_loses_its_date():
    steps = build_steps({"지정": 2010, "인가": 2015}, "조합")

    assert steps == [("지정", 2010), ("추진위", None), ("조합", None), ("인가", None)]

import pytest

from app.imports.errors import CellError
from app.imports.table.numbers import (
    parse_area_m2,
    parse_count,
    parse_coverage_ratio,
    parse_floor_area_ratio,
    parse_latitude,
    parse_number,
)


@pytest.mark.parametrize("text", ["482466", "482,466", "482 466 ㎡", "４８２４６６", "4.82466E+05"])
def test_parse_area_reads_each_spelling(text):
    assert parse_area_m2(text) == 482_466


@pytest.mark.parametrize("text", ["37,5", "1,23,4", "1.234,5", "100~200", "inf", "12만"])
def test_parse_number_refuses_text_that_it_could_misread(text):
    with pytest.raises(CellError):
        parse_number(text)


def test_parse_area_refuses_another_unit():
    with pytest.raises(CellError):
        parse_area_m2("300평")


def test_parse_count_reads_zero_as_missing():
    assert parse_count("0") is None


def test_parse_count_refuses_a_fraction():
    with pytest.raises(CellError):
        parse_count("1.234")


def test_parse_coverage_ratio_refuses_more_than_the_whole_site():
    with pytest.raises(CellError):
        parse_coverage_ratio("276%")


@pytest.mark.parametrize(
    ("parse_ratio", "text"), [(parse_floor_area_ratio, "2.76"), (parse_coverage_ratio, "0.164")]
)
def test_a_ratio_that_a_workbook_stores_as_a_fraction_is_refused(parse_ratio, text):
    with pytest.raises(CellError, match="백분율 서식"):
        parse_ratio(text)


def test_parse_latitude_refuses_a_longitude():
    with pytest.raises(CellError):
        parse_latitude("127.08")

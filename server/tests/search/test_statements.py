"""The order of results when there are more matches than search returns."""

import pytest

from tests.factories import build_complex, publish


@pytest.fixture
def publish_smallest_first(session):
    def publish_names(*names):
        records = [
            build_complex(id=f"A{index}", name=name, households=100 + index)
            for index, name in enumerate(names)
        ]
        publish(session, *records)

    return publish_names


def list_names(results):
    return [result.name for result in results.complexes]


@pytest.mark.parametrize("text", ["ㅅ", "소", "솔", "솔빛", "ㅅㅂ", "자이", "아파트", "송파"])
def test_lists_the_twenty_largest_matches(publish_smallest_first, search, text):
    publish_smallest_first(*(f"솔빛자이{number}차" for number in range(1, 26)))

    assert list_names(search(text)) == [f"솔빛자이{number}차" for number in range(25, 5, -1)]


@pytest.mark.parametrize("name", ["솔", "솔빛"])
def test_small_exact_match_precedes_twenty_prefix_matches(publish_smallest_first, search, name):
    publish_smallest_first(name, *(f"솔빛{number}차" for number in range(25)))

    assert list_names(search(name))[:2] == [name, "솔빛24차"]


def test_small_prefix_match_precedes_twenty_substring_matches(publish_smallest_first, search):
    publish_smallest_first("솔빛타운", *(f"큰솔빛{number}차" for number in range(25)))

    assert list_names(search("솔빛"))[:2] == ["솔빛타운", "큰솔빛24차"]


def test_finds_substring_match_beyond_the_largest_entries(publish_smallest_first, search):
    publish_smallest_first("작은솔빛", *["가온타운"] * 500, "큰솔빛")

    assert list_names(search("솔빛")) == ["큰솔빛", "작은솔빛"]


def test_one_syllable_does_not_match_the_apartment_suffix(publish_smallest_first, search):
    publish_smallest_first("솔빛파크", "가온아파트")

    assert list_names(search("파")) == ["솔빛파크"]

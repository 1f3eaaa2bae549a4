import pytest

from app.core.enums import RecordKind
from tests.factories import build_complex, publish, withdraw

GANGNAM_LOCATION = {"region_code": "1168000000", "lat": 37.5, "lng": 127.04}


def list_names(results):
    return [result.name for result in results.complexes]


@pytest.mark.parametrize(
    ("name", "text"),
    [
        pytest.param("솔빛 래미안", "솔빛래미안", id="space omitted"),
        pytest.param("솔빛래미안", "솔 빛래 미안", id="spaces added"),
        pytest.param("솔빛래미안", "래미안 솔빛", id="token order"),
        pytest.param("솔빛래미안", "래미안솔빛", id="token order without a space"),
        pytest.param("솔빛(2차)", "솔빛·2차", id="punctuation"),
        pytest.param("솔빛Tower", "솔빛ｔＯＷＥＲ", id="case and width"),
        pytest.param("솔빛래미안", "솔빛래미안 아파트", id="suffix added"),
        pytest.param("솔빛래미안", "솔빛래미안아팥", id="suffix half typed"),
        pytest.param("솔빛래미안", "ㄹㅁㅇ", id="initials"),
        pytest.param("솔빛래미안", "ㄻㅇ", id="initials joined by the keyboard"),
        pytest.param("솔빛래미안", "램", id="next initial typed as a final"),
        pytest.param("솔빛래미안", "래미아", id="final missing"),
        pytest.param("솔빛래미안", "래미ㅇ", id="vowel missing"),
        pytest.param("솔빛래미안", "래미아ㄴ", id="final not yet attached"),
        pytest.param("솔빛공원", "솔빛공우", id="compound vowel half typed"),
        pytest.param("솔빛공원", "솔빛ㄱㆍ", id="cheonjiin dot"),
        pytest.param("솔빛 e-편한세상", "이편한세상", id="brand in Hangul"),
        pytest.param("솔빛 이편한세상", "E편한", id="brand half typed"),
        pytest.param("솔빛 I'PARK", "솔빛아이파크", id="brand with punctuation"),
        pytest.param("솔빛아이파크", "IPARK", id="brand in Latin"),
        pytest.param("솔빛래미안", "foaldks", id="English layout"),
        pytest.param("솔빛1-2단지", "솔빛12단지", id="hyphen omitted"),
        pytest.param("솔빛", "잠실 솔빛", id="dong name"),
        pytest.param("솔빛", "잠실3동 솔빛", id="administrative dong name"),
        pytest.param("솔빛 S-클래스", "솔빛에스클래스", id="Latin letter in Hangul"),
        pytest.param("솔빛 THE PARK", "솔빛 더 파크", id="Latin words in Hangul"),
        pytest.param("솔빛1,2,3차", "솔빛 2차", id="number from a list"),
        pytest.param("솔빛12단지", "솔빛1 2단지", id="space inside a number"),
        pytest.param("솔빛", "송파솔빛", id="district name without a space"),
    ],
)
def test_finds_complex_by_spelling(publish_complexes, search, name, text):
    publish_complexes(name, "가온타운")

    assert list_names(search(text)) == [name]


def test_ranks_exact_then_prefix_then_substring(session, search):
    publish(
        session,
        build_complex(id="A1", name="큰솔빛", households=900),
        build_complex(id="A2", name="솔빛타운", households=500),
        build_complex(id="A3", name="솔빛아파트", households=100),
    )

    assert list_names(search("솔빛")) == ["솔빛아파트", "솔빛타운", "큰솔빛"]


def test_ranks_larger_complex_first_on_a_tie(session, search):
    publish(
        session,
        build_complex(id="A1", name="솔빛1차"),
        build_complex(id="A2", name="솔빛2차", households=100),
        build_complex(id="A3", name="솔빛3차", households=900),
    )

    assert list_names(search("솔빛")) == ["솔빛3차", "솔빛2차", "솔빛1차"]


def test_ranks_finished_syllables_before_a_composing_match(publish_complexes, search):
    publish_complexes("자인마을", "솔빛자이")

    assert list_names(search("자이")) == ["솔빛자이", "자인마을"]


def test_district_name_restricts_a_brand_to_that_district(session, search):
    publish(
        session,
        build_complex(id="A1", name="솔빛래미안"),
        build_complex(id="A2", name="가온래미안", **GANGNAM_LOCATION),
    )

    assert list_names(search("송파 래미안")) == ["솔빛래미안"]


def test_english_layout_is_not_tried_when_the_latin_text_matches(publish_complexes, search):
    publish_complexes("SK타운", "나루마을")

    assert list_names(search("sk")) == ["SK타운"]


@pytest.mark.parametrize(("text", "expected"), [("%", "100%타운"), ("_", "솔빛_2차")])
def test_like_wildcards_are_literal(publish_complexes, search, text, expected):
    publish_complexes("100%타운", "솔빛_2차", "가온타운")

    assert list_names(search(text)) == [expected]


def test_hyphenated_number_does_not_match_the_joined_digits(publish_complexes, search):
    publish_complexes("솔빛123단지")

    assert list_names(search("솔빛12-3")) == []


def test_lists_a_complex_once_when_several_of_its_names_match(session, search):
    publish(session, build_complex(name="솔빛아이파크", aliases=["솔빛마을"]))

    assert list_names(search("솔빛")) == ["솔빛아이파크"]


def test_returns_at_most_twenty_complexes(publish_complexes, search):
    publish_complexes(*(f"솔빛{number}차" for number in range(25)))

    assert len(search("솔빛").complexes) == 20


def test_renamed_complex_is_found_only_by_its_new_name(publish_complexes, search):
    publish_complexes("솔빛타운")

    publish_complexes("가온타운")

    assert list_names(search("가온")) == ["가온타운"]
    assert list_names(search("솔빛")) == []


def test_withdrawn_complex_is_not_found(session, search):
    publish(session, build_complex(id="A1", name="솔빛타운"))

    withdraw(session, RecordKind.COMPLEX, "A1")

    assert list_names(search("솔빛")) == []


def test_single_consonant_matches_only_the_start_of_a_name(publish_complexes, search):
    publish_complexes("솔빛타운", "가온숲")

    assert list_names(search("ㅅ")) == ["솔빛타운"]


def test_number_does_not_match_the_end_of_a_longer_number(publish_complexes, search):
    publish_complexes("솔빛마을13단지", "솔빛마을3단지")

    assert list_names(search("솔빛 3단지")) == ["솔빛마을3단지"]


@pytest.mark.parametrize("text", ["예시로 99", "송파구예시로99", "서울 송파구 예시로 99 (잠실동)"])
def test_finds_complex_by_its_address(session, search, text):
    publish(session, build_complex(name="솔빛타운", address="서울특별시 송파구 예시로 99"))

    assert list_names(search(text)) == ["솔빛타운"]


@pytest.mark.parametrize("text", ["예시로", "예시로 9", "예시로 99-1", "강남구 예시로 99"])
def test_another_address_does_not_find_the_complex(session, search, text):
    publish(session, build_complex(name="솔빛타운", address="서울특별시 송파구 예시로 99"))

    assert list_names(search(text)) == []

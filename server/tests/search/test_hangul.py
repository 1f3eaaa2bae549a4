import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.search.hangul import compose_keystrokes, convert_from_english_layout, convert_to_keystrokes


def test_splits_compound_vowels_and_finals_into_keystrokes():
    assert convert_to_keystrokes("흙과") == "ㅎㅡㄹㄱㄱㅗㅏ"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Foaldks", "래미안"),
        ("Rnadprmfls", "꿈에그린"),
        ("dhfflavlrfh 99", "올림픽로 99"),
        ("fad", "ㄹㅁㅇ"),
        ("dㅙ", "왜"),
    ],
)
def test_converts_text_typed_on_the_english_layout(text, expected):
    assert convert_from_english_layout(text) == expected


@given(st.text(st.characters(min_codepoint=ord("가"), max_codepoint=ord("힣"))))
def test_keystrokes_compose_to_the_original_text(text):
    assert compose_keystrokes(convert_to_keystrokes(text)) == text

"""Hangul as it is typed on the standard two-set keyboard.

Text in mid-composition is a prefix of the finished text when both are written as keystrokes:
램 is ㄹㅐㅁ, and 래미안 is ㄹㅐㅁㅣㅇㅏㄴ.
"""

import re
from itertools import product

INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"
VOWELS = "ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ"
FINALS = "ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ"
COMPOUND_JAMO = "ㅘㅙㅚㅝㅞㅟㅢㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ"
COMPOUND_KEYSTROKES = (
    "ㅗㅏ ㅗㅐ ㅗㅣ ㅜㅓ ㅜㅔ ㅜㅣ ㅡㅣ ㄱㅅ ㄴㅈ ㄴㅎ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅂㅅ"
)
COMPOUND_TABLE = dict(zip(map(ord, COMPOUND_JAMO), COMPOUND_KEYSTROKES.split(), strict=True))

# Unicode orders the syllables by initial, then vowel, then final.
JAMO_BY_SYLLABLE_CODE = dict(enumerate(product(INITIALS, VOWELS, ["", *FINALS]), start=ord("가")))
KEYSTROKE_TABLE = COMPOUND_TABLE | {
    code: "".join(jamo).translate(COMPOUND_TABLE) for code, jamo in JAMO_BY_SYLLABLE_CODE.items()
}
INITIAL_TABLE = COMPOUND_TABLE | {code: jamo[0] for code, jamo in JAMO_BY_SYLLABLE_CODE.items()}
SYLLABLE_BY_KEYSTROKES = {KEYSTROKE_TABLE[code]: chr(code) for code in JAMO_BY_SYLLABLE_CODE}
# A consonant before a vowel starts the next syllable.
SYLLABLE_KEYSTROKES_PATTERN = re.compile(
    f"[{INITIALS}][{VOWELS}]{{1,2}}(?:[{INITIALS}](?![{VOWELS}])){{0,2}}"
)
FIRST_KEYSTROKES_PATTERN = re.compile(f"[{INITIALS}][{VOWELS}]|[^ㄱ-ㅣ]")

LATIN_KEYS = "qwertyuiopasdfghjklzxcvbnm"
JAMO_KEYS = "ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔㅁㄴㅇㄹㅎㅗㅓㅏㅣㅋㅌㅊㅍㅠㅜㅡ"
ENGLISH_LAYOUT_TABLE = (
    str.maketrans(LATIN_KEYS, JAMO_KEYS)
    | str.maketrans(LATIN_KEYS.upper(), JAMO_KEYS)
    | str.maketrans("QWERTOP", "ㅃㅉㄸㄲㅆㅒㅖ")
)


def convert_to_keystrokes(text: str) -> str:
    return text.translate(KEYSTROKE_TABLE)


def get_first_keystrokes(character: str) -> str:
    """Return the first two keystrokes of `character`, which 래 and 램 share."""
    return convert_to_keystrokes(character)[:2]


def list_first_keystrokes(text: str) -> list[str]:
    """Apply `get_first_keystrokes` to each character, except a consonant that has no vowel yet."""
    return FIRST_KEYSTROKES_PATTERN.findall(convert_to_keystrokes(text))


def convert_to_initials(text: str) -> str:
    """Replace each syllable by its initial consonant. Keyboards join ㄹㅁ to ㄻ, which is split."""
    return text.translate(INITIAL_TABLE)


def convert_from_english_layout(text: str) -> str:
    """Return what the same keys type on the Korean layout: foaldks is 래미안."""
    return compose_keystrokes(text.translate(ENGLISH_LAYOUT_TABLE).translate(COMPOUND_TABLE))


def compose_keystrokes(keystrokes: str) -> str:
    return SYLLABLE_KEYSTROKES_PATTERN.sub(lambda match: compose_syllable(match[0]), keystrokes)


def compose_syllable(keystrokes: str) -> str:
    """Compose the longest prefix of `keystrokes` that forms a syllable, and keep the rest."""
    if keystrokes in SYLLABLE_BY_KEYSTROKES:
        return SYLLABLE_BY_KEYSTROKES[keystrokes]
    return compose_syllable(keystrokes[:-1]) + keystrokes[-1]

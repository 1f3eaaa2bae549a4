import pytest


@pytest.mark.parametrize(
    ("name", "text"),
    [
        pytest.param("솔빛7단지", "솔빛신시가지7단지", id="optional word"),
        pytest.param("솔빛7단지", "솔빛 7차", id="other unit"),
        pytest.param("솔빛타워", "솔빛타워 3단지", id="number that the name omits"),
        pytest.param("솔빛타워", "솔빛역", id="station suffix"),
        pytest.param("솔빛래미안", "솔빛 레미안", id="homophone vowel"),
        pytest.param("솔빛시티", "솔빛씨티", id="homophone consonant"),
        pytest.param("솔빛래미안푸르지오", "솔래푸", id="abbreviation"),
    ],
)
def test_finds_complex_by_a_similar_text(publish_complexes, search, name, text):
    publish_complexes(name, "가온타운")

    results = search(text)

    assert ([result.name for result in results.complexes], results.is_similar) == ([name], True)


def test_similar_text_is_not_tried_when_the_text_matches(publish_complexes, search):
    publish_complexes("솔빛래미안", "가온레미안")

    assert [result.name for result in search("레미안").complexes] == ["가온레미안"]


def test_english_layout_does_not_count_as_a_similar_text(publish_complexes, search):
    publish_complexes("솔빛래미안")

    assert not search("foaldks").is_similar


@pytest.mark.parametrize("text", ["빛래푸", "솔푸래"])
def test_abbreviation_follows_the_name_from_its_first_syllable(publish_complexes, search, text):
    publish_complexes("솔빛래미안푸르지오")

    assert search(text).complexes == []

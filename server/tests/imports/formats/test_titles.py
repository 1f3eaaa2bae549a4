import pytest

from app.imports.formats.titles import build_zone_title, clean_complex_name, split_title


@pytest.mark.parametrize(
    ("zone_name", "kind_label", "expected"),
    [
        ("한빛3", "재개발", "한빛3구역 재개발"),
        ("한빛주공5단지", "재건축", "한빛주공5단지 재건축"),
        ("한빛A구역주택재개발사업", "재개발", "한빛A구역 재개발"),
        ("한빛동56번지일대", "재개발", "한빛동 56번지 일대 재개발"),
        ("한빛2(재촉)", "재개발", "한빛2재정비촉진구역 재개발"),
    ],
)
def test_a_zone_title_names_its_kind_once(zone_name, kind_label, expected):
    assert build_zone_title(zone_name, kind_label) == expected


def test_a_former_name_becomes_an_alias():
    fields = split_title("한빛일반산업단지[구:솔빛]")

    assert (fields["title"], fields["aliases"]) == ("한빛일반산업단지", ["솔빛"])


def test_a_provisional_mark_becomes_a_flag():
    fields = split_title("(가칭) 한빛초등학교")

    assert (fields["title"], fields["is_provisional_name"]) == ("한빛초등학교", True)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("나루 한빛(나루 한빛)", "나루 한빛"),
        ("나루아파트 입주자대표회의", "나루아파트"),
        ("나루(나루2차)", "나루(나루2차)"),
        ("나루아파트 제2관리사무소", "나루아파트 제2관리사무소"),
    ],
)
def test_a_complex_name_omits_a_repetition_and_its_management_body(name, expected):
    assert clean_complex_name(name) == expected

import pytest

from app.imports.infrastructure.titles import parse_title


@pytest.mark.parametrize(
    "text",
    [
        "나루도서관 건립",
        "나루도서관건립사업",
        "나루도서관 건립 소방전기 공사(1차)",
        "나루도서관 소방시설공사",
        "[장기계속공사]「나루도서관 신축공사(토목?건축)-1차분",
        "나루도서관(생활문화센터) 신축공사(건축,토목)[_1차",
        "나루도서관 이전신축 임대형 민간투자사업",
        "(가칭) 나루도서관 건립 ※ 예산 외의 의무부담",
    ],
)
def test_name_excludes_the_words_around_it(text):
    assert parse_title(text).name == "나루도서관"


@pytest.mark.parametrize("name", ["건축박물관", "인재개발원 청사", "나루공사 청사", "종합체육시설"])
def test_name_keeps_a_suffix_word_that_is_part_of_it(name):
    assert parse_title(f"{name} 건립공사").name == name


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("나루복합 문화센터 건립", "나루복합문화센터"),
        ("나루청소년 센터 건립", "나루청소년센터"),
        ("나루초 학교 복합시설 건립", "나루초 학교복합시설"),
        ("나루동 체육센터 건립", "나루동 체육센터"),
    ],
)
def test_name_rejoins_only_a_compound_noun_that_a_line_break_split(text, expected):
    assert parse_title(text).name == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("나루병원 건립", "new"),
        ("나루병원 건축 사업", "new"),
        ("나루병원 증축 및 리모델링공사", "extension"),
        ("나루병원 건립사업(증축)", "extension"),
        ("나루병원 이전 신축", "relocation"),
        ("나루병원 건립 대수선 및 리모델링 건축공사", "remodeling"),
        ("나루 어린이전용병원 건립", "new"),
        ("나루병원 건축공사", None),
    ],
)
def test_work_kind_comes_from_the_suffix(text, expected):
    assert parse_title(text).work_kind == expected


def test_a_work_word_inside_a_longer_one_is_not_counted():
    assert parse_title("나루공원 재조성사업").work_words == {"remodeling": "재조성"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(가칭)나루도서관 건립", True),
        ("가칭)나루도서관 건립", True),
        ("나루도서관(가칭) 건립", True),
        ("나루초 학교복합시설(가칭 나루문화센터) 건립", False),
    ],
)
def test_provisional_mark_applies_to_the_name_and_not_to_a_remark(text, expected):
    assert parse_title(text).is_provisional is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("나루도서관 신축공사(건축,토목)", {"건축", "토목"}),
        ("나루도서관 재건축 전기공사", {"전기"}),
        ("전기박물관 신축공사", set()),
    ],
)
def test_trades_come_from_the_suffix(text, expected):
    assert parse_title(text).trades == expected


def test_qualified_name_keeps_a_remark_that_names_a_section():
    assert parse_title("나루 도시숲 조성사업(가온구간)").qualified_name == "나루 도시숲(가온구간)"

import pytest

from app.imports.infrastructure.classification import (
    Facility,
    OutOfScope,
    classify_title,
    is_generic_name,
    list_aliases,
)
from app.imports.infrastructure.titles import parse_title


@pytest.mark.parametrize(
    ("text", "subtype", "official_kind"),
    [
        ("나루초등학교 신설", "school", "초등학교"),
        ("나루대학교 가온캠퍼스 설립", "school", "대학"),
        ("나루근린공원 조성사업", "park", "근린공원"),
        ("나루 지방(국가)정원 조성", "park", "지방정원"),
        ("나루의료원 신관(외래 및 병동) 증축", "hospital", "의료원"),
        ("나루대학교병원 건립", "hospital", "대학병원"),
        ("나루시립미술관 제2관 건립", "cultural_facility", "미술관"),
        ("나루공원 체육센터 건립", "cultural_facility", "체육시설"),
        ("나루중학교 학교복합시설 건립", "cultural_facility", "학교복합시설"),
        ("나루중학교 체육관 건립", "cultural_facility", "체육시설"),
        ("보수동 도서관 건립", "cultural_facility", "도서관"),
        ("나루2동 복합청사 및 공영주차장 건립 전기공사", "public_office", "복합청사"),
        ("나루소방서 이전", "public_office", "소방서"),
    ],
)
def test_head_noun_decides_the_subtype_and_official_kind(text, subtype, official_kind):
    assert classify_title(parse_title(text)) == Facility(subtype, official_kind)


@pytest.mark.parametrize(
    ("text", "reason"),
    [
        ("2026년 나루공원 유지보수공사(연간단가)", "유지보수 공사예요."),
        ("나루도서관 및 체육관 지붕 보수공사", "유지보수 공사예요."),
        ("나루구청사 내진보강 전기공사", "유지보수 공사예요."),
        ("나루의료원 진입도로 개설공사", "도로·교통 사업이에요."),
        ("나루공원 지하주차장 건설", "주차장·차고지예요."),
        ("나루 정원박람회 개최", "행사예요."),
        ("나루 문화콘텐츠 펀드 2호 조성", "지원·운영 사업이에요."),
        ("나루종합사회복지관 증축", "복지·보육 시설이에요."),
        ("나루공원 우수저류시설 설치사업", "환경·방재 시설이에요."),
        ("나루공원 실내놀이터 신축공사", "기존 시설의 부대시설이에요."),
        ("나루구청 옥상정원 조성공사", "기존 시설의 부대시설이에요."),
        ("나루도서관 건립 설계 용역", "용역·구매 계약이에요."),
        ("나루 추모공원 조성", "장사시설이에요."),
        ("나루 수소도시 조성사업", "학교, 공원, 병원, 문화시설, 공공청사에 해당하지 않아요."),
    ],
)
def test_other_works_are_out_of_scope_with_a_reason(text, reason):
    assert classify_title(parse_title(text)) == OutOfScope(reason)


def test_description_reveals_a_cemetery_that_is_named_like_a_park():
    result = classify_title(parse_title("나루가족공원 조성"), "ㆍ봉안당 1동")

    assert result == OutOfScope("장사시설이에요.")


@pytest.mark.parametrize(
    ("text", "description", "subtype"),
    [
        ("나루동 공공복합시설 신축공사", "", "cultural_facility"),
        ("나루체육관 내진보강 및 리모델링공사", "", "cultural_facility"),
        ("나루천 수변활력거점 조성", "", "park"),
        ("나루 이음터 건립", "ㆍ수영장, 돌봄교실", "cultural_facility"),
    ],
)
def test_a_guessed_subtype_needs_a_review(text, description, subtype):
    facility = classify_title(parse_title(text), description)

    assert facility.subtype == subtype
    assert "추정" in facility.review_note


@pytest.mark.parametrize(
    "text", ["나루공원 정비사업", "나루도서관 소방공사", "나루도서관 전기설비 설치공사"]
)
def test_possible_maintenance_of_a_facility_needs_a_review(text):
    assert "유지보수가 아닌지" in classify_title(parse_title(text)).review_note


@pytest.mark.parametrize("text", ["가온교차로~나루운동장 확장공사", "관내 어린이공원 재조성사업"])
def test_a_section_or_several_sites_need_a_review(text):
    assert "한 시설의 사업인지" in classify_title(parse_title(text)).review_note


def test_a_facility_listed_with_a_skipped_name_needs_a_review():
    facility = classify_title(parse_title("나루공원 및 가온시장 진입도로 개설"))

    assert "함께 적혀 있어요" in facility.review_note


@pytest.mark.parametrize(
    ("name", "expected"), [("구립도서관", True), ("제2국민체육센터", True), ("나루도서관", False)]
)
def test_a_name_without_a_proper_noun_is_generic(name, expected):
    assert is_generic_name(name) is expected


def test_aliases_are_the_remarks_with_a_distinctive_facility_name():
    title = parse_title("가온문화회관(한빛아트센터)(수영장) 리모델링 공사(긴급)")

    assert list_aliases(title) == ["한빛아트센터"]

"""Invented names, and the kinds of project that they combine with."""

from typing import NamedTuple

from app.core.enums import Subtype, WorkKind

# The composed records use other stems, so a generated name never equals one of theirs.
NAME_STEM_TEXT = """
가재울 갈매 고운 구름재 글벗 금모래 꽃내 너른 노을 느티 늘봄 다솜 다온 단비 달맞이 도담 도래울 돌담
동산 두레 들꽃 라온 마루 매봉 모래내 무지개 물빛 미리내 바람재 반디 배꽃 버들 벚골 별내음 보람 봄내
비단 산들 샘터 샛별 소담 솔내 수풀 슬기 아람 아침 어울 여울 예솔 오름 윤슬 은가람 은행나무 이든 잎새
자람 잣골 초롱 큰들 푸른솔 풀빛 하늬 한결 해든 해오름 햇살 흰돌
"""
NAME_STEMS = NAME_STEM_TEXT.split()

COMPLEX_NAME_PATTERNS = (
    "{stem}마을 {number}단지",
    "{stem}아파트",
    "{stem}{number}차 아파트",
    "{stem} 포레빌",
    "{stem} 파크뷰",
    "{stem} 센트럴하임",
    "{stem} 에듀타운",
    "{stem}맨션",
    "{stem} SKY힐",
)


class ProjectKind(NamedTuple):
    """Sizes are in the subtype's main metric. `weight` is the relative frequency."""

    subtype: Subtype
    title_pattern: str
    official_kind: str | None
    min_size: int
    max_size: int
    weight: int
    work_kind: WorkKind | None = None


NEW, EXTENSION, RELOCATION, REMODELING = WorkKind

COMMON_KINDS = (
    ProjectKind(Subtype.STATION, "{stem}역 신설", None, 0, 0, 4),
    ProjectKind(Subtype.STATION, "{stem}역 환승센터", None, 0, 0, 3),
    ProjectKind(Subtype.INTERCHANGE, "{stem}IC 신설", None, 0, 0, 4),
    ProjectKind(Subtype.ROAD, "{stem}로 확장", None, 1, 7, 4),
    ProjectKind(Subtype.SCHOOL, "{stem}초등학교 신설", "초등학교", 18, 66, 4, NEW),
    ProjectKind(Subtype.SCHOOL, "{stem}중학교 이전", "중학교", 12, 39, 2, RELOCATION),
    ProjectKind(Subtype.SCHOOL, "{stem}고등학교 신설", "고등학교", 15, 42, 2, NEW),
    ProjectKind(Subtype.PARK, "{stem}근린공원 조성", "근린공원", 10_000, 220_000, 4, NEW),
    ProjectKind(Subtype.PARK, "{stem} 생태공원 확장", "생태공원", 90_000, 1_900_000, 3, EXTENSION),
    ProjectKind(Subtype.HOSPITAL, "{stem}의료원 건립", "종합병원", 250, 1_050, 3, NEW),
    ProjectKind(Subtype.HOSPITAL, "{stem}재활병원 증축", "재활병원", 60, 280, 2, EXTENSION),
    ProjectKind(
        Subtype.CULTURAL_FACILITY, "{stem}도서관 건립", "공공도서관", 1_800, 12_000, 4, NEW
    ),
    ProjectKind(Subtype.CULTURAL_FACILITY, "{stem} 체육센터", "체육시설", 3_000, 18_000, 2, NEW),
    ProjectKind(
        Subtype.CULTURAL_FACILITY, "{stem}아트홀 개선", "공연장", 6_000, 48_000, 2, REMODELING
    ),
    ProjectKind(Subtype.PUBLIC_OFFICE, "{stem}동 복합청사", "행정복지센터", 2_500, 36_000, 4, NEW),
    ProjectKind(Subtype.PUBLIC_OFFICE, "{stem}소방서 이전", "소방서", 3_000, 9_000, 2, RELOCATION),
    ProjectKind(
        Subtype.REDEVELOPMENT, "{stem}{number}구역 재개발", "주택정비형 재개발", 350, 3_800, 11
    ),
    ProjectKind(
        Subtype.RECONSTRUCTION, "{stem}{number}단지 재건축", "공동주택 재건축", 280, 4_200, 10
    ),
)
URBAN_KINDS = (
    *COMMON_KINDS,
    ProjectKind(Subtype.SMALL_BLOCK, "{stem}연립 가로주택", "가로주택정비사업", 60, 340, 10),
    ProjectKind(Subtype.REMODELING, "{stem}{number}차 리모델링", "증축형 리모델링", 240, 2_100, 8),
    ProjectKind(
        Subtype.INDUSTRIAL_COMPLEX, "{stem} 첨단산단", "도시첨단산업단지", 40_000, 420_000, 4
    ),
    ProjectKind(
        Subtype.LOGISTICS_COMPLEX, "{stem} 물류단지", "도시첨단물류단지", 30_000, 160_000, 3
    ),
    ProjectKind(Subtype.FACTORY, "{stem} 지식산업센터", "지식산업센터", 18_000, 160_000, 4, NEW),
)
RURAL_KINDS = (
    ProjectKind(
        Subtype.INDUSTRIAL_COMPLEX, "{stem}일반산업단지", "일반산업단지", 250_000, 5_200_000, 14
    ),
    ProjectKind(
        Subtype.LOGISTICS_COMPLEX, "{stem} 복합물류단지", "일반물류단지", 150_000, 1_300_000, 6
    ),
    ProjectKind(
        Subtype.FACTORY, "{stem}소재 제{number}공장 증설", None, 20_000, 450_000, 7, EXTENSION
    ),
)

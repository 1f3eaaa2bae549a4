"""The rule tables that classify a project title. Patterns match text without spaces.

A Korean name ends with its head noun: "한빛공원 주차장" is a car park and "한빛공원 체육센터" a
sports center. The name rules therefore match the end of the name, and the first match wins.
"""

from typing import NamedTuple

from app.core.enums import Subtype


class SkipRule(NamedTuple):
    pattern: str
    reason: str


class FacilityRule(NamedTuple):
    subtype: Subtype
    pattern: str
    # None uses the matched word as the official kind.
    official_kind: str | None = None


# Matches anywhere in the title.
MAINTENANCE_RULE = SkipRule(
    "(?<!개)보수|유지관리|단가|교체|개량|보강|환경개선|성능개선|복원|철거|준설",
    "유지보수 공사예요.",
)
# Matches anywhere in the title or the description, because cemeteries are named like parks.
FUNERAL_RULE = SkipRule("추모공원|묘원|장사시설|화장시설|화장로|봉안|자연장지", "장사시설이에요.")

SKIPPED_NAME_RULES = (
    SkipRule("용역|구입|구매", "용역·구매 계약이에요."),
    SkipRule(
        r"도로(개설|진입)?|확포장|터널|대교|교량|교차로|나들목|IC|철도|환승센터|역|\d호선"
        "|지하차도|차량기지|승강편의시설|에스컬레이터",
        "도로·교통 사업이에요.",
    ),
    SkipRule("주차장(지하화)?|주차타워|차고지", "주차장·차고지예요."),
    SkipRule("축제|박람회|엑스포|대회|행사|개최", "행사예요."),
    SkipRule(
        r"펀드(\d+[호차])?|(?<!건축|건립)지원|운영|운용|육성|정원도시", "지원·운영 사업이에요."
    ),
    SkipRule("복지관|복지회관|요양원|경로당|어린이집|케어센터|가족센터", "복지·보육 시설이에요."),
    SkipRule("주택|아파트|기숙사", "주거 시설이에요."),
    SkipRule("산업단지|농공단지|지식산업센터|스타트업파크|스마트팜", "산업 시설이에요."),
    SkipRule(
        "소각장|(소각|저류|저감|처리|회수|매립)(시설|센터)|[배급]수관|관로", "환경·방재 시설이에요."
    ),
    SkipRule(
        "놀이터|화장실|산책로|무장애길|곤돌라|케이블카|옥상정원|학교운동장",
        "기존 시설의 부대시설이에요.",
    ),
)

FACILITY_RULES = (
    FacilityRule(Subtype.SCHOOL, "초등학교|중학교|고등학교|특수학교|영재학교|대학교|유치원"),
    FacilityRule(Subtype.SCHOOL, "대학.*캠퍼스", "대학"),
    FacilityRule(Subtype.HOSPITAL, "대(학교?)?병원", "대학병원"),
    FacilityRule(Subtype.HOSPITAL, "(종합|요양|재활|어린이)?(?<!동물)병원|의료원|공공의료기관"),
    FacilityRule(Subtype.HOSPITAL, "(의료|응급|외상|호흡기|심뇌혈관)센터", "전문진료센터"),
    FacilityRule(Subtype.PARK, "(근린|어린이|문화|체육|수변|역사|생태|유적)?공원"),
    FacilityRule(Subtype.PARK, "(국가|지방)?정원|수목원|식물원|도시숲|자연휴양림"),
    FacilityRule(Subtype.PUBLIC_OFFICE, "(복합|통합)?신?청사|[시군구도]청|행정복합타운"),
    FacilityRule(Subtype.PUBLIC_OFFICE, "행정복지센터|주민센터|보건지?소"),
    FacilityRule(Subtype.PUBLIC_OFFICE, "소방서|119안전센터|경찰서|지구대|파출소"),
    FacilityRule(Subtype.CULTURAL_FACILITY, "도서관|박물관|미술관|과학관|문학관|기념관|전시관"),
    FacilityRule(Subtype.CULTURAL_FACILITY, "뮤지엄(파크)?|수장고|문화관|컨벤션센터", "전시시설"),
    FacilityRule(Subtype.CULTURAL_FACILITY, "체험관|체험센터|어린이회관", "체험시설"),
    FacilityRule(Subtype.CULTURAL_FACILITY, "공연장|극장|아트센터|아트홀|[시군구]민회관"),
    FacilityRule(Subtype.CULTURAL_FACILITY, "(예술|문예|문화)회관|예술의전당", "문화예술회관"),
    FacilityRule(
        Subtype.CULTURAL_FACILITY,
        "체육(관|센터|시설|단지)|스포츠(센터|타운|파크)|(수영|운동|경기|야구|축구|빙상|파크골프)장",
        "체육시설",
    ),
    FacilityRule(Subtype.CULTURAL_FACILITY, "청소년(센터|수련관|문화의집)", "청소년시설"),
    # A pool or library that residents share with a school. No school opens.
    FacilityRule(Subtype.CULTURAL_FACILITY, "학교복합시설|커뮤니티센터|문화원|영화센터"),
    FacilityRule(
        Subtype.CULTURAL_FACILITY,
        "문화(체육|복지|교류)?(복합)?(센터|시설|공간|타운)",
        "복합문화시설",
    ),
)

# Matches anywhere in a title that no name rule matches. The row then needs an editor's review.
DOUBTFUL_TITLE_RULES = (
    FacilityRule(Subtype.HOSPITAL, "병원|의료원|의료기관"),
    FacilityRule(
        Subtype.CULTURAL_FACILITY,
        "도서관|박물관|미술관|공연|예술|아트|체육|[스레]포츠|체험|커뮤니티|생활SOC|복합화?(시설|센터)"
        "|애니메이션|도시재생거점|(어울림|힐링|탐방거점)센터|문화(?!도시|공원|(선도)?산단)",
    ),
    FacilityRule(Subtype.PARK, "공원|정원|(도시바람길)?숲|수변|생태공간|(에코|테마)파크"),
    FacilityRule(Subtype.PUBLIC_OFFICE, "청사|기록원"),
    FacilityRule(Subtype.SCHOOL, r"학교|\d[초중고](신축|신설|설립)"),
)
# The same, for the description of the works.
DOUBTFUL_DESCRIPTION_RULES = (
    FacilityRule(Subtype.HOSPITAL, "병상"),
    FacilityRule(Subtype.CULTURAL_FACILITY, "도서관|공연장|전시[실장]|수영장|체육관"),
    FacilityRule(Subtype.PUBLIC_OFFICE, "행정복지센터|주민센터"),
)
MAJOR_WORK_WORDS = frozenset({"신축", "건립", "증축", "개축", "재건축", "리모델링"})
# These words name both major works and routine repairs or equipment.
DOUBTFUL_WORK_WORDS = frozenset({"개보수", "재정비", "정비", "현대화", "설치", "증설", "구축"})

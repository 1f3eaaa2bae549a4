"""Projects for the acceptance checks and for unusual states. README.md lists them."""

from collections.abc import Iterator
from datetime import date

from history import History
from sample_context import SampleContext
from sites import locate_project

from app.core.enums import STAGE_NAMES, DatePrecision, LifecycleStatus
from app.core.partial_date import PartialDate

PLANNED, CONFIRMED, CONSTRUCTION, COMPLETED = STAGE_NAMES
SONGPA_CODE = "1171000000"
GYEONGGI_CODE = "4100000000"
HANAM_CODE = "4145000000"


def generate_acceptance_projects(context: SampleContext) -> Iterator[History]:
    yield History(
        context,
        context.get_past_date(months=6, days=10),
        id="solbit-childrens-hospital",
        title="솔빛 어린이병원 건립",
        subtype="hospital",
        work_kind="new",
        facts={"official_kind": "어린이병원", "bed_count": 180},
        region_code=SONGPA_CODE,
        precision="unknown",
        target_texts={CONFIRMED: "부지 선정 후"},
    )
    yield History(
        context,
        context.get_past_date(months=29, days=6),
        id="handeul-park",
        title="한들근린공원 조성",
        subtype="park",
        work_kind="new",
        facts={"official_kind": "근린공원", "site_area_m2": 24_700},
        target_dates={CONSTRUCTION: context.build_target(-3, DatePrecision.MONTH)},
        **locate_project(37.507, 127.12007, radius_m=350),
    ).reach_stage(CONFIRMED, context.get_past_date(months=10, days=15))
    yield History(
        context,
        date(2022, 3, 10),
        id="handeul-arts-center",
        title="한들문화예술회관 건립",
        subtype="cultural_facility",
        work_kind="new",
        facts={"official_kind": "공연장", "floor_area_m2": 32_600},
        target_dates={CONSTRUCTION: PartialDate.from_period(2026, 12, DatePrecision.YEAR)},
        **locate_project(37.5008, 127.1185),
    ).reach_stage(CONFIRMED, date(2024, 9, 12))


def generate_edge_case_projects(context: SampleContext) -> Iterator[History]:
    get_past_date, build_target = context.get_past_date, context.build_target
    yield History(
        context,
        get_past_date(months=9, days=3),
        id="long-title",
        title=(
            "한들·새터지구 노후 공공청사 복합개발 및 주민 커뮤니티 지원시설"
            "(도서관·체육관·국공립어린이집·공영주차장) 건립사업 제2단계"
        ),
        subtype="public_office",
        work_kind="remodeling",
        facts={"official_kind": "복합청사", "floor_area_m2": 104_500},
        **locate_project(37.5155, 127.1162),
    )
    # It skips two stages, so their dates are upper bounds.
    yield History(
        context,
        get_past_date(months=64, days=8),
        id="handeul-middle-school",
        title="한들중학교 이전",
        subtype="school",
        work_kind="relocation",
        facts={"official_kind": "중학교", "class_count": 27},
        **locate_project(37.5022, 127.0605),
    ).reach_stage(COMPLETED, date(context.today.year - 1, 3, 2))
    yield (
        History(
            context,
            get_past_date(months=47, days=5),
            id="solbit-sports-center",
            title="솔빛 체육문화센터",
            subtype="cultural_facility",
            work_kind="new",
            facts={"official_kind": "체육시설", "floor_area_m2": 14_900},
            target_dates={COMPLETED: build_target(13, DatePrecision.HALF)},
            **locate_project(37.5135, 127.0555),
        )
        .reach_stage(CONFIRMED, get_past_date(months=33, days=12))
        .reach_stage(CONSTRUCTION, get_past_date(months=15, days=2))
        .set_status(LifecycleStatus.SUSPENDED, get_past_date(days=12))
    )
    yield History(
        context,
        get_past_date(months=38, days=16),
        id="gaon-logistics-complex",
        title="가온 물류단지",
        subtype="logistics_complex",
        facts={"site_area_m2": 142_000},
        **locate_project(37.4795, 127.1265),
    ).set_status(LifecycleStatus.CANCELLED, get_past_date(days=20))
    yield History(
        context,
        get_past_date(months=13, days=9),
        id="saeteo-logistics-complex",
        title="새터 물류단지",
        subtype="logistics_complex",
        facts={"site_area_m2": 356_000},
        region_code=HANAM_CODE,
        precision="unknown",
        target_dates={CONFIRMED: build_target(8, DatePrecision.MONTH)},
    ).add_notice("입지 선정 공고", get_past_date(days=22), **locate_project(37.5335, 127.1765))
    yield History(
        context,
        get_past_date(months=16, days=21),
        id="saeteo-high-school",
        title="새터고등학교 신설",
        subtype="school",
        work_kind="new",
        is_provisional_name=True,
        facts={"official_kind": "고등학교", "class_count": 31},
        target_dates={CONSTRUCTION: build_target(15, DatePrecision.HALF)},
        **locate_project(37.5095, 127.1555),
    ).reach_stage(CONFIRMED, get_past_date(days=4))
    yield (
        History(
            context,
            get_past_date(months=52, days=13),
            id="bada-medical-center",
            title="바다의료원 건립",
            subtype="hospital",
            work_kind="new",
            facts={"official_kind": "종합병원", "bed_count": 500},
            target_dates={COMPLETED: build_target(38)},
            **locate_project(35.1125, 128.9105),
        )
        .reach_stage(CONFIRMED, get_past_date(months=21, days=4))
        .reach_stage(CONSTRUCTION, get_past_date(days=25))
    )
    yield History(
        context,
        get_past_date(months=8, days=18),
        id="provincial-museum",
        title="도립 누리박물관 건립",
        subtype="cultural_facility",
        work_kind="new",
        is_provisional_name=True,
        region_code=GYEONGGI_CODE,
        precision="unknown",
    )

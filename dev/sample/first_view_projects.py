"""The projects that the first map view shows."""

from collections.abc import Iterator

from history import History
from sample_context import SampleContext
from sites import locate_project

from app.core.enums import STAGE_NAMES, DatePrecision, Subtype
from app.core.partial_date import PartialDate
from app.publishing.procedure_templates import PROCEDURE_TEMPLATES, build_procedure_steps

PLANNED, CONFIRMED, CONSTRUCTION, COMPLETED = STAGE_NAMES


def generate_first_view_projects(context: SampleContext) -> Iterator[History]:
    get_past_date, build_target = context.get_past_date, context.build_target
    five_steps = ("정비구역 지정", "조합설립인가", "사업시행계획인가", "관리처분계획인가", "착공")
    designated_on = get_past_date(months=90)
    yield (
        History(
            context,
            designated_on,
            id="garam-5-reconstruction",
            title="가람5단지 재건축",
            subtype="reconstruction",
            facts={"official_kind": "공동주택 재건축", "household_count": 3120},
            procedure_steps=build_procedure_steps(
                five_steps, {"정비구역 지정": designated_on}, "정비구역 지정"
            ),
            target_dates={CONSTRUCTION: build_target(24)},
            **locate_project(37.5132, 127.0934),
        )
        .start_step("조합설립인가", get_past_date(months=57))
        .start_step("사업시행계획인가", get_past_date(months=14))
    )
    yield (
        History(
            context,
            get_past_date(months=34, days=23),
            id="saesol-elementary-school",
            title="새솔초등학교 신설",
            subtype="school",
            work_kind="new",
            is_provisional_name=True,
            facts={"official_kind": "초등학교", "class_count": 42},
            target_dates={
                CONSTRUCTION: build_target(5, DatePrecision.MONTH),
                COMPLETED: PartialDate.from_period(context.today.year + 2, 3, DatePrecision.MONTH),
            },
            **locate_project(37.5052, 127.0835, radius_m=400),
        )
        .reach_stage(CONFIRMED, get_past_date(months=18, days=5))
        .add_notice("설계공모 당선작 공고", get_past_date(months=3, days=8))
    )
    yield (
        History(
            context,
            get_past_date(months=61, days=12),
            id="riverside-park",
            title="강변 수변공원 조성",
            subtype="park",
            work_kind="new",
            facts={"official_kind": "수변공원", "site_area_m2": 86_400},
            target_dates={COMPLETED: build_target(-12)},
            **locate_project(37.5198, 127.0968),
        )
        .reach_stage(CONFIRMED, get_past_date(months=42, days=3))
        .move_target(COMPLETED, build_target(-4, DatePrecision.QUARTER), get_past_date(months=27))
        .reach_stage(CONSTRUCTION, get_past_date(months=20, days=17))
        .move_target(COMPLETED, build_target(3, DatePrecision.MONTH), get_past_date(months=8))
        .move_target(COMPLETED, build_target(10, DatePrecision.HALF), get_past_date(days=5))
    )
    yield (
        History(
            context,
            get_past_date(months=55, days=9),
            id="urban-industrial-complex",
            title="도시첨단산업단지",
            subtype="industrial_complex",
            facts={"official_kind": "도시첨단산업단지", "site_area_m2": 312_000},
            target_dates={COMPLETED: build_target(18)},
            **locate_project(37.5068, 127.1048),
        )
        .reach_stage(CONFIRMED, get_past_date(months=31, days=14))
        .reach_stage(CONSTRUCTION, get_past_date(months=7, days=6))
    )
    yield (
        History(
            context,
            get_past_date(months=40, days=2),
            id="onnuri-hospital",
            title="온누리병원 증축",
            subtype="hospital",
            work_kind="extension",
            facts={"official_kind": "종합병원", "bed_count": 420, "floor_area_m2": 58_300},
            target_dates={COMPLETED: build_target(16)},
            **locate_project(37.5002, 127.1042),
        )
        .reach_stage(CONFIRMED, get_past_date(months=22, days=19))
        .reach_stage(CONSTRUCTION, get_past_date(months=5, days=11))
    )
    yield History(
        context,
        get_past_date(months=26, days=7),
        id="garam-transit-center",
        title="가람역 환승센터",
        subtype="station",
        grade_override="B",
        target_dates={CONSTRUCTION: build_target(9, DatePrecision.QUARTER)},
        target_texts={COMPLETED: "착공 후 36개월"},
        **locate_project(37.5162, 127.0842),
    ).reach_stage(CONFIRMED, get_past_date(months=2, days=13))
    yield History(
        context,
        get_past_date(months=4, days=20),
        id="hosu-library",
        title="구립 호수도서관 건립",
        subtype="cultural_facility",
        work_kind="new",
        facts={"official_kind": "공공도서관", "floor_area_m2": 4_200},
        **locate_project(37.5122, 127.1046),
    )


def generate_clustered_projects(context: SampleContext) -> Iterator[History]:
    """Seven projects within 100 m. The last three share one building, and so one point."""
    template = PROCEDURE_TEMPLATES[Subtype.REDEVELOPMENT]
    designated_on = context.get_past_date(months=118, days=4)
    redevelopment = History(
        context,
        designated_on,
        id="naru-2-redevelopment",
        title="나루2구역 재개발",
        subtype="redevelopment",
        facts={"official_kind": "주택정비형 재개발", "household_count": 1480},
        procedure_steps=build_procedure_steps(template, {template[0]: designated_on}, template[0]),
        target_dates={CONSTRUCTION: context.build_target(14, DatePrecision.MONTH)},
        **locate_project(37.5033, 127.0932),
    )
    for step_name, days in zip(template[1:6], (3150, 2420, 1310, 740, 16), strict=True):
        redevelopment.start_step(step_name, context.get_past_date(days=days))
    yield redevelopment

    shared_point = (37.5027, 127.0938)
    rows = (
        ("나루3구역 재개발", "redevelopment", {"household_count": 720}, (37.5034, 127.0941)),
        ("나루연립 가로주택", "small_block", {"household_count": 148}, (37.5024, 127.0930)),
        ("나루1차 리모델링", "remodeling", {"household_count": 386}, (37.5022, 127.0942)),
        ("나루동 복합청사 건립", "public_office", {"floor_area_m2": 11_800}, shared_point),
        ("나루 어린이도서관", "cultural_facility", {"floor_area_m2": 1_650}, shared_point),
        ("나루 지식산업센터", "factory", {"floor_area_m2": 34_500}, shared_point),
    )
    for number, (title, subtype, facts, (lat, lng)) in enumerate(rows, start=1):
        yield History(
            context,
            context.get_past_date(days=67 * number),
            id=f"naru-cluster-{number}",
            title=title,
            subtype=subtype,
            facts=facts,
            procedure_steps=build_procedure_steps(
                PROCEDURE_TEMPLATES.get(Subtype(subtype), ()), {}, None
            ),
            target_dates={CONFIRMED: context.build_target(4 * number, DatePrecision.HALF)},
            **locate_project(lat, lng),
        )

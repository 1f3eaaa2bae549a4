"""The eight sample lines."""

from collections.abc import Iterator
from datetime import date
from typing import Any, Self

import routes
from history import History
from sample_context import SampleContext

from app.core.distance import calculate_path_length_m
from app.core.enums import STAGE_NAMES, DatePrecision, LifecycleStatus, NodeKind, StageName
from app.publishing.inputs import SectionInput

PLANNED, CONFIRMED, CONSTRUCTION, COMPLETED = STAGE_NAMES


class LineHistory(History):
    def __init__(
        self, context: SampleContext, planned_on: date, sections: list[SectionInput], **fields: Any
    ) -> None:
        length_m = sum(calculate_path_length_m(section.coordinates) for section in sections)
        facts = {"length_km": round(length_m / 1000, 1)}
        super().__init__(context, planned_on, sections=sections, facts=facts, **fields)
        self.sections = sections

    def advance_sections(self, stages: list[StageName], day: date) -> Self:
        """Give each section its stage. The line is completed only when every section is."""
        sections = [
            section.model_copy(update={"stage": stage})
            for section, stage in zip(self.sections, stages, strict=True)
        ]
        line_stage = max(stages, key=lambda stage: stage.order)
        if line_stage is COMPLETED and len(set(stages)) > 1:
            return self.add_notice("일부 구간 개통 안내", day, sections=sections)
        return self.reach_stage(line_stage, day, sections=sections)


def generate_rail_lines(context: SampleContext) -> Iterator[History]:
    get_past_date, build_target = context.get_past_date, context.build_target
    yield (
        LineHistory(
            context,
            get_past_date(months=66, days=11),
            [
                routes.HANBIT.build_section("1단계", "솔빛", "가온 (가칭)"),
                routes.HANBIT.build_section("2단계", "가온 (가칭)", "한들"),
            ],
            id="hanbit-line",
            title="한빛선",
            aliases=["한빛선 복선전철"],
            mode="rail",
            precision="exact",
            nodes=routes.HANBIT.list_nodes(),
            target_dates={COMPLETED: build_target(34)},
        )
        .advance_sections([CONFIRMED, PLANNED], get_past_date(months=28, days=6))
        .advance_sections([CONSTRUCTION, PLANNED], get_past_date(days=2))
    )
    yield LineHistory(
        context,
        get_past_date(months=44, days=19),
        [
            routes.NURI.build_section("본선", "선사마루", "산성마을"),
            routes.NURI_BRANCH.build_section("하남 지선", "누리공원", "덕풍들 (가칭)"),
        ],
        id="nuri-line",
        title="누리선",
        mode="rail",
        precision="exact",
        nodes=routes.NURI.list_nodes() + routes.NURI_BRANCH.list_nodes()[1:],
        target_dates={CONSTRUCTION: build_target(11, DatePrecision.HALF)},
        target_texts={COMPLETED: "착공 후 60개월"},
    ).advance_sections([CONFIRMED, PLANNED], get_past_date(months=6, days=9))
    yield (
        LineHistory(
            context,
            get_past_date(months=150, days=7),
            [
                routes.MIR.build_section("북부 구간", "호수마루", "미르중앙"),
                routes.MIR.build_section("도심 구간", "미르중앙", "양재숲"),
                routes.MIR.build_section("남부 구간", "양재숲", "구름내"),
            ],
            id="mir-express",
            title="미르급행선",
            aliases=["MTX", "엠티엑스"],
            mode="rail",
            precision="exact",
            nodes=routes.MIR.list_nodes(),
            target_dates={COMPLETED: build_target(-12)},
        )
        .advance_sections([CONFIRMED] * 3, get_past_date(months=104, days=15))
        .advance_sections([CONSTRUCTION] * 3, get_past_date(months=82, days=3))
        .move_target(COMPLETED, build_target(0), get_past_date(months=37, days=8))
        .advance_sections([COMPLETED, CONSTRUCTION, COMPLETED], get_past_date(months=11, days=12))
        .move_target(COMPLETED, build_target(19, DatePrecision.HALF), get_past_date(days=9))
    )
    yield LineHistory(
        context,
        get_past_date(months=17, days=4),
        [
            routes.MIR.build_section("선로 공용 구간", "솔빛", "양재숲"),
            routes.SOLBIT_EXTENSION.build_section("신설 구간", "양재숲", "관문 (가칭)"),
        ],
        id="solbit-line",
        title="솔빛과천선",
        is_provisional_name=True,
        mode="rail",
        precision="approximate",
        nodes=[
            *(node for node in routes.MIR.list_nodes() if node.name == "솔빛"),
            *routes.SOLBIT_EXTENSION.list_nodes(),
        ],
        target_dates={CONFIRMED: build_target(20)},
    )
    yield (
        LineHistory(
            context,
            get_past_date(months=131, days=2),
            [routes.BADA.build_section("전 구간", "갈대밭", "온천마루")],
            id="bada-line",
            title="부산 바다선",
            mode="rail",
            precision="exact",
            nodes=routes.BADA.list_nodes(),
        )
        .advance_sections([CONFIRMED], get_past_date(months=98, days=20))
        .advance_sections([CONSTRUCTION], get_past_date(months=73, days=9))
        .advance_sections([COMPLETED], get_past_date(months=4, days=14))
    )


def generate_road_lines(context: SampleContext) -> Iterator[History]:
    get_past_date, build_target = context.get_past_date, context.build_target
    yield LineHistory(
        context,
        get_past_date(months=10, days=22),
        [routes.TANCHEON.build_section("전 구간", "나루IC", "새터JC")],
        id="tancheon-road",
        title="탄천 지하도로",
        mode="road",
        precision="approximate",
        nodes=routes.TANCHEON.list_nodes(NodeKind.INTERCHANGE),
    )
    yield (
        LineHistory(
            context,
            get_past_date(months=77, days=5),
            [
                routes.DASOM.build_section("1공구", "세종", "청주"),
                routes.DASOM.build_section("2공구", "청주", "충주"),
            ],
            id="dasom-expressway",
            title="다솜고속도로",
            mode="road",
            precision="approximate",
            target_dates={COMPLETED: build_target(52)},
        )
        .advance_sections([CONFIRMED, CONFIRMED], get_past_date(months=39, days=17))
        .advance_sections([CONSTRUCTION, CONFIRMED], get_past_date(months=13, days=1))
    )
    yield (
        LineHistory(
            context,
            get_past_date(months=58, days=10),
            [routes.BITYEOUL.build_section("전 구간", "들녘IC", "대숲JC")],
            id="bityeoul-ring-road",
            title="빛여울 순환도로",
            mode="road",
            precision="exact",
            nodes=routes.BITYEOUL.list_nodes(NodeKind.INTERCHANGE),
            target_dates={CONSTRUCTION: build_target(-14)},
        )
        .advance_sections([CONFIRMED], get_past_date(months=35, days=6))
        .set_status(LifecycleStatus.SUSPENDED, get_past_date(months=19, days=13))
    )

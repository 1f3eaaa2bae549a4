"""Seeded random projects in every province, most of them in southeast Seoul."""

from calendar import FRIDAY
from collections.abc import Iterator
from datetime import date, timedelta
from itertools import accumulate
from math import exp, log
from random import Random
from typing import Any

from history import STAGE_BY_STEP_NAME, History
from sample_context import SampleContext
from sites import Site, choose_site
from vocabulary import COMMON_KINDS, NAME_STEMS, RURAL_KINDS, URBAN_KINDS, ProjectKind

from app.core.enums import (
    STAGE_NAMES,
    DatePrecision,
    Grade,
    LifecycleStatus,
    Precision,
    StageName,
)
from app.core.partial_date import MONTH_COUNT_BY_PRECISION, PartialDate
from app.publishing.grades import SIZE_THRESHOLDS
from app.publishing.procedure_templates import PROCEDURE_TEMPLATES, build_procedure_steps

# The number of generated projects per region name. Complexes follow the same distribution.
URBAN_PROJECT_COUNTS = {
    "송파구": 42, "강남구": 40, "강동구": 38, "서초구": 24, "광진구": 20, "성동구": 12,
    "하남시": 20, "성남시": 34, "서울": 76, "부산": 24, "인천": 20, "대구": 15, "대전": 12,
}  # fmt: skip
PROVINCIAL_PROJECT_COUNTS = {
    "경기": 58, "전남광주": 20, "경남": 17, "경북": 16, "충남": 15, "충북": 14, "강원": 14,
    "전북": 13, "울산": 10, "세종": 8, "제주": 8,
}  # fmt: skip
PROJECT_COUNTS = URBAN_PROJECT_COUNTS | PROVINCIAL_PROJECT_COUNTS

# Every project at a multiple of this index has news within the last 30 days.
RECENT_NEWS_INTERVAL = 19
TARGET_TEXTS = {
    StageName.CONFIRMED: "관계기관 협의 후",
    StageName.CONSTRUCTION: "보상 완료 후",
    StageName.COMPLETED: "착공 후 36개월",
}


def choose_name(random: Random, pattern: str, used_names: set[str]) -> str:
    """Return a name that is not in `used_names`, and add it to them."""
    while True:
        name = pattern.format(stem=random.choice(NAME_STEMS), number=random.randint(1, 7))
        if name not in used_names:
            used_names.add(name)
            return name


def choose_size(random: Random, minimum: int, maximum: int) -> int:
    """Sizes are log-uniform, so that small records outnumber large ones."""
    return round(exp(random.uniform(log(minimum), log(maximum))))


class ProjectGenerator:
    def __init__(self, context: SampleContext) -> None:
        self.context = context
        self.random = Random("projects")
        self.used_titles: set[str] = set()

    def generate_histories(self) -> Iterator[History]:
        region_names = [name for name, count in PROJECT_COUNTS.items() for _ in range(count)]
        for index, region_name in enumerate(region_names, start=1):
            yield self.build_history(index, region_name)

    def build_history(self, index: int, region_name: str) -> History:
        kinds = URBAN_KINDS if region_name in URBAN_PROJECT_COUNTS else COMMON_KINDS + RURAL_KINDS
        [kind] = self.random.choices(kinds, [kind.weight for kind in kinds])
        [stage] = self.random.choices(STAGE_NAMES, [32, 27, 29, 12])
        title = choose_name(self.random, kind.title_pattern, self.used_titles)
        template = PROCEDURE_TEMPLATES.get(kind.subtype)
        step_names = self.choose_reached_steps(template, stage) if template else []
        has_setback = stage is not StageName.COMPLETED and self.random.random() < 0.3
        is_recent = index % RECENT_NEWS_INTERVAL == 0
        event_count = (len(step_names) or stage.order + 1) + has_setback
        event_dates = self.choose_event_dates(event_count, is_recent)
        planned_on, *later_dates = event_dates

        fields = {
            **self.choose_location(
                choose_site(self.random, region_name, is_rural=kind in RURAL_KINDS)
            ),
            **self.choose_size_fields(kind),
            **self.choose_targets(stage, event_dates[-1]),
        }
        if template:
            first_step = {template[0]: planned_on}
            fields["procedure_steps"] = build_procedure_steps(template, first_step, template[0])
        history = History(
            self.context,
            planned_on,
            id=f"sample-{index:04}",
            title=title,
            subtype=kind.subtype,
            work_kind=kind.work_kind,
            is_provisional_name=title.endswith("신설") and stage is not StageName.COMPLETED,
            **fields,
        )
        if template:
            for step_name, day in zip(step_names[1:], later_dates, strict=False):
                history.start_step(step_name, day)
        else:
            for reached, day in zip(STAGE_NAMES[1 : stage.order + 1], later_dates, strict=False):
                history.reach_stage(reached, day)
        if has_setback:
            self.add_setback(history, later_dates[-1])
        return history

    def choose_reached_steps(self, template: tuple[str, ...], stage: StageName) -> list[str]:
        """Return the steps up to a random one of those that belong to `stage`."""
        stage_orders = [STAGE_BY_STEP_NAME.get(name, StageName.PLANNED).order for name in template]
        candidates = [
            index
            for index, order in enumerate(accumulate(stage_orders, max))
            if order == stage.order
        ]
        return list(template[: self.random.choice(candidates) + 1])

    def choose_event_dates(self, event_count: int, is_recent: bool) -> list[date]:
        """Return weekdays in ascending order."""
        last_age = self.random.randint(1, 26) if is_recent else choose_size(self.random, 40, 800)
        intervals = [self.random.randint(170, 760) for _ in range(event_count - 1)]
        days = [self.context.get_past_date(days=age) for age in accumulate([last_age, *intervals])]
        return sorted(day - timedelta(days=max(0, day.weekday() - FRIDAY)) for day in days)

    def choose_location(self, site: Site) -> dict[str, Any]:
        [precision] = self.random.choices(list(Precision), [80, 16, 4])
        if precision is Precision.UNKNOWN:
            return {"region_code": site.dong.district_code, "precision": precision}
        is_exact = precision is Precision.EXACT
        return site.build_location_fields(None if is_exact else self.random.randrange(200, 650, 50))

    def choose_size_fields(self, kind: ProjectKind) -> dict[str, Any]:
        metric = next(iter(SIZE_THRESHOLDS[kind.subtype]), None)
        if metric is None:
            return {"grade_override": self.random.choice([Grade.A, Grade.B, Grade.B, None])}
        is_published = self.random.random() < 0.93
        size = choose_size(self.random, kind.min_size, kind.max_size) if is_published else None
        return {"facts": {"official_kind": kind.official_kind, metric.value: size}}

    def choose_targets(self, current_stage: StageName, last_event_date: date) -> dict[str, Any]:
        """Every target follows the last event, so only a project with old news has passed one."""
        target_dates, target_texts = {}, {}
        months = (last_event_date - self.context.today).days // 30 + self.random.randint(5, 34)
        for stage in STAGE_NAMES[current_stage.order + 1 :]:
            [form] = self.random.choices(["date", "text", "unpublished"], [74, 8, 18])
            if form == "date":
                precisions = list(MONTH_COUNT_BY_PRECISION) if months < 30 else [DatePrecision.YEAR]
                precision = self.random.choice(precisions)
                target_dates[stage] = self.context.build_target(months, precision)
            elif form == "text":
                target_texts[stage] = TARGET_TEXTS[stage]
            months += self.random.randint(14, 36)
        return {"target_dates": target_dates, "target_texts": target_texts}

    def add_setback(self, history: History, day: date) -> None:
        """Postpone the last target by a year, or suspend or cancel the project."""
        targets = list(history.latest.target_dates.items())
        if targets and self.random.random() < 0.93:
            stage, target = targets[-1]
            postponed = PartialDate.from_period(
                target.date.year + 1, target.date.month, target.precision
            )
            history.move_target(stage, postponed, day)
        else:
            statuses = [LifecycleStatus.SUSPENDED, LifecycleStatus.CANCELLED]
            history.set_status(self.random.choices(statuses, [2, 1])[0], day)

"""Apartment complexes: the composed ones of complexes.csv, and seeded random ones."""

import csv
from collections.abc import Iterator
from pathlib import Path
from random import Random

from generated_projects import PROJECT_COUNTS, choose_name, choose_size
from sites import choose_site
from vocabulary import COMPLEX_NAME_PATTERNS

from app.publishing.inputs import ComplexInput

GENERATED_COMPLEX_COUNT = 493


def read_composed_complexes() -> list[ComplexInput]:
    lines = Path(__file__).with_name("complexes.csv").read_text(encoding="utf-8").splitlines()
    return [
        ComplexInput.model_validate({name: value or None for name, value in row.items()})
        for row in csv.DictReader(lines)
    ]


def generate_complexes() -> Iterator[ComplexInput]:
    random = Random("complexes")
    used_names: set[str] = set()
    region_names = random.choices(
        list(PROJECT_COUNTS), list(PROJECT_COUNTS.values()), k=GENERATED_COMPLEX_COUNT
    )
    for index, region_name in enumerate(region_names, start=1):
        site = choose_site(random, region_name)
        name_pattern = COMPLEX_NAME_PATTERNS[index % len(COMPLEX_NAME_PATTERNS)]
        has_ratios = random.random() < 0.85
        yield ComplexInput(
            id=f"S{index:08}",
            name=choose_name(random, name_pattern, used_names),
            address=f"{site.region_label} {site.name_stem}로 {index}",
            region_code=site.dong.district_code,
            lat=site.lat,
            lng=site.lng,
            households=choose_size(random, 120, 3_600) if random.random() < 0.97 else None,
            floor_area_ratio=round(random.uniform(165, 330), 1) if has_ratios else None,
            coverage_ratio=round(random.uniform(13, 29), 1) if has_ratios else None,
            completion_year=random.randint(1984, 2024),
        )

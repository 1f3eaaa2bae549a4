from collections import Counter

import pytest

from tests.api_helpers import (
    GANGNAM_CODE,
    SEOUL_CODE,
    build_unlocated_project,
    fetch_ids,
    fetch_json,
)
from tests.factories import SONGPA_CODE, build_line, build_project


def build_targeted_project(project_id, target_date, **overrides):
    target_dates = {"completed": {"date": target_date}}
    return build_project(id=project_id, target_dates=target_dates, **overrides)


def fetch_target_ids(client, region_code=SONGPA_CODE):
    targets = fetch_json(client, f"/regions/{region_code}")["upcomingTargets"]
    return [target["project"]["id"] for target in targets]


def test_list_has_every_province_city_and_district(client):
    regions = fetch_json(client, "/regions")["items"]

    assert Counter(region["level"] for region in regions) == {
        "province": 16,
        "city": 13,
        "district": 256,
    }


def test_detail_has_the_parent_and_the_position(client):
    region = fetch_json(client, "/regions/4111100000")

    assert (region["parentCode"], region["parentName"]) == ("4111000000", "경기도 수원시")
    assert region["center"] == pytest.approx({"lat": 37.31, "lng": 127.0}, abs=0.03)


def test_region_without_projects_has_16_zero_counts(client):
    counts = fetch_json(client, f"/regions/{SONGPA_CODE}")["counts"]

    assert [count["n"] for count in counts] == [0] * 16


@pytest.mark.parametrize(
    ("region_code", "expected_total"), [(SONGPA_CODE, 4), (GANGNAM_CODE, 1), (SEOUL_CODE, 5)]
)
def test_each_count_equals_the_length_of_the_filtered_list(
    client, publish, region_code, expected_total
):
    publish(
        build_line(),
        build_project(id="large", grade_override="S"),
        build_project(id="suspended", lifecycle_status="suspended"),
        build_project(id="cancelled", lifecycle_status="cancelled"),
        build_unlocated_project(id="unlocated"),
        build_unlocated_project(id="province-only", region_code=SEOUL_CODE),
    )

    counts = fetch_json(client, f"/regions/{region_code}")["counts"]

    assert sum(count["n"] for count in counts) == expected_total
    for count in counts:
        filters = {"regionCode": region_code, "grades": count["grade"], "stages": count["stage"]}
        assert len(fetch_ids(client, "/projects", **filters)) == count["n"]


def test_each_future_stage_is_a_target_with_its_precision(client, publish):
    target_dates = {
        "construction": {"date": "2027-06-30", "precision": "half"},
        "completed": {"date": "2029-12-31", "precision": "year"},
    }
    publish(build_project(target_dates=target_dates))

    targets = fetch_json(client, f"/regions/{SONGPA_CODE}")["upcomingTargets"]

    assert [(item["stage"], item["targetDate"], item["datePrecision"]) for item in targets] == [
        ("construction", "2027-06-30", "half"),
        ("completed", "2029-12-31", "year"),
    ]


def test_targets_are_the_next_ten_soonest_first(client, publish):
    publish(*(build_targeted_project(str(day), f"2028-01-{day:02}") for day in range(12, 0, -1)))

    assert fetch_target_ids(client) == ["1", "2", "3", "4", "5", "6", "7", "8", "9", "10"]


def test_target_leaves_the_list_the_day_after_its_period_ends(client, publish):
    publish(
        build_targeted_project("yesterday", "2027-01-08"),
        build_targeted_project("today", "2027-01-09"),
    )

    assert fetch_target_ids(client) == ["today"]


def test_actual_date_whose_period_has_not_ended_is_not_a_target(client, publish):
    actual_dates = {
        "planned": {"date": "2026-03-05"},
        "confirmed": {"date": "2027-01-31", "precision": "month"},
    }
    publish(build_project(current_stage="confirmed", actual_dates=actual_dates))

    assert fetch_target_ids(client) == []


def test_cancelled_project_has_no_upcoming_target(client, publish):
    publish(build_targeted_project("P-1", "2028-01-01", lifecycle_status="cancelled"))

    assert fetch_target_ids(client) == []


def test_targets_of_another_district_are_omitted(client, publish):
    publish(build_targeted_project("P-1", "2028-01-01"))

    assert fetch_target_ids(client, GANGNAM_CODE) == []

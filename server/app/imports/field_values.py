"""A payload as a flat mapping of the values that a re-import keeps or replaces one by one."""

from collections.abc import Collection, Iterable
from typing import Any

from app.core.labels import SIZE_METRIC_LABELS, STAGE_EVENT_LABELS

Payload = dict[str, Any]
# Keys are paths such as "title" and "actual_dates.confirmed". An empty value has no entry.
FieldValues = dict[str, Any]

NESTED_FIELDS = ("actual_dates", "target_dates", "target_texts", "facts")
# These fields are valid only together, so they form the single value "location".
LOCATION_FIELDS = ("region_code", "precision", "lat", "lng", "radius_m")

ACTUAL_DATE_LABELS = {stage: f"{label}일" for stage, label in STAGE_EVENT_LABELS.items()}
TARGET_LABELS = {stage: f"{label}목표" for stage, label in STAGE_EVENT_LABELS.items()}
FIELD_LABELS = {
    "id": "코드",
    "title": "사업명",
    "name": "단지명",
    "subtype": "세부유형",
    "address": "주소",
    "location": "위치",
    "current_stage": "현재단계",
    "lifecycle_status": "상태",
    "other_news_at": "최근 소식일",
    "sources": "출처",
    "facts.official_kind": "사업 종류",
    "grade_override": "규모등급",
    "work_kind": "공사 종류",
    "is_provisional_name": "가칭 여부",
    "aliases": "다른 이름",
    "procedure_steps": "절차",
    "mode": "노선 종류",
    "sections": "구간",
    "coordinates": "구간 좌표",
    "nodes": "역·나들목",
    "households": "세대수",
    "floor_area_ratio": "용적률",
    "coverage_ratio": "건폐율",
    "completion_year": "사용승인일",
    **dict.fromkeys(LOCATION_FIELDS, "위치"),
    **{f"facts.{metric}": label for metric, label in SIZE_METRIC_LABELS.items()},
    **{f"actual_dates.{stage}": label for stage, label in ACTUAL_DATE_LABELS.items()},
    **{f"target_dates.{stage}": label for stage, label in TARGET_LABELS.items()},
    **{f"target_texts.{stage}": label for stage, label in TARGET_LABELS.items()},
}


def flatten_payload(payload: Payload, fields: Collection[str] | None = None) -> FieldValues:
    """Return the values of `payload`, or only those of `fields`."""
    included_fields = set(payload if fields is None else fields)
    if included_fields.intersection(LOCATION_FIELDS):
        included_fields.update(LOCATION_FIELDS)
    values: FieldValues = {}
    for field, value in payload.items():
        if field not in included_fields:
            continue
        if field in NESTED_FIELDS:
            values.update({f"{field}.{key}": item for key, item in value.items()})
        elif field in LOCATION_FIELDS:
            values.setdefault("location", {})[field] = value
        else:
            values[field] = value
    return {path: value for path, value in values.items() if value is not None and value != []}


def unflatten_values(values: FieldValues) -> Payload:
    payload: Payload = {}
    for path, value in values.items():
        field, _, key = path.partition(".")
        if key:
            payload.setdefault(field, {})[key] = value
        elif field == "location":
            payload.update(value)
        else:
            payload[field] = value
    return payload


def list_changed_paths(old_values: FieldValues, new_values: FieldValues) -> list[str]:
    return [
        path for path in old_values | new_values if old_values.get(path) != new_values.get(path)
    ]


def get_field_label(path: str) -> str:
    """Return the Korean name of the value at, or containing, `path`."""
    parts = path.split(".")
    return FIELD_LABELS.get(".".join(parts[:2])) or FIELD_LABELS.get(parts[0], "내용")


def join_field_labels(paths: Iterable[str]) -> str:
    return ", ".join(sorted({get_field_label(path) for path in paths}))


def get_payload_title(payload: Payload) -> str:
    return str(payload.get("title") or payload["name"])

"""The Korean labels of the enum values that editors and files use.

Each enum has a mapping of its own, because members of different enums can be equal strings
(`Subtype.RAIL == LineMode.RAIL`).
"""

from app.core.enums import (
    ChangeKind,
    LifecycleStatus,
    LineMode,
    NodeKind,
    Precision,
    ProjectType,
    RecordKind,
    SizeMetric,
    StageName,
    Subtype,
    WorkKind,
)

PROJECT_TYPE_LABELS = {
    ProjectType.TRANSPORT: "교통",
    ProjectType.JOBS: "일자리",
    ProjectType.INFRA: "인프라",
    ProjectType.HOUSING: "주거",
}

SUBTYPE_LABELS = {
    Subtype.RAIL: "철도",
    Subtype.ROAD: "도로",
    Subtype.STATION: "역",
    Subtype.INTERCHANGE: "나들목",
    Subtype.INDUSTRIAL_COMPLEX: "산업단지",
    Subtype.LOGISTICS_COMPLEX: "물류단지",
    Subtype.FACTORY: "공장",
    Subtype.SCHOOL: "학교",
    Subtype.PARK: "공원",
    Subtype.HOSPITAL: "병원",
    Subtype.CULTURAL_FACILITY: "문화시설",
    Subtype.PUBLIC_OFFICE: "공공청사",
    Subtype.REDEVELOPMENT: "재개발",
    Subtype.RECONSTRUCTION: "재건축",
    Subtype.SMALL_BLOCK: "가로주택·소규모",
    Subtype.REMODELING: "리모델링",
}

PRECISION_LABELS = {
    Precision.EXACT: "정확",
    Precision.APPROXIMATE: "대략",
    Precision.UNKNOWN: "미확인",
}

STAGE_LABELS = {
    StageName.PLANNED: "계획",
    StageName.CONFIRMED: "확정",
    StageName.CONSTRUCTION: "공사 중",
    StageName.COMPLETED: "완료",
}

# The event with which each stage begins, as in 착공일 and 착공 목표.
STAGE_EVENT_LABELS = STAGE_LABELS | {StageName.CONSTRUCTION: "착공"}

LIFECYCLE_STATUS_LABELS = {
    LifecycleStatus.ACTIVE: "진행",
    LifecycleStatus.SUSPENDED: "중단",
    LifecycleStatus.CANCELLED: "취소",
}

WORK_KIND_LABELS = {
    WorkKind.NEW: "신설",
    WorkKind.EXTENSION: "증설",
    WorkKind.RELOCATION: "이전",
    WorkKind.REMODELING: "리모델링",
}

SIZE_METRIC_LABELS = {
    SizeMetric.LENGTH_KM: "길이",
    SizeMetric.SITE_AREA_M2: "부지 면적",
    SizeMetric.FLOOR_AREA_M2: "연면적",
    SizeMetric.CLASS_COUNT: "학급 수",
    SizeMetric.BED_COUNT: "병상 수",
    SizeMetric.HOUSEHOLD_COUNT: "세대수",
}

SIZE_METRIC_UNITS = {
    SizeMetric.LENGTH_KM: "km",
    SizeMetric.SITE_AREA_M2: "㎡",
    SizeMetric.FLOOR_AREA_M2: "㎡",
    SizeMetric.CLASS_COUNT: "학급",
    SizeMetric.BED_COUNT: "병상",
    SizeMetric.HOUSEHOLD_COUNT: "세대",
}

LINE_MODE_LABELS = {LineMode.RAIL: "철도", LineMode.ROAD: "도로"}

NODE_KIND_LABELS = {NodeKind.STATION: "역", NodeKind.INTERCHANGE: "나들목"}

CHANGE_KIND_LABELS = {
    ChangeKind.CREATED: "신규",
    ChangeKind.STAGE: "단계",
    ChangeKind.TARGET: "목표",
    ChangeKind.LOCATION: "위치",
    ChangeKind.SOURCE: "출처",
    ChangeKind.PROCEDURE: "절차",
    ChangeKind.STATUS: "상태",
}

RECORD_KIND_LABELS = {
    RecordKind.PROJECT: "사업",
    RecordKind.LINE: "노선",
    RecordKind.COMPLEX: "단지",
}

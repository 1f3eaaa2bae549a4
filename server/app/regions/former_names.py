"""Region names that are no longer official but still appear in files and queries."""

# Each value lists the labels of the current regions that the former region's area lies in.
CURRENT_LABELS_BY_FORMER_NAME = {
    "강원도": ["강원특별자치도"],
    "전라북도": ["전북특별자치도"],
    "제주도": ["제주특별자치도"],
    "당진군": ["충남 당진시"],
    "마산시": ["경남 창원시 마산합포구", "경남 창원시 마산회원구"],
    "여주군": ["경기 여주시"],
    "연기군": ["세종시"],
    "진해시": ["경남 창원시 진해구"],
    "청원군": ["충북 청주시"],
    "중구": ["인천 제물포구", "인천 영종구"],
    "동구": ["인천 제물포구"],
    "서구": ["인천 서해구", "인천 검단구"],
    "남구": ["인천 미추홀구"],
    # 군위군 moved to another province, so its former name includes the province.
    "경상북도 군위군": ["대구 군위군"],
    "경북 군위군": ["대구 군위군"],
}

FORMER_SHORT_NAMES = {"광주", "전남"}
MERGED_PROVINCE_LABEL = "전남광주통합특별시"
GWANGJU_NAMES = ("광주광역시", "광주")
JEONNAM_NAMES = ("전라남도", "전남")
GWANGJU_DISTRICT_NAMES = ("동구", "서구", "남구", "북구", "광산구")


def list_former_names(label: str) -> list[str]:
    """Return the names of the former regions that the region called `label` succeeds."""
    if label == MERGED_PROVINCE_LABEL:
        return [*GWANGJU_NAMES, *JEONNAM_NAMES]
    return [name for name, labels in CURRENT_LABELS_BY_FORMER_NAME.items() if label in labels]


def map_former_names(
    district_codes_by_label: dict[str, frozenset[str]],
) -> dict[str, frozenset[str]]:
    """Return the codes of the current districts that each former name covers."""

    def collect_codes(labels: list[str]) -> frozenset[str]:
        return frozenset(code for label in labels for code in district_codes_by_label[label])

    gwangju_codes = collect_codes([f"전남광주 {name}" for name in GWANGJU_DISTRICT_NAMES])
    jeonnam_codes = district_codes_by_label[MERGED_PROVINCE_LABEL] - gwangju_codes
    return {
        **{name: collect_codes(labels) for name, labels in CURRENT_LABELS_BY_FORMER_NAME.items()},
        **dict.fromkeys(GWANGJU_NAMES, gwangju_codes),
        **dict.fromkeys(JEONNAM_NAMES, jeonnam_codes),
        # 광주시 alone is the city in 경기도.
        **{
            f"광주시 {name}": collect_codes([f"전남광주 {name}"]) for name in GWANGJU_DISTRICT_NAMES
        },
    }

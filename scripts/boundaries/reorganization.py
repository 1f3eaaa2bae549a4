"""Administrative changes between the source (February 2024) and July 2026.

Codes are the significant prefixes of 법정동 codes: 2 digits for a province, 5 for a city or
district and 8 for a dong.
"""

# Full and short name by province code.
PROVINCE_NAMES = {
    "11": ("서울특별시", "서울"),
    "12": ("전남광주통합특별시", "전남광주"),
    "26": ("부산광역시", "부산"),
    "27": ("대구광역시", "대구"),
    "28": ("인천광역시", "인천"),
    "30": ("대전광역시", "대전"),
    "31": ("울산광역시", "울산"),
    "36": ("세종특별자치시", "세종"),
    "41": ("경기도", "경기"),
    "43": ("충청북도", "충북"),
    "44": ("충청남도", "충남"),
    "47": ("경상북도", "경북"),
    "48": ("경상남도", "경남"),
    "50": ("제주특별자치도", "제주"),
    "51": ("강원특별자치도", "강원"),
    "52": ("전북특별자치도", "전북"),
}

SEJONG_DISTRICT = ("36110", "세종시")

MERGED_PROVINCE_CODES = ("29", "46")
MERGED_COUNTY_NAMES = (
    "담양 곡성 구례 고흥 보성 화순 장흥 강진 해남 영암 무안 함평 영광 장성 완도 진도 신안"
)
MERGED_CODE_BY_NAME = {
    "목포시": "12110",
    "여수시": "12130",
    "순천시": "12150",
    "나주시": "12170",
    "광양시": "12190",
    "동구": "12210",
    "서구": "12240",
    "남구": "12270",
    "북구": "12300",
    "광산구": "12330",
} | {f"{name}군": str(12710 + 10 * index) for index, name in enumerate(MERGED_COUNTY_NAMES.split())}

# Code, name and dong names of each successor. The last one takes the remaining dongs.
SUCCESSORS_BY_CODE = {
    "41590": [
        (
            "41591",
            "화성시 만세구",
            "새솔동 우정읍 향남읍 남양읍 마도면 송산면 서신면 팔탄면 장안면 양감면",
        ),
        ("41593", "화성시 효행구", "배양동 기안동 봉담읍 매송면 비봉면 정남면"),
        ("41595", "화성시 병점구", "진안동 병점동 기산동 반월동 반정동 황계동 송산동 안녕동"),
        ("41597", "화성시 동탄구", ""),
    ],
    "28110": [
        ("28155", "영종구", "중산동 운남동 운서동 운북동 을왕동 남북동 덕교동 무의동"),
        ("28125", "제물포구", ""),
    ],
    "28140": [("28125", "제물포구", "")],
    "28260": [
        (
            "28290",
            "검단구",
            "백석동 시천동 마전동 당하동 원당동 대곡동 금곡동 오류동 왕길동 불로동",
        ),
        ("28275", "서해구", ""),
    ],
}

# 화성시 능동 spans two districts. Its polygon cannot be divided and stays in 동탄구.
SECOND_DISTRICT_CODE_BY_DONG_CODE = {"41590118": "41595"}

NEW_NAME_BY_DONG_CODE = {
    "27710380": "구지읍",
    "41461360": "양지읍",
    "41590129": "여울동",
    "43770340": "대소읍",
    "47840350": "금수강산면",
}


def get_current_district(source_code: str, source_name: str, dong_name: str) -> tuple[str, str]:
    """Return the current code and name of the district that contains `dong_name`."""
    if source_code == SEJONG_DISTRICT[0]:
        return SEJONG_DISTRICT
    if source_code.startswith(MERGED_PROVINCE_CODES):
        return MERGED_CODE_BY_NAME[source_name], source_name
    for code, name, dong_names in SUCCESSORS_BY_CODE.get(source_code, []):
        if not dong_names or dong_name in dong_names.split():
            return code, name
    return source_code, source_name

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.addresses.parser import AddressNumber, parse_address
from app.regions.directory import get_region_directory
from app.regions.dongs import list_dongs

SEPARATORS = st.sampled_from(["", " ", "  ", "\u00a0"])
SUFFIXES = st.sampled_from(
    ["", "번지", "번지 일원", "일대", " 외 3필지", ", 101동 202호", " (예시)"]
)
LOT_DONGS = st.sampled_from([dong for dong in list_dongs() if dong.name.endswith(("동", "가"))])


def generate_numbers(*prefixes):
    return st.builds(
        AddressNumber, st.integers(1, 9999), st.integers(0, 999), st.sampled_from(prefixes)
    )


@pytest.mark.parametrize(
    ("address", "expected_street", "expected_number"),
    [
        ("서울특별시 송파구 예시로 12-3", "예시로", "12-3"),
        ("서울송파구예시로35길10", "예시로35길", "10"),
        ("서울 송파구 예시로 35가길 10", "예시로35가길", "10"),
        ("경기 수원시 예시로 35번 길 10", "예시로35번길", "10"),
        ("서울 송파구 예시로 지하 12", "예시로", "지하12"),
        ("서울 송파구 예시로 １２ – ３", "예시로", "12-3"),
        ("서울 송파구 예시로 12 101동 202호", "예시로", "12"),
        ("서울 송파구 송파대로 12", "송파대로", "12"),
        ("서울 종로 12", "종로", "12"),
        ("서울 종로구 종로 1가 12", "종로1가", "12"),
        ("서울 양천구 양천구목동서로12", "목동서로", "12"),
        ("서울 양천구 양천구목동12", "목동", "12"),
        ("서울 동대문구 서울시립대로 12", "서울시립대로", "12"),
        ("경기 화성시 화성시청역로 12", "화성시청역로", "12"),
        ("화성시남양읍예시로12", "예시로", "12"),
        ("서울 송파구 잠실동 12번지 3호", "잠실동", "12-3"),
        ("서울 송파구 잠실동 12의3", "잠실동", "12-3"),
        ("서울 송파구 잠실동 0012-0000", "잠실동", "12"),
        ("경기 화성시 남양읍 예시리산 12-3번지 일원", "남양읍 예시리", "산12-3"),
        ("울산 울주군 삼남면 예시리 12", "삼남읍 예시리", "12"),
    ],
)
def test_parses_street_and_number(address, expected_street, expected_number):
    parsed = parse_address(address)

    assert (parsed.street_name, str(parsed.number)) == (expected_street, expected_number)


@pytest.mark.parametrize(
    "text", ["101동 202호", "5단지", "12-3블록", "12-3-4", "가-12", "0", "1234567"]
)
def test_does_not_read_other_digits_as_a_lot_number(text):
    assert parse_address(f"서울 송파구 잠실동 {text}").number is None


@pytest.mark.parametrize("address", ["경기 화성시 남양읍 12", "경기 화성시 목동리 12"])
def test_rural_lot_has_no_street_without_both_eup_and_ri(address):
    assert parse_address(address).street_name is None


def test_reads_the_first_dong_of_a_list():
    assert parse_address("서울 송파구 문정동, 장지동 일원").dong_name == "문정동"


def test_reads_the_dong_in_parentheses_after_a_road_address():
    assert parse_address("서울 송파구 예시로12(문정동, 예시빌딩)").dong_name == "문정동"


@given(LOT_DONGS, generate_numbers("", "산"), SEPARATORS, SUFFIXES)
def test_lot_address_round_trips_with_any_spacing(dong, number, separator, suffix):
    district = get_region_directory().get_region(dong.district_code)
    parts = [*district.parent_name.split(), district.name, dong.name, str(number)]

    parsed = parse_address(separator.join(parts) + suffix)

    assert (parsed.district_codes, parsed.street_name, parsed.number) == (
        {district.code},
        dong.name,
        number,
    )


@given(
    st.from_regex(r"(예시|목동서|송파대)[1-9]?로([1-9][0-9]?(번|가|번가)?길)?", fullmatch=True),
    generate_numbers("", "지하"),
    SEPARATORS,
    SUFFIXES,
)
def test_road_address_round_trips_with_any_spacing(road_name, number, separator, suffix):
    parsed = parse_address(separator.join(["서울", "양천구", road_name, str(number)]) + suffix)

    assert (parsed.road_name, parsed.number) == (road_name, number)


@given(st.text() | st.text("서울중구명동로길가읍리산번지호 0129-(),"))
def test_any_text_parses_to_a_positive_number_or_none(text):
    number = parse_address(text).number

    assert number is None or 0 < number.main < 100_000

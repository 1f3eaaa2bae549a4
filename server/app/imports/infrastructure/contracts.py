"""The contracts of 서울시 건설알림이, and how they group into buildings."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from app.addresses.errors import AddressError
from app.addresses.geocoder import resolve_district_code
from app.core.enums import Subtype
from app.imports.formats.location_cells import LocationColumns, read_coordinates
from app.imports.infrastructure.cells import Period, classify_row, parse_period
from app.imports.infrastructure.classification import Facility, is_generic_name, list_aliases
from app.imports.infrastructure.titles import ParsedTitle
from app.imports.table.headers import normalize_label
from app.imports.table.rows import Row
from app.regions.directory import get_region_directory

CODE = "프로젝트 코드"
TITLE = "프로젝트 명"
PERIOD = "사업기간"
ADDRESS = "프로젝트 주소"
LAT = "위치좌표(위도)"
LNG = "위치좌표(경도)"
DISTRICT = "자치구 구분"

SEOUL_CODE = "1100000000"
SEOUL_NAME = "서울특별시"


class Point(NamedTuple):
    lat: float
    lng: float
    district_code: str


@dataclass(frozen=True)
class Contract:
    row: Row
    title: ParsedTitle
    facility: Facility
    period: Period
    # Starts with a region name. It is only that name if the row has no address.
    address: str
    point: Point | None

    @property
    def is_main(self) -> bool:
        """Whether the contract covers the structure, and not just a trade such as 전기."""
        main_trades = (
            {"건축", "토목", "조경"} if self.facility.subtype is Subtype.PARK else {"건축"}
        )
        return not self.title.trades or not main_trades.isdisjoint(self.title.trades)

    @property
    def region_code(self) -> str:
        if self.point:
            return self.point.district_code
        return get_region_directory().resolve_region_code(self.address) or SEOUL_CODE

    @property
    def name_key(self) -> str:
        return normalize_label(self.title.qualified_name)


def read_contract(row: Row) -> Contract:
    title, facility = classify_row(row, TITLE)
    address = read_address(row)
    period = row.get_value(PERIOD, parse_period) or Period()
    return Contract(row, title, facility, period, address, read_point(row, address))


def read_address(row: Row) -> str:
    """Return the address, completed with the city and district names that it omits."""
    address = row.get_text(ADDRESS)
    directory = get_region_directory()
    if directory.resolve_region_code(f"{SEOUL_NAME} {address}") == SEOUL_CODE:
        if directory.resolve_region_code(address):
            return address
        if row.get_text(DISTRICT).endswith("구"):
            address = f"{row.get_text(DISTRICT)} {address}"
    return address if address.startswith("서울") else f"{SEOUL_NAME} {address}".strip()


def read_point(row: Row, address: str) -> Point | None:
    coordinates = read_coordinates(row, LocationColumns(ADDRESS, LAT, LNG))
    if coordinates is None:
        return None
    try:
        return Point(*coordinates, resolve_district_code(address, *coordinates))
    except AddressError:
        row.add_warning(LAT, "좌표가 주소의 지역을 벗어나 쓰지 않았어요.")
        return None


def group_contracts(contracts: Sequence[Contract]) -> list[list[Contract]]:
    """Return the contracts of each building, with a main contract first if it has one."""
    name_key_by_alias = {
        normalize_label(alias): contract.name_key
        for contract in contracts
        for alias in list_aliases(contract.title)
    }
    contracts_by_name_key = defaultdict(list)
    for contract in sorted(contracts, key=get_contract_rank):
        name_key = name_key_by_alias.get(contract.name_key, contract.name_key)
        contracts_by_name_key[name_key].append(contract)
    return [
        group
        for same_name_contracts in contracts_by_name_key.values()
        for group in split_by_district(same_name_contracts)
    ]


def get_contract_rank(contract: Contract) -> tuple[bool, bool, str]:
    return not contract.is_main, contract.facility.review_note is not None, contract.title.text


def split_by_district(contracts: list[Contract]) -> list[list[Contract]]:
    """Split the buildings that share a name.

    A trade contract can carry the address of an office in another district, so only main
    contracts show that a distinctive name denotes several buildings.
    """
    main_region_codes = {contract.region_code for contract in contracts if contract.is_main}
    if len(main_region_codes) <= 1 and not is_generic_name(contracts[0].title.name):
        return [contracts]
    contracts_by_region = defaultdict(list)
    for contract in contracts:
        contracts_by_region[contract.region_code].append(contract)
    return list(contracts_by_region.values())

"""Locates a building from its contracts, some of which state the ordering office instead."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import asdict

from sqlmodel import Session

from app.addresses.geocoder import geocode_address
from app.core.distance import calculate_distance_m
from app.core.enums import Precision
from app.imports.formats.location_cells import DONG_RADIUS_FACTOR
from app.imports.infrastructure.classification import list_aliases
from app.imports.infrastructure.contracts import ADDRESS, LAT, LNG, TITLE, Contract
from app.imports.infrastructure.reports import NEARBY_RADIUS_M, Site
from app.imports.table.headers import normalize_label
from app.imports.table.rows import Row
from app.regions.directory import get_region_directory

# City Hall, its 서소문 annex and the 25 district offices, including their former seats.
OFFICE_ADDRESS = re.compile(
    r"(?:세종대로 110|덕수궁길 15|삼봉로 43|종로1길 36|창경궁로 17|녹사평대로 150|고산자로 270"
    r"|자양로 117|아차산로 400|천호대로 145|봉화산로 179|보문로 168|도봉로89길 13|마들로 656"
    r"|노해로 437|은평로 195|연희로 248|월드컵로 212|목동동로 105|화곡로 302|가마산로 245"
    r"|시흥대로73길 70|당산로 123|장승배기로 161|장승배기로 70|관악로 145|남부순환로 2584"
    r"|학동로 426|올림픽로 326|성내로 25)(?![\d길-])".replace(" ", " ?")
)
MAX_TRADE_POINT_SPREAD_M = 300


class SiteLocator:
    def __init__(self, session: Session, rows: Sequence[Row]) -> None:
        self._session = session
        self._rows_by_point = defaultdict(list)
        for row in rows:
            if row.get_text(LAT):
                self._rows_by_point[get_point_key(row)].append(row)

    def locate_site(self, contracts: Sequence[Contract]) -> Site:
        """Use a main contract's location, else the point on which the trade contracts agree."""
        names = {
            normalize_label(name)
            for contract in contracts
            for name in (
                contract.title.name,
                contract.row.get_text(TITLE),
                *list_aliases(contract.title),
            )
        }
        candidates = [contract for contract in contracts if not self.is_office(contract.row, names)]
        for contract in candidates:
            if contract.is_main and (site := self.locate_main_contract(contract)):
                return site
        if site := locate_trade_contracts(candidates):
            return site
        contracts[0].row.add_warning(
            ADDRESS, "현장 위치인지 알 수 없어 위치 미확인으로 가져왔어요."
        )
        return Site(region_code=(candidates or contracts)[0].region_code)

    def is_office(self, row: Row, names: set[str]) -> bool:
        """Return whether the row's point is a known office or also serves unrelated contracts."""
        return any(
            OFFICE_ADDRESS.search(other.get_text(ADDRESS))
            or not any(name in normalize_label(other.get_text(TITLE)) for name in names)
            for other in self._rows_by_point.get(get_point_key(row), [row])
        )

    def locate_main_contract(self, contract: Contract) -> Site | None:
        """Return the contract's point, or its geocoded address if that contradicts the point."""
        geocoded = geocode_address(self._session, contract.address)
        point_site = build_point_site(contract, Precision.EXACT)
        if geocoded is None or geocoded.lat is None or geocoded.lng is None:
            return point_site
        if point := contract.point:
            distance_m = calculate_distance_m(point.lat, point.lng, geocoded.lat, geocoded.lng)
            if distance_m <= max(NEARBY_RADIUS_M, DONG_RADIUS_FACTOR * (geocoded.radius_m or 0)):
                return point_site
            contract.row.add_warning(LAT, "좌표가 주소와 멀어 주소로 위치를 찾았어요.")
        return Site(address=contract.address, **asdict(geocoded))


def get_point_key(row: Row) -> tuple[str, str]:
    """Truncate the coordinates to four decimals, which is about 10 m."""
    return row.get_text(LAT)[: len("37.1234")], row.get_text(LNG)[: len("127.1234")]


def locate_trade_contracts(contracts: Sequence[Contract]) -> Site | None:
    points = [contract.point for contract in contracts if contract.point]
    if len(points) < 2 or any(
        calculate_distance_m(points[0].lat, points[0].lng, point.lat, point.lng)
        > MAX_TRADE_POINT_SPREAD_M
        for point in points
    ):
        return None
    first_contract = next(contract for contract in contracts if contract.point)
    return build_point_site(first_contract, Precision.APPROXIMATE)


def build_point_site(contract: Contract, precision: Precision) -> Site | None:
    if contract.point is None:
        return None
    directory = get_region_directory()
    district_label = directory.get_label(contract.point.district_code)
    street_address = directory.split_region_prefix(contract.address).remainder
    return Site(
        region_code=contract.point.district_code,
        address=f"{district_label} {street_address}" if street_address else None,
        precision=precision,
        lat=contract.point.lat,
        lng=contract.point.lng,
        radius_m=NEARBY_RADIUS_M if precision is Precision.APPROXIMATE else None,
    )

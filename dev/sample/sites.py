"""Points on land, with invented addresses in real dongs."""

from dataclasses import dataclass
from functools import cache
from math import cos, radians, sin, sqrt, tau
from random import Random
from typing import Any

from vocabulary import NAME_STEMS

from app.core.enums import Precision
from app.regions.boundaries import get_boundary_index
from app.regions.directory import get_region_directory
from app.regions.dongs import Dong, list_dongs

METERS_PER_DEGREE = 111_195
# The boundary map draws the Han River along the borders between these two sets of districts.
NORTH_BANK_PREFIXES = "41480 41287 41285 41281 11440 11170 11200 11215 41310 41360 41830"
SOUTH_BANK_PREFIXES = "41570 11500 11560 11590 11650 11680 11710 11740 41450 41610"
NORTH_BANK_CODES = [f"{prefix}00000" for prefix in NORTH_BANK_PREFIXES.split()]
SOUTH_BANK_CODES = [f"{prefix}00000" for prefix in SOUTH_BANK_PREFIXES.split()]
RIVER_CLEARANCE_M = 750
# Generated records stay out of the first map view and of 울릉군, whose content is composed.
FIRST_VIEW_LAT, FIRST_VIEW_LNG = 37.507, 127.094
FIRST_VIEW_HALF_SPAN_DEGREES = 0.021
ULLEUNG_CODE = "4794000000"


@dataclass(frozen=True)
class Site:
    lat: float
    lng: float
    dong: Dong

    @property
    def region_label(self) -> str:
        return get_region_directory().get_label(self.dong.district_code)

    @property
    def name_stem(self) -> str:
        """The stem of the invented road and village names, shared by all sites of a dong."""
        return Random(self.dong.id).choice(NAME_STEMS)

    def build_location_fields(self, radius_m: int | None = None) -> dict[str, Any]:
        """Return the location fields of ProjectInput. With `radius_m`, it is approximate."""
        dong_address = f"{self.region_label} {self.dong.name}"
        if self.dong.name.endswith(("읍", "면")):
            dong_address += f" {self.name_stem}리"
        lot_number = f"{round(self.lat * 1e5) % 887 + 1}-{round(self.lng * 1e5) % 29 + 1}"
        return {
            "region_code": self.dong.district_code,
            "address": f"{dong_address} {'일원' if radius_m else lot_number}",
            "precision": Precision.APPROXIMATE if radius_m else Precision.EXACT,
            "lat": self.lat,
            "lng": self.lng,
            "radius_m": radius_m,
        }


def locate_project(lat: float, lng: float, radius_m: int | None = None) -> dict[str, Any]:
    dong = get_boundary_index().find_dong(lat, lng)
    if dong is None:
        raise ValueError(f"lat={lat}, lng={lng} is outside every dong")
    return Site(lat, lng, dong).build_location_fields(radius_m)


def choose_site(random: Random, region_name: str, *, is_rural: bool = False) -> Site:
    region = get_region_directory().split_region_prefix(region_name)
    district_codes = sorted(region.district_codes - {ULLEUNG_CODE})
    while True:
        dong = random.choice(list_candidate_dongs(random.choice(district_codes), is_rural))
        if dong.lat is None or dong.lng is None or dong.radius_m is None:
            continue
        offset = min(dong.radius_m, 1_500) * sqrt(random.random()) / METERS_PER_DEGREE
        bearing = random.uniform(0, tau)
        lat = round(dong.lat + offset * cos(bearing), 5)
        lng = round(dong.lng + offset * sin(bearing) / cos(radians(lat)), 5)
        site = Site(lat, lng, dong)
        if is_on_land(site) and not is_in_first_view(site):
            return site


@cache
def list_candidate_dongs(district_code: str, is_rural: bool) -> list[Dong]:
    """Return the 면 of a district for a rural site, and its 동 and 읍 otherwise."""
    dongs = [dong for dong in list_dongs() if dong.district_code == district_code]
    return [dong for dong in dongs if dong.name.endswith("면") == is_rural] or dongs


def is_on_land(site: Site) -> bool:
    boundaries = get_boundary_index()
    district_code = site.dong.district_code
    if boundaries.calculate_distance_outside_m(district_code, site.lat, site.lng) > 0:
        return False
    if district_code not in NORTH_BANK_CODES + SOUTH_BANK_CODES:
        return True
    opposite_codes = SOUTH_BANK_CODES if district_code in NORTH_BANK_CODES else NORTH_BANK_CODES
    return all(
        boundaries.calculate_distance_outside_m(code, site.lat, site.lng) > RIVER_CLEARANCE_M
        for code in opposite_codes
    )


def is_in_first_view(site: Site) -> bool:
    offsets = abs(site.lat - FIRST_VIEW_LAT), abs(site.lng - FIRST_VIEW_LNG)
    return max(offsets) < FIRST_VIEW_HALF_SPAN_DEGREES

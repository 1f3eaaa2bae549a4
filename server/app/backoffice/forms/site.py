"""The address and the point that projects and complexes share."""

from sqlmodel import Session

from app.addresses.geocoder import GeocodeResult, geocode_address
from app.backoffice.formatting import get_region_labels
from app.backoffice.forms.base import RecordForm
from app.backoffice.forms.fields import ChoiceField, ParsedField, parse_text
from app.core.enums import Precision
from app.imports.table.numbers import parse_latitude, parse_longitude
from app.regions.directory import get_region_directory


class SiteForm(RecordForm):
    address = ParsedField("주소", parse_text, placeholder="도로명 주소, 지번 또는 읍·면·동")
    region_code = ChoiceField("지역", get_region_labels(), blank_label="선택")
    lat = ParsedField("위도", parse_latitude)
    lng = ParsedField("경도", parse_longitude)

    # Set by the geocode button, so that the page can say what it found.
    geocoded_precision: Precision | None = None

    def apply_command(self, session: Session, command: str) -> None:
        if command == "geocode":
            self.locate_address(session)
        else:
            super().apply_command(session, command)

    def locate_address(self, session: Session) -> None:
        address = self.build_full_address()
        result = geocode_address(session, address)
        self.geocoded_precision = result.precision if result else Precision.UNKNOWN
        if result and result.precision is not Precision.UNKNOWN:
            self.address.set_data(address)
            self.set_location(result)
        elif result and self.lat.data is None:
            self.region_code.data = result.region_code

    def build_full_address(self) -> str:
        """Start an address that names no region with the selected one."""
        directory, address = get_region_directory(), self.address.data or ""
        region = directory.get_region(self.region_code.data)
        if region is None or directory.split_region_prefix(address).district_codes:
            return address
        return f"{region.label} {address}"

    def set_location(self, result: GeocodeResult) -> None:
        self.region_code.data = result.region_code
        self.lat.set_data(result.lat)
        self.lng.set_data(result.lng)

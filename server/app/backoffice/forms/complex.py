from app.backoffice.forms.fields import ParsedField, create_number_field
from app.backoffice.forms.site import SiteForm
from app.imports.table.dates import parse_year
from app.imports.table.numbers import parse_count, parse_coverage_ratio, parse_floor_area_ratio
from app.publishing.inputs import ComplexInput


class ComplexForm(SiteForm):
    input_class = ComplexInput

    name = ParsedField("단지명")
    households = create_number_field("세대수", parse_count)
    floor_area_ratio = create_number_field("용적률 (%)", parse_floor_area_ratio)
    coverage_ratio = create_number_field("건폐율 (%)", parse_coverage_ratio)
    completion_year = ParsedField("준공 연도", parse_year)

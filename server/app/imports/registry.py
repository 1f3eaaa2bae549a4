"""Every import format, by name."""

from app.imports.adapter import ImportFormat
from app.imports.errors import ImportFileError
from app.imports.formats.address_points import AddressPointsFormat
from app.imports.formats.building_register import BuildingRegisterAdapter
from app.imports.formats.complexes import ComplexesAdapter
from app.imports.formats.gyeonggi_renewal import GyeonggiRenewalAdapter
from app.imports.formats.lines import LinesAdapter
from app.imports.formats.logistics_complexes import LogisticsComplexesAdapter
from app.imports.formats.projects import ProjectsAdapter
from app.imports.formats.seoul_apartments import SeoulApartmentsAdapter
from app.imports.formats.seoul_renewal import SeoulRenewalAdapter
from app.imports.infrastructure.investment_review import InvestmentReviewAdapter
from app.imports.infrastructure.neis_schools import NeisSchoolsAdapter
from app.imports.infrastructure.seoul_construction import SeoulConstructionAdapter

FORMAT_CLASSES: tuple[type[ImportFormat], ...] = (
    ProjectsAdapter,
    LinesAdapter,
    ComplexesAdapter,
    AddressPointsFormat,
    SeoulRenewalAdapter,
    GyeonggiRenewalAdapter,
    SeoulConstructionAdapter,
    InvestmentReviewAdapter,
    NeisSchoolsAdapter,
    LogisticsComplexesAdapter,
    SeoulApartmentsAdapter,
    BuildingRegisterAdapter,
)
FORMATS = {format_class.name: format_class for format_class in FORMAT_CLASSES}


def get_format(name: str) -> type[ImportFormat]:
    if name not in FORMATS:
        raise ImportFileError(f"모르는 형식이에요: {name}. 쓸 수 있는 형식: {', '.join(FORMATS)}")
    return FORMATS[name]

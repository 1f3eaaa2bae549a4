import json
from datetime import date
from typing import Any

import shapely
from pydantic import TypeAdapter, ValidationError
from shapely.errors import GEOSException
from wtforms import FieldList, Form, FormField
from wtforms.widgets import TextArea

from app.backoffice.forms.fields import ChoiceField, ParsedField
from app.backoffice.forms.staged import StagedForm
from app.core.enums import LineMode, NodeKind, Precision, StageName
from app.core.field_types import Latitude, Longitude
from app.core.labels import LINE_MODE_LABELS, NODE_KIND_LABELS, PRECISION_LABELS, STAGE_LABELS
from app.imports.table.numbers import parse_latitude, parse_longitude
from app.publishing.inputs import LineInput

POSITIONS_ADAPTER = TypeAdapter(list[tuple[Longitude, Latitude]])
ROUTE_PRECISION_LABELS = {
    precision: PRECISION_LABELS[precision] for precision in (Precision.EXACT, Precision.APPROXIMATE)
}


def parse_route(text: str) -> list[tuple[float, float]]:
    """Parse a GeoJSON geometry, feature or collection that holds exactly one line."""
    try:
        parts = shapely.get_parts(shapely.get_parts(shapely.from_geojson(text)))
    # GEOS quotes the first unexpected byte, so its message about Korean text is not valid UTF-8.
    except (GEOSException, UnicodeDecodeError) as error:
        raise ValueError("점이 둘 이상인 GeoJSON 선이어야 해요.") from error
    if len(parts) != 1 or not isinstance(parts[0], shapely.LineString):
        raise ValueError("한 구간에는 이어진 선(LineString) 하나만 넣을 수 있어요.")
    try:
        return POSITIONS_ADAPTER.validate_python(shapely.get_coordinates(parts[0]).tolist())
    except ValidationError as error:
        raise ValueError("국내 좌표가 아니에요. WGS84의 [경도, 위도] 순서여야 해요.") from error


def format_route(positions: list[tuple[float, float]]) -> str:
    return json.dumps({"type": "LineString", "coordinates": positions})


class SectionForm(Form):
    name = ParsedField("구간 이름")
    from_name = ParsedField("시점")
    to_name = ParsedField("종점")
    stage = ChoiceField("구간 단계", STAGE_LABELS, default=StageName.PLANNED)
    coordinates = ParsedField("선형 (GeoJSON)", parse_route, format_route, widget=TextArea())


class NodeForm(Form):
    name = ParsedField("이름")
    kind = ChoiceField("종류", NODE_KIND_LABELS, default=NodeKind.STATION)
    precision = ChoiceField("정확도", PRECISION_LABELS, default=Precision.EXACT)
    lat = ParsedField("위도", parse_latitude)
    lng = ParsedField("경도", parse_longitude)


class LineForm(StagedForm):
    input_class = LineInput

    mode = ChoiceField("노선 종류", LINE_MODE_LABELS, default=LineMode.RAIL)
    precision = ChoiceField("노선 정확도", ROUTE_PRECISION_LABELS, default=Precision.APPROXIMATE)
    sections = FieldList(FormField(SectionForm), min_entries=1)
    nodes = FieldList(FormField(NodeForm))

    def collect_values(self, today: date) -> dict[str, Any]:
        nodes = [
            node | {"lat": None, "lng": None} if node["precision"] == Precision.UNKNOWN else node
            for node in self.nodes.data
        ]
        return super().collect_values(today) | {"nodes": nodes}

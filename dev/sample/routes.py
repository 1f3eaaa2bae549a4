"""Smooth routes through waypoints."""

from typing import NamedTuple

from app.core.enums import NodeKind, Precision, StageName
from app.publishing.inputs import NodeInput, SectionInput

POSITIONS_PER_SPAN = 14


class Waypoint(NamedTuple):
    """A waypoint with a name is a station, an interchange or the end of a section."""

    lat: float
    lng: float
    name: str | None = None
    precision: Precision = Precision.EXACT


class Route:
    def __init__(self, *waypoints: Waypoint) -> None:
        self.waypoints = waypoints

    def list_nodes(self, kind: NodeKind = NodeKind.STATION) -> list[NodeInput]:
        return [
            NodeInput(name=name, kind=kind, precision=precision)
            if precision is Precision.UNKNOWN
            else NodeInput(name=name, kind=kind, precision=precision, lat=lat, lng=lng)
            for lat, lng, name, precision in self.waypoints
            if name
        ]

    def build_section(self, name: str, from_name: str, to_name: str) -> SectionInput:
        """Return the planned section between two named waypoints."""
        names = [waypoint.name for waypoint in self.waypoints]
        start_index, end_index = names.index(from_name), names.index(to_name)
        positions = [
            self.interpolate_position(span_index, step / POSITIONS_PER_SPAN)
            for span_index in range(start_index, end_index)
            for step in range(POSITIONS_PER_SPAN)
        ]
        end = self.waypoints[end_index]
        return SectionInput(
            name=name,
            from_name=from_name,
            to_name=to_name,
            stage=StageName.PLANNED,
            coordinates=[*positions, (end.lng, end.lat)],
        )

    def interpolate_position(self, span_index: int, fraction: float) -> tuple[float, float]:
        padded = [self.waypoints[0], *self.waypoints, self.waypoints[-1]]
        controls = padded[span_index : span_index + 4]
        return (
            interpolate_catmull_rom([waypoint.lng for waypoint in controls], fraction),
            interpolate_catmull_rom([waypoint.lat for waypoint in controls], fraction),
        )


def interpolate_catmull_rom(controls: list[float], fraction: float) -> float:
    before, start, end, after = controls
    linear = end - before
    quadratic = 2 * before - 5 * start + 4 * end - after
    cubic = 3 * (start - end) + after - before
    return round(start + (linear * fraction + quadratic * fraction**2 + cubic * fraction**3) / 2, 6)


APPROXIMATE, UNKNOWN = Precision.APPROXIMATE, Precision.UNKNOWN

HANBIT = Route(
    Waypoint(37.5085, 127.0285, "솔빛"),
    Waypoint(37.4995, 127.0470),
    Waypoint(37.4972, 127.0640, "나루"),
    Waypoint(37.4988, 127.0820),
    Waypoint(37.4952, 127.0957, "가온 (가칭)"),
    Waypoint(37.4930, 127.1060),
    Waypoint(37.4965, 127.1240, "104 정거장", UNKNOWN),
    Waypoint(37.5120, 127.1500, "새터 (가칭)", APPROXIMATE),
    Waypoint(37.5215, 127.1820, "한들"),
)
TANCHEON = Route(
    Waypoint(37.5105, 127.0625, "나루IC", APPROXIMATE),
    Waypoint(37.4930, 127.0690),
    Waypoint(37.4790, 127.0850, "한들IC", APPROXIMATE),
    Waypoint(37.4640, 127.1120),
    Waypoint(37.4480, 127.1210, "새터JC", APPROXIMATE),
)
NURI = Route(
    Waypoint(37.5555, 127.1380, "선사마루"),
    Waypoint(37.5390, 127.1345, "누리시장"),
    Waypoint(37.5230, 127.1405, "누리공원"),
    Waypoint(37.5035, 127.1360, "오동골"),
    Waypoint(37.4810, 127.1400, "장터"),
    Waypoint(37.4560, 127.1490, "산성마을"),
)
NURI_BRANCH = Route(
    Waypoint(37.5230, 127.1405, "누리공원"),
    Waypoint(37.5310, 127.1600, "초이골 (가칭)", APPROXIMATE),
    Waypoint(37.5460, 127.1800, "202 정거장", UNKNOWN),
    Waypoint(37.5490, 127.2040, "덕풍들 (가칭)", APPROXIMATE),
)
MIR = Route(
    Waypoint(37.6620, 126.7900, "호수마루"),
    Waypoint(37.6050, 126.9100, "은빛"),
    Waypoint(37.5620, 126.9900, "미르중앙"),
    Waypoint(37.5085, 127.0285, "솔빛"),
    Waypoint(37.4720, 127.0480, "양재숲"),
    Waypoint(37.3950, 127.1050, "너더리"),
    Waypoint(37.2900, 127.1150, "구름내", APPROXIMATE),
)
SOLBIT_EXTENSION = Route(
    Waypoint(37.4720, 127.0480, "양재숲"),
    Waypoint(37.4500, 127.0200, "우면골 (가칭)", APPROXIMATE),
    Waypoint(37.4250, 126.9900, "관문 (가칭)", APPROXIMATE),
)
DASOM = Route(
    Waypoint(36.5600, 127.3200, "세종"),
    Waypoint(36.6000, 127.4600),
    Waypoint(36.7100, 127.5800, "청주"),
    Waypoint(36.7700, 127.7400),
    Waypoint(36.9200, 127.8800, "충주"),
)
BADA = Route(
    Waypoint(35.1080, 128.9150, "갈대밭"),
    Waypoint(35.1500, 128.9400, "맥도들"),
    Waypoint(35.1600, 128.9900, "새벽시장"),
    Waypoint(35.1620, 129.0500, "바다중앙"),
    Waypoint(35.1980, 129.0900, "온천마루"),
)
BITYEOUL = Route(
    Waypoint(35.1300, 126.8000, "들녘IC"),
    Waypoint(35.1850, 126.8050, "빛여울IC"),
    Waypoint(35.2200, 126.8550),
    Waypoint(35.2050, 126.9200, "대숲JC"),
)

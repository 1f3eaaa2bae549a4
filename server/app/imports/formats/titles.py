"""Turns the names in official files into titles that residents can read."""

import html
import re
from typing import TypedDict

PROVISIONAL_MARK_PATTERN = re.compile(r"\(?가칭\) ?")
FORMER_NAME_PATTERN = re.compile(r" ?[\[({]구 ?[:.] ?(.+)[\])]$")
RENEWAL_KIND_PATTERN = re.compile(r"(도시정비형|주택)?(재개발|재건축)(정비)?(사업|구역)?$")
# CP949 lacks some middle dots, which then become question marks.
MIDDLE_DOT_PATTERN = re.compile(r"(?<=[가-힣])[.?](?=[가-힣])")
LOT_AREA_PATTERN = re.compile(r"([동가]) ?(\d+(?:-\d+)?(?:번지)?) ?(일[대원]) ?")
REPEATED_NAME_PATTERN = re.compile(r"^(.+?) ?\(\1\)$")
# A numbered office (제2관리사무소) distinguishes two parts of one site, so it stays.
MANAGEMENT_BODY_PATTERN = re.compile(
    r"(?<=[^\d ]) ?(?:입주자 ?대표회의|관리사무소|관리단|자치관리[회소])$"
)


class TitleFields(TypedDict):
    title: str
    is_provisional_name: bool
    aliases: list[str]


def split_title(name: str) -> TitleFields:
    """Separate "(가칭)" and a former name, as in "한빛산업단지[구:솔빛]", from the title."""
    title, mark_count = PROVISIONAL_MARK_PATTERN.subn("", html.unescape(name))
    return TitleFields(
        title=FORMER_NAME_PATTERN.sub("", title),
        is_provisional_name=mark_count > 0,
        aliases=FORMER_NAME_PATTERN.findall(title),
    )


def build_zone_title(zone_name: str, kind_label: str) -> str:
    """Return "한빛3구역 재개발" for the zone name "한빛3", which alone means little."""
    name = MIDDLE_DOT_PATTERN.sub("·", RENEWAL_KIND_PATTERN.sub("", zone_name))
    name = LOT_AREA_PATTERN.sub(r"\1 \2 \3 ", name).replace("(재촉)", "재정비촉진구역").strip()
    # In a reconstruction, a final number can be that of an apartment complex.
    if kind_label != "재건축" and name[-1:].isdigit() and not re.search("구역|지구", name):
        name += "구역"
    return name if kind_label in name else f"{name} {kind_label}"


def clean_complex_name(name: str) -> str:
    """Remove a repetition of the name, and the management body that registered the complex."""
    return MANAGEMENT_BODY_PATTERN.sub("", REPEATED_NAME_PATTERN.sub(r"\1", name))

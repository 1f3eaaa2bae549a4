"""Constrained scalar types of the input schemas and the request parameters."""

from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints

from app.core.text import normalize_spacing

MAX_RADIUS_M = 8_000
RECORD_ID_PATTERN = r"^[0-9A-Za-z가-힣][0-9A-Za-z가-힣_.-]{0,63}$"
REGION_CODE_PATTERN = r"^[0-9]{10}$"


def normalize_text(value: str) -> str:
    """Normalize `value`. Raises ValueError for a NUL, which PostgreSQL cannot store."""
    text = normalize_spacing(value)
    if "\x00" in text:
        raise ValueError(f"text must not contain a NUL character, got {value!r}")
    return text


def validate_visible_text(value: str) -> str:
    """Raises ValueError if `value` has only spaces and invisible characters, such as U+200B."""
    if not any(character.isprintable() for character in value.replace(" ", "")):
        raise ValueError(f"text must contain a visible character, got {value!r}")
    return value


def normalize_web_url(value: str) -> str:
    """Return `value` in canonical form. Raises ValueError unless its scheme is http or https."""
    return str(HttpUrl(value))


Text = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    AfterValidator(normalize_text),
    AfterValidator(validate_visible_text),
]
WebUrl = Annotated[str, AfterValidator(normalize_web_url)]
RecordId = Annotated[str, StringConstraints(pattern=RECORD_ID_PATTERN)]
RegionCode = Annotated[str, StringConstraints(pattern=REGION_CODE_PATTERN)]
# The ranges cover South Korea from 마라도 to 고성 and from 백령도 to 독도.
Latitude = Annotated[float, Field(ge=33.0, le=38.7)]
Longitude = Annotated[float, Field(ge=124.5, le=132.0)]
RadiusM = Annotated[int, Field(gt=0, le=MAX_RADIUS_M)]
Count = Annotated[int, Field(gt=0, le=1_000_000)]
Quantity = Annotated[float, Field(gt=0, le=1_000_000_000)]

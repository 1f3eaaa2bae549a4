import unicodedata


def normalize_spacing(text: str) -> str:
    """Return `text` in NFC, trimmed, with each run of whitespace replaced by one space."""
    return " ".join(unicodedata.normalize("NFC", text).split())

import pytest

from app.core import labels

MAPPING_NAMES = [name for name in vars(labels) if name.isupper()]


@pytest.mark.parametrize("mapping_name", MAPPING_NAMES)
def test_mapping_covers_every_member_of_its_enum(mapping_name):
    mapping = getattr(labels, mapping_name)
    enum_class = type(next(iter(mapping)))

    assert list(mapping) == list(enum_class)

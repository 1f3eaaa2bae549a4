import pytest

from app.search.service import search_all_groups
from tests.factories import build_complex, publish


@pytest.fixture
def search(session):
    return lambda text: search_all_groups(session, text)


@pytest.fixture
def publish_complexes(session):
    """Publish one complex in 송파구 잠실동 per name."""

    def publish_names(*names):
        publish(
            session,
            *(
                build_complex(id=f"A{index}", name=name, lat=37.512, lng=127.083)
                for index, name in enumerate(names)
            ),
        )

    return publish_names

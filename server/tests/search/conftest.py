import pytest

from app.search.schemas import SearchResults
from app.search.service import fetch_results_json
from tests.factories import build_complex, publish


@pytest.fixture
def search(session):
    return lambda text: SearchResults.model_validate_json(fetch_results_json(session, text))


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

"""Each test run gets a migrated database of its own on the server that DATABASE_URL names."""

import pytest
from hypothesis import settings
from sqlmodel import Session

from app.tables import metadata
from benchmarks.database import use_temporary_database

pytest_plugins = ["tests.api_fixtures"]

# Tables that hold the bundled data. They are loaded once and shared by all tests.
BUNDLED_TABLE_NAMES = {"region"}

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def engine():
    with use_temporary_database() as engine:
        yield engine


@pytest.fixture
def session(engine):
    """A session whose commits are real. Every table without bundled data is emptied afterwards."""
    with Session(engine) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if table.name not in BUNDLED_TABLE_NAMES:
                connection.execute(table.delete())

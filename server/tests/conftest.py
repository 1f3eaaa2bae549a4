"""Each test run gets a migrated database of its own on the server that DATABASE_URL names."""

import os
from uuid import uuid4

import pytest
from hypothesis import settings
from sqlalchemy import create_engine, text
from sqlmodel import Session

from app.core.database import get_database_url, get_engine
from app.core.migrations import apply_migrations
from app.core.settings import get_settings
from app.regions.loading import load_bundled_regions
from app.tables import metadata

pytest_plugins = ["tests.api_fixtures"]

# Tables that hold the bundled data. They are loaded once and shared by all tests.
BUNDLED_TABLE_NAMES = {"region"}

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def engine():
    server_url = get_database_url()
    database_name = f"dongne_test_{uuid4().hex[:8]}"
    maintenance_engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT"
    )
    with maintenance_engine.connect() as connection:
        connection.execute(
            text(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
        )
        try:
            test_url = server_url.set(database=database_name)
            os.environ["DATABASE_URL"] = test_url.render_as_string(hide_password=False)
            get_settings.cache_clear()
            get_engine.cache_clear()
            apply_migrations()
            with Session(get_engine()) as session, session.begin():
                load_bundled_regions(session)
            yield get_engine()
        finally:
            get_engine().dispose()
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture
def session(engine):
    """A session whose commits are real. Every table without bundled data is emptied afterwards."""
    with Session(engine) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            if table.name not in BUNDLED_TABLE_NAMES:
                connection.execute(table.delete())

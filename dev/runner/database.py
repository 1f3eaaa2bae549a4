"""Creates the development database that DATABASE_URL names, and tracks whether it is loaded."""

import sys
from typing import Any

import psycopg
import typer
from psycopg import sql

from app.core.database import get_database_url

# Stored as the database's comment, so that an interrupted load is repeated by the next run.
LOADED_COMMENT = "loaded"

cli = typer.Typer()
database_url = get_database_url().set(drivername="postgresql")
database_name = sql.Identifier(str(database_url.database))


def connect_to_server() -> psycopg.Connection[tuple[Any, ...]]:
    server_url = database_url.set(database="postgres")
    try:
        return psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is required: start it, or set DATABASE_URL ({reason}).")


@cli.command("create")
def create_database(reset: bool = False) -> None:
    """Create the database unless it exists. Print 'loaded' if it already holds its data."""
    with connect_to_server() as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        ).fetchone():
            sys.exit("PostGIS is required: install it on the PostgreSQL server.")
        if reset:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name)
            )
        row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [database_url.database],
        ).fetchone()
        if row is None:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    database_name
                )
            )
        elif row[0] == LOADED_COMMENT:
            print(LOADED_COMMENT)


@cli.command("mark-loaded")
def mark_loaded() -> None:
    with connect_to_server() as connection:
        connection.execute(
            sql.SQL("COMMENT ON DATABASE {} IS {}").format(database_name, LOADED_COMMENT)
        )


if __name__ == "__main__":
    cli()

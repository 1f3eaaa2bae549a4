"""Publishes the fictional sample set to the migrated database that DATABASE_URL names."""

import sys
from collections.abc import Sequence
from itertools import zip_longest
from typing import Annotated

import typer
from edge_case_projects import generate_acceptance_projects, generate_edge_case_projects
from first_view_projects import generate_clustered_projects, generate_first_view_projects
from generated_projects import ProjectGenerator
from history import History
from sample_complexes import generate_complexes, read_composed_complexes
from sample_context import SampleContext
from sample_lines import generate_rail_lines, generate_road_lines
from sqlmodel import Session, select

from app.addresses.points import AddressPoint, build_address_point, upsert_address_points
from app.core.clock import get_today
from app.core.database import get_engine
from app.core.enums import Precision
from app.publishing.drafts import publish_records
from app.publishing.inputs import ComplexInput, ProjectInput
from app.publishing.models import RecordRow

AUTHOR = "예시 데이터"


def build_histories(context: SampleContext) -> list[History]:
    return [
        *generate_first_view_projects(context),
        *generate_clustered_projects(context),
        *generate_acceptance_projects(context),
        *generate_edge_case_projects(context),
        *generate_rail_lines(context),
        *generate_road_lines(context),
        *ProjectGenerator(context).generate_histories(),
    ]


def list_address_points(
    complexes: Sequence[ComplexInput], histories: Sequence[History]
) -> list[AddressPoint]:
    exact_projects = [
        history.latest
        for history in histories
        if isinstance(history.latest, ProjectInput) and history.latest.precision is Precision.EXACT
    ]
    records: list[ComplexInput | ProjectInput] = [*complexes, *exact_projects]
    return [
        build_address_point(record.address, record.lat, record.lng)
        for record in records
        if record.address and record.lat and record.lng
    ]


def load_sample_set(
    notice_base_url: Annotated[str, typer.Option(help="The page that shows a sample notice.")],
) -> None:
    today = get_today()
    histories = build_histories(SampleContext(today, notice_base_url))
    complexes = [*read_composed_complexes(), *generate_complexes()]
    # The session joins the outer transaction, so an interrupted load leaves the database empty.
    with get_engine().begin() as connection, Session(connection) as session:
        if session.exec(select(RecordRow.id).limit(1)).first():
            sys.exit("The sample set needs an empty database, and DATABASE_URL has records.")
        upsert_address_points(session, list_address_points(complexes, histories))
        publish_records(session, complexes, AUTHOR, today)
        for versions in zip_longest(*(history.versions for history in histories)):
            publish_records(session, [version for version in versions if version], AUTHOR, today)
    print(f"Published {len(histories)} sample projects and {len(complexes)} sample complexes.")


if __name__ == "__main__":
    typer.run(load_sample_set)

"""Searches projects and complexes through their search entries."""

from sqlmodel import Session

from app.complexes.schemas import Complex
from app.projects.schemas import Project
from app.regions.directory import get_region_directory
from app.search.query import SearchQuery
from app.search.schemas import ProjectResult
from app.search.statements import parameterize_query, select_complexes, select_projects


def search_projects(session: Session, query: SearchQuery) -> list[ProjectResult]:
    shape, parameters = parameterize_query(query)
    rows = session.connection().execute(select_projects(shape), parameters).all()
    return [
        ProjectResult(project=Project.model_validate_json(summary_json), matched_name=matched_name)
        for summary_json, matched_name in rows
    ]


def search_complexes(session: Session, query: SearchQuery) -> list[Complex]:
    shape, parameters = parameterize_query(query)
    rows = session.connection().execute(select_complexes(shape), parameters).mappings().all()
    directory = get_region_directory()
    return [Complex(**row, region_label=directory.get_label(row["region_code"])) for row in rows]

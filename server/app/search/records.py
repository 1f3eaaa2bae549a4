"""Searches projects and complexes through their search entries."""

from sqlmodel import Session

from app.complexes.queries import build_complex
from app.complexes.schemas import Complex
from app.projects.schemas import Project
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
    rows = session.connection().execute(select_complexes(shape), parameters).all()
    return [build_complex(row) for row in rows]

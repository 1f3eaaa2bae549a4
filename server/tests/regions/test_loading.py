from sqlmodel import func, select

from app.regions.loading import load_bundled_regions
from app.regions.models import RegionRow
from tests.factories import SONGPA_CODE


def test_loading_again_adds_no_rows(session):
    load_bundled_regions(session)

    assert session.exec(select(func.count(RegionRow.code))).one() == 285


def test_loading_updates_an_outdated_row(session):
    row = session.get(RegionRow, SONGPA_CODE)
    row.name = "옛이름구"
    session.flush()

    load_bundled_regions(session)

    session.refresh(row)
    assert row.name == "송파구"

import json
from datetime import date

import pytest
from sqlmodel import select

from app.changes.models import ChangeEventRow
from app.imports.errors import ImportFileError
from app.imports.queries import list_results
from app.projects.models import ProjectRow
from tests.imports.files import format_dates, get_only_record, import_content

SECTION = {"name": "1단계", "from": "솔빛", "to": "가온", "stage": "construction"}
SOURCE = {
    "title": "고시",
    "issuer": "예시 기관",
    "publishedAt": "2026-03-05",
    "url": "https://example.org",
}
DATASET_SOURCE = SOURCE | {"title": "철도 공사현황", "publishedAt": "2027-01-04"}
PROPERTIES = {
    "code": "L-1",
    "name": "한빛선",
    "mode": "rail",
    "precision": "approximate",
    "stage": "construction",
    "targetDates": {"completed": "2027 상반기"},
    "sections": [SECTION],
    "sources": [SOURCE],
}


def build_feature(**properties):
    geometry = {"type": "MultiLineString", "coordinates": [[[127.05, 37.5], [127.11, 37.5, 12]]]}
    return {"type": "Feature", "geometry": geometry, "properties": PROPERTIES | properties}


def import_features(session, *features):
    content = json.dumps({"type": "FeatureCollection", "features": features}).encode()
    return list_results(session, import_content(session, "lines", content).id)


def test_each_part_of_the_geometry_is_a_section(session):
    import_features(session, build_feature())

    [section] = get_only_record(session).sections
    assert (section.from_name, section.coordinates) == ("솔빛", [(127.05, 37.5), (127.11, 37.5)])


def test_a_target_keeps_its_precision(session):
    import_features(session, build_feature())

    assert format_dates(get_only_record(session).target_dates) == {"completed": "2027-06-30 half"}


@pytest.mark.parametrize(
    ("properties", "column"),
    [({"mode": "ferry"}, "properties.mode"), ({"sections": [SECTION, SECTION]}, "sections")],
)
def test_an_invalid_feature_rejects_only_its_row(session, properties, column):
    results = import_features(session, build_feature(**properties), build_feature(code="L-2"))

    assert [(result.outcome, result.column_name) for result in results] == [
        ("rejected", column),
        ("created", None),
    ]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [(b'{"features": [\n,]}', "2번째 줄"), (b'{"type": "Feature"}', "FeatureCollection")],
)
def test_a_file_that_is_not_geojson_is_refused(session, content, expected_cause):
    with pytest.raises(ImportFileError, match=expected_cause):
        import_content(session, "lines", content)


def test_a_reimport_updates_the_precision_of_a_line(session):
    import_features(session, build_feature())

    import_features(session, build_feature(precision="exact"))

    assert get_only_record(session).precision == "exact"


def test_the_date_of_a_dataset_page_is_not_news(session):
    feature = build_feature(sources=[DATASET_SOURCE], actualDates={"construction": "2019-02"})

    import_features(session, feature)

    assert session.exec(select(ProjectRow.last_activity_at)).one() == date(2019, 2, 28)
    assert session.exec(select(ChangeEventRow.at)).one() == date(2019, 2, 28)


def test_a_stated_source_kind_overrides_the_title(session):
    import_features(session, build_feature(sources=[DATASET_SOURCE | {"isDataset": False}]))

    assert not get_only_record(session).sources[0].is_dataset


def test_swapped_coordinates_are_rejected_with_the_valid_range(session):
    geometry = {"type": "MultiLineString", "coordinates": [[[37.5, 127.05], [37.5, 127.11]]]}

    [result] = import_features(session, build_feature() | {"geometry": geometry})

    assert result.reason == "구간 좌표 ‘37.5’: 124.5 이상이어야 해요."


def test_an_unknown_mode_is_rejected_with_the_valid_values(session):
    [result] = import_features(session, build_feature(mode="ferry"))

    assert result.reason == "properties.mode ‘ferry’: 'rail' or 'road' 중 하나여야 해요."

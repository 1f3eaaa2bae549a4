import pytest

from tests.api_helpers import build_project_at, build_unlocated_project, fetch_json, fetch_pages
from tests.factories import build_line, build_project


def test_cluster_has_the_centroid_and_type_counts_of_its_cell(client, publish):
    publish(
        build_project_at(37.51, 127.07, id="park", subtype="park"),
        build_project_at(37.52, 127.09, id="school", subtype="school"),
        build_project_at(37.56, 127.11, id="factory", subtype="factory"),
    )

    assert fetch_json(client, "/clusters")["items"] == [
        {
            "lat": 37.53,
            "lng": 127.09,
            "counts": {"transport": 0, "jobs": 1, "infra": 2, "housing": 0},
        }
    ]


def test_cell_border_separates_clusters(client, publish):
    publish(
        build_project_at(37.51, 127.0624, id="west"), build_project_at(37.51, 127.0625, id="east")
    )

    clusters = fetch_json(client, "/clusters")["items"]

    assert [cluster["lng"] for cluster in clusters] == [127.0624, 127.0625]


@pytest.mark.parametrize(
    "record",
    [build_line(), build_unlocated_project(), build_project(lifecycle_status="cancelled")],
    ids=["line", "unknown location", "cancelled"],
)
def test_record_without_a_pin_is_in_no_cluster(client, publish, record):
    publish(record)

    assert fetch_json(client, "/clusters")["items"] == []


def test_filters_apply_to_cluster_counts(client, publish):
    publish(build_project(id="park", subtype="park"), build_project(id="school", subtype="school"))

    (cluster,) = fetch_json(client, "/clusters", subtypes="park", stages="planned")["items"]

    assert cluster["counts"]["infra"] == 1


@pytest.mark.usefixtures("page_size_of_two")
def test_cursor_visits_each_cluster_once(client, publish):
    publish(*(build_project_at(lat, 127.1, id=f"P-{lat}") for lat in (37.3, 37.4, 37.51)))

    pages = fetch_pages(client, "/clusters")

    assert [[cluster["lat"] for cluster in page] for page in pages] == [[37.3, 37.4], [37.51]]

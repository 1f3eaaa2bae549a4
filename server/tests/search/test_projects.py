import pytest

from tests.factories import build_line, build_project, publish


def list_matches(results):
    return [(result.project.title, result.match.name) for result in results.projects]


def list_districts(results):
    return [
        (result.match.region_label, result.match.other_district_count)
        for result in results.projects
    ]


def test_title_match_has_no_matched_name(session, search):
    publish(session, build_project(title="나루도서관 건립", aliases=["나루도서관 신관"]))

    assert list_matches(search("나루도서관")) == [("나루도서관 건립", None)]


def test_alias_match_names_the_alias(session, search):
    publish(session, build_project(title="나루도서관 건립", aliases=["책마루"]))

    assert list_matches(search("책마루")) == [("나루도서관 건립", "책마루")]


@pytest.mark.parametrize("text", ["솔빛", "솔빛역", "한빛선 솔빛역", "강남 솔빛역"])
def test_station_match_returns_the_line_and_names_the_station(session, search, text):
    publish(session, build_line(title="한빛선"))

    assert list_matches(search(text)) == [("한빛선", "솔빛")]


@pytest.mark.parametrize("text", ["gtx z", "GTXZ", "지티엑스", "지티엑스 제트", "GTX Z노선"])
def test_line_is_listed_once_for_any_spelling_of_its_title(session, search, text):
    publish(session, build_line(title="GTX-Z"))

    assert list_matches(search(text)) == [("GTX-Z", None)]


@pytest.mark.parametrize("text", ["강남 철도", "송파 철도"])
def test_line_is_found_in_each_district_that_it_serves(session, search, text):
    publish(session, build_line(title="한빛선"))

    assert list_matches(search(text)) == [("한빛선", None)]


def test_finds_project_by_district_and_subtype(session, search):
    publish(
        session,
        build_project(id="P-1", title="나루3구역", subtype="reconstruction"),
        build_project(id="P-2", title="나루4구역", subtype="redevelopment"),
    )

    assert list_matches(search("송파 재건축")) == [("나루3구역", None)]


def test_ranks_larger_grade_first_on_a_tie(session, search):
    publish(
        session,
        build_project(id="P-1", title="나루1관", grade_override="C"),
        build_project(id="P-2", title="나루2관", grade_override="S"),
    )

    assert list_matches(search("나루")) == [("나루2관", None), ("나루1관", None)]


def test_cancelled_project_stays_in_search(session, search):
    publish(session, build_project(title="나루도서관", lifecycle_status="cancelled"))

    assert list_matches(search("나루")) == [("나루도서관", None)]


def test_finds_project_that_belongs_to_a_province_alone(session, search):
    location = {"region_code": "4100000000", "precision": "unknown", "lat": None, "lng": None}
    publish(session, build_project(title="나루도서관", **location))

    assert list_matches(search("경기 나루")) == [("나루도서관", None)]


def test_site_has_its_own_district_only(session, search):
    publish(session, build_project(title="나루도서관"))

    assert list_districts(search("나루")) == [("서울 송파구", 0)]


def test_line_has_its_first_district_and_the_number_of_others(session, search):
    publish(session, build_line(title="한빛선"))

    assert list_districts(search("한빛선")) == [("서울 강남구", 1)]


def test_matched_station_has_its_own_district(session, search):
    publish(session, build_line())

    assert list_districts(search("가온역")) == [("서울 송파구", 0)]


def test_matched_station_without_a_location_has_the_districts_of_its_line(session, search):
    nodes = [*build_line().nodes, {"name": "나루", "kind": "station", "precision": "unknown"}]
    publish(session, build_line(nodes=nodes))

    assert list_districts(search("나루역")) == [("서울 강남구", 1)]


def test_finds_project_by_a_synonym_of_its_subtype(session, search):
    publish(session, build_line(title="한빛선"))

    assert list_matches(search("송파 지하철")) == [("한빛선", None)]


def test_finds_zone_by_the_other_word_for_a_zone(session, search):
    publish(session, build_project(title="나루전략1구역"))

    assert list_matches(search("나루1지구")) == [("나루전략1구역", None)]

from app.publishing.change_detection import detect_changes
from tests.factories import build_line, build_project, build_source, build_stage_fields


def describe_changes(old, new):
    return [(change.kind, change.text) for change in detect_changes(old, new)]


def build_project_with_target(date, precision):
    return build_project(target_dates={"construction": {"date": date, "precision": precision}})


def build_housing_project(current_name):
    steps = [{"name": name, "is_current": name == current_name} for name in ("건축심의", "착공")]
    return build_project(subtype="small_block", procedure_steps=steps)


def build_line_at(line_stage, section_stage):
    section = build_line().sections[0].model_dump() | {"stage": section_stage}
    return build_line(**build_stage_fields(line_stage), sections=[section])


def test_corrected_title_is_not_a_change():
    assert describe_changes(build_project(), build_project(title="새 이름")) == []


def test_reaching_a_stage_does_not_report_its_removed_target():
    old = build_project(target_texts={"confirmed": "심사 후"})
    new = build_project(**build_stage_fields("confirmed"))

    assert describe_changes(old, new) == [("stage", "계획 → 확정")]


def test_moved_target_names_both_periods():
    old = build_project_with_target("2027-04-30", "month")
    new = build_project_with_target("2027-12-31", "half")

    assert describe_changes(old, new) == [("target", "착공 목표 2027.04 → 2027 하반기")]


def test_removed_target_reads_as_unpublished():
    old = build_project_with_target("2028-12-31", "year")

    assert describe_changes(old, build_project()) == [("target", "착공 목표 2028년 → 미공개")]


def test_suspension_is_a_status_change():
    new = build_project(lifecycle_status="suspended")

    assert describe_changes(build_project(), new) == [("status", "사업이 중단됐어요")]


def test_new_current_step_is_a_procedure_change():
    old, new = build_housing_project("건축심의"), build_housing_project("착공")

    assert describe_changes(old, new) == [("procedure", "건축심의 → 착공")]


def test_section_that_opens_alone_is_reported_by_name():
    old = build_line_at("construction", "construction")
    new = build_line_at("construction", "completed")

    assert describe_changes(old, new) == [("procedure", "1단계 공사 중 → 완료")]


def test_section_that_moves_with_its_line_is_not_reported_twice():
    old, new = build_line_at("planned", "planned"), build_line_at("confirmed", "confirmed")

    assert describe_changes(old, new) == [("stage", "계획 → 확정")]


def test_locating_an_unknown_project_is_a_location_change():
    old = build_project(precision="unknown", lat=None, lng=None)

    assert describe_changes(old, build_project()) == [("location", "위치가 확인됐어요")]


def test_move_of_100_m_is_a_location_change():
    old, new = build_project(lat=37.505), build_project(lat=37.5059)

    assert describe_changes(old, new) == [("location", "위치가 바뀌었어요")]


def test_move_of_10_m_is_not_a_change():
    assert describe_changes(build_project(lat=37.505), build_project(lat=37.50509)) == []


def test_added_notice_is_a_source_change():
    notice = build_source(title="변경 고시", published_at="2026-09-01")
    new = build_project(sources=[build_source(), notice])

    assert describe_changes(build_project(), new) == [("source", "새 출처: 변경 고시")]


def test_corrected_source_url_is_not_a_change():
    new = build_project(sources=[build_source(url="https://example.org/notices/2")])

    assert describe_changes(build_project(), new) == []

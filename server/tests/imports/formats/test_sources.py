import pytest

from app.imports.formats.sources import is_dataset_title


@pytest.mark.parametrize(
    ("source_title", "expected"),
    [
        ("지방도 공사현황 (2026년 12월)", True),
        ("서울 도시철도 사업 목록", True),
        ("한빛선 추진 현황", False),
        ("도시철도망 구축계획 고시", False),
        ("도시철도 추진현황 보도자료", False),
        ("데이터센터 진입도로 착공", False),
    ],
)
def test_only_a_list_that_does_not_name_the_project_is_a_dataset(source_title, expected):
    assert is_dataset_title(source_title, "서울 한빛선(트램)") is expected

import pytest

from tests.imports.files import POINT_ROW, import_rows


@pytest.mark.parametrize(("lat", "outcome"), [("37.51", "unchanged"), ("37.511", "updated")])
def test_a_known_address_is_compared_with_its_point(session, lat, outcome):
    import_rows(session, "address-points", POINT_ROW)

    [result] = import_rows(session, "address-points", POINT_ROW | {"위도": lat})

    assert result.outcome == outcome


@pytest.mark.parametrize(
    ("cells", "column"),
    [({"주소": "서울특별시 송파구"}, "주소"), ({"위도": "35.1"}, "주소"), ({"경도": ""}, "경도")],
)
def test_an_invalid_point_is_rejected(session, cells, column):
    [result] = import_rows(session, "address-points", POINT_ROW | cells)

    assert (result.outcome, result.column_name) == ("rejected", column)

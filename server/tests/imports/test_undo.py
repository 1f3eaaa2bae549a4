from datetime import date

from app.addresses.geocoder import geocode_address
from app.addresses.models import AddressPointRow
from app.imports.pipeline import discard_import
from tests.factories import build_source
from tests.imports.files import COMPLEX_ROW, POINT_ROW, count_rows, get_only_record, import_rows

ZONE_ROW = {
    "CODE": "1",
    "자치구": "송파구",
    "구역명": "한빛1",
    "지번주소": "잠실동 900",
    "사업유형": "재개발",
    "사업추진단계": "구역지정",
}


def import_and_discard(session, format_name, row, **options):
    [result] = import_rows(session, format_name, row, publish=False, **options)
    discard_import(session, result.run_id)
    return result


def test_the_date_of_a_discarded_file_does_not_block_an_earlier_edition(session):
    march, june, december = (
        build_source(published_at=date(2026, month, 1)) for month in (3, 6, 12)
    )
    import_rows(session, "complexes", COMPLEX_ROW, source=march)
    import_and_discard(session, "complexes", COMPLEX_ROW, source=december)

    import_rows(session, "complexes", COMPLEX_ROW | {"세대수": "900"}, source=june)

    assert get_only_record(session).households == 900


def test_the_code_of_a_discarded_row_can_denote_another_zone(session):
    discarded = import_and_discard(session, "seoul-renewal", ZONE_ROW, source=build_source())

    [result] = import_rows(
        session, "seoul-renewal", ZONE_ROW | {"구역명": "솔빛2"}, source=build_source()
    )

    assert result.record_id != discarded.record_id


def test_discarding_deletes_created_points_and_their_inferred_roads(session):
    import_and_discard(session, "address-points", POINT_ROW)

    assert count_rows(session, AddressPointRow) == 0


def test_discarding_restores_a_moved_point(session):
    import_rows(session, "address-points", POINT_ROW)

    import_and_discard(session, "address-points", POINT_ROW | {"위도": "37.512"})

    assert geocode_address(session, POINT_ROW["주소"]).lat == 37.51


def test_discarding_keeps_a_point_that_a_later_import_moved(session):
    [result] = import_rows(session, "address-points", POINT_ROW, publish=False)
    import_rows(session, "address-points", POINT_ROW | {"위도": "37.512"})

    discard_import(session, result.run_id)

    assert geocode_address(session, POINT_ROW["주소"]).lat == 37.512


def test_discarding_keeps_published_points(session):
    [result] = import_rows(session, "address-points", POINT_ROW)

    discard_import(session, result.run_id)

    assert geocode_address(session, POINT_ROW["주소"]).lat == 37.51

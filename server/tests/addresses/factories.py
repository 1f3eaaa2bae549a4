from app.addresses.points import build_address_point, upsert_address_points


def store_points(session, *points):
    """Store each (address, lat, lng) and return the outcomes."""
    return upsert_address_points(session, [build_address_point(*point) for point in points])

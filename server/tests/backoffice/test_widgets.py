from tests.factories import build_complex, publish

VIEW = {"lat": 37.51, "lng": 127.1, "scale": 0.00004, "width": 800, "height": 400}


def test_base_map_draws_a_complex_at_its_position(client, session):
    publish(session, build_complex(lat=37.516, lng=127.1))

    markup = client.get("/widgets/base-map", params=VIEW).text

    assert 'x="400.0" y="50.0">나루마을 아파트<' in markup


def test_base_map_names_the_surrounding_dongs(client):
    assert ">잠실동<" in client.get("/widgets/base-map", params=VIEW).text


def test_base_map_names_a_dong_whose_center_is_out_of_view(client):
    view = VIEW | {"lat": 37.513, "lng": 127.097, "scale": 0.000004}

    assert ">잠실동<" in client.get("/widgets/base-map", params=view).text


def test_base_map_marks_the_selected_district(client):
    markup = client.get("/widgets/base-map", params=VIEW | {"region_code": "1171000000"}).text

    assert markup.count('class="land selected"') == 1


def test_fetched_csrf_token_is_accepted(client):
    token = client.get("/widgets/csrf-token").text

    assert client.post("/sign-out", data={"csrf_token": token}).url.path == "/sign-in"


def test_map_bounds_surround_the_selected_region(client):
    [[west, south], [east, north]] = client.get("/widgets/map-bounds?region_code=1171000000").json()

    assert [round(value, 1) for value in (west, south, east, north)] == [127.1, 37.5, 127.2, 37.5]


def test_pressed_point_resolves_to_its_district(client):
    assert client.get("/widgets/district-code?lat=37.5&lng=127.04").text == "1168000000"


def test_grade_is_proposed_from_the_typed_size(client):
    parameters = {"subtype": "reconstruction", "facts-household_count": "1,200"}

    response = client.get("/widgets/proposed-grade", params=parameters)

    assert response.text == "제안: 규모 A (세대수 기준)"

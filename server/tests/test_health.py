from tests.support.databases import create_unused_database_url
from tests.support.device import Device


def test_health_returns_200_when_the_database_answers(anonymous_device):
    response = anonymous_device.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_returns_503_without_the_database(start_api_server):
    with Device(start_api_server(database_url=create_unused_database_url())) as device:
        assert device.get("/health").status_code == 503

from contextlib import ExitStack

import hypothesis
import jwt
import pytest

from app.auth.passwords import password_context
from app.auth.tokens import load_signing_key
from app.settings import Settings
from tests.support.databases import create_temporary_database
from tests.support.device import Device
from tests.support.factories import build_credentials, build_cycle, build_patient, build_session
from tests.support.servers import HOST, run_api_server, run_smtp_server

# The lowest bcrypt cost lets every test register accounts of its own.
password_context.update(bcrypt_sha256__rounds=4)

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=40,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def inbox():
    with run_smtp_server() as smtp_inbox:
        yield smtp_inbox


@pytest.fixture(scope="session")
def settings(database_url, inbox, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host=HOST,
        smtp_port=inbox.port,
        smtp_sender="Aplomb <aplomb@example.com>",
        smtp_username=None,
        smtp_security="none",
    )


@pytest.fixture(scope="session")
def api_url(settings):
    with run_api_server(settings) as url:
        yield url


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api_server(settings, exit_stack):
    """Start a further instance of the app with some settings overridden, and return its URL."""
    return lambda **overrides: exit_stack.enter_context(
        run_api_server(settings.model_copy(update=overrides))
    )


@pytest.fixture
def anonymous_device(api_url, exit_stack):
    return exit_stack.enter_context(Device(api_url))


@pytest.fixture
def create_device(api_url, exit_stack):
    def create_signed_in_device(url=api_url, same_account_as=None):
        device = exit_stack.enter_context(Device(url))
        if same_account_as is None:
            response = device.post("/auth/register", json=build_credentials())
        else:
            response = same_account_as.log_in()
        device.store_auth(response.raise_for_status().json())
        return device

    return create_signed_in_device


@pytest.fixture
def device(create_device):
    """A device of a new account. Accounts, not databases, isolate the tests from each other."""
    return create_device()


@pytest.fixture
def second_device(create_device, device):
    return create_device(same_account_as=device)


@pytest.fixture
def other_owner(create_device):
    return create_device()


@pytest.fixture
def patient(device):
    return device.save_row("patients", build_patient())


@pytest.fixture
def cycle(device, patient):
    return device.save_row("cycles", build_cycle(patient))


@pytest.fixture
def session(device, cycle):
    return device.save_row("sessions", build_session(cycle))


@pytest.fixture
def rows(device):
    return device.save_row_in_each_collection()


@pytest.fixture
def owner_directory(settings, device):
    return settings.media_directory / device.user["id"]


@pytest.fixture(params=["missing", "expired", "wrong-key", "unsigned"])
def invalid_token(request, device, settings):
    """A token for the account of `device` that the server must refuse."""
    key = load_signing_key(settings)
    claims = jwt.decode(device.token, key)
    return {
        "missing": None,
        "expired": jwt.encode(claims | {"exp": 1}, key),
        "wrong-key": jwt.encode(claims, jwt.Key.load(b"x" * 32, "HS256")),
        "unsigned": jwt.encode(claims, None, algorithm="none"),
    }[request.param]

import smtplib
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from app.password_reset.mailer import send_email
from tests.support.servers import HOST, run_smtp_server

RECIPIENT = "ana@example.com"
TLS_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def untrusted_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


@pytest.fixture
def trusted_context(untrusted_context, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield untrusted_context


def send_test_email(settings, inbox, **overrides):
    smtp_settings = settings.model_copy(update={"smtp_port": inbox.port} | overrides)
    send_email(settings=smtp_settings, recipient=RECIPIENT, subject="Subject", body="Body")


@pytest.mark.parametrize("security", TLS_OPTION_BY_SECURITY)
def test_email_is_sent_over_tls(settings, trusted_context, security):
    with run_smtp_server(**{TLS_OPTION_BY_SECURITY[security]: trusted_context}) as inbox:
        send_test_email(settings, inbox, smtp_security=security)

    assert inbox.receive_message(RECIPIENT)["From"] == "Aplomb <aplomb@example.com>"


@pytest.mark.parametrize("security", TLS_OPTION_BY_SECURITY)
def test_untrusted_certificate_is_refused(settings, untrusted_context, security):
    with (
        run_smtp_server(**{TLS_OPTION_BY_SECURITY[security]: untrusted_context}) as inbox,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        send_test_email(settings, inbox, smtp_security=security)


def test_starttls_does_not_fall_back_to_plain_text(settings, inbox):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_test_email(settings, inbox, smtp_security="starttls")


def test_credentials_are_sent_to_the_smtp_server(settings, trusted_context):
    received_credentials = []

    def accept_credentials(server, session, envelope, mechanism, credentials):
        received_credentials.append(tuple(credentials))
        return AuthResult(success=True)

    with run_smtp_server(tls_context=trusted_context, authenticator=accept_credentials) as inbox:
        send_test_email(
            settings,
            inbox,
            smtp_security="starttls",
            smtp_username="aplomb",
            smtp_password=SecretStr("secret"),
        )

    assert received_credentials == [(b"aplomb", b"secret")]

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from app.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


def connect_to_smtp_server(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def send_email(*, settings: Settings, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(body, cte="quoted-printable")

    with connect_to_smtp_server(settings) as connection:
        if settings.smtp_security == "starttls":
            # Without a context, smtplib does not verify the certificate.
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username is not None:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(message, to_addrs=[recipient])

import asyncio
import socket
import ssl
from contextlib import AsyncExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from firmday.integrations.mail import Mail, MailDeliveryError
from firmday.integrations.smtp import SmtpMailer, SmtpSettings

MAIL = Mail(to="user@example.com", subject="123456 is your Firmday code", text="It is 123456\n")


class Inbox:
    def __init__(self):
        self.envelopes = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address.startswith("unknown"):
            return f"550 <{address}> does not exist"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"firmday", b"secret"), handled=False)


def build_mailer(port, **settings):
    return SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=port, from_address="codes@example.org", **settings)
    )


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def ca_file(authority, tmp_path):
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    return tmp_path / "ca.pem"


@pytest.fixture
def tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def start_server(inbox):
    """A function that starts aiosmtpd on a free port, and returns the port."""
    async with AsyncExitStack() as stack:

        async def start_server(implicit_tls_context=None, **options):
            server = await asyncio.get_running_loop().create_server(
                lambda: SMTP(inbox, hostname="test", **options),
                "127.0.0.1",
                ssl=implicit_tls_context,
            )
            stack.callback(server.close)
            return server.sockets[0].getsockname()[1]

        yield start_server


@pytest.fixture
async def port(start_server, tls_context):
    return await start_server(
        tls_context=tls_context, require_starttls=True, authenticator=authenticate
    )


async def test_delivers_the_mail_over_starttls(port, ca_file, inbox):
    await build_mailer(port, ca_file=ca_file).send_mail(MAIL)
    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.org", [MAIL.to])
    assert (message["Subject"], message.get_content()) == (MAIL.subject, "It is 123456\r\n")


async def test_delivers_the_mail_over_implicit_tls(start_server, tls_context, ca_file, inbox):
    port = await start_server(implicit_tls_context=tls_context)
    await build_mailer(port, ca_file=ca_file, implicit_tls=True).send_mail(MAIL)
    assert len(inbox.envelopes) == 1


async def test_logs_in_when_a_username_is_set(start_server, tls_context, ca_file, inbox):
    port = await start_server(
        tls_context=tls_context, authenticator=authenticate, auth_required=True
    )
    await build_mailer(port, ca_file=ca_file, username="firmday", password="secret").send_mail(MAIL)
    assert len(inbox.envelopes) == 1


async def test_reports_a_wrong_password(port, ca_file):
    mailer = build_mailer(port, ca_file=ca_file, username="firmday", password="wrong")
    with pytest.raises(MailDeliveryError, match="535"):
        await mailer.send_mail(MAIL)


async def test_sends_nothing_to_a_server_without_tls(start_server, inbox):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await build_mailer(await start_server()).send_mail(MAIL)
    assert inbox.envelopes == []


async def test_rejects_an_untrusted_certificate(port):
    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        await build_mailer(port).send_mail(MAIL)


async def test_error_omits_a_refused_recipient(port, ca_file):
    mail = Mail(to="unknown@example.com", subject="Subject", text="Text")
    with pytest.raises(MailDeliveryError, match=r"^SMTPRecipientRefused: reply code 550$"):
        await build_mailer(port, ca_file=ca_file).send_mail(mail)


async def test_times_out_when_the_server_sends_no_greeting():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mailer = build_mailer(listener.getsockname()[1], timeout_seconds=0.05)
        with pytest.raises(MailDeliveryError, match="Timeout"):
            await mailer.send_mail(MAIL)

"""Sends mail through an SMTP server, always over TLS with a verified certificate."""

import asyncio
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
from pydantic import EmailStr, Field, FilePath, SecretStr
from pydantic_settings import SettingsConfigDict

from firmday.integrations.mail import Mail, MailDeliveryError
from firmday.settings import EnvironmentSettings

IMPLICIT_TLS_PORT = 465


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = Field(default=587, gt=0, lt=65536)
    from_address: EmailStr
    username: str | None = None
    password: SecretStr = SecretStr("")
    implicit_tls: bool = False
    ca_file: FilePath | None = None
    timeout_seconds: float = Field(default=20, gt=0)


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        uses_implicit_tls = settings.implicit_tls or settings.port == IMPLICIT_TLS_PORT
        try:
            async with asyncio.timeout(settings.timeout_seconds):
                await aiosmtplib.send(
                    self.build_message(mail),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value(),
                    use_tls=uses_implicit_tls,
                    start_tls=not uses_implicit_tls,
                    tls_context=self.tls_context,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(describe_error(error)) from None

    def build_message(self, mail: Mail) -> EmailMessage:
        from_address = self.settings.from_address
        message = EmailMessage()
        message["From"] = formataddr(("Firmday", from_address))
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        return message


def describe_error(error: Exception) -> str:
    """Omit the text of the server's replies, which can quote the recipient."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return f"{type(error).__name__}: reply code {error.code}"
    return f"{type(error).__name__}: {error}"

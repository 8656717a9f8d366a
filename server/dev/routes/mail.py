from fastapi import APIRouter

from dev.fakes.mailer import FakeMailer
from firmday.dependencies import AppIntegrations
from firmday.integrations.mail import Mail

router = APIRouter()


@router.get("/mail")
async def list_sent_mails(integrations: AppIntegrations) -> list[Mail]:
    """Return the fake mailer's mail, oldest first. A real mailer keeps none."""
    mailer = integrations.mailer
    return mailer.sent_mails if isinstance(mailer, FakeMailer) else []

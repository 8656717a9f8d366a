from fastapi import APIRouter

from dev.fakes.push import FakePushSender, RecordedPush
from firmday.dependencies import AppSettings

router = APIRouter()


@router.get("/pushes")
async def list_pushes(settings: AppSettings) -> list[RecordedPush]:
    """Return the pushes that the fake sender recorded, oldest first."""
    return await FakePushSender(settings.database_url).list_pushes()

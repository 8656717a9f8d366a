from fastapi import APIRouter

from dev.fakes.coach import FakeCoach
from dev.fakes.transcriber import FakeTranscriber
from firmday.dependencies import AppIntegrations
from firmday.schemas import Schema

router = APIRouter()


class CoachStatus(Schema):
    is_coach_fake: bool
    is_transcriber_fake: bool


@router.get("/coach")
async def get_coach_status(integrations: AppIntegrations) -> CoachStatus:
    return CoachStatus(
        is_coach_fake=isinstance(integrations.language_model, FakeCoach),
        is_transcriber_fake=isinstance(integrations.transcriber, FakeTranscriber),
    )

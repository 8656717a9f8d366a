from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Literal
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import insert

from dev.sample_data import scenarios
from dev.sample_data.history import build_history_scenario
from dev.sample_data.rows import SampleDecision, build_rows
from firmday.accounts.users import lock_user
from firmday.clock import get_current_time
from firmday.decisions.models import Decision, DecisionStatus
from firmday.dependencies import DatabaseSession, UserId
from firmday.reminders.service import replace_reminders
from firmday.schemas import Schema
from firmday.versioning import allocate_version

router = APIRouter()


class SeedRequest(Schema):
    scenario: Literal["sample", "history", "overdue", "longest"]
    # The number of decisions in the "history" scenario.
    closed_count: int = Field(default=12, ge=1, le=10_000)
    is_pro: bool = False


def build_samples(body: SeedRequest, now: datetime) -> list[SampleDecision]:
    match body.scenario:
        case "sample":
            return scenarios.build_sample_scenario(now)
        case "history":
            return build_history_scenario(now, body.closed_count)
        case "overdue":
            return scenarios.build_overdue_scenario(now)
        case "longest":
            return scenarios.build_longest_scenario(now)


@router.post("/seed", status_code=HTTPStatus.NO_CONTENT)
async def seed_decisions(body: SeedRequest, user_id: UserId, session: DatabaseSession) -> None:
    """Add a scenario's decisions to the caller's account. They arrive with the next pull."""
    async with session.begin():
        user = await lock_user(session, user_id)
        now = get_current_time().astimezone(ZoneInfo(user.time_zone or "UTC"))
        samples = build_samples(body, now)
        user.decisions_started += len(samples)
        if body.is_pro:
            user.pro_expires_at = now + timedelta(days=30)
        user.version = allocate_version(user)
        rows_by_model = build_rows(user, samples)
        for model, rows in rows_by_model.items():
            await session.execute(insert(model).execution_options(render_nulls=True), rows)
        deadlines = {
            row["id"]: row["deadline"]
            for row in rows_by_model[Decision]
            if row["status"] == DecisionStatus.LOCKED
        }
        await replace_reminders(session, user, deadlines)

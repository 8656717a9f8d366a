from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from firmday.dependencies import DatabaseSession
from firmday.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    async with session.begin():
        await session.execute(select(1))
    return Health(status="ok")

"""A user with a row in every table that holds user data."""

from datetime import timedelta

from sqlalchemy import Text, cast, func, select

from firmday.clock import get_current_time
from firmday.database import Base
from tests.support.accounts import build_fake_purchase_token, post_purchase
from tests.support.builders import build_lock, build_mutation
from tests.support.coaching import get_messages, start_decision


async def populate_user(device):
    expires_at = get_current_time() + timedelta(days=30)
    token = build_fake_purchase_token(expires_at, subscription_id=device.user_id)
    (await post_purchase(device, token)).raise_for_status()
    for scenario in ("sample", "history"):
        (await device.post("/dev/seed", {"scenario": scenario})).raise_for_status()
    decision_id = await start_decision(device)
    reply = (await get_messages(device))[-1]
    (await device.post(f"/messages/{reply['id']}/report")).raise_for_status()
    decision_type = {"speed": "fast", "followThrough": "high", "trigger": "evidence"}
    assert await device.push(
        build_lock(decision_id),
        build_mutation("deleteDecision", decisionId=await start_decision(device)),
        build_mutation("saveDecisionType", **decision_type, basedOnCount=99),
    ) == [None, None, None]


def list_user_tables():
    return {name for name, table in Base.metadata.tables.items() if "user_id" in table.columns}


async def count_rows_containing(session_factory, value):
    """Return the number of rows whose text contains `value`, for each table that has any."""
    row_counts = {}
    async with session_factory() as session:
        for name, table in Base.metadata.tables.items():
            row_text = cast(table.table_valued(), Text)
            row_counts[name] = await session.scalar(
                select(func.count()).select_from(table).where(row_text.contains(str(value)))
            )
    return {name: row_count for name, row_count in row_counts.items() if row_count}

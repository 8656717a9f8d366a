from datetime import timedelta

import pytest

from firmday.clock import get_current_time
from firmday.decisions.jobs import abandon_idle_drafts
from tests.support.builders import build_lock, build_reopen, create_draft


async def create_idle_draft(session_factory, device, idle_days):
    created_at = get_current_time() - timedelta(days=idle_days)
    return await create_draft(session_factory, device, created_at)


@pytest.mark.parametrize(("idle_days", "expected"), [(29.9, "draft"), (30, "abandoned")])
async def test_draft_is_abandoned_after_30_days(
    session_factory, integrations, device, idle_days, expected
):
    decision_id = await create_idle_draft(session_factory, device, idle_days)

    await abandon_idle_drafts(session_factory, integrations)

    assert (await device.get_decision(decision_id))["status"] == expected


async def test_abandonment_arrives_through_sync(session_factory, integrations, device):
    decision_ids = {await create_idle_draft(session_factory, device, 31) for _ in range(2)}
    cursor = (await device.pull())["cursor"]

    await abandon_idle_drafts(session_factory, integrations)

    decisions = (await device.pull(cursor))["changes"]["decisions"]
    assert {decision["id"] for decision in decisions} == decision_ids


async def test_idle_reopened_decision_keeps_its_status(session_factory, integrations, device):
    decision_id = await create_idle_draft(session_factory, device, 31)
    lock = build_lock(decision_id)
    await device.push(lock, build_reopen(decision_id, lock["id"]))

    await abandon_idle_drafts(session_factory, integrations)

    assert (await device.get_decision(decision_id))["status"] == "reopened"

from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from firmday.diagnostics.jobs import purge_old_reports
from firmday.diagnostics.models import DiagnosticReport
from tests.support.device import get_error
from tests.support.populated_user import count_rows_containing

FRAMES = "at render (address at index.bundle:1:2345)\nat forEach (native)"


def build_report(**fields):
    return {
        "errorName": "TypeError",
        "stack": FRAMES,
        "appVersion": "1.0.0",
        "buildNumber": "7",
        "systemName": "iOS",
        "systemVersion": "26.1",
        "model": "iPhone 17",
        **fields,
    }


async def list_reports(session_factory):
    async with session_factory() as session:
        return list(await session.scalars(select(DiagnosticReport)))


async def test_stores_a_report_without_a_token(client, session_factory):
    await client.post("/diagnostics", json=build_report())
    [report] = await list_reports(session_factory)
    assert (report.error_name, report.stack, report.model) == ("TypeError", FRAMES, "iPhone 17")


async def test_drops_the_message_from_the_stack(client, session_factory):
    stack = f"Error: cannot save 'Sell the shop\nat a loss'\n    {FRAMES}"
    await client.post("/diagnostics", json=build_report(stack=stack))
    assert [report.stack for report in await list_reports(session_factory)] == [FRAMES]


async def test_stores_no_user_id_when_a_token_is_sent(device, session_factory):
    (await device.post("/diagnostics", build_report())).raise_for_status()
    assert await count_rows_containing(session_factory, device.user_id) == {"users": 1}


async def test_accepts_nul_and_a_lone_surrogate(device, session_factory):
    await device.post("/diagnostics", build_report(model="a\0\ud800"))
    assert [report.model for report in await list_reports(session_factory)] == ["a\ufffd"]


@pytest.mark.parametrize(
    "fields", [{"message": "text"}, {"userId": "1"}, {"stack": "a" * 8001}, {"model": "a" * 101}]
)
async def test_rejects_an_unknown_or_oversized_field(client, fields):
    response = await client.post("/diagnostics", json=build_report(**fields))
    assert get_error(response) == (422, "invalid_request")


async def test_allows_30_reports_an_hour(client):
    responses = [await client.post("/diagnostics", json=build_report()) for _ in range(31)]
    assert [response.status_code for response in responses] == [204] * 30 + [429]


async def test_purges_reports_after_30_days(client, session_factory, integrations):
    await client.post("/diagnostics", json=build_report(buildNumber="7"))
    with time_machine.travel(timedelta(days=30)):
        await client.post("/diagnostics", json=build_report(buildNumber="8"))
        await purge_old_reports(session_factory, integrations)
    assert [report.build_number for report in await list_reports(session_factory)] == ["8"]

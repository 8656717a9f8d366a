"""The production API's log, after failures whose errors quote a user's text."""

import pytest
from starlette.responses import JSONResponse

from dev.processes import PRODUCTION_VARIABLES, run_api_module
from tests.support.builders import build_create_task, create_draft, create_locked_decision
from tests.support.coaching import send_message
from tests.support.device import get_error, sign_up
from tests.support.http_server import run_scripted_server
from tests.support.processes import open_client

USER_TEXT = "Dismiss Alex"


@pytest.fixture
async def api(database_url):
    async with run_scripted_server() as provider:
        provider.respond_with(JSONResponse({"error": {"message": USER_TEXT}}, status_code=400))
        variables = {**PRODUCTION_VARIABLES, "COACH_BASE_URL": f"{provider.url}/v1"}
        async with run_api_module("firmday.main", database_url, **variables) as api:
            yield api


@pytest.fixture
async def device(api):
    async with open_client(api) as client:
        yield await sign_up(client)


@pytest.fixture
def failing_constraint(connection):
    connection.execute("ALTER TABLE tasks ADD CONSTRAINT always_fails CHECK (false)")
    yield "always_fails"
    connection.execute("ALTER TABLE tasks DROP CONSTRAINT always_fails")


async def test_database_error_is_logged_without_its_row(
    api, session_factory, device, failing_constraint
):
    decision_id, _ = await create_locked_decision(session_factory, device)

    response = await device.post(
        "/sync", {"mutations": [build_create_task(decision_id, USER_TEXT)]}
    )

    assert get_error(response) == (500, "internal_error")
    await api.wait_for_log(f"constraint {failing_constraint}")
    assert USER_TEXT not in api.read_log()


async def test_invalid_stored_record_is_logged_without_its_values(api, session_factory, device):
    await create_draft(session_factory, device, summary={"options": USER_TEXT})

    await device.request("GET", "/sync")

    await api.wait_for_log("ValidationError")
    assert USER_TEXT not in api.read_log()


async def test_model_error_is_logged_without_its_message(api, device):
    await send_message(device, device.user_id, USER_TEXT)

    await api.wait_for_log("model call failed")
    assert USER_TEXT not in api.read_log()

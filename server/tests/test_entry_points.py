import pytest
from starlette.responses import JSONResponse

from dev.processes import PRODUCTION_VARIABLES, run_api_module, run_module, wait_until
from tests.support.device import sign_up
from tests.support.http_server import run_scripted_server
from tests.support.processes import open_client, run_api


@pytest.fixture
async def production_client(database_url):
    async with (
        run_api_module("firmday.main", database_url, **PRODUCTION_VARIABLES) as api,
        open_client(api) as client,
    ):
        yield client


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "COACH_MODEL", "SMTP_HOST"])
async def test_production_entry_exits_and_names_a_missing_variable(database_url, name):
    with run_module(["firmday.main"], database_url, **{**PRODUCTION_VARIABLES, name: ""}) as server:
        exit_code = await wait_until(server.process.poll)

        assert (exit_code, server.read_log()) == (
            1,
            f"Invalid configuration. {name}: Field required\n",
        )


async def test_production_entry_has_no_development_route(production_client):
    response = await production_client.get("/dev/mail")

    assert response.status_code == 404


async def test_production_entry_refuses_a_fake_purchase(production_client):
    device = await sign_up(production_client)
    purchase = {"store": "app_store", "purchaseToken": "fake:1:9999999999999", "isRestore": True}

    await device.post("/billing/verify", purchase)

    assert (await device.get_user())["isPro"] is False


async def test_development_entry_calls_the_configured_coach(database_url):
    async with run_scripted_server() as provider:
        provider.respond_with(JSONResponse({}, status_code=401))
        variables = {"COACH_BASE_URL": f"{provider.url}/v1", "COACH_MODEL": "coach"}
        async with run_api(database_url, **variables) as client:
            device = await sign_up(client)
            message = {"id": device.user_id, "text": "Raise the price?", "viaVoice": False}
            await device.post(f"/decisions/{device.user_id}/messages", message)

    assert len(provider.requests) == 1


async def test_development_entry_replaces_only_the_configured_service(database_url):
    variables = {"TRANSCRIPTION_BASE_URL": "http://127.0.0.1/v1", "TRANSCRIPTION_MODEL": "model"}
    async with run_api(database_url, **variables) as client:
        response = await client.get("/dev/coach")

    assert response.json() == {"isCoachFake": True, "isTranscriberFake": False}

"""Runs the APNs client against a local HTTP/2 server that follows Apple's documentation."""

import asyncio
import socket
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
import trustme
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from hypercorn import Config
from hypercorn.asyncio import serve
from jose import jwt
from pydantic import ValidationError
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.processes import find_free_port
from firmday.integrations.apns import ApnsClient, ApnsSettings
from firmday.integrations.push import Push, PushResult

KEY = ec.generate_private_key(ec.SECP256R1())
KEY_PEM = KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
EXPIRES_AT = datetime(2027, 2, 11, tzinfo=UTC)


@dataclass
class ApnsServer:
    port: int
    requests: list = field(default_factory=list)
    responses_by_token: dict = field(default_factory=dict)

    async def handle_push(self, request):
        await request.body()
        self.requests.append(request)
        return self.responses_by_token.get(request.path_params["token"], Response())

    def list_provider_tokens(self):
        return [each.headers["authorization"].removeprefix("bearer ") for each in self.requests]


@pytest.fixture
async def server(tmp_path, monkeypatch):
    authority, config, stopped = trustme.CA(), Config(), asyncio.Event()
    config.certfile = config.keyfile = str(tmp_path / "server.pem")
    authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(config.certfile)
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    listener = socket.create_server(("127.0.0.1", 0))
    server = ApnsServer(listener.getsockname()[1])
    config.bind = [f"fd://{listener.detach()}"]
    app = Starlette(routes=[Route("/3/device/{token}", server.handle_push, methods=["POST"])])
    task = asyncio.create_task(serve(app, config, shutdown_trigger=stopped.wait))
    yield server
    stopped.set()
    await task


def create_client(port, private_key=KEY_PEM):
    return ApnsClient(
        ApnsSettings(
            team_id="TEAM",
            key_id="KEY",
            private_key=private_key,
            bundle_id="app.firmday",
            base_url=f"https://127.0.0.1:{port}",
        )
    )


def build_push(device_token="a1"):
    return Push(device_token, "Title", "Body", uuid4(), "collapse", EXPIRES_AT)


async def test_payload_has_the_alert_and_the_decision_id(server):
    push = build_push()

    await create_client(server.port).send_pushes([push])

    assert await server.requests[0].json() == {
        "aps": {"alert": {"title": "Title", "body": "Body"}, "sound": "default"},
        "decisionId": str(push.decision_id),
    }


async def test_request_has_the_apns_headers(server):
    await create_client(server.port).send_pushes([build_push()])

    headers = server.requests[0].headers
    assert {name: value for name, value in headers.items() if name.startswith("apns-")} == {
        "apns-topic": "app.firmday",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "collapse",
        "apns-expiration": str(int(EXPIRES_AT.timestamp())),
    }


async def test_batch_shares_one_http2_connection(server):
    await create_client(server.port).send_pushes([build_push() for _ in range(20)])

    actual = [(request.scope["http_version"], request.client) for request in server.requests]
    assert actual == [("2", server.requests[0].client)] * 20


async def test_provider_token_is_signed_for_the_team(server):
    await create_client(server.port).send_pushes([build_push()])

    (token,) = server.list_provider_tokens()
    claims = jwt.decode(token, KEY.public_key(), ["ES256"], options={"require_iat": True})
    assert (claims["iss"], jwt.get_unverified_header(token)["kid"]) == ("TEAM", "KEY")


@pytest.mark.parametrize(("minutes", "expected"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(server, minutes, expected):
    client = create_client(server.port)
    await client.send_pushes([build_push()])

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        await client.send_pushes([build_push()])

    assert len(set(server.list_provider_tokens())) == expected


async def test_expired_provider_token_is_signed_again(server):
    server.responses_by_token["a1"] = JSONResponse({"reason": "ExpiredProviderToken"}, 403)
    client = create_client(server.port)

    for _ in range(2):
        await client.send_pushes([build_push()])

    assert len(set(server.list_provider_tokens())) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected"),
    [
        (410, "Unregistered", PushResult.DEAD_TOKEN),
        (400, "BadDeviceToken", PushResult.DEAD_TOKEN),
        (403, "ExpiredProviderToken", PushResult.TEMPORARY_FAILURE),
        (403, "InvalidProviderToken", PushResult.TEMPORARY_FAILURE),
        (429, "TooManyRequests", PushResult.TEMPORARY_FAILURE),
        (503, "ServiceUnavailable", PushResult.TEMPORARY_FAILURE),
        (502, None, PushResult.TEMPORARY_FAILURE),
        (413, "PayloadTooLarge", PushResult.PERMANENT_FAILURE),
    ],
)
async def test_rejection_affects_only_its_push(server, status, reason, expected):
    server.responses_by_token["a1"] = JSONResponse({"reason": reason}, status)

    actual = await create_client(server.port).send_pushes([build_push("a1"), build_push("b2")])

    assert actual == [expected, PushResult.ACCEPTED]


async def test_unreachable_server_is_a_temporary_failure():
    actual = await create_client(find_free_port()).send_pushes([build_push()])

    assert actual == [PushResult.TEMPORARY_FAILURE]


def test_malformed_private_key_is_refused():
    with pytest.raises(ValidationError, match="PEM text"):
        create_client(443, private_key="AuthKey.p8")

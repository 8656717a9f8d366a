"""Checks the token on every operation in `openapi.json`, so that a new route is covered too."""

import json
from datetime import timedelta
from uuid import uuid4

import pytest
from jose import jwt
from jose.utils import base64url_encode
from pydantic import SecretStr
from sqlalchemy import select

from dev.export_openapi import OPENAPI_PATH
from dev.settings import DEVELOPMENT_TOKEN_SECRET
from firmday.accounts.models import User
from firmday.accounts.tokens import ALGORITHM, encode_token
from firmday.clock import get_current_time
from firmday.database import Base
from tests.support.audio import build_wav
from tests.support.builders import build_create_task, build_mutation
from tests.support.device import get_error, sign_up
from tests.support.populated_user import list_user_tables, populate_user

PUBLIC_OPERATIONS = {
    "POST /auth/anonymous",
    "POST /auth/email/request",
    "POST /auth/email/verify",
    "POST /diagnostics",
    "GET /health",
}
OPERATIONS = {
    f"{method.upper()} {path}"
    for path, methods in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method in methods
}
parametrize_operations = pytest.mark.parametrize(
    "operation", sorted(OPERATIONS - PUBLIC_OPERATIONS)
)


async def send_valid_request(client, operation, token, decision_id=None, message_id=None):
    decision_id, message_id = decision_id or str(uuid4()), message_id or uuid4()
    method, path = operation.format(decision_id=decision_id, message_id=message_id).split()
    mutations = [
        build_create_task(decision_id, "Call the bank"),
        build_mutation("deleteDecision", decisionId=decision_id),
    ]
    purchase = {"store": "app_store", "purchaseToken": "fake:other:1", "isRestore": False}
    contents = {
        "POST /sync": {"json": {"mutations": mutations}},
        "POST /decisions/{decision_id}/messages": {"json": {"id": str(uuid4()), "text": "Why?"}},
        "POST /transcribe": {"files": {"file": build_wav(1)}},
        "POST /billing/verify": {"json": purchase},
    }
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return await client.request(method, path, headers=headers, **contents.get(operation, {}))


def build_invalid_tokens(user_id):
    now = get_current_time()
    claims = {"sub": str(user_id), "exp": now + timedelta(days=1)}
    forged_token = jwt.encode(claims, "another secret", ALGORITHM)
    unsigned_header = base64url_encode(b'{"alg":"none"}').decode()
    return {
        "missing": None,
        "malformed": "token",
        "forged": forged_token,
        "unsigned": f"{unsigned_header}.{forged_token.split('.')[1]}.",
        "deeply nested": f"{base64url_encode(b'[' * 3000).decode()}.e30.e30",
        "expired": jwt.encode(claims | {"exp": now - timedelta(days=1)}, DEVELOPMENT_TOKEN_SECRET),
        "without expiry": jwt.encode({"sub": str(user_id)}, DEVELOPMENT_TOKEN_SECRET),
        "unknown user": encode_token(uuid4(), SecretStr(DEVELOPMENT_TOKEN_SECRET)),
    }


async def load_user_rows(session_factory, user_id):
    tables = [Base.metadata.tables[name] for name in sorted(list_user_tables())]
    queries = [select(table).filter_by(user_id=user_id) for table in tables]
    async with session_factory() as session:
        return [
            sorted(map(str, await session.execute(query)))
            for query in (select(User.__table__).filter_by(id=user_id), *queries)
        ]


@parametrize_operations
async def test_invalid_token_is_refused(client, device, operation):
    tokens = build_invalid_tokens(device.user_id)

    actual = {
        name: get_error(await send_valid_request(client, operation, token))
        for name, token in tokens.items()
    }

    assert actual == dict.fromkeys(tokens, (401, "invalid_token"))


@parametrize_operations
async def test_token_of_a_deleted_account_is_refused(client, device, operation):
    await device.request("DELETE", "/account")

    response = await send_valid_request(client, operation, device.token)

    assert get_error(response) == (401, "account_deleted")


@parametrize_operations
async def test_ids_of_another_user_act_like_unknown_ids(client, device, other_device, operation):
    await populate_user(device)
    reply = (await device.pull())["changes"]["messages"][-1]
    third_device = await sign_up(client)

    actual = await send_valid_request(
        client, operation, other_device.token, reply["decisionId"], reply["id"]
    )

    expected = await send_valid_request(client, operation, third_device.token)
    assert actual.status_code == expected.status_code


@parametrize_operations
async def test_token_of_another_user_changes_no_row(
    client, session_factory, device, other_device, operation
):
    await populate_user(device)
    reply = (await device.pull())["changes"]["messages"][-1]
    expected = await load_user_rows(session_factory, device.user_id)

    await send_valid_request(
        client, operation, other_device.token, reply["decisionId"], reply["id"]
    )

    assert await load_user_rows(session_factory, device.user_id) == expected

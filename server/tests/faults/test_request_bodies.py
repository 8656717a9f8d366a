import json
from uuid import uuid4

import pytest

from firmday.app import MAX_BODY_BYTES
from firmday.sync.router import MAX_BATCH_BYTES
from tests.support.builders import build_lock
from tests.support.device import get_error

CHUNK = b" " * 65536
JSON_HEADERS = {"Content-Type": "application/json"}
MAX_BYTES_BY_PATH = {
    "/sync": MAX_BATCH_BYTES,
    "/auth/anonymous": MAX_BODY_BYTES,
    "/auth/email/request": MAX_BODY_BYTES,
    "/auth/email/verify": MAX_BODY_BYTES,
    "/billing/verify": MAX_BODY_BYTES,
    "/diagnostics": MAX_BODY_BYTES,
    "/decisions/00000000-0000-4000-8000-000000000000/messages": MAX_BODY_BYTES,
}


class EndlessBody:
    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        while True:
            self.read_byte_count += len(CHUNK)
            yield CHUNK


@pytest.mark.parametrize("path", [*MAX_BYTES_BY_PATH, "/transcribe", "/delete-account"])
async def test_declared_oversized_body_is_refused_unread(device, path):
    body = EndlessBody()

    response = await device.request("POST", path, {"Content-Length": str(10**8)}, content=body)

    assert (response.status_code, body.read_byte_count) == (413, 0)


@pytest.mark.parametrize(("path", "max_bytes"), MAX_BYTES_BY_PATH.items())
async def test_undeclared_oversized_body_is_refused_at_the_limit(device, path, max_bytes):
    body = EndlessBody()

    response = await device.request("POST", path, JSON_HEADERS, content=body)

    assert (response.status_code, body.read_byte_count) == (413, max_bytes + len(CHUNK))


@pytest.mark.parametrize("path", MAX_BYTES_BY_PATH)
async def test_deeply_nested_body_is_refused(device, path):
    content = "[" * 50_000 + "]" * 50_000

    response = await device.request("POST", path, JSON_HEADERS, content=content)

    assert get_error(response) == (400, "bad_request")


async def test_nested_field_rejects_only_its_mutation(device):
    lock = build_lock(uuid4(), title=json.loads("[" * 500 + "]" * 500))

    assert await device.push(lock) == ["invalid_mutation"]


async def test_batch_with_every_text_at_its_limit_is_accepted(device):
    lengths = {"title": 120, "chosenOption": 300, "expectedResult": 300, "reasoning": 2000}
    texts = {name: "\U0001f680" * length for name, length in lengths.items()}
    body = {"mutations": [build_lock(str(uuid4()), **texts) for _ in range(100)]}

    assert (await device.request("POST", "/sync", json=body)).status_code == 200

"""Schemathesis sends valid and invalid requests to every operation in `openapi.json`."""

from contextlib import suppress
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from dev.processes import TIMEOUT_SECONDS, run_api_module
from tests.support.populated_user import populate_user

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
async def api(migrated_database_url):
    async with run_api_module("dev.main", migrated_database_url) as api:
        yield api


@pytest.fixture
async def stored_ids(device):
    """The ids of a populated user's records, by the names that requests give them."""
    await populate_user(device)
    changes = (await device.pull())["changes"]
    decision_ids = [decision["id"] for decision in changes["decisions"]]
    return {
        "decision_id": decision_ids,
        "decisionId": decision_ids,
        "lockId": [decision["lockId"] for decision in changes["decisions"]],
        "taskId": [task["id"] for decision in changes["decisions"] for task in decision["tasks"]],
        "message_id": [message["id"] for message in changes["messages"]],
    }


def replace_ids(value, stored_ids, name=None):
    """Replace most generated ids with stored ones, so that a request gets past its lookups."""
    if isinstance(value, dict):
        return {key: replace_ids(item, stored_ids, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, stored_ids) for item in value]
    if isinstance(value, str) and name in stored_ids:
        with suppress(ValueError):
            ids = [*stored_ids[name], value]
            return ids[UUID(value).int % len(ids)]
    return value


@schema.parametrize()
@settings(
    max_examples=30,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, api, connection, device, stored_ids):
    connection.execute("DELETE FROM rate_limit_counters")
    case.path_parameters = replace_ids(case.path_parameters, stored_ids)
    case.body = replace_ids(case.body, stored_ids)

    case.call_and_validate(
        base_url=api.url,
        headers={"Authorization": f"Bearer {device.token}"},
        checks=CHECKS,
        timeout=TIMEOUT_SECONDS,
    )

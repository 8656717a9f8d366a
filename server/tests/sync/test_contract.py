from datetime import datetime
from uuid import uuid4

import pytest
import time_machine
from pydantic import TypeAdapter, ValidationError

from firmday.decisions.models import Decision, Task
from firmday.decisions.schemas import DecisionRecord
from firmday.sync.mutations import Mutation
from tests.support.builders import build_create_task, create_locked_decision
from tests.support.contract import load_contract, parametrize_cases
from tests.support.device import sign_up

MUTATIONS = load_contract("mutations.json")
TEXT_LIMITS = load_contract("text-limits.json")
parametrize_limits = pytest.mark.parametrize(
    "limit", TEXT_LIMITS["limits"], ids=lambda limit: f"{limit['mutation']}.{limit['field']}"
)


def complete_mutation(fields):
    defaults = MUTATIONS["defaults"]
    return {"id": str(uuid4()), **defaults["all"], **defaults.get(fields["type"], {}), **fields}


async def store_decision(session_factory, user_id, record):
    fields = DecisionRecord.model_validate(record).model_dump()
    fields |= {"user_id": user_id, "tasks": [Task(**task) for task in fields["tasks"]]}
    async with session_factory.begin() as session:
        session.add(Decision(**fields, version=1, last_action_at=fields["created_at"]))


def select_fields(actual, expected):
    """Return the part of `actual` that `expected` mentions."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: select_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(actual, list) and len(actual) == len(expected):
        return list(map(select_fields, actual, expected))
    return actual


def is_length_valid(limit, length):
    fields = {"type": limit["mutation"], "taskId": str(uuid4())}
    fields[limit["field"]] = f" {TEXT_LIMITS['character'] * length} "
    try:
        TypeAdapter(Mutation).validate_python(complete_mutation(fields))
    except ValidationError:
        return False
    return True


@parametrize_cases(MUTATIONS["cases"])
@pytest.mark.parametrize("batch_size", [1, 100])
async def test_mutations(session_factory, client, case, batch_size):
    start = MUTATIONS["decision"] | MUTATIONS["starts"][case["start"]]
    mutations = [complete_mutation(fields) for fields in case["mutations"]]
    with time_machine.travel(datetime.fromisoformat(MUTATIONS["now"])):
        device = await sign_up(client)
        await store_decision(session_factory, device.user_id, start)

        codes = []
        for index in range(0, len(mutations), batch_size):
            codes += await device.push(*mutations[index : index + batch_size])
        actual = await device.get_decision(start["id"])

    assert codes == case["codes"]
    assert select_fields(actual, case["expected"]) == case["expected"]


@parametrize_limits
def test_text_is_valid_only_within_its_limits(limit):
    lengths = {max(limit["min"] - 1, 0), limit["min"], limit["max"], limit["max"] + 1}

    actual = {length for length in lengths if is_length_valid(limit, length)}

    assert actual == {limit["min"], limit["max"]}


@parametrize_cases(TEXT_LIMITS["normalization"])
async def test_text_is_stored_normalized(session_factory, device, case):
    decision_id, _ = await create_locked_decision(session_factory, device)

    await device.push(build_create_task(decision_id, case["input"]))

    assert (await device.get_decision(decision_id))["tasks"][0]["title"] == case["expected"]

from uuid import uuid4

from tests.support.builders import build_lock, build_mutation, create_draft, create_locked_decision


def build_create_task(decision_id, title):
    return build_mutation("createTask", decisionId=decision_id, taskId=str(uuid4()), title=title)


async def test_repeated_mutation_returns_its_first_result(session_factory, device):
    lock = build_lock(await create_draft(session_factory, device))
    await device.push(lock)

    assert await device.push(lock) == [None]


async def test_invalid_mutation_is_rejected_alone(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)

    actual = await device.push(
        build_create_task(decision_id, ""), build_create_task(decision_id, "Call Sam")
    )

    assert actual == ["invalid_mutation", None]


async def test_nul_is_dropped_without_affecting_the_batch(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)

    titles = ["First", "Raise\0 price", "Third"]
    await device.push(*(build_create_task(decision_id, title) for title in titles))

    tasks = (await device.get_decision(decision_id))["tasks"]
    assert [task["title"] for task in tasks] == ["First", "Raise price", "Third"]


async def test_decision_of_another_user_is_not_found(session_factory, device, other_device):
    decision_id = await create_draft(session_factory, device)

    assert await other_device.push(build_lock(decision_id)) == ["decision_not_found"]

import pytest

from firmday.accounts.users import get_user
from firmday.sync import pull
from firmday.sync.reset_epoch import reset_epoch
from tests.support.builders import build_lock, build_mutation, create_draft


async def pull_pages(device):
    pages = [await device.pull()]
    while pages[-1]["hasMore"]:
        pages.append(await device.pull(pages[-1]["cursor"]))
    return pages


def count_records(page):
    changes = page["changes"]
    lists = (changes["decisions"], changes["messages"], changes["deletedDecisionIds"])
    return sum(map(len, lists)) + bool(changes["user"])


def list_decision_ids(*pages):
    return [decision["id"] for page in pages for decision in page["changes"]["decisions"]]


async def test_first_pull_has_the_user(device):
    assert (await device.pull())["changes"]["user"]["id"] == str(device.user_id)


async def test_pull_has_only_records_after_the_cursor(session_factory, device):
    await create_draft(session_factory, device)
    cursor = (await device.pull())["cursor"]
    decision_id = await create_draft(session_factory, device)

    page = await device.pull(cursor)

    assert (count_records(page), list_decision_ids(page)) == (1, [decision_id])


@pytest.mark.parametrize("since", [1, 99])
async def test_empty_page_keeps_the_cursor(device, since):
    page = await device.pull(since)

    assert (page["cursor"], page["hasMore"], count_records(page)) == (since, False, 0)


async def test_pages_have_every_record_and_at_most_500_each(device):
    await device.post("/dev/seed", {"scenario": "history", "closedCount": 50})

    pages = await pull_pages(device)

    decisions = [decision for page in pages for decision in page["changes"]["decisions"]]
    record_count = 1 + 50 + sum(2 * decision["userMessageCount"] for decision in decisions)
    assert list(map(count_records, pages)) == [500, record_count - 500]


async def test_exactly_full_page_is_the_last(session_factory, device, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    await create_draft(session_factory, device)

    assert (await device.pull())["hasMore"] is False


async def test_record_changed_between_pages_arrives_again(session_factory, device, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    first_id, second_id = [await create_draft(session_factory, device) for _ in range(2)]
    first_page = await device.pull()

    await device.push(build_lock(first_id))
    second_page = await device.pull(first_page["cursor"])

    assert list_decision_ids(first_page, second_page) == [first_id, second_id, first_id]


async def test_page_is_read_from_one_snapshot(session_factory, device, monkeypatch):
    decision_id = await create_draft(session_factory, device)
    load_changes = pull.load_changes

    async def load_changes_after_a_write(*arguments):
        await device.push(build_lock(decision_id))
        return await load_changes(*arguments)

    monkeypatch.setattr(pull, "load_changes", load_changes_after_a_write)

    assert (await device.get_decision(decision_id))["status"] == "draft"


async def test_rejected_mutation_changes_no_record(session_factory, device):
    decision_id = await create_draft(session_factory, device)
    cursor = (await device.pull())["cursor"]

    await device.push(build_lock(decision_id, deadline="2020-01-01"))

    assert count_records(await device.pull(cursor)) == 0


async def test_deleted_draft_leaves_only_its_id(device):
    await device.post("/dev/seed", {"scenario": "sample"})
    decisions = (await device.pull())["changes"]["decisions"]
    draft_id = next(decision["id"] for decision in decisions if decision["status"] == "draft")

    await device.push(build_mutation("deleteDecision", decisionId=draft_id))

    changes = (await device.pull())["changes"]
    assert changes["deletedDecisionIds"] == [draft_id]
    assert draft_id not in {message["decisionId"] for message in changes["messages"]}


async def test_cursor_reaches_the_last_version_after_a_second_deletion(session_factory, device):
    decision_id = await create_draft(session_factory, device)

    await device.push(*(build_mutation("deleteDecision", decisionId=decision_id) for _ in range(2)))

    async with session_factory() as session:
        expected = (await get_user(session, device.user_id)).last_version
    assert (await device.pull())["cursor"] == expected


async def test_pull_has_no_record_of_another_user(session_factory, device, other_device):
    await other_device.post("/dev/seed", {"scenario": "sample"})
    for _ in range(5):
        await create_draft(session_factory, device)

    assert count_records(await device.pull()) == 6


@pytest.mark.parametrize("since", [-1, 2**53, "latest"])
async def test_invalid_cursor_is_refused(device, since):
    assert (await device.request("GET", "/sync", params={"since": since})).status_code == 422


async def test_pull_requires_a_token(client):
    assert (await client.get("/sync")).status_code == 401


async def test_reset_changes_the_epoch(database_url, device):
    previous_epoch = (await device.pull())["epoch"]

    reset_epoch(database_url)

    assert (await device.pull())["epoch"] != previous_epoch


async def test_page_is_not_cacheable(device):
    response = await device.request("GET", "/sync")

    assert response.headers["Cache-Control"] == "no-store"

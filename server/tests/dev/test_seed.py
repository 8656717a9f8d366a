import pytest


async def seed(device, **body):
    (await device.post("/dev/seed", body)).raise_for_status()
    return (await device.pull())["changes"]


async def test_sample_has_a_decision_in_each_open_status(device):
    changes = await seed(device, scenario="sample")

    actual = [decision["status"] for decision in changes["decisions"]]
    assert actual == ["locked", "locked", "draft", "reopened", "abandoned"]


async def test_history_has_the_requested_number_of_closed_decisions(device):
    changes = await seed(device, scenario="history", closedCount=20)

    assert [decision["status"] for decision in changes["decisions"]] == ["closed"] * 20


@pytest.mark.parametrize("scenario", ["sample", "history", "overdue", "longest"])
async def test_message_counts_match_the_conversations(device, scenario):
    changes = await seed(device, scenario=scenario)

    expected = sum(message["role"] == "user" for message in changes["messages"])
    assert sum(decision["userMessageCount"] for decision in changes["decisions"]) == expected


async def test_longest_has_titles_at_the_limit(device):
    changes = await seed(device, scenario="longest")

    assert [len(decision["title"]) for decision in changes["decisions"][:4]] == [120] * 4


async def test_seeded_decisions_count_as_started(device):
    assert (await seed(device, scenario="sample"))["user"]["decisionsStarted"] == 5


async def test_is_pro_grants_pro(device):
    assert (await seed(device, scenario="overdue", isPro=True))["user"]["isPro"] is True

import asyncio
from dataclasses import replace
from datetime import datetime

import pytest

from firmday.clock import get_current_time
from tests.support.builders import build_mutation, update_user


def build_decision_type(speed, based_on_count, **fields):
    fields |= {"speed": speed, "followThrough": "high", "trigger": "evidence"}
    return build_mutation("saveDecisionType", basedOnCount=based_on_count, **fields)


async def list_push_tokens(*devices):
    return [(await device.get_user())["pushToken"] for device in devices]


@pytest.fixture
def without_push_sender(app, integrations):
    app.state.integrations = replace(integrations, push_sender=None)


async def test_update_changes_only_the_given_fields(device):
    await update_user(device, pushToken="a1", timeZone="Asia/Tokyo")
    previous_user = await device.get_user()

    await update_user(device, notificationsOn=False)

    assert await device.get_user() == previous_user | {"notificationsOn": False}


async def test_unknown_time_zone_is_rejected(device):
    assert await device.push(build_mutation("updateUser", timeZone="Mars")) == ["invalid_mutation"]


async def test_update_cannot_grant_pro(device):
    await update_user(device, isPro=True, proExpiresAt="2099-01-01T00:00:00Z")

    assert (await device.get_user())["isPro"] is False


async def test_null_clears_the_push_token(device):
    await update_user(device, pushToken="a1")

    await update_user(device, pushToken=None)

    assert await list_push_tokens(device) == [None]


async def test_push_token_moves_to_the_user_who_stores_it(device, other_device):
    await update_user(other_device, pushToken="a1")

    await update_user(device, pushToken="a1")

    assert await list_push_tokens(device, other_device) == ["a1", None]


async def test_previous_holder_pulls_the_cleared_token(device, other_device):
    await update_user(other_device, pushToken="a1")
    cursor = (await other_device.pull())["cursor"]

    await update_user(device, pushToken="a1")

    assert (await other_device.pull(cursor))["changes"]["user"]["pushToken"] is None


async def test_users_swap_tokens_concurrently(device, other_device):
    for first, second in [("a1", "b2"), ("b2", "a1")] * 5:
        await asyncio.gather(
            update_user(device, pushToken=first), update_user(other_device, pushToken=second)
        )

    assert await list_push_tokens(device, other_device) == ["b2", "a1"]


async def test_token_claimed_concurrently_has_one_holder(device, other_device):
    for token in ["a1", "b2", "c3", "d4", "e5"]:
        await asyncio.gather(
            *(update_user(each, pushToken=token) for each in (device, other_device))
        )

    assert (await list_push_tokens(device, other_device)).count("e5") == 1


@pytest.mark.usefixtures("without_push_sender")
async def test_server_without_a_sender_stores_no_token(device):
    await update_user(device, pushToken="a1")

    assert await list_push_tokens(device) == [None]


@pytest.mark.usefixtures("without_push_sender")
async def test_discarded_token_causes_no_new_version(device):
    cursor = (await device.pull())["cursor"]

    await update_user(device, pushToken="a1")

    assert (await device.pull())["cursor"] == cursor


@pytest.mark.parametrize(("based_on_count", "expected"), [(5, "fast"), (6, "fast"), (7, "slow")])
async def test_decision_type_is_replaced_only_by_a_higher_count(device, based_on_count, expected):
    await device.push(build_decision_type("fast", 6))

    await device.push(build_decision_type("slow", based_on_count))

    assert (await device.get_user())["decisionType"]["speed"] == expected


async def test_decision_type_needs_five_decisions(device):
    assert await device.push(build_decision_type("fast", 4)) == ["invalid_mutation"]


async def test_decision_type_time_is_never_in_the_future(device):
    await device.push(build_decision_type("fast", 5, occurredAt="2099-01-01T00:00:00Z"))

    actual = datetime.fromisoformat((await device.get_user())["decisionType"]["computedAt"])
    assert actual <= get_current_time()

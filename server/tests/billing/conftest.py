from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from firmday.clock import get_current_time
from firmday.integrations.stores import StoreSubscription


class ScriptedStore:
    """Answers each token with `answers[token]`, which is raised when it is an exception."""

    def __init__(self):
        self.answers = {}
        self.request_count = 0

    def set_subscription(self, token, remaining=timedelta(days=30), will_renew=True, **fields):
        """Return the end of access. A `remaining` of None grants no access."""
        expires_at = None if remaining is None else get_current_time() + remaining
        self.answers[token] = StoreSubscription(token, expires_at, will_renew, **fields)
        return expires_at

    async def verify_purchase(self, purchase_token):
        self.request_count += 1
        answer = self.answers[purchase_token]
        if isinstance(answer, Exception):
            raise answer
        return answer


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-03-01T12:00:00Z", tick=False) as traveller:
        yield traveller


@pytest.fixture
def store():
    return ScriptedStore()


@pytest.fixture
def integrations(integrations, store):
    return replace(integrations, app_store=store, google_play=None)

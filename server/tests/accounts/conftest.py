import pytest

from tests.support.accounts import EmailAuth


@pytest.fixture
def auth(client, integrations, session_factory):
    return EmailAuth(client, integrations.mailer, session_factory)

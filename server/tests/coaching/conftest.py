from dataclasses import replace

import pytest

from tests.support.coaching import ScriptedModel


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
def integrations(integrations, model):
    return replace(integrations, language_model=model)

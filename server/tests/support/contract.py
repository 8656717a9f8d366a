"""Reads the cases in `contract/`, which the app's tests run too."""

import json
import re
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5

import pytest

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contract"


def load_contract(file_name):
    """Parse the file, with a UUID for each id alias such as "#task"."""
    text = (CONTRACT_DIRECTORY / file_name).read_text(encoding="utf-8")
    return json.loads(re.sub(r'"#(\w+)"', lambda id_: f'"{uuid5(NAMESPACE_OID, id_[1])}"', text))


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])

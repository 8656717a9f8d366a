from datetime import date, datetime

from pydantic.alias_generators import to_snake

from firmday.reminders.times import get_future_due_times
from tests.support.contract import load_contract, parametrize_cases


@parametrize_cases(load_contract("reminder-times.json")["cases"])
def test_due_times(case):
    actual = get_future_due_times(
        date.fromisoformat(case["deadline"]), case["timeZone"], datetime.fromisoformat(case["now"])
    )

    assert actual == {
        to_snake(kind): datetime.fromisoformat(due_at)
        for kind, due_at in case["expected"].items()
        if due_at
    }

"""Converts the description of a sample decision to table rows, for bulk insertion."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import uuid4

from dev.sample_data.topics import Topic
from firmday.accounts.models import User
from firmday.database import Base
from firmday.decisions.models import (
    Decision,
    DecisionStatus,
    Message,
    MessageRole,
    Outcome,
    OutcomeResult,
    Reopen,
    Task,
)
from firmday.decisions.schemas import SummaryRecord
from firmday.versioning import allocate_version

Row = dict[str, Any]
MESSAGE_INTERVAL = timedelta(seconds=20)
READY_TURN_COUNT = 5


@dataclass(frozen=True)
class SampleLock:
    locked_at: datetime
    deadline: date
    done_task_count: int = 0
    confidence: int | None = 70


@dataclass(frozen=True)
class SampleReopen:
    previous_lock: SampleLock
    created_at: datetime
    reason: str


@dataclass(frozen=True)
class SampleOutcome:
    logged_at: datetime
    result: OutcomeResult
    note: str
    value: int


@dataclass(frozen=True)
class SampleDecision:
    topic: Topic
    status: DecisionStatus
    created_at: datetime
    conversation: list[tuple[str, str]]
    # The lock in force. A reopened decision has only `reopen.previous_lock`.
    lock: SampleLock | None = None
    reopen: SampleReopen | None = None
    outcome: SampleOutcome | None = None

    @property
    def latest_lock(self) -> SampleLock | None:
        return self.lock or (self.reopen.previous_lock if self.reopen else None)

    @property
    def has_conclusion(self) -> bool:
        return len(self.conversation) >= READY_TURN_COUNT


def build_rows(user: User, samples: list[SampleDecision]) -> dict[type[Base], list[Row]]:
    """Return the rows of each model, decisions first. The caller must have locked `user`."""
    rows: dict[type[Base], list[Row]] = defaultdict(list)
    for sample in samples:
        key = {"user_id": user.id, "decision_id": uuid4()}
        rows[Decision].append(
            build_decision_row(sample)
            | {"user_id": user.id, "id": key["decision_id"], "version": allocate_version(user)}
        )
        rows[Message] += [
            row | key | {"version": allocate_version(user)} for row in build_message_rows(sample)
        ]
        if sample.latest_lock:
            rows[Task] += [row | key for row in build_task_rows(sample.topic, sample.latest_lock)]
        if sample.reopen:
            rows[Reopen].append(build_reopen_row(sample.topic, sample.reopen) | key)
        if sample.outcome:
            rows[Outcome].append(vars(sample.outcome) | key)
    return rows


def build_decision_row(sample: SampleDecision) -> Row:
    topic, lock = sample.topic, sample.latest_lock
    user_messages = [text for text, _ in sample.conversation]
    last_message_at = sample.created_at + MESSAGE_INTERVAL * (2 * len(user_messages) - 1)
    locked_at = lock.locked_at if lock else None
    reopened_at = sample.reopen.created_at if sample.reopen else None
    closed_at = sample.outcome.logged_at if sample.outcome else None
    return {
        "status": sample.status,
        "category": topic.category,
        "title": topic.title,
        "chosen_option": topic.option if lock else None,
        "reasoning": topic.reasoning if lock else "",
        "expected_result": topic.expected_result if lock else None,
        "confidence": lock.confidence if lock else None,
        "deadline": sample.lock.deadline if sample.lock else None,
        "lock_id": uuid4() if lock else None,
        "reopen_count": 1 if sample.reopen else 0,
        "summary": build_summary(sample).model_dump(mode="json"),
        "is_ready": sample.has_conclusion and not sample.reopen,
        "user_message_count": len(user_messages),
        "numeric_message_count": sum(bool(re.search(r"\d", text)) for text in user_messages),
        "created_at": sample.created_at,
        "locked_at": locked_at,
        "closed_at": closed_at,
        "last_message_at": last_message_at,
        "last_action_at": max(filter(None, [last_message_at, locked_at, reopened_at, closed_at])),
    }


def build_summary(sample: SampleDecision) -> SummaryRecord:
    topic, has_conclusion = sample.topic, sample.has_conclusion
    return SummaryRecord(
        title=topic.title,
        category=topic.category,
        options=[topic.option, topic.alternative],
        criteria=[topic.criterion] if has_conclusion else [],
        preferred_option=topic.option if has_conclusion else None,
        reasoning=topic.reasoning if has_conclusion else None,
        expected_result=topic.expected_result if has_conclusion else None,
        contingency_plan=topic.contingency_plan if has_conclusion else None,
        proposed_deadline=None,
    )


def build_message_rows(sample: SampleDecision) -> list[Row]:
    texts = [text for turn in sample.conversation for text in turn]
    return [
        {
            "id": uuid4(),
            "position": position,
            "reopen_count": 0,
            "role": MessageRole.COACH if position % 2 else MessageRole.USER,
            "text": text,
            "ready_flag": sample.has_conclusion and position == len(texts) - 1,
            "created_at": sample.created_at + MESSAGE_INTERVAL * position,
        }
        for position, text in enumerate(texts)
    ]


def build_task_rows(topic: Topic, lock: SampleLock) -> list[Row]:
    """Spread the done tasks over the first third of the time until the deadline."""
    interval = (lock.deadline - lock.locked_at.date()) / (3 * len(topic.tasks))
    return [
        {
            "id": uuid4(),
            "title": title,
            "position": position,
            "done": (is_done := position < lock.done_task_count),
            "done_at": lock.locked_at + interval * (position + 1) if is_done else None,
        }
        for position, title in enumerate(topic.tasks)
    ]


def build_reopen_row(topic: Topic, reopen: SampleReopen) -> Row:
    return {
        "id": uuid4(),
        "position": 0,
        "reason": reopen.reason,
        "created_at": reopen.created_at,
        "previous_option": topic.option,
        "previous_reasoning": topic.reasoning,
        "previous_deadline": reopen.previous_lock.deadline,
        "previous_locked_at": reopen.previous_lock.locked_at,
    }

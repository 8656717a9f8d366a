"""The scenarios of `POST /dev/seed`. `now` is in the user's time zone."""

from dataclasses import replace
from datetime import datetime, timedelta

from dev.sample_data.rows import SampleDecision, SampleLock, SampleOutcome, SampleReopen
from dev.sample_data.topics import TOPICS, Topic, build_conversation
from firmday.decisions import limits
from firmday.decisions.models import Category, DecisionStatus, OutcomeResult

DAY = timedelta(days=1)
FILLER = "Decide whether the international enterprise partnership deserves another quarter. "


def build_draft(topic: Topic, created_at: datetime, turn_count: int = 5) -> SampleDecision:
    conversation = build_conversation(topic, turn_count)
    return SampleDecision(topic, DecisionStatus.DRAFT, created_at, conversation)


def build_locked(topic: Topic, lock: SampleLock) -> SampleDecision:
    draft = build_draft(topic, lock.locked_at - 2 * DAY)
    return replace(draft, status=DecisionStatus.LOCKED, lock=lock)


def build_reopened(topic: Topic, now: datetime, reason: str) -> SampleDecision:
    lock = SampleLock(now - 5 * DAY, now.date() + 4 * DAY, done_task_count=1)
    return replace(
        build_draft(topic, now - 9 * DAY),
        status=DecisionStatus.REOPENED,
        reopen=SampleReopen(lock, now - DAY, reason),
    )


def build_overdue_scenario(now: datetime) -> list[SampleDecision]:
    lock = SampleLock(now - 10 * DAY, now.date() - 3 * DAY, done_task_count=3, confidence=90)
    return [build_locked(TOPICS["retainer"], lock)]


def build_sample_scenario(now: datetime) -> list[SampleDecision]:
    price_lock = SampleLock(now - 3 * DAY, now.date() + 4 * DAY, done_task_count=2)
    return [
        *build_overdue_scenario(now),
        build_locked(TOPICS["price"], price_lock),
        build_draft(TOPICS["firstHire"], now - 6 * DAY),
        build_reopened(TOPICS["mobileApp"], now, "Our largest customer needs the API first."),
        replace(build_draft(TOPICS["office"], now - 45 * DAY, 3), status=DecisionStatus.ABANDONED),
    ]


def build_text(label: str, length: int) -> str:
    return f"{label}: {FILLER * (length // len(FILLER) + 1)}"[: length - 1] + "."


def build_longest_topic(label: str) -> Topic:
    return Topic(
        title=build_text(label, limits.MAX_TITLE_LENGTH),
        category=Category.CONVERSATION,
        opening=build_text("Opening", limits.MAX_LONG_TEXT_LENGTH),
        option=build_text("Option", limits.MAX_OPTION_LENGTH),
        alternative=build_text("Alternative", limits.MAX_OPTION_LENGTH),
        criterion=build_text("Criterion", limits.MAX_OPTION_LENGTH),
        reasoning=build_text("Reasoning", limits.MAX_LONG_TEXT_LENGTH),
        expected_result=build_text("Result", limits.MAX_EXPECTED_RESULT_LENGTH),
        contingency_plan=build_text("Plan", limits.MAX_OPTION_LENGTH),
        tasks=[build_text(f"Task {n}", limits.MAX_TASK_TITLE_LENGTH) for n in range(1, 7)],
    )


def build_longest_scenario(now: datetime) -> list[SampleDecision]:
    text = build_text("Text", limits.MAX_LONG_TEXT_LENGTH)
    longest_lock = SampleLock(now - DAY, now.date() + (limits.MAX_DEADLINE_DAYS - 1) * DAY)
    past_lock = SampleLock(now - 20 * DAY, now.date() - 6 * DAY, done_task_count=6)
    samples = [
        build_draft(build_longest_topic("Draft"), now - DAY),
        build_locked(build_longest_topic("Locked"), longest_lock),
        build_reopened(build_longest_topic("Reopened"), now, text),
        replace(
            build_locked(build_longest_topic("Closed"), past_lock),
            status=DecisionStatus.CLOSED,
            outcome=SampleOutcome(now - 5 * DAY, OutcomeResult.DIFFERENTLY, text, 5),
        ),
    ]
    return [
        *(replace(sample, conversation=[(text, text)] * 5) for sample in samples),
        build_draft(TOPICS["firstHire"], now - DAY, turn_count=29),
    ]

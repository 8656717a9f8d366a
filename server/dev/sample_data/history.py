"""Generates closed decisions. The same count gives the same decisions, relative to `now`."""

from dataclasses import replace
from datetime import datetime
from random import Random

from dev.sample_data.rows import SampleDecision, SampleLock, SampleOutcome, SampleReopen
from dev.sample_data.scenarios import DAY, build_draft
from dev.sample_data.topics import TOPICS, Topic
from firmday.decisions.models import Category, DecisionStatus, OutcomeResult

MAX_HISTORY_DAYS = 5 * 365
TYPICAL_DAYS_TO_LOCK = {
    Category.PRICING: 1.5,
    Category.PRODUCT: 3,
    Category.OTHER: 4,
    Category.HIRING: 7,
    Category.CONVERSATION: 12,
}
NOTES = {
    OutcomeResult.AS_DECIDED: [
        "It went better than I feared.",
        "I worried for two months about a ten-minute change.",
        "",
    ],
    OutcomeResult.DIFFERENTLY: ["I did a smaller version first.", "Same goal, a later start."],
    OutcomeResult.NOT_DONE: ["A launch took over the week.", "I never made the first call."],
}
REOPEN_REASONS = ["The numbers changed after the lock.", "I picked a date I could not keep."]


def build_history_scenario(now: datetime, closed_count: int) -> list[SampleDecision]:
    random = Random(closed_count)
    topics = list_topic_variants(random)
    interval = DAY * min(9, MAX_HISTORY_DAYS / closed_count)
    return [
        build_closed(topics[index % len(topics)], now - DAY - interval * index, random)
        for index in range(closed_count)
    ]


def list_topic_variants(random: Random) -> list[Topic]:
    """Return each variant of each topic, with every topic once before any of them repeats."""
    ranked_topics = [
        (rank + random.random(), topic.substitute_variant(variant))
        for topic in TOPICS.values()
        for rank, variant in enumerate(topic.variants)
    ]
    return [topic for _, topic in sorted(ranked_topics, key=lambda item: item[0])]


def build_closed(topic: Topic, closed_at: datetime, random: Random) -> SampleDecision:
    (result,) = random.choices(list(NOTES), weights=[6, 2, 2])
    has_acted = result != OutcomeResult.NOT_DONE
    lock = SampleLock(
        locked_at=closed_at - DAY * random.uniform(2, 15),
        deadline=closed_at.date() - DAY * random.randint(0, 1),
        done_task_count=len(topic.tasks) if has_acted else random.randint(0, 1),
        confidence=random.choice([None, 30, 50, 70, 70, 90, 90]),
    )
    reopen = build_earlier_reopen(lock, random) if random.random() < 0.15 else None
    first_locked_at = (reopen.previous_lock if reopen else lock).locked_at
    time_to_lock = DAY * TYPICAL_DAYS_TO_LOCK[topic.category] * random.uniform(0.4, 1.6)
    value = random.randint(3, 5) if has_acted else random.randint(1, 3)
    return replace(
        build_draft(topic, first_locked_at - time_to_lock, random.choice([5, 5, 5, 6, 7, 9])),
        status=DecisionStatus.CLOSED,
        lock=lock,
        reopen=reopen,
        outcome=SampleOutcome(closed_at, result, random.choice(NOTES[result]), value),
    )


def build_earlier_reopen(lock: SampleLock, random: Random) -> SampleReopen:
    previous_lock = SampleLock(lock.locked_at - 4 * DAY, lock.locked_at.date() + DAY)
    return SampleReopen(previous_lock, lock.locked_at - DAY, random.choice(REOPEN_REASONS))

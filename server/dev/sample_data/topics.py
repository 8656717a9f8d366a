"""The texts of sample decisions."""

from pathlib import Path

from pydantic import TypeAdapter

from firmday.decisions.models import Category
from firmday.schemas import Schema


class Topic(Schema):
    title: str
    category: Category
    opening: str
    option: str
    alternative: str
    criterion: str
    reasoning: str
    expected_result: str
    contingency_plan: str
    tasks: list[str]
    # Values for "{n}" in the texts, which turn one topic into several decisions.
    variants: tuple[str, ...] = ()

    def substitute_variant(self, variant: str) -> "Topic":
        return Topic.model_validate_json(self.model_dump_json().replace("{n}", variant))


TOPICS = TypeAdapter(dict[str, Topic]).validate_json(
    Path(__file__).with_name("topics.json").read_bytes()
)


def build_conversation(topic: Topic, turn_count: int) -> list[tuple[str, str]]:
    """Return `turn_count` (user message, coach reply) pairs. The last of 5 or more concludes."""
    opening = [
        (topic.opening, "What does another month without a decision cost you?"),
        (
            "Mostly attention. I think about it every day and change nothing.",
            "So waiting has a price too.\n\nWhich options do you see?",
        ),
        (
            f"One is: {topic.option}. The other: {topic.alternative}.",
            "Which single criterion decides between them?",
        ),
        (
            f"{topic.criterion}. {topic.reasoning}",
            "Suppose it fails for a reason you control.\n\nWhat will you do then?",
        ),
    ]
    doubts = [
        ("I still wonder if it is too early.", "What would you know in a month that is new?"),
        ("Probably nothing. I have had 3 months.", "How hard would it be to undo?"),
        ("It would take 2 weeks at most.", "Then what is the real reason to wait?"),
        ("I don't want to disappoint anyone.", "Who pays if you keep waiting?"),
    ]
    conclusion = (
        f"{topic.contingency_plan} {topic.expected_result}",
        f"Your choice: {topic.option}. Your first step: {topic.tasks[0]}. This is ready to lock.",
    )
    if turn_count <= len(opening):
        return opening[:turn_count]
    doubt_count = turn_count - len(opening) - 1
    middle = [doubts[index % len(doubts)] for index in range(doubt_count)]
    return [*opening[:-1], *middle, opening[-1], conclusion]

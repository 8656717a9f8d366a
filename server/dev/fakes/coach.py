"""A scripted coach. It takes each user message as the answer to its previous question."""

import re
import textwrap
from datetime import timedelta
from enum import IntEnum

from firmday.coaching.inputs import CoachInput, TaskInput
from firmday.coaching.outputs import TASKS_OUTPUT_NAME, ReplyOutput
from firmday.coaching.text import truncate_text
from firmday.decisions.models import Category, MessageRole
from firmday.integrations.language_model import CompletionRequest, JsonObject


class Step(IntEnum):
    """What the user message with this index in the session is about."""

    DECISION = 0
    DELAY_COST = 1
    TRIAL = 2
    CRITERION = 3
    CHOICE = 4
    CONTINGENCY = 5
    EXPECTED_RESULT = 6


# The reflection and the question that follow each step. Placeholders quote the user.
REPLIES = {
    Step.DECISION: (
        "So this is what's on the table: “{title}”.",
        "What does another month of not deciding cost you?",
    ),
    Step.DELAY_COST: (
        "Then waiting is a choice too, and you've named its price: “{delay_cost}”.",
        "What smaller version could you try and easily undo?",
    ),
    Step.TRIAL: (
        "That makes it more than a yes or no.",
        "If only one thing could decide this, what would it be?",
    ),
    Step.CRITERION: (
        "Earlier you said “{delay_cost}”. Now it comes down to “{criterion}”.",
        "With both in mind, which option do you choose?",
    ),
    Step.CHOICE: (
        "So it is “{preferred_option}”. That is clear enough to lock.",
        "If it gets hard, what will you do?",
    ),
    Step.CONTINGENCY: (
        "So you have a plan for the hard part.",
        "What result do you expect a week from now?",
    ),
    Step.EXPECTED_RESULT: (
        "You chose “{preferred_option}”, and expect “{expected_result}”. Set a date and lock it.",
        "",
    ),
}
REOPENED_REPLY = (
    "You locked “{previous_option}”, then reopened it: “{reason}”.",
    "What does another month of not deciding cost you?",
)

CATEGORY_PATTERNS = {
    Category.PRICING: r"\b(pric|charg|raise\b.*\d|discount|rates?\b|fees?\b)",
    Category.HIRING: r"\b(hir(e|ing)|recruit|candidate|contractor)",
    Category.CONVERSATION: r"\b(conversation|tell|talk|co-?founder)",
    Category.PRODUCT: r"\b(build|feature|launch|ship|product|roadmap)",
}
FOLLOW_UP_TASKS = {
    Category.PRICING: [
        "Draft the note to existing customers",
        "Update the pricing page",
        "Quote the price to the next lead",
    ],
    Category.HIRING: [
        "List the three results the role must deliver",
        "Ask five people for a referral",
        "Book the first interview",
    ],
    Category.PRODUCT: [
        "Cut the scope to one week of work",
        "Show a sketch to two customers",
        "Ship the first version",
    ],
    Category.CONVERSATION: [
        "Send the invitation for a 30-minute talk",
        "Say your opening sentence out loud",
        "Have the conversation",
    ],
    Category.OTHER: [
        "Tell one person what you decided",
        "Block an hour for the hardest step",
        "Take the step that makes it final",
    ],
}

SELF_HARM = re.compile(r"suicid|(kill|hurt|harm)(ing)? myself|end my life|want to die", re.I)
SENTENCE_END = re.compile(r"[?!\uff1f\u061f。\n]|[.;](?:\s|$)")
CLAUSE_END = re.compile(r"(?<=\w)(?:, (?:and|but|so)|,? because) ")
LEAD_IN = re.compile(
    r"^(.*\b(whether|if) (to|I should|we should)|(should|do) (I|we)|"
    r"I(['\u2019]ve| have)? (keep|been) putting off|I (need|have|want) to|"
    r"I could|I choose|I(['\u2019]ll| will)( go with)?|maybe|probably)\s+",
    re.I,
)
MAX_QUOTE_LENGTH = 80
MAX_PHRASE_LENGTH = 60


class FakeCoach:
    async def generate_object(self, request: CompletionRequest) -> JsonObject:
        if request.output_name == TASKS_OUTPUT_NAME:
            return {"titles": build_task_titles(TaskInput.model_validate_json(request.input_json))}
        output = build_reply(CoachInput.model_validate_json(request.input_json))
        return output.model_dump(mode="json", by_alias=True)


def build_task_titles(task_input: TaskInput) -> list[str]:
    choice = extract_phrase(task_input.chosen_option or task_input.title)
    return [f"Write down the first step for “{choice}”", *FOLLOW_UP_TASKS[task_input.category]]


def build_reply(coach_input: CoachInput) -> ReplyOutput:
    texts = [turn.text for turn in coach_input.conversation if turn.role == MessageRole.USER]
    answers = dict(zip(Step, [*texts, coach_input.new_message], strict=False))
    output = summarize_answers(answers, coach_input)
    quotes = {step.name.lower(): extract_quote(text) for step, text in answers.items()}
    reflection, output.question = REPLIES[max(answers)]
    if coach_input.reopens and not texts:
        reopen = coach_input.reopens[0]
        reflection, output.question = REOPENED_REPLY
        quotes["previous_option"] = extract_quote(reopen.previous_option)
        quotes["reason"] = extract_quote(reopen.reason)
    output.reflection = reflection.format(
        title=output.title, preferred_option=output.preferred_option, **quotes
    )
    output.self_harm_risk = bool(SELF_HARM.search(coach_input.new_message))
    return output


def summarize_answers(answers: dict[Step, str], coach_input: CoachInput) -> ReplyOutput:
    earlier_texts = [turn.text for turn in coach_input.earlier_conversation]
    opening = earlier_texts[0] if earlier_texts else answers[Step.DECISION]
    title = extract_phrase(opening)
    options = [extract_phrase(part) for part in re.split(r",? or (?!not\b)", title)]
    if len(options) == 1:
        options.append("Leave things as they are")
    output = ReplyOutput(
        title=title,
        category=find_category(opening),
        options=tuple(options),
        contingency_plan=answers.get(Step.CONTINGENCY),
        expected_result=answers.get(Step.EXPECTED_RESULT),
    )
    if Step.TRIAL in answers:
        output.options += (extract_phrase(answers[Step.TRIAL]),)
    if Step.CRITERION in answers:
        output.criteria = (extract_phrase(answers[Step.CRITERION]),)
    if Step.CHOICE in answers:
        output.preferred_option = extract_phrase(answers[Step.CHOICE])
        reasons = (extract_quote(answers[step]) for step in (Step.CRITERION, Step.DELAY_COST))
        output.reasoning = " ".join(f"{reason}." for reason in reasons)
        output.proposed_deadline = coach_input.today + timedelta(days=7)
        output.ready_flag = True
    return output


def find_category(text: str) -> Category:
    for category, pattern in CATEGORY_PATTERNS.items():
        if re.search(pattern, text, re.I):
            return category
    return Category.OTHER


def extract_sentence(text: str) -> str:
    """Return the first sentence of `text` without its final punctuation."""
    return next(filter(None, map(str.strip, SENTENCE_END.split(text))), "…")


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` between words, or anywhere if it has no spaces."""
    if " " not in text[:max_length]:
        return truncate_text(text, max_length)
    return textwrap.shorten(text, max_length, placeholder="…")


def extract_quote(text: str) -> str:
    return shorten_text(extract_sentence(text), MAX_QUOTE_LENGTH)


def extract_phrase(text: str) -> str:
    """Turn "Should I raise the price?" into "Raise the price"."""
    clause = CLAUSE_END.split(LEAD_IN.sub("", extract_sentence(text)))[0]
    phrase = shorten_text(clause, MAX_PHRASE_LENGTH)
    return phrase[:1].upper() + phrase[1:]

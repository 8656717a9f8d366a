"""Asks the model for the coach's reply, and enforces its form."""

import re
from dataclasses import dataclass
from datetime import date

from firmday.coaching.inputs import CoachInput
from firmday.coaching.model_calls import Candidate, generate_value
from firmday.coaching.outputs import REPLY_OUTPUT_NAME, REPLY_SCHEMA, ReplyOutput
from firmday.coaching.prompts import COACH_PROMPT, CRISIS_REFERRAL
from firmday.coaching.text import clean_line, clean_lines, collapse_whitespace, truncate_text
from firmday.decisions import limits
from firmday.decisions.schemas import SummaryRecord
from firmday.integrations.language_model import CompletionRequest, JsonObject, LanguageModel
from firmday.integrations.provider_errors import MalformedOutputError

# Latin, fullwidth and Arabic question marks, and the semicolon that is one in Greek, with any
# closing quotation marks.
QUESTION_END = re.compile(r"(?:[?\uff1f\u061f]+|(?<=[\u0370-\u03ff])[;\u037e])[\"\u201d»」]*")
MAX_REFLECTION_LENGTH = 800
MAX_SUMMARY_ITEM_COUNT = 6


@dataclass(frozen=True)
class Reply:
    text: str
    ready_flag: bool
    # None leaves the decision's summary unchanged.
    summary: SummaryRecord | None


async def generate_reply(model: LanguageModel, coach_input: CoachInput) -> Reply:
    input_json = coach_input.model_dump_json(by_alias=True)
    request = CompletionRequest(COACH_PROMPT, input_json, REPLY_OUTPUT_NAME, REPLY_SCHEMA)
    return await generate_value(model, request, lambda output: parse_reply(output, coach_input))


def parse_reply(raw_output: JsonObject, coach_input: CoachInput) -> Candidate[Reply]:
    output = ReplyOutput.model_validate(raw_output)
    if output.self_harm_risk:
        return Candidate(Reply(CRISIS_REFERRAL, ready_flag=False, summary=None))
    text = join_paragraphs(output)
    question_ends = [match.end() for match in QUESTION_END.finditer(text)]
    is_closing = output.ready_flag and bool(coach_input.conversation)
    if not text or not (question_ends or is_closing):
        raise MalformedOutputError("the reply has no question that ends in a question mark")
    defect = None
    if len(question_ends) > 1:
        defect = f"the reply has {len(question_ends)} questions; expected 1"
        text = text[: question_ends[0]]
    summary = build_summary(output, coach_input.today)
    return Candidate(Reply(truncate_reply(text), output.ready_flag, summary), defect)


def join_paragraphs(output: ReplyOutput) -> str:
    reflection = clean_line(output.reflection, MAX_REFLECTION_LENGTH)
    return "\n\n".join(filter(None, [reflection, collapse_whitespace(output.question)]))


def truncate_reply(text: str) -> str:
    """Fit `text` into a message and keep its last character, the question mark."""
    return truncate_text(text[:-1], limits.MAX_LONG_TEXT_LENGTH - 1) + text[-1]


def build_summary(output: ReplyOutput, today: date) -> SummaryRecord:
    """Return a summary whose every field is valid in the lock that it pre-fills."""
    deadline = output.proposed_deadline
    is_deadline_valid = deadline and 0 <= (deadline - today).days <= limits.MAX_DEADLINE_DAYS
    return SummaryRecord(
        title=clean_line(output.title, limits.MAX_TITLE_LENGTH),
        category=output.category,
        options=clean_lines(output.options, limits.MAX_OPTION_LENGTH)[:MAX_SUMMARY_ITEM_COUNT],
        criteria=clean_lines(output.criteria, limits.MAX_OPTION_LENGTH)[:MAX_SUMMARY_ITEM_COUNT],
        preferred_option=clean_line(output.preferred_option, limits.MAX_OPTION_LENGTH),
        reasoning=clean_line(output.reasoning, limits.MAX_LONG_TEXT_LENGTH),
        expected_result=clean_line(output.expected_result, limits.MAX_EXPECTED_RESULT_LENGTH),
        contingency_plan=clean_line(output.contingency_plan, limits.MAX_LONG_TEXT_LENGTH),
        proposed_deadline=deadline if is_deadline_valid else None,
    )

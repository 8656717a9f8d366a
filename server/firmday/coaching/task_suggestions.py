"""`POST /decisions/{id}/tasks/suggest`."""

import re
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.users import get_user
from firmday.coaching.context import load_task_input
from firmday.coaching.errors import DecisionNotFoundError, InvalidStatusError
from firmday.coaching.limits import MAX_SUGGESTION_COUNT, MIN_SUGGESTION_COUNT
from firmday.coaching.model_calls import Candidate, count_model_call, generate_value
from firmday.coaching.outputs import TASKS_OUTPUT_NAME, TASKS_SCHEMA, TasksOutput
from firmday.coaching.prompts import TASKS_PROMPT
from firmday.coaching.text import clean_lines
from firmday.decisions.limits import MAX_TASK_TITLE_LENGTH
from firmday.decisions.models import Decision, DecisionStatus
from firmday.integrations.language_model import CompletionRequest, JsonObject, LanguageModel
from firmday.integrations.provider_errors import MalformedOutputError

LIST_MARKER = re.compile(r"^\s*(?:[-*•]|\d[.)])\s+")


async def suggest_tasks(
    session: AsyncSession, model: LanguageModel, user_id: UUID, decision_id: UUID
) -> list[str]:
    async with session.begin():
        user = await get_user(session, user_id)
        decision = await session.get(Decision, (user_id, decision_id))
        if decision is None:
            raise DecisionNotFoundError(f"no decision has the id {decision_id}")
        if decision.status != DecisionStatus.LOCKED:
            raise InvalidStatusError(f"decision status is {decision.status}; expected locked")
        task_input = await load_task_input(session, user, decision)
        await count_model_call(session, user)
    input_json = task_input.model_dump_json(by_alias=True)
    request = CompletionRequest(TASKS_PROMPT, input_json, TASKS_OUTPUT_NAME, TASKS_SCHEMA)
    return await generate_value(model, request, parse_titles)


def parse_titles(raw_output: JsonObject) -> Candidate[list[str]]:
    output = TasksOutput.model_validate(raw_output)
    unmarked_titles = (LIST_MARKER.sub("", title) for title in output.titles)
    titles = clean_lines(unmarked_titles, MAX_TASK_TITLE_LENGTH)
    if len(titles) < MIN_SUGGESTION_COUNT:
        raise MalformedOutputError(
            f"distinct title count {len(titles)} is below minimum {MIN_SUGGESTION_COUNT}"
        )
    return Candidate(titles[:MAX_SUGGESTION_COUNT])

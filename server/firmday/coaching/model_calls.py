"""The rate limit, the timeout and the second attempt that model calls share."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.coaching import limits
from firmday.coaching.errors import ModelFailedError, ModelTimeoutError
from firmday.coaching.prompts import CORRECTION_PROMPT
from firmday.integrations.language_model import CompletionRequest, JsonObject, LanguageModel
from firmday.integrations.provider_errors import MalformedOutputError, ProviderError
from firmday.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

Value = TypeVar("Value")


@dataclass(frozen=True)
class Candidate(Generic[Value]):
    """A usable result. With a `defect` it was repaired, and another attempt can be better."""

    value: Value
    defect: str | None = None


async def count_model_call(session: AsyncSession, user: User) -> None:
    await enforce_rate_limit(session, limits.MODEL_CALL_LIMIT, str(user.id))


@asynccontextmanager
async def guard_model_call() -> AsyncIterator[None]:
    """Apply the timeout to the block, and convert its failures to API errors."""
    try:
        async with asyncio.timeout(limits.MODEL_TIMEOUT_SECONDS):
            yield
    except TimeoutError:
        message = f"the model did not answer within {limits.MODEL_TIMEOUT_SECONDS} s"
        logger.warning(message)
        raise ModelTimeoutError(message) from None
    except ProviderError as error:
        logger.warning("model call failed: %s", error)
        raise ModelFailedError("the model call failed; retry the request") from None


async def generate_value(
    model: LanguageModel,
    request: CompletionRequest,
    parse_output: Callable[[JsonObject], Candidate[Value]],
) -> Value:
    """Return the parsed output. After a malformed or defective one, ask once more.

    `parse_output` raises MalformedOutputError for output that it cannot repair. If the second
    attempt fails, a repaired first output is the result.
    """
    first = None
    try:
        async with guard_model_call():
            try:
                first = parse_output(await model.generate_object(request))
                if first.defect is None:
                    return first.value
                defect = first.defect
            except MalformedOutputError as error:
                defect = str(error)
            return parse_output(await model.generate_object(add_correction(request, defect))).value
    except (ModelFailedError, ModelTimeoutError):
        if first is None:
            raise
        return first.value


def add_correction(request: CompletionRequest, defect: str) -> CompletionRequest:
    correction = CORRECTION_PROMPT.format(defect=defect)
    return replace(request, instructions=f"{request.instructions}\n{correction}")

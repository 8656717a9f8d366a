from dataclasses import dataclass
from typing import Any, Protocol

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class CompletionRequest:
    # The system prompt. It never contains users' text.
    instructions: str
    # A JSON document with everything that the model knows about the user.
    input_json: str
    output_name: str
    output_schema: JsonObject


class LanguageModel(Protocol):
    async def generate_object(self, request: CompletionRequest) -> JsonObject:
        """Return the model's output, not yet validated, or raise ProviderError.

        The caller sets the timeout.
        """

"""A language model behind an OpenAI-compatible `POST /chat/completions`."""

import json
import re

from pydantic import BaseModel, Field
from pydantic_settings import SettingsConfigDict

from firmday.integrations.language_model import CompletionRequest, JsonObject
from firmday.integrations.openai_api import OpenAiApi, OpenAiSettings
from firmday.integrations.provider_errors import MalformedOutputError, ProviderError

# Reasoning counts against this limit. The output itself needs about 500 tokens.
MAX_COMPLETION_TOKENS = 4096
# Some chat templates put the opening tag in the prompt, so only the closing tag is certain.
LEADING_REASONING = re.compile(r"\A(?!\s*(?:\{|```)).*?</think>", re.DOTALL)


class CoachSettings(OpenAiSettings):
    model_config = SettingsConfigDict(env_prefix="COACH_")

    # Sent only when set, because models without reasoning reject the parameter.
    reasoning_effort: str | None = None


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class OpenAiLanguageModel:
    def __init__(self, settings: CoachSettings) -> None:
        self.settings = settings
        self.api = OpenAiApi(settings)

    async def generate_object(self, request: CompletionRequest) -> JsonObject:
        body = self.build_body(request)
        choice = (await self.api.post("chat/completions", Completion, json=body)).choices[0]
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise ProviderError("the model refused the request")
        if choice.finish_reason == "length":
            raise MalformedOutputError("the output was cut off at the token limit")
        return parse_content(choice.message.content or "")

    def build_body(self, request: CompletionRequest) -> JsonObject:
        body = {
            "model": self.settings.model,
            "messages": [
                {"role": "system", "content": request.instructions},
                {"role": "user", "content": request.input_json},
            ],
            "max_completion_tokens": MAX_COMPLETION_TOKENS,
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": request.output_name,
                    "strict": True,
                    "schema": request.output_schema,
                },
            },
        }
        if self.settings.reasoning_effort:
            body["reasoning_effort"] = self.settings.reasoning_effort
        return body


def parse_content(content: str) -> JsonObject:
    """Return the JSON object in `content`, ignoring reasoning, a code fence or prose around it."""
    answer = LEADING_REASONING.sub("", content)
    try:
        # strict=False accepts unescaped line breaks in strings.
        output, _ = json.JSONDecoder(strict=False).raw_decode(answer, answer.index("{"))
    except ValueError:
        raise MalformedOutputError("the output is not a JSON object") from None
    return dict(output)

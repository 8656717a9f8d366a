"""The JSON schemas that the model is asked to follow, and tolerant parsers for its output.

The schemas are flat and have no length keywords, which is the subset that every OpenAI-compatible
server supports. Some servers ignore them, so a field that is missing or invalid takes its default.
"""

from datetime import date
from typing import Any

from pydantic import ValidationError, ValidatorFunctionWrapHandler, field_validator
from pydantic_core import PydanticUseDefault

from firmday.coaching.limits import MAX_SUGGESTION_COUNT, MIN_SUGGESTION_COUNT
from firmday.decisions.models import Category
from firmday.integrations.language_model import JsonObject
from firmday.schemas import Schema

BOOLEAN = {"type": "boolean"}
STRING = {"type": "string"}
NULLABLE_STRING = {"type": ["string", "null"]}
STRING_ARRAY = {"type": "array", "items": STRING}


def build_object_schema(properties: JsonObject) -> JsonObject:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


REPLY_OUTPUT_NAME = "coach_reply"
# Models write properties in schema order: the reply follows from the updated summary.
REPLY_SCHEMA = build_object_schema(
    {
        "selfHarmRisk": BOOLEAN,
        "title": NULLABLE_STRING,
        "category": {"type": "string", "enum": [category.value for category in Category]},
        "options": STRING_ARRAY,
        "criteria": STRING_ARRAY,
        "preferredOption": NULLABLE_STRING,
        "reasoning": NULLABLE_STRING,
        "expectedResult": NULLABLE_STRING,
        "contingencyPlan": NULLABLE_STRING,
        "proposedDeadline": NULLABLE_STRING,
        "readyFlag": BOOLEAN,
        "reflection": STRING,
        "question": STRING,
    }
)

TASKS_OUTPUT_NAME = "task_suggestions"
TASKS_SCHEMA = build_object_schema(
    {"titles": {**STRING_ARRAY, "minItems": MIN_SUGGESTION_COUNT, "maxItems": MAX_SUGGESTION_COUNT}}
)


class ModelOutput(Schema):
    @field_validator("*", mode="wrap")
    @classmethod
    def use_default_when_invalid(cls, value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        try:
            return validate(value)
        except ValidationError:
            raise PydanticUseDefault from None


class ReplyOutput(ModelOutput):
    self_harm_risk: bool = False
    title: str | None = None
    category: Category = Category.OTHER
    options: tuple[str, ...] = ()
    criteria: tuple[str, ...] = ()
    preferred_option: str | None = None
    reasoning: str | None = None
    expected_result: str | None = None
    contingency_plan: str | None = None
    proposed_deadline: date | None = None
    ready_flag: bool = False
    reflection: str = ""
    question: str = ""


class TasksOutput(ModelOutput):
    titles: tuple[str, ...] = ()

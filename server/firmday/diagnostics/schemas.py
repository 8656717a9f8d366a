from typing import Annotated

from pydantic import ConfigDict, Field

from firmday.diagnostics.models import MAX_STACK_LENGTH
from firmday.schemas import Normalized, Schema

Label = Annotated[str, Field(max_length=100), Normalized]


class Diagnostics(Schema):
    model_config = ConfigDict(extra="forbid")

    error_name: Label
    stack: Annotated[
        str,
        Field(max_length=MAX_STACK_LENGTH, description="Stack frames, without the error message."),
        Normalized,
    ]
    app_version: Label
    build_number: Label
    system_name: Label
    system_version: Label
    model: Label

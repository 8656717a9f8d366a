"""Limits on a decision's contents. Text lengths count code points after normalization."""

from typing import Annotated

from pydantic import Field

from firmday.schemas import Normalized

MAX_TITLE_LENGTH = 120
MAX_OPTION_LENGTH = 300
MAX_EXPECTED_RESULT_LENGTH = 300
MAX_TASK_TITLE_LENGTH = 140
MAX_LONG_TEXT_LENGTH = 2000
MIN_REOPEN_REASON_LENGTH = 10
MAX_TASK_COUNT = 50
MAX_DEADLINE_DAYS = 365

Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), Normalized]
ChosenOption = Annotated[str, Field(min_length=1, max_length=MAX_OPTION_LENGTH), Normalized]
ExpectedResult = Annotated[str, Field(max_length=MAX_EXPECTED_RESULT_LENGTH), Normalized]
TaskTitle = Annotated[str, Field(min_length=1, max_length=MAX_TASK_TITLE_LENGTH), Normalized]
LongText = Annotated[str, Field(max_length=MAX_LONG_TEXT_LENGTH), Normalized]
MessageText = Annotated[str, Field(min_length=1, max_length=MAX_LONG_TEXT_LENGTH), Normalized]
ReopenReason = Annotated[
    str, Field(min_length=MIN_REOPEN_REASON_LENGTH, max_length=MAX_LONG_TEXT_LENGTH), Normalized
]

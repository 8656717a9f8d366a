from uuid import UUID

from firmday.decisions.limits import MessageText
from firmday.decisions.schemas import MessageRecord
from firmday.schemas import Schema


class NewMessage(Schema):
    id: UUID
    text: MessageText
    via_voice: bool = False


class MessageReply(Schema):
    reply: MessageRecord


class TaskSuggestions(Schema):
    titles: list[str]


class Transcript(Schema):
    text: str

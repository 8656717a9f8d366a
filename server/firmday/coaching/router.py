from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, UploadFile

from firmday.coaching import limits, messages, reports, task_suggestions, transcripts
from firmday.coaching.schemas import MessageReply, NewMessage, TaskSuggestions, Transcript
from firmday.dependencies import AppIntegrations, DatabaseSession, UserId

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["coaching"])


@router.post("/decisions/{decision_id}/messages")
async def send_message(
    decision_id: UUID,
    body: NewMessage,
    user_id: UserId,
    session: DatabaseSession,
    integrations: AppIntegrations,
) -> MessageReply:
    """Store the message with the coach's reply. A repeated `id` receives the stored reply.

    The first message of `decision_id` creates the decision and counts against the free quota.
    """
    model = integrations.language_model
    reply = await messages.send_message(session, model, user_id, decision_id, body)
    return MessageReply(reply=reply)


@router.post("/decisions/{decision_id}/tasks/suggest")
async def suggest_tasks(
    decision_id: UUID, user_id: UserId, session: DatabaseSession, integrations: AppIntegrations
) -> TaskSuggestions:
    """Return 3 to 6 task titles for a locked decision. Nothing is stored."""
    model = integrations.language_model
    titles = await task_suggestions.suggest_tasks(session, model, user_id, decision_id)
    return TaskSuggestions(titles=titles)


@router.post("/transcribe", max_body_size=limits.MAX_CLIP_BYTES + MULTIPART_OVERHEAD_BYTES)
async def transcribe_clip(
    file: UploadFile, user_id: UserId, session: DatabaseSession, integrations: AppIntegrations
) -> Transcript:
    """Return the speech in an m4a or wav clip. Empty `text` means that the clip has none."""
    content = await file.read()
    text = await transcripts.transcribe_clip(session, integrations.transcriber, user_id, content)
    return Transcript(text=text)


@router.post("/messages/{message_id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_reply(message_id: UUID, user_id: UserId, session: DatabaseSession) -> None:
    """Flag one of the coach's replies for the operator. Repeating a report has no effect."""
    await reports.report_reply(session, user_id, message_id)

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from firmday.dependencies import AppIntegrations, DatabaseSession, UserId
from firmday.sync import events, pull, push
from firmday.sync.schemas import MutationBatch, MutationResults, SyncPage

# Fits 100 mutations with every text field at its limit.
MAX_BATCH_BYTES = 2 * 1024 * 1024

router = APIRouter(tags=["sync"])
router.include_router(events.router)


@router.get("/sync")
async def pull_changes(
    request: Request,
    response: Response,
    user_id: UserId,
    since: Annotated[int, Query(ge=0, lt=2**53)] = 0,
) -> SyncPage:
    """Return at most 500 records whose version is above `since`."""
    # A phone's HTTP cache would repeat an empty page, and keep records after a sign-out.
    response.headers["Cache-Control"] = "no-store"
    return await pull.pull_changes(request.app.state.pull_engine, user_id, since)


@router.post("/sync", max_body_size=MAX_BATCH_BYTES)
async def push_mutations(
    body: MutationBatch, user_id: UserId, session: DatabaseSession, integrations: AppIntegrations
) -> MutationResults:
    """Apply the mutations in order. A repeated id receives its first result."""
    if integrations.push_sender is None:
        push.discard_push_tokens(body.mutations)
    return MutationResults(results=await push.push_mutations(session, user_id, body.mutations))

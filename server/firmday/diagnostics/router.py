from http import HTTPStatus

from fastapi import APIRouter

from firmday.dependencies import ClientAddress, DatabaseSession
from firmday.diagnostics import service
from firmday.diagnostics.schemas import Diagnostics

router = APIRouter(tags=["diagnostics"])


@router.post("/diagnostics", status_code=HTTPStatus.NO_CONTENT)
async def report_diagnostics(
    body: Diagnostics, session: DatabaseSession, client_address: ClientAddress
) -> None:
    """Store an app error. The request carries no token, and unknown fields are rejected."""
    await service.store_report(session, body, client_address)

from fastapi import APIRouter

from firmday.billing import service
from firmday.billing.schemas import Entitlement, PurchaseVerification
from firmday.dependencies import AppIntegrations, ClientAddress, DatabaseSession, UserId

router = APIRouter(tags=["billing"])


@router.post("/billing/verify")
async def verify_purchase(
    body: PurchaseVerification,
    user_id: UserId,
    session: DatabaseSession,
    integrations: AppIntegrations,
    client_address: ClientAddress,
) -> Entitlement:
    """Check the purchase with its store and return the caller's entitlement.

    Errors: `invalid_purchase` (final), `store_unavailable` and `rate_limited` (retry later).
    """
    user = await service.verify_purchase(session, integrations, user_id, body, client_address)
    return Entitlement.model_validate(user)

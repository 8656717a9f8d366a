from fastapi import APIRouter
from sqlalchemy import delete

from firmday.accounts.users import lock_user
from firmday.billing.models import Subscription
from firmday.billing.schemas import Entitlement
from firmday.billing.subscriptions import set_pro_expiry
from firmday.clock import get_current_time
from firmday.dependencies import DatabaseSession, UserId

router = APIRouter()


@router.post("/billing/expire")
async def expire_pro(user_id: UserId, session: DatabaseSession) -> Entitlement:
    """End the caller's Pro now, and delete the subscriptions so that no re-check restores it."""
    async with session.begin():
        user = await lock_user(session, user_id)
        await session.execute(delete(Subscription).filter_by(user_id=user_id))
        if user.is_pro:
            set_pro_expiry(user, get_current_time())
    return Entitlement.model_validate(user)

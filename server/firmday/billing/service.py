"""Asks the stores about purchases. No transaction is open during a store request."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.accounts.users import get_user
from firmday.billing import subscriptions
from firmday.billing.errors import InvalidPurchaseError, StoreUnavailableError
from firmday.billing.models import StoreName, Subscription
from firmday.billing.schemas import PurchaseVerification
from firmday.integrations.container import Integrations
from firmday.integrations.stores import PurchaseRejectedError, StoreRequestError, StoreSubscription
from firmday.rate_limits import RateLimit, enforce_rate_limit

logger = logging.getLogger(__name__)

VERIFY_LIMIT_PER_USER = RateLimit("purchase verification", 60, timedelta(hours=1))
VERIFY_LIMIT_PER_CLIENT = RateLimit("client purchase verification", 300, timedelta(hours=1))


async def fetch_state(
    integrations: Integrations, store_name: StoreName, purchase_token: str
) -> StoreSubscription:
    is_app_store = store_name is StoreName.APP_STORE
    store = integrations.app_store if is_app_store else integrations.google_play
    if store is None:
        raise StoreRequestError("the store is not configured")
    return await store.verify_purchase(purchase_token)


async def verify_purchase(
    session: AsyncSession,
    integrations: Integrations,
    user_id: UUID,
    purchase: PurchaseVerification,
    client_address: str,
) -> User:
    async with session.begin():
        await get_user(session, user_id)
        await enforce_rate_limit(session, VERIFY_LIMIT_PER_CLIENT, client_address)
        await enforce_rate_limit(session, VERIFY_LIMIT_PER_USER, str(user_id))
    try:
        state = await fetch_state(integrations, purchase.store, purchase.purchase_token)
    except PurchaseRejectedError as error:
        raise InvalidPurchaseError(str(error)) from error
    except StoreRequestError as error:
        logger.warning("%s verification failed: %s", purchase.store, error)
        raise StoreUnavailableError(f"store {purchase.store} is unavailable") from error
    return await subscriptions.save_purchase(
        session, purchase.store, purchase.purchase_token, state, user_id, purchase.is_restore
    )


async def recheck_subscription(
    session: AsyncSession, integrations: Integrations, subscription: Subscription
) -> None:
    try:
        state = await fetch_state(integrations, subscription.store, subscription.purchase_token)
    except PurchaseRejectedError:
        await subscriptions.save_rejection(session, subscription.store, subscription.id)
    except StoreRequestError as error:
        logger.warning("%s re-check failed: %s", subscription.store, error)
        await subscriptions.save_outage(session, subscription.store, subscription.id)
    else:
        if state.id == subscription.id:
            await subscriptions.save_recheck(session, subscription, state)
        else:
            # The App Store answers per customer, who now has a different subscription.
            await subscriptions.save_rejection(session, subscription.store, subscription.id)

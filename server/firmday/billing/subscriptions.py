"""Stores what a store reported, and derives `users.pro_expires_at` from it."""

from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.accounts.users import get_user, lock_users
from firmday.billing.models import StoreName, Subscription
from firmday.billing.schedule import MIN_CHECK_INTERVAL, RENEWAL_LEAD_TIME, compute_next_check
from firmday.clock import get_current_time
from firmday.integrations.stores import StoreSubscription
from firmday.versioning import allocate_version

OUTAGE_GRACE_PERIOD = timedelta(days=3)


def set_pro_expiry(user: User, expires_at: datetime | None) -> None:
    if user.pro_expires_at != expires_at:
        user.pro_expires_at = expires_at
        user.version = allocate_version(user)


@asynccontextmanager
async def edit_subscriptions(
    session: AsyncSession, store: StoreName, ids: Collection[str], caller_id: UUID | None = None
) -> AsyncIterator[dict[str, Subscription]]:
    """Yield the stored subscriptions among `ids`, with their owners and the caller locked.

    The transaction ends by recomputing the Pro expiry of those users.
    """
    statement = (
        select(Subscription)
        .where(Subscription.store == store, Subscription.id.in_(ids))
        .execution_options(populate_existing=True)
    )
    async with session.begin():
        # A first verification has no row to lock.
        for subscription_id in sorted(ids):
            await session.execute(
                select(func.pg_advisory_xact_lock(func.hashtext(subscription_id)))
            )
        # An account merge can change an owner between the read and the lock.
        while True:
            owner_ids = {item.user_id for item in await session.scalars(statement)}
            users = await lock_users(session, User.id.in_(owner_ids) | (User.id == caller_id))
            subscriptions = {item.id: item for item in await session.scalars(statement)}
            if all(item.user_id in users for item in subscriptions.values()):
                break
        yield subscriptions
        await session.flush()
        for user in users.values():
            set_pro_expiry(user, await compute_pro_expiry(session, user.id))


async def compute_pro_expiry(session: AsyncSession, user_id: UUID) -> datetime | None:
    access_end = func.coalesce(Subscription.outage_grace_until, Subscription.expires_at)
    return await session.scalar(select(func.max(access_end)).where(Subscription.user_id == user_id))


def list_affected_ids(state: StoreSubscription) -> list[str]:
    return [state.id, state.replaced_id] if state.replaced_id else [state.id]


async def save_purchase(
    session: AsyncSession,
    store: StoreName,
    purchase_token: str,
    state: StoreSubscription,
    caller_id: UUID,
    is_restore: bool,
) -> User:
    """Store `state` for the caller, unless another user owns it and `is_restore` is false."""
    async with edit_subscriptions(session, store, list_affected_ids(state), caller_id) as stored:
        caller = await get_user(session, caller_id)
        previous = stored.get(state.id) or stored.get(state.replaced_id or state.id)
        owner_id = previous.user_id if previous and not is_restore else caller_id
        subscription = stored.get(state.id) or Subscription(
            store=store, id=state.id, expires_at=get_current_time()
        )
        subscription.user_id = owner_id
        subscription.purchase_token = purchase_token
        session.add(subscription)
        await apply_state(session, subscription, state, stored)
    return caller


async def save_recheck(
    session: AsyncSession, claimed: Subscription, state: StoreSubscription
) -> None:
    """Ignore `state` if a verification, which may know of a newer purchase, rescheduled the row."""
    async with edit_subscriptions(session, claimed.store, list_affected_ids(state)) as stored:
        subscription = stored.get(state.id)
        if subscription and subscription.next_check_at == claimed.next_check_at:
            await apply_state(session, subscription, state, stored)


async def apply_state(
    session: AsyncSession,
    subscription: Subscription,
    state: StoreSubscription,
    stored: dict[str, Subscription],
) -> None:
    now = get_current_time()
    is_replaced = await session.scalar(
        select(
            exists().where(
                Subscription.store == subscription.store, Subscription.replaced_id == state.id
            )
        )
    )
    if state.entitled_until is None or is_replaced:
        end_access(subscription, now)
        return
    subscription.expires_at = state.entitled_until
    subscription.will_renew = state.will_renew
    subscription.replaced_id = state.replaced_id
    resume_schedule(subscription, now)
    if state.needs_acknowledgement:
        subscription.next_check_at = now + MIN_CHECK_INTERVAL
    if state.replaced_id in stored:
        end_access(stored[state.replaced_id], now)


def end_access(subscription: Subscription, now: datetime) -> None:
    subscription.expires_at = min(subscription.expires_at, now)
    subscription.will_renew = False
    resume_schedule(subscription, now)


def resume_schedule(subscription: Subscription, now: datetime) -> None:
    subscription.outage_grace_until = None
    subscription.next_check_at = compute_next_check(subscription.expires_at, now)


async def save_rejection(session: AsyncSession, store: StoreName, subscription_id: str) -> None:
    """The store no longer reports the purchase. The period that it confirmed still holds."""
    async with edit_subscriptions(session, store, [subscription_id]) as stored:
        for subscription in stored.values():
            subscription.will_renew = False
            resume_schedule(subscription, get_current_time())


async def save_outage(session: AsyncSession, store: StoreName, subscription_id: str) -> None:
    """Keep access across a renewal that cannot be confirmed, for a limited time."""
    async with edit_subscriptions(session, store, [subscription_id]) as stored:
        for subscription in stored.values():
            is_due = get_current_time() >= subscription.expires_at - RENEWAL_LEAD_TIME
            if subscription.will_renew and is_due:
                subscription.outage_grace_until = subscription.expires_at + OUTAGE_GRACE_PERIOD

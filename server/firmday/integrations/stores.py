from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

APP_ID = "app.firmday"
PRODUCT_ID = "app.firmday.pro.monthly"


class PurchaseRejectedError(Exception):
    """The purchase token is unknown to the store, or belongs to another app or product."""


class StoreRequestError(Exception):
    """The store gave no usable answer, so nothing is known about the purchase."""


@dataclass(frozen=True)
class StoreSubscription:
    # The store's identifier, which stays the same across renewals.
    id: str
    # The end of the paid period or grace period; None when the store grants no access.
    entitled_until: datetime | None
    will_renew: bool
    # The id of an earlier subscription that this one supersedes.
    replaced_id: str | None = None
    # True when the store requires an acknowledgement and sending it failed.
    needs_acknowledgement: bool = False


class Store(Protocol):
    async def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        """Return the current state; raise PurchaseRejectedError or StoreRequestError."""

import re
from datetime import UTC, datetime

from firmday.integrations.stores import PurchaseRejectedError, StoreSubscription

TOKEN_PATTERN = re.compile(r"fake:(?P<id>[^:]+):(?P<expiry_ms>[0-9]{1,14})")


class FakeStore:
    """Accepts `fake:<subscription id>:<expiry in epoch ms>`, so it needs no state."""

    async def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        match = TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise PurchaseRejectedError("purchaseToken is not fake:<id>:<expiry in epoch ms>")
        expires_at = datetime.fromtimestamp(int(match["expiry_ms"]) / 1000, UTC)
        return StoreSubscription(id=match["id"], entitled_until=expires_at, will_renew=False)

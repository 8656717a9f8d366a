from datetime import datetime

from pydantic import Field

from firmday.billing.models import StoreName
from firmday.schemas import Schema


class PurchaseVerification(Schema):
    store: StoreName
    purchase_token: str = Field(
        pattern=r"^[!-~]+$",
        max_length=2000,
        description="The App Store transaction id, or the Google Play purchase token.",
    )
    is_restore: bool = Field(
        description="True for Restore and for a purchase just made. "
        "Only then does a subscription move from another user."
    )


class Entitlement(Schema):
    is_pro: bool
    pro_expires_at: datetime | None

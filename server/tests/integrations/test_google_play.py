from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl

import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import rsa
from jose import jwt
from starlette.responses import JSONResponse, PlainTextResponse, Response

from firmday.integrations.google_play import GooglePlayClient, GooglePlaySettings
from firmday.integrations.stores import PurchaseRejectedError, StoreRequestError, StoreSubscription
from tests.support.http_server import run_scripted_server
from tests.support.keys import encode_private_key, encode_public_key

KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
EXPIRY = datetime(2027, 3, 1, 0, 0, 0, 123000, tzinfo=UTC)
PURCHASES_PATH = "/androidpublisher/v3/applications/app.firmday/purchases"
TOKEN = "abcdef.AO-J1O_x"
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


def build_response(state="ACTIVE", item=None, **fields):
    line_item = {
        "productId": "app.firmday.pro.monthly",
        "expiryTime": "2027-03-01T00:00:00.123Z",
        "autoRenewingPlan": {"autoRenewEnabled": True},
        **(item or {}),
    }
    return JSONResponse(
        {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [line_item],
            **fields,
        }
    )


def build_error(status):
    return JSONResponse({"error": {"code": status, "message": "Failed."}}, status)


@pytest.fixture
async def api():
    async with run_scripted_server() as server:
        server.respond_with(build_response())
        yield server


@pytest.fixture
async def oauth():
    async with run_scripted_server() as server:
        server.respond_with(JSONResponse({"access_token": "access", "expires_in": 3599}))
        yield server


@pytest.fixture
def store(api, oauth):
    return GooglePlayClient(
        GooglePlaySettings(
            client_email="billing@example.com",
            private_key=encode_private_key(KEY),
            api_url=api.url,
            token_url=f"{oauth.url}/token",
        )
    )


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
async def test_entitled_state_lasts_until_the_expiry_time(api, store, state):
    api.respond_with(build_response(state))
    assert await store.verify_purchase(TOKEN) == StoreSubscription(TOKEN, EXPIRY, will_renew=True)


@pytest.mark.parametrize(
    "state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "PENDING_PURCHASE_CANCELED"]
)
async def test_other_state_grants_no_access(api, store, state):
    api.respond_with(build_response(state))
    assert (await store.verify_purchase(TOKEN)).entitled_until is None


async def test_omitted_auto_renew_flag_means_no_renewal(api, store):
    api.respond_with(build_response("CANCELED", {"autoRenewingPlan": {}}))
    assert (await store.verify_purchase(TOKEN)).will_renew is False


async def test_reports_the_linked_purchase_as_replaced(api, store):
    api.respond_with(build_response(linkedPurchaseToken="earlier"))
    assert (await store.verify_purchase(TOKEN)).replaced_id == "earlier"


async def test_reads_the_purchase_of_this_app_with_the_access_token(api, store):
    await store.verify_purchase(TOKEN)
    [request] = api.requests
    assert request.path == f"{PURCHASES_PATH}/subscriptionsv2/tokens/{TOKEN}"
    assert request.headers["Authorization"] == "Bearer access"


@pytest.mark.parametrize("purchase_token", ["../../other", "token?key=1"])
async def test_purchase_token_stays_inside_its_path_segment(api, store, purchase_token):
    await store.verify_purchase(purchase_token)
    assert api.requests[0].path == f"{PURCHASES_PATH}/subscriptionsv2/tokens/{purchase_token}"


async def test_rejects_a_relative_path_segment(store):
    with pytest.raises(PurchaseRejectedError):
        await store.verify_purchase("..")


async def test_exchanges_a_signed_assertion_for_the_access_token(oauth, store):
    await store.verify_purchase(TOKEN)
    form = dict(parse_qsl(oauth.requests[0].body.decode()))
    audience = f"{oauth.url}/token"
    claims = jwt.decode(form["assertion"], encode_public_key(KEY), ["RS256"], audience=audience)
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == "billing@example.com"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("minutes", "expected_count"), [(30, 1), (58, 2)])
async def test_reuses_the_access_token_until_near_its_expiry(oauth, store, minutes, expected_count):
    await store.verify_purchase(TOKEN)
    with time_machine.travel(timedelta(minutes=minutes)):
        await store.verify_purchase(TOKEN)
    assert len(oauth.requests) == expected_count


async def test_renews_a_refused_access_token(api, oauth, store):
    api.respond_with(build_error(401), build_response())
    with pytest.raises(StoreRequestError):
        await store.verify_purchase(TOKEN)
    await store.verify_purchase(TOKEN)
    assert len(oauth.requests) == 2


async def test_acknowledges_a_new_purchase(api, store):
    api.respond_with(build_response(**UNACKNOWLEDGED), Response(status_code=204))
    subscription = await store.verify_purchase(TOKEN)
    expected = f"{PURCHASES_PATH}/subscriptions/app.firmday.pro.monthly/tokens/{TOKEN}:acknowledge"
    assert (api.requests[1].method, api.requests[1].path) == ("POST", expected)
    assert subscription.needs_acknowledgement is False


async def test_does_not_acknowledge_a_pending_purchase(api, store):
    api.respond_with(build_response("PENDING", **UNACKNOWLEDGED))
    await store.verify_purchase(TOKEN)
    assert [request.method for request in api.requests] == ["GET"]


async def test_failed_acknowledgement_still_entitles(api, store):
    api.respond_with(build_response(**UNACKNOWLEDGED), build_error(503))
    expected = StoreSubscription(TOKEN, EXPIRY, will_renew=True, needs_acknowledgement=True)
    assert await store.verify_purchase(TOKEN) == expected


@pytest.mark.parametrize(
    "response",
    [*map(build_error, [400, 404, 410]), build_response(item={"productId": "other.product"})],
)
async def test_rejects_a_purchase_that_is_not_pro(api, store, response):
    api.respond_with(response)
    with pytest.raises(PurchaseRejectedError):
        await store.verify_purchase(TOKEN)


@pytest.mark.parametrize(
    "response", [*map(build_error, [403, 409, 429, 500]), PlainTextResponse("<html>")]
)
async def test_unusable_answer_is_an_outage_that_omits_the_token(api, store, response):
    api.respond_with(response)
    with pytest.raises(StoreRequestError) as error:
        await store.verify_purchase(TOKEN)
    assert TOKEN not in str(error.value)


async def test_refused_service_account_is_an_outage(oauth, store):
    oauth.respond_with(JSONResponse({"error": "invalid_grant"}, 400))
    with pytest.raises(StoreRequestError, match="400"):
        await store.verify_purchase(TOKEN)

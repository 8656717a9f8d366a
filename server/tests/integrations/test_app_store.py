from datetime import UTC, datetime

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from jose import jwt
from pydantic import ValidationError
from starlette.responses import JSONResponse, PlainTextResponse

from firmday.integrations.app_store import AppStoreClient, AppStoreSettings
from firmday.integrations.stores import PurchaseRejectedError, StoreRequestError, StoreSubscription
from tests.support.http_server import never_respond, run_scripted_server
from tests.support.keys import encode_private_key, encode_public_key

KEY = ec.generate_private_key(ec.SECP256R1())
EXPIRY = datetime(2027, 3, 1, tzinfo=UTC)
GRACE_EXPIRY = datetime(2027, 3, 17, tzinfo=UTC)
NOT_FOUND = JSONResponse({"errorCode": 4040010, "errorMessage": "Transaction id not found."}, 404)
UNAUTHORIZED = PlainTextResponse("Unauthenticated", 401)


def convert_to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


def build_item(status=1, original_id="100", renewal=None, **transaction):
    transaction = {
        "productId": "app.firmday.pro.monthly",
        "expiresDate": convert_to_milliseconds(EXPIRY),
        **transaction,
    }
    renewal = {"autoRenewStatus": 1, **(renewal or {})}
    return {
        "originalTransactionId": original_id,
        "status": status,
        "signedTransactionInfo": jwt.encode(transaction, encode_private_key(KEY), "ES256"),
        "signedRenewalInfo": jwt.encode(renewal, encode_private_key(KEY), "ES256"),
    }


def build_response(*items, bundle_id="app.firmday"):
    data = [{"subscriptionGroupIdentifier": "1", "lastTransactions": items}]
    return JSONResponse({"environment": "Production", "bundleId": bundle_id, "data": data})


@pytest.fixture
async def server():
    async with run_scripted_server() as server:
        yield server


@pytest.fixture
def store(server):
    return AppStoreClient(
        AppStoreSettings(
            issuer_id="issuer",
            key_id="KEY1",
            private_key=encode_private_key(KEY),
            production_url=f"{server.url}/production",
            sandbox_url=f"{server.url}/sandbox",
        )
    )


async def test_active_subscription_is_keyed_on_its_original_transaction(server, store):
    server.respond_with(build_response(build_item()))
    assert await store.verify_purchase("205") == StoreSubscription("100", EXPIRY, will_renew=True)


async def test_request_carries_a_signed_token(server, store):
    server.respond_with(build_response(build_item()))
    await store.verify_purchase("205")
    token = server.requests[0].headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, encode_public_key(KEY), ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer", "app.firmday")
    assert claims["exp"] - claims["iat"] == 300
    assert jwt.get_unverified_header(token)["kid"] == "KEY1"


async def test_grace_period_entitles_until_its_end(server, store):
    renewal = {"gracePeriodExpiresDate": convert_to_milliseconds(GRACE_EXPIRY)}
    server.respond_with(build_response(build_item(status=4, renewal=renewal)))
    assert (await store.verify_purchase("205")).entitled_until == GRACE_EXPIRY


async def test_cancelled_subscription_lasts_without_renewing(server, store):
    server.respond_with(build_response(build_item(renewal={"autoRenewStatus": 0})))
    assert await store.verify_purchase("205") == StoreSubscription("100", EXPIRY, will_renew=False)


@pytest.mark.parametrize(
    "fields",
    [{"status": 2}, {"status": 3}, {"status": 5}, {"revocationDate": 1_800_000_000_000}],
    ids=["expired", "billing retry", "revoked", "refunded"],
)
async def test_inactive_subscription_grants_no_access(server, store, fields):
    server.respond_with(build_response(build_item(**fields)))
    assert (await store.verify_purchase("205")).entitled_until is None


async def test_prefers_the_active_one_of_several_subscriptions(server, store):
    server.respond_with(build_response(build_item(status=2), build_item(original_id="200")))
    assert (await store.verify_purchase("205")).id == "200"


@pytest.mark.parametrize("production_response", [NOT_FOUND, UNAUTHORIZED])
async def test_falls_back_to_the_sandbox(server, store, production_response):
    server.respond_with(production_response, build_response(build_item()))
    await store.verify_purchase("205")
    assert [request.path for request in server.requests] == [
        "/production/inApps/v1/subscriptions/205",
        "/sandbox/inApps/v1/subscriptions/205",
    ]


@pytest.mark.parametrize(
    "response",
    [
        NOT_FOUND,
        JSONResponse({"errorCode": 4000006, "errorMessage": "Invalid transaction id."}, 400),
        build_response(build_item(), bundle_id="com.example.other"),
        build_response(build_item(productId="other.product")),
    ],
    ids=["unknown id", "invalid id", "other app", "other product"],
)
async def test_rejects_a_purchase_that_is_not_pro(server, store, response):
    server.respond_with(response)
    with pytest.raises(PurchaseRejectedError):
        await store.verify_purchase("205")


@pytest.mark.parametrize("purchase_token", ["fake:1:1900000000000", "../history/1"])
async def test_rejects_a_non_numeric_token_without_a_request(server, store, purchase_token):
    with pytest.raises(PurchaseRejectedError):
        await store.verify_purchase(purchase_token)
    assert server.requests == []


@pytest.mark.parametrize(
    "responses",
    [
        [JSONResponse({"errorCode": 5000001}, 500)],
        [JSONResponse({"errorCode": 4290000}, 429)],
        [JSONResponse({"errorCode": 4040002}, 404)],
        [PlainTextResponse("Not Found", 404)],
        [PlainTextResponse("<html>")],
        [build_response({**build_item(), "signedRenewalInfo": "malformed"})],
        [UNAUTHORIZED],
        [UNAUTHORIZED, NOT_FOUND],
    ],
)
async def test_unusable_answer_is_an_outage(server, store, responses):
    server.respond_with(*responses)
    with pytest.raises(StoreRequestError):
        await store.verify_purchase("205")


async def test_timeout_is_an_outage(server, store):
    server.respond_with(never_respond)
    store.settings.timeout_seconds = 0.05
    with pytest.raises(StoreRequestError, match="Timeout"):
        await store.verify_purchase("205")


@pytest.mark.parametrize(
    "private_key", ["not a key", encode_public_key(KEY)], ids=["text", "public"]
)
def test_settings_reject_an_unusable_key(private_key):
    with pytest.raises(ValidationError, match="PEM private key"):
        AppStoreSettings(issuer_id="issuer", key_id="KEY1", private_key=private_key)

from http import HTTPStatus

from firmday.errors import ApiError


class InvalidPurchaseError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_purchase"


class StoreUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_unavailable"

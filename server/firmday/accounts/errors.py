from http import HTTPStatus

from firmday.errors import ApiError


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class AccountDeletedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"

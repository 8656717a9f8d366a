from http import HTTPStatus

from firmday.errors import ApiError


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class AccountDeletedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"


class InvalidEmailError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_email"


class WrongCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "wrong_code"


class CodeExpiredError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_expired"


class MailUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"

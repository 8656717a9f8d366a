from http import HTTPStatus

from firmday.errors import ApiError


class QuotaExceededError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED
    code = "quota_exceeded"


class DecisionNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "decision_not_found"


class MessageNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "message_not_found"


class InvalidStatusError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "invalid_status"


class SessionFullError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "session_full"


class MessageIdConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "message_id_conflict"


class ClipTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "clip_too_large"


class UnsupportedAudioError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_audio"


class ClipEmptyError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "clip_empty"


class ClipTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "clip_too_long"


class ModelFailedError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = "model_failed"


class ModelTimeoutError(ApiError):
    status = HTTPStatus.GATEWAY_TIMEOUT
    code = "model_timeout"

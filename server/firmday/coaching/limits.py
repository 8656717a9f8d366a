"""Limits on coaching. Text lengths count code points."""

from datetime import timedelta

from firmday.rate_limits import RateLimit

FREE_DECISION_COUNT = 3
# Counts user messages and replies.
MAX_SESSION_MESSAGE_COUNT = 60
MIN_SUGGESTION_COUNT = 3
MAX_SUGGESTION_COUNT = 6
MAX_CLIP_BYTES = 5 * 1024 * 1024
MAX_CLIP_SECONDS = 120

# Covers all attempts of one request, and is below the app's timeout of 30 seconds.
MODEL_TIMEOUT_SECONDS = 25
# Shared by messages, task suggestions and transcriptions.
MODEL_CALL_LIMIT = RateLimit("model call", max_requests=60, window=timedelta(minutes=1))

"""Responses of an OpenAI-compatible provider, for the scripted HTTP server."""

import json

from starlette.responses import JSONResponse


def build_completion(content, finish_reason="stop", **message_fields):
    """`content` is the model's text, or an object to encode as its text."""
    text = json.dumps(content) if isinstance(content, dict) else content
    message = {"role": "assistant", "content": text, **message_fields}
    return JSONResponse({"choices": [{"message": message, "finish_reason": finish_reason}]})


def build_error(status, error_type="server_error", message="Failed", retry_after="0"):
    body = {"error": {"type": error_type, "message": message, "code": status}}
    return JSONResponse(body, status, {"Retry-After": retry_after})

"""The production entry point: `python -m firmday.main`, and `celery --app firmday.main:worker`."""

import logging

from firmday.app import create_app
from firmday.integrations.configured import load_integrations
from firmday.redaction import redact_exception
from firmday.serving import serve_app
from firmday.settings import Settings, load_settings
from firmday.worker import create_worker

# At INFO it logs request URLs, which contain purchase tokens and device tokens.
logging.getLogger("httpx2").setLevel(logging.WARNING)
logging.getLogger("uvicorn.error").addFilter(redact_exception)

settings = load_settings(Settings)
integrations = load_integrations()
app = create_app(settings, integrations)
worker = create_worker(settings, integrations)

if __name__ == "__main__":
    serve_app(app)

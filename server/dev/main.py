"""The development API: `python -m dev.main`."""

import os

import uvicorn

from dev.app import create_development_app
from dev.database import get_database_url, prepare_database
from dev.integrations import create_fake_integrations
from dev.settings import build_development_settings


def serve_development_app() -> None:
    database_url = get_database_url()
    prepare_database(database_url)
    uvicorn.run(
        create_development_app(
            build_development_settings(database_url), create_fake_integrations(database_url)
        ),
        host=os.environ.get("API_HOST", "127.0.0.1"),
        port=int(os.environ.get("API_PORT", "8000")),
        access_log=False,
    )


if __name__ == "__main__":
    serve_development_app()

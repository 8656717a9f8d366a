"""The API for the app's tests: fakes only, on a new database named after API_PORT."""

import os

import uvicorn

from dev.app import create_development_app
from dev.database import build_sibling_url, drop_database, prepare_database
from dev.integrations import create_fake_integrations
from dev.settings import build_development_settings


def get_test_database_url(suffix: str = "") -> str:
    return build_sibling_url(f"firmday_test_api_{os.environ['API_PORT']}{suffix}")


def serve_test_app() -> None:
    port = int(os.environ["API_PORT"])
    database_url = get_test_database_url()
    drop_database(database_url)
    prepare_database(database_url)
    settings = build_development_settings(database_url)
    # Every test signs up a user of its own, all from one address.
    settings.sign_ups_per_hour = 1_000_000
    app = create_development_app(settings, create_fake_integrations(database_url))
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    serve_test_app()

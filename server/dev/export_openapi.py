"""Writes the production API's schema to `openapi.json`."""

import json
from pathlib import Path

from dev.database import LOCAL_DATABASE_URL
from dev.integrations import create_fake_integrations
from dev.settings import build_development_settings
from firmday.app import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    app = create_app(
        build_development_settings(LOCAL_DATABASE_URL), create_fake_integrations(LOCAL_DATABASE_URL)
    )
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()

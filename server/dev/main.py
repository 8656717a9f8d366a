"""The development API, on a database that `python -m dev.database` has migrated."""

from dev.app import create_development_app
from dev.database import get_database_url
from dev.integrations import load_development_integrations
from dev.settings import build_development_settings
from firmday.serving import serve_app

if __name__ == "__main__":
    database_url = get_database_url()
    integrations = load_development_integrations(database_url)
    serve_app(create_development_app(build_development_settings(database_url), integrations))

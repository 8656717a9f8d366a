from pydantic import SecretStr

from firmday.settings import Settings

DEVELOPMENT_TOKEN_SECRET = "development-only-token-secret-0123456789"


def build_development_settings(database_url: str) -> Settings:
    return Settings(database_url=database_url, token_secret=SecretStr(DEVELOPMENT_TOKEN_SECRET))

"""Settings that every server process needs. Each integration declares its own."""

import os
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Base class of settings that are read from environment variables."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    celery_broker_url: str | None = None
    sign_ups_per_hour: int = Field(default=100, gt=0)


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{'_'.join(map(str, detail['loc']))}".upper() + f": {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


def load_optional_settings(settings_class: type[SettingsType]) -> SettingsType | None:
    """Like `load_settings`, but return None when none of the class's variables is set."""
    prefix = settings_class.model_config.get("env_prefix", "")
    names = (f"{prefix}{field_name}".upper() for field_name in settings_class.model_fields)
    return load_settings(settings_class) if any(map(os.environ.get, names)) else None

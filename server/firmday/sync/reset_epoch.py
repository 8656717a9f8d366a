"""Run after restoring a backup: `python -m firmday.sync.reset_epoch`.

A device's cursor can be ahead of the restored data. A new epoch makes every device pull from 0.
"""

from uuid import uuid4

from sqlalchemy import NullPool, create_engine, update

from firmday.database import build_driver_url
from firmday.settings import DatabaseSettings, load_settings
from firmday.sync.models import SyncEpoch


def reset_epoch(database_url: str) -> None:
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(update(SyncEpoch).values(value=uuid4()))


if __name__ == "__main__":
    reset_epoch(load_settings(DatabaseSettings).database_url)
    print("The sync epoch was changed. Each device reloads its records at its next sync.")

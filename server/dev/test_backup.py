"""Backs up and restores the database of `dev.test_server`: `python -m dev.test_backup COMMAND`."""

import sys

from psycopg import sql
from sqlalchemy import make_url

from dev.database import connect_to_server, drop_database
from dev.test_server import get_test_database_url
from firmday.sync.reset_epoch import reset_epoch


def copy_database(source_url: str, target_url: str) -> None:
    """Replace the target with a copy of the source, whose sessions must end for that."""
    source_name, target_name = (make_url(url).database or "" for url in (source_url, target_url))
    source, target = sql.Identifier(source_name), sql.Identifier(target_name)
    drop_database(target_url)
    with connect_to_server(source_url) as connection:
        connection.execute(sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false").format(source))
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s",
            [source_name],
        )
        connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(target, source))
        connection.execute(sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true").format(source))


def run_command(command: str) -> None:
    database_url, backup_url = get_test_database_url(), get_test_database_url("_backup")
    match command:
        case "save":
            copy_database(database_url, backup_url)
        case "restore":
            copy_database(backup_url, database_url)
            reset_epoch(database_url)
        case "drop":
            drop_database(database_url)
            drop_database(backup_url)
        case _:
            raise SystemExit(f"command {command!r} is not save, restore or drop")


if __name__ == "__main__":
    run_command(sys.argv[1])

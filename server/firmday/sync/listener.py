"""Fans out PostgreSQL notifications about users' versions to this process's WebSockets.

A trigger on `users` sends "<user id>:<last_version>" on each change, and "<user id>:" on deletion.
"""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import NoReturn
from uuid import UUID

import psycopg

CHANNEL = "user_versions"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscription:
    """Keeps only the latest version, so that a slow client accumulates no backlog."""

    # None until the first update, and when the user no longer exists.
    version: int | None = None
    updated: asyncio.Event = field(default_factory=asyncio.Event)

    def update_version(self, version: int | None) -> None:
        self.version = version
        self.updated.set()


class VersionListener:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[user_id].remove(subscription)
            if not self.subscriptions[user_id]:
                del self.subscriptions[user_id]

    def publish_version(self, user_id: UUID, version: int | None) -> None:
        for subscription in self.subscriptions.get(user_id, ()):
            subscription.update_version(version)

    async def listen_forever(self) -> NoReturn:
        while True:
            try:
                await self.listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        # The connection only reads, so without TCP keepalives it would not notice a lost server.
        async with await psycopg.AsyncConnection.connect(
            self.database_url,
            autocommit=True,
            application_name="firmday-listener",
            connect_timeout=10,
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            await self.publish_stored_versions(connection)
            async for notification in connection.notifies():
                user_id, _, version = notification.payload.partition(":")
                self.publish_version(UUID(user_id), int(version) if version else None)

    async def publish_stored_versions(self, connection: psycopg.AsyncConnection) -> None:
        """Replace the notifications that were lost while there was no connection."""
        cursor = await connection.execute(
            "SELECT id, last_version FROM unnest(%s::uuid[]) AS id LEFT JOIN users USING (id)",
            [list(self.subscriptions)],
        )
        for user_id, version in await cursor.fetchall():
            self.publish_version(user_id, version)

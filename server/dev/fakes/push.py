from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

import psycopg
from psycopg.rows import class_row

from firmday.integrations.push import Push, PushResult
from firmday.schemas import Schema

# The advisory lock serializes processes that create the table at the same time.
CREATE_TABLE = """
    SELECT pg_advisory_xact_lock(hashtext('fake_push'));
    CREATE SCHEMA IF NOT EXISTS fake_push;
    CREATE TABLE IF NOT EXISTS fake_push.pushes (
        id serial PRIMARY KEY,
        device_token text NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        decision_id uuid NOT NULL,
        sent_at timestamptz NOT NULL DEFAULT now()
    )
"""


class RecordedPush(Schema):
    device_token: str
    title: str
    body: str
    decision_id: UUID
    sent_at: datetime


class FakePushSender:
    """Records pushes in a schema of its own, so that the API can list those of the worker."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url

    @asynccontextmanager
    async def open_cursor(self) -> AsyncIterator[psycopg.AsyncCursor[RecordedPush]]:
        async with await psycopg.AsyncConnection.connect(self.database_url) as connection:
            async with connection.transaction():
                await connection.execute(CREATE_TABLE)
            yield connection.cursor(row_factory=class_row(RecordedPush))

    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        async with self.open_cursor() as cursor:
            await cursor.executemany(
                "INSERT INTO fake_push.pushes (device_token, title, body, decision_id)"
                " VALUES (%s, %s, %s, %s)",
                [(push.device_token, push.title, push.body, push.decision_id) for push in pushes],
            )
        return [PushResult.ACCEPTED] * len(pushes)

    async def list_pushes(self) -> list[RecordedPush]:
        async with self.open_cursor() as cursor:
            await cursor.execute("SELECT * FROM fake_push.pushes ORDER BY id")
            return await cursor.fetchall()

"""Loads a user's records in a range of versions, as rows, which cost a fraction of ORM objects."""

from collections.abc import Collection, Set
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Select, Uuid, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import Mapped

from firmday.accounts.models import DecisionType, User
from firmday.database import Base
from firmday.decisions.models import (
    Decision,
    DecisionStatus,
    DeletedDecision,
    Message,
    Outcome,
    Reopen,
    Task,
)
from firmday.decisions.schemas import (
    DecisionRecord,
    MessageRecord,
    OutcomeRecord,
    ReopenRecord,
    TaskRecord,
)
from firmday.sync.schemas import Changes, DecisionTypeRecord, UserRecord

Fields = dict[str, Any]

# The tables whose rows have a version, each with the column that holds its user's id.
OWNER_COLUMNS: dict[type[User | Decision | Message | DeletedDecision], Mapped[UUID]] = {
    User: User.id,
    Decision: Decision.user_id,
    Message: Message.user_id,
    DeletedDecision: DeletedDecision.user_id,
}


def select_fields(model: type[Base], names: Collection[str]) -> Select[*tuple[Any, ...]]:
    """Select the columns of `model` whose name is in `names`, in one user's rows."""
    columns = model.__table__.columns
    return select(*(column for column in columns if column.name in names)).where(
        columns.user_id == bindparam("user_id")
    )


def select_versions(model: type[Base], names: Collection[str]) -> Select[*tuple[Any, ...]]:
    version = model.__table__.columns.version
    return (
        select_fields(model, names)
        .where(version > bindparam("since"), version <= bindparam("cursor"))
        .order_by(version)
    )


def select_parts(
    model: type[Base], names: Collection[str], *order_names: str
) -> Select[*tuple[Any, ...]]:
    """Look up each decision's rows by index, which the sorted lateral subquery enforces.

    With `decision_id = ANY(...)`, PostgreSQL reads all the user's rows for every page.
    """
    id_array = bindparam("decision_ids", type_=ARRAY(Uuid))
    ids = func.unnest(id_array).table_valued("owner_id").render_derived()
    parts = (
        select_fields(model, [*names, *order_names])
        .where(model.__table__.columns.decision_id == ids.c.owner_id)
        .order_by(*order_names)
        .lateral()
    )
    return select(parts).join_from(ids, parts, true()).order_by(*order_names)


SELECT_DECISIONS = select_versions(Decision, DecisionRecord.model_fields)
SELECT_MESSAGES = select_versions(Message, MessageRecord.model_fields)
SELECT_DELETED_IDS = select_versions(DeletedDecision, ["id"])
SELECT_TASKS = select_parts(Task, TaskRecord.model_fields, "position", "id")
SELECT_REOPENS = select_parts(Reopen, ReopenRecord.model_fields, "position")
SELECT_OUTCOMES = select_parts(Outcome, OutcomeRecord.model_fields, "logged_at")


async def load_changes(
    connection: AsyncConnection, user_id: UUID, since: int, cursor: int, table_names: Set[str]
) -> Changes:
    """Load the versions above `since` up to `cursor`, which only `table_names` contain."""
    parameters = {"user_id": user_id, "since": since, "cursor": cursor}
    changes: Fields = {}
    if User.__tablename__ in table_names:
        changes["user"] = await load_user(connection, user_id)
    if Decision.__tablename__ in table_names:
        decisions = await fetch_rows(connection, SELECT_DECISIONS, parameters)
        await attach_parts(connection, user_id, decisions)
        changes["decisions"] = decisions
    if Message.__tablename__ in table_names:
        changes["messages"] = await fetch_rows(connection, SELECT_MESSAGES, parameters)
    if DeletedDecision.__tablename__ in table_names:
        deleted_ids = await connection.scalars(SELECT_DELETED_IDS, parameters)
        changes["deleted_decision_ids"] = deleted_ids.all()
    return Changes.model_validate(changes, by_alias=False, by_name=True)


async def fetch_rows(
    connection: AsyncConnection, statement: Executable, parameters: Fields
) -> list[Fields]:
    result = await connection.execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


async def attach_parts(connection: AsyncConnection, user_id: UUID, decisions: list[Fields]) -> None:
    async def fetch_parts(statement: Executable, owners: list[Fields]) -> list[Fields]:
        parameters = {"user_id": user_id, "decision_ids": [owner["id"] for owner in owners]}
        return await fetch_rows(connection, statement, parameters) if owners else []

    decisions_by_id = {decision["id"]: decision for decision in decisions}
    for decision in decisions:
        decision.update(tasks=[], reopens=[], outcome=None)
    reopened = [decision for decision in decisions if decision["reopen_count"]]
    closed = [decision for decision in decisions if decision["status"] == DecisionStatus.CLOSED]
    for task in await fetch_parts(SELECT_TASKS, decisions):
        decisions_by_id[task["decision_id"]]["tasks"].append(task)
    for reopen in await fetch_parts(SELECT_REOPENS, reopened):
        decisions_by_id[reopen["decision_id"]]["reopens"].append(reopen)
    for outcome in await fetch_parts(SELECT_OUTCOMES, closed):
        decisions_by_id[outcome["decision_id"]]["outcome"] = outcome


async def load_user(connection: AsyncConnection, user_id: UUID) -> UserRecord:
    """Use the ORM, whose `User` computes `is_pro` and `is_anonymous`."""
    async with AsyncSession(connection) as session:
        record = UserRecord.model_validate(await session.get_one(User, user_id))
        if decision_type := await session.get(DecisionType, user_id):
            record.decision_type = DecisionTypeRecord.model_validate(decision_type)
        return record

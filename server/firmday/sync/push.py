"""`POST /sync`: applies a batch of mutations in order, each once, in one transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, load_only

from firmday.accounts.models import User
from firmday.clock import get_current_time
from firmday.decisions.models import Decision, DecisionStatus, DeletedDecision
from firmday.reminders.push_tokens import lock_token_holders
from firmday.sync.decision_changes import (
    MutationRejectedError,
    apply_decision_mutation,
    require_status,
)
from firmday.sync.models import RejectionCode
from firmday.sync.mutations import (
    DecisionMutation,
    DeleteDecision,
    InvalidMutation,
    Mutation,
    SaveDecisionType,
    Transition,
    UpdateUser,
)
from firmday.sync.reminder_changes import get_reminder_state, update_reminders
from firmday.sync.results import lock_user_and_record_mutations, record_rejection
from firmday.sync.schemas import MutationResult
from firmday.sync.user_changes import save_decision_type, update_user
from firmday.versioning import allocate_version

Batch = Sequence[Mutation | InvalidMutation]

SELECT_DECISIONS = select(Decision).where(
    Decision.user_id == bindparam("user_id"),
    # PostgreSQL keeps the plan of an IN list, but plans `= ANY(array)` again for each short array.
    Decision.id.in_(bindparam("decision_ids")),
)
SELECT_FOR_TRANSITIONS = SELECT_DECISIONS.options(
    joinedload(Decision.tasks), joinedload(Decision.reopens), joinedload(Decision.outcome)
)
# Most batches only edit tasks, which reads few of a decision's columns.
SELECT_FOR_TASK_EDITS = SELECT_DECISIONS.options(
    joinedload(Decision.tasks),
    load_only(Decision.status, Decision.lock_id, Decision.last_action_at, raiseload=True),
)


async def push_mutations(
    session: AsyncSession, user_id: UUID, batch: Batch
) -> list[MutationResult]:
    async with session.begin():
        if tokens := get_push_tokens(batch):
            await lock_token_holders(session, user_id, tokens)
        mutation_ids = [mutation.id for mutation in batch]
        user, codes = await lock_user_and_record_mutations(session, user_id, mutation_ids)
        decisions = await load_decisions(session, user_id, batch)
        reminder_state = get_reminder_state(user, decisions)
        for mutation in batch:
            if mutation.id in codes:
                continue
            try:
                await apply_mutation(session, user, decisions, mutation)
                codes[mutation.id] = None
            except MutationRejectedError as rejection:
                codes[mutation.id] = rejection.code
                await record_rejection(session, user_id, mutation.id, rejection.code)
        await update_reminders(session, user, decisions, reminder_state)
    return [build_result(mutation.id, codes[mutation.id]) for mutation in batch]


def get_push_tokens(batch: Batch) -> set[str]:
    return {item.push_token for item in batch if isinstance(item, UpdateUser) and item.push_token}


def discard_push_tokens(batch: Batch) -> None:
    """A server that cannot push stores no token, so that devices schedule reminders locally."""
    for mutation in batch:
        if isinstance(mutation, UpdateUser) and mutation.push_token:
            mutation.push_token = None


def build_result(mutation_id: UUID, code: RejectionCode | None) -> MutationResult:
    return MutationResult(id=mutation_id, status="rejected" if code else "applied", code=code)


async def load_decisions(
    session: AsyncSession, user_id: UUID, batch: Batch
) -> dict[UUID, Decision]:
    decision_ids = {item.decision_id for item in batch if isinstance(item, DecisionMutation)}
    if not decision_ids:
        return {}
    has_transition = any(isinstance(mutation, Transition) for mutation in batch)
    decisions = await session.scalars(
        SELECT_FOR_TRANSITIONS if has_transition else SELECT_FOR_TASK_EDITS,
        {"user_id": user_id, "decision_ids": list(decision_ids)},
    )
    return {decision.id: decision for decision in decisions.unique()}


async def apply_mutation(
    session: AsyncSession,
    user: User,
    decisions: dict[UUID, Decision],
    mutation: Mutation | InvalidMutation,
) -> None:
    match mutation:
        case InvalidMutation():
            raise MutationRejectedError(RejectionCode.INVALID_MUTATION)
        case UpdateUser():
            await update_user(session, user, mutation)
        case SaveDecisionType():
            await save_decision_type(session, user, mutation, get_current_time())
        case DeleteDecision():
            await delete_decision(session, user, decisions, mutation.decision_id)
        case _:
            decision = decisions.get(mutation.decision_id)
            if decision is None:
                raise MutationRejectedError(RejectionCode.DECISION_NOT_FOUND)
            apply_decision_mutation(decision, mutation, get_current_time())
            decision.version = allocate_version(user)


async def delete_decision(
    session: AsyncSession, user: User, decisions: dict[UUID, Decision], decision_id: UUID
) -> None:
    """Record the id even when no decision has it: its first message may still be in flight."""
    if decision := decisions.get(decision_id):
        require_status(decision, DecisionStatus.DRAFT, DecisionStatus.ABANDONED)
        await session.delete(decisions.pop(decision_id))
    # A repeat takes the new version too: a version without a record is one no cursor can reach.
    version = allocate_version(user)
    await session.execute(
        insert(DeletedDecision)
        .values(user_id=user.id, id=decision_id, version=version)
        .on_conflict_do_update(
            index_elements=[DeletedDecision.user_id, DeletedDecision.id], set_={"version": version}
        )
    )

"""Applies mutations to a loaded decision. Each function validates before it changes anything.

The app's `applyMutation` implements the same rules; `contract/` holds the cases that both run.
"""

from datetime import datetime

from firmday.decisions import limits
from firmday.decisions.models import Decision, DecisionStatus, Outcome, Reopen, Task
from firmday.sync import mutations
from firmday.sync.models import RejectionCode

CALENDAR_FIELDS = {"scheduled_at", "calendar_event_id", "calendar_install_id"}


class MutationRejectedError(Exception):
    def __init__(self, code: RejectionCode) -> None:
        super().__init__(code)
        self.code = code


def apply_decision_mutation(
    decision: Decision, mutation: mutations.DecisionMutation, now: datetime
) -> None:
    """Change `decision`, or raise MutationRejectedError and leave it as it was."""
    if isinstance(mutation, mutations.Transition) and mutation.lock_id != decision.lock_id:
        raise MutationRejectedError(RejectionCode.STALE_LOCK)
    timestamp = min(max(mutation.occurred_at, decision.last_action_at), now)
    match mutation:
        case mutations.LockDecision():
            lock_decision(decision, mutation, timestamp)
        case mutations.ReopenDecision():
            reopen_decision(decision, mutation, timestamp)
        case mutations.CloseDecision():
            close_decision(decision, mutation, timestamp)
        case mutations.CreateTask():
            create_task(decision, mutation)
        case mutations.UpdateTask():
            update_task(decision, mutation, timestamp)
        case mutations.ReorderTasks():
            reorder_tasks(decision, mutation)
        case mutations.DeleteTask():
            delete_task(decision, mutation)
    decision.last_action_at = timestamp


def require_status(decision: Decision, *statuses: DecisionStatus) -> None:
    if decision.status not in statuses:
        raise MutationRejectedError(RejectionCode.INVALID_STATUS)


def require_editable_tasks(decision: Decision) -> None:
    require_status(decision, DecisionStatus.LOCKED, DecisionStatus.REOPENED)


def get_task(decision: Decision, mutation: mutations.UpdateTask | mutations.DeleteTask) -> Task:
    for task in decision.tasks:
        if task.id == mutation.task_id:
            return task
    raise MutationRejectedError(RejectionCode.TASK_NOT_FOUND)


def lock_decision(
    decision: Decision, mutation: mutations.LockDecision, timestamp: datetime
) -> None:
    require_status(
        decision, DecisionStatus.DRAFT, DecisionStatus.ABANDONED, DecisionStatus.REOPENED
    )
    # The device's local date is the reference, so that a lock made offline is accepted later.
    days_ahead = (mutation.deadline - mutation.occurred_at.date()).days
    if not 0 <= days_ahead <= limits.MAX_DEADLINE_DAYS:
        raise MutationRejectedError(RejectionCode.INVALID_DEADLINE)
    decision.status = DecisionStatus.LOCKED
    decision.lock_id = mutation.id
    decision.locked_at = timestamp
    decision.title = mutation.title
    decision.chosen_option = mutation.chosen_option
    decision.reasoning = mutation.reasoning
    decision.category = mutation.category
    decision.deadline = mutation.deadline
    decision.expected_result = mutation.expected_result or None
    decision.confidence = mutation.confidence


def reopen_decision(
    decision: Decision, mutation: mutations.ReopenDecision, timestamp: datetime
) -> None:
    require_status(decision, DecisionStatus.LOCKED)
    decision.reopens.append(
        Reopen(
            id=mutation.id,
            position=decision.reopen_count,
            reason=mutation.reason,
            created_at=timestamp,
            previous_option=decision.chosen_option,
            previous_reasoning=decision.reasoning,
            previous_deadline=decision.deadline,
            previous_locked_at=decision.locked_at,
        )
    )
    decision.status = DecisionStatus.REOPENED
    decision.reopen_count += 1
    decision.deadline = None
    decision.is_ready = False


def close_decision(
    decision: Decision, mutation: mutations.CloseDecision, timestamp: datetime
) -> None:
    require_status(decision, DecisionStatus.LOCKED)
    decision.status = DecisionStatus.CLOSED
    decision.closed_at = timestamp
    decision.outcome = Outcome(
        result=mutation.result, note=mutation.note, value=mutation.value, logged_at=timestamp
    )


def create_task(decision: Decision, mutation: mutations.CreateTask) -> None:
    if any(task.id == mutation.task_id for task in decision.tasks):
        raise MutationRejectedError(RejectionCode.TASK_EXISTS)
    require_editable_tasks(decision)
    if len(decision.tasks) >= limits.MAX_TASK_COUNT:
        raise MutationRejectedError(RejectionCode.TASK_LIMIT_EXCEEDED)
    position = max((task.position for task in decision.tasks), default=-1) + 1
    # Every column is set: if this batch deleted the same id, SQLAlchemy updates the old row.
    decision.tasks.append(
        Task(
            id=mutation.task_id,
            title=mutation.title,
            position=position,
            done=False,
            done_at=None,
            **dict.fromkeys(CALENDAR_FIELDS),
        )
    )


def update_task(decision: Decision, mutation: mutations.UpdateTask, timestamp: datetime) -> None:
    task = get_task(decision, mutation)
    # Calendar fields stay writable after a close, when a device removes its future events.
    if mutation.title is not None or mutation.done is not None:
        require_editable_tasks(decision)
    if mutation.title is not None:
        task.title = mutation.title
    if mutation.done is not None and mutation.done != task.done:
        task.done = mutation.done
        task.done_at = timestamp if mutation.done else None
    for field_name in CALENDAR_FIELDS & mutation.model_fields_set:
        setattr(task, field_name, getattr(mutation, field_name))


def reorder_tasks(decision: Decision, mutation: mutations.ReorderTasks) -> None:
    require_editable_tasks(decision)
    task_ids = mutation.task_ids
    decision.tasks.sort(
        key=lambda task: task_ids.index(task.id) if task.id in task_ids else len(task_ids)
    )
    for position, task in enumerate(decision.tasks):
        task.position = position


def delete_task(decision: Decision, mutation: mutations.DeleteTask) -> None:
    task = get_task(decision, mutation)
    require_editable_tasks(decision)
    decision.tasks.remove(task)

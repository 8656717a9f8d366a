import { Mutex } from 'async-mutex';
import { isEqual } from 'date-fns/isEqual';
import { v4 as createUuid } from 'uuid';
import {
  getEventEnd,
  hasTrackedEvent,
  isCancelledByClose,
} from '../domain/schedule';
import type { Calendar, CalendarEvent } from '../services/Calendar';
import {
  type EventLink,
  INSTALL_ID_KEY,
  getEventLinkKey,
  listEventLinks,
} from '../storage/calendarValues';
import type { LocalDatabase } from '../storage/localDatabase';
import { getValue } from '../storage/valueKeys';
import type { Decision, Task } from '../types/records';
import { createMutation } from './createMutation';

// A reconciliation must not see an event whose task has not been updated yet.
const mutex = new Mutex();

export type CalendarSync = ReturnType<typeof createCalendarSync>;

function getEventTimes(start: Date) {
  return {
    startsAt: start.toISOString(),
    endsAt: getEventEnd(start).toISOString(),
  };
}

/** Keeps the events that this device created, and their tasks, in agreement. */
export function createCalendarSync(
  calendar: Calendar,
  database: LocalDatabase,
) {
  const getInstallId = () => getValue(database.get().values, INSTALL_ID_KEY);
  const getLink = (task: Task) =>
    getValue(database.get().values, getEventLinkKey(task.id));
  const removeLink = ({ taskId }: EventLink) =>
    database.setValue(getEventLinkKey(taskId), undefined);

  /** An event id means something only on the device that created it. */
  function getOwnEventId(task: Task): string | null {
    return task.calendarInstallId === getInstallId()
      ? task.calendarEventId
      : null;
  }

  /** Writes the three fields together, so that two devices' schedules never mix. */
  function updateTask(task: Task, link: EventLink | null): Promise<void> {
    return database.enqueue([
      createMutation({
        type: 'updateTask',
        decisionId: task.decisionId,
        taskId: task.id,
        scheduledAt: link && link.startsAt,
        calendarEventId: link && link.eventId,
        calendarInstallId: link && getInstallId(),
      }),
    ]);
  }

  async function storeLink(task: Task, eventId: string, startsAt: string) {
    const { decisionId, id: taskId, title } = task;
    const link = { decisionId, taskId, eventId, title, startsAt };
    await database.setValue(getEventLinkKey(taskId), link);
    return link;
  }

  /** Restores the links that a sign-out cleared, or that a rejected deletion removed. */
  async function restoreLinks(decision: Decision): Promise<void> {
    for (const task of decision.tasks) {
      const eventId = hasTrackedEvent(task, decision) && getOwnEventId(task);
      if (eventId && task.scheduledAt && !getLink(task)) {
        await storeLink(task, eventId, task.scheduledAt);
      }
    }
  }

  /** Applies a changed task to its event, and a moved event to its task. */
  async function mergeChanges(
    task: Task,
    event: CalendarEvent,
    link: EventLink,
  ): Promise<void> {
    const start = new Date(task.scheduledAt ?? link.startsAt);
    const changes = {
      ...(task.title !== link.title && { title: task.title }),
      ...(!isEqual(start, link.startsAt) && getEventTimes(start)),
    };
    const merged = { ...event, ...changes };
    const hasTaskChanged = Object.keys(changes).length > 0;
    const eventId = hasTaskChanged
      ? await calendar.saveEvent(merged, link.eventId)
      : link.eventId;
    const hasEventChanged =
      eventId !== link.eventId || !isEqual(merged.startsAt, start);
    if (hasTaskChanged || hasEventChanged) {
      const nextLink = await storeLink(task, eventId, merged.startsAt);
      if (hasEventChanged) {
        await updateTask(task, nextLink);
      }
    }
  }

  /** Resolves the task if it was unscheduled because the user had deleted its event. */
  async function reconcileLink(link: EventLink): Promise<Task | undefined> {
    const event = await calendar.getEvent(link.eventId);
    const decision = database.get().records.decisions.get(link.decisionId);
    if (!decision) {
      // A decision with tasks cannot be deleted, so its record has only not been pulled yet.
      return;
    }
    const task = decision.tasks.find(({ id }) => id === link.taskId);
    if (!task || getOwnEventId(task) !== link.eventId) {
      await calendar.removeEvent(link.eventId);
    } else if (isCancelledByClose(task, decision)) {
      await calendar.removeEvent(link.eventId);
      await updateTask(task, null);
    } else if (hasTrackedEvent(task, decision)) {
      if (event) {
        await mergeChanges(task, event, link);
        return;
      }
      await updateTask(task, null);
      await removeLink(link);
      return task;
    }
    await removeLink(link);
  }

  return {
    getOwnEventId,

    /** Creates or moves the task's event. The task changes only once the event is saved. */
    scheduleTask: (task: Task, start: Date, calendarId: string) =>
      mutex.runExclusive(async () => {
        if (!getInstallId()) {
          await database.setValue(INSTALL_ID_KEY, createUuid());
        }
        const times = getEventTimes(start);
        const eventId = await calendar.saveEvent(
          { calendarId, title: task.title, ...times },
          getLink(task)?.eventId,
        );
        await updateTask(task, await storeLink(task, eventId, times.startsAt));
      }),

    /** The device that created the event removes it at its next reconciliation. */
    unscheduleTask: (task: Task) =>
      mutex.runExclusive(() => updateTask(task, null)),

    /**
     * Reconciles every linked event and those of `decisionIds`, and resolves the tasks whose
     * events the user had deleted. An event that fails is left for the next call.
     */
    reconcile: (decisionIds: readonly string[]): Promise<Task[]> =>
      mutex.runExclusive(async () => {
        for (const decisionId of decisionIds) {
          const decision = database.get().records.decisions.get(decisionId);
          await (decision && restoreLinks(decision));
        }
        const links = listEventLinks(database.get().values);
        if (
          links.length === 0 ||
          (await calendar.getPermission()) !== 'granted'
        ) {
          return [];
        }
        const results = await Promise.allSettled(links.map(reconcileLink));
        return results.flatMap(result =>
          result.status === 'fulfilled' && result.value ? [result.value] : [],
        );
      }),
  };
}

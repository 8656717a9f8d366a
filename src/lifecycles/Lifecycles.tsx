import { useHasDeferredDecisions } from '../hooks/useHasDeferredDecisions';
import { useSessionStatus } from '../hooks/useSessionStatus';
import { BillingLifecycle } from './BillingLifecycle';
import { CalendarLifecycle } from './CalendarLifecycle';
import { DecisionTypeLifecycle } from './DecisionTypeLifecycle';
import { ReminderLifecycle } from './ReminderLifecycle';
import { SyncLifecycle } from './SyncLifecycle';
import { SyncToastLifecycle } from './SyncToastLifecycle';
import { TaskSuggestionLifecycle } from './TaskSuggestionLifecycle';

/** Mounts the components that render nothing and keep background state current. */
export function Lifecycles() {
  const status = useSessionStatus();
  // With part of the decisions, they would cancel reminders and save a wrong decision type.
  if (useHasDeferredDecisions()) {
    return null;
  }
  return (
    <>
      {/* It stays mounted while signed out, to cancel the previous user's reminders. */}
      <ReminderLifecycle />
      <SyncToastLifecycle />
      {status !== 'signedOut' && (
        <>
          <CalendarLifecycle />
          <DecisionTypeLifecycle />
        </>
      )}
      {status === 'active' && (
        <>
          <SyncLifecycle />
          <BillingLifecycle />
          <TaskSuggestionLifecycle />
        </>
      )}
    </>
  );
}

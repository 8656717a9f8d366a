import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    // Countdowns are floored, so their text changes 1 ms after the full minute.
    timer = setTimeout(() => {
      listener();
      scheduleTick();
    }, millisecondsInMinute - (Date.now() % millisecondsInMinute) + 1);
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Evaluates `select` each minute and on return to the foreground, and renders again only when its
 * result changes shallowly. The result must not change with every millisecond.
 */
export function useClock<Selection>(
  select: (now: number) => Selection,
): Selection {
  const selectStable = useShallow(select);
  return useSyncExternalStore(subscribeToMinutes, () =>
    selectStable(Date.now()),
  );
}

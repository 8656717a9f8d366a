import { useCallback } from 'react';
import { useClient } from '../context/ClientContext';
import { type ValueKey, getValue } from '../storage/valueKeys';
import { useLocalState } from './useLocalState';

/** Like `useState`, for a value that survives a restart. Setting undefined removes it. */
export function useLocalValue<Value>(key: ValueKey<Value>) {
  const { database } = useClient();
  const value = useLocalState(state => getValue(state.values, key));
  const setValue = useCallback(
    (nextValue: Value | undefined) => {
      // The database publishes a failed write, and the app shows it as a notice.
      database.setValue(key, nextValue).catch(() => {});
    },
    [database, key],
  );
  return [value, setValue] as const;
}

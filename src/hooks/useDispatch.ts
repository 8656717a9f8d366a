import { useCallback } from 'react';
import { useClient } from '../context/ClientContext';
import { type MutationInput, createMutation } from '../sync/createMutation';

type Dispatch = (...inputs: MutationInput[]) => Promise<boolean>;

/**
 * Returns the function through which screens change data. It resolves true once the mutations are
 * in the outbox, and false when device storage failed, which the app shows as a notice.
 */
export function useDispatch(): Dispatch {
  const { database } = useClient();
  return useCallback(
    (...inputs) =>
      database.enqueue(inputs.map(createMutation)).then(
        () => true,
        () => false,
      ),
    [database],
  );
}

import { useRef, useState } from 'react';
import type { MutationInput } from '../sync/createMutation';
import { useDispatch } from './useDispatch';

/**
 * Dispatches a form's mutation at most once per mount. `submitMutation` resolves false for a repeated
 * press, and after a storage failure, which allows another attempt.
 */
export function useSubmission() {
  const dispatch = useDispatch();
  const isSubmittedRef = useRef(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitMutation(input: MutationInput): Promise<boolean> {
    if (isSubmittedRef.current) {
      return false;
    }
    isSubmittedRef.current = true;
    setIsSubmitted(true);
    const isStored = await dispatch(input);
    isSubmittedRef.current = isStored;
    setIsSubmitted(isStored);
    return isStored;
  }

  return { isSubmitted, submitMutation };
}

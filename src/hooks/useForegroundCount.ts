import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Counts the returns to the foreground. As a dependency, it repeats an effect on each. */
export function useForegroundCount(): number {
  const [count, setCount] = useState(0);
  useEffect(
    () =>
      focusManager.subscribe(isFocused => {
        if (isFocused) {
          setCount(current => current + 1);
        }
      }),
    [],
  );
  return count;
}

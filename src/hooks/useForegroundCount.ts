import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts the returns to the foreground. As a dependency, it repeats an effect on each. */
export function useForegroundCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setCount(current => current + 1);
      }
    });
    return () => subscription.remove();
  }, []);
  return count;
}

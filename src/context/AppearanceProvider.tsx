import { type PropsWithChildren, useEffect } from 'react';
import { useLocalValue } from '../hooks/useLocalValue';
import { buildDeviceKey } from '../storage/valueKeys';
import { useServices } from './ServicesContext';
import { type AppearancePreference, AppearanceContext } from './ThemeContext';

const APPEARANCE_KEY = buildDeviceKey<AppearancePreference>('appearance');

export function useAppearancePreference() {
  const [preference = 'system', setPreference] = useLocalValue(APPEARANCE_KEY);
  return [preference, setPreference] as const;
}

export function AppearanceProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const [preference] = useAppearancePreference();

  useEffect(() => device.setAppearance(preference), [device, preference]);

  return <AppearanceContext value={preference}>{children}</AppearanceContext>;
}

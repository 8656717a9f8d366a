import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from '../theme/colors';

type Theme = { colors: Colors; isDark: boolean };
export type AppearancePreference = 'system' | 'light' | 'dark';

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

export const AppearanceContext = createContext<AppearancePreference>('system');

export function useTheme(): Theme {
  const preference = useContext(AppearanceContext);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

const stylesByColors = new Map(
  [lightColors, darkColors].map(colors => [colors, new WeakMap()]),
);

/** Calls a module-level style factory once per theme, for all instances of its component. */
export function useThemedStyles<Styles>(
  createStyles: (colors: Colors) => Styles,
): Styles {
  const { colors } = useTheme();
  const cache = stylesByColors.get(colors);
  const styles: Styles = cache?.get(createStyles) ?? createStyles(colors);
  cache?.set(createStyles, styles);
  return styles;
}

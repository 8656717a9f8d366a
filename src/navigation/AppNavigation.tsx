import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { SheetProvider } from '../components/SheetProvider';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../context/ThemeContext';
import { Lifecycles } from '../lifecycles/Lifecycles';
import { RootNavigator } from './RootNavigator';

/** The screens, with the sheets, toasts and background work that span all of them. */
export function AppNavigation() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.screenBackground },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
      <ToastHost />
      <Lifecycles />
    </NavigationContainer>
  );
}

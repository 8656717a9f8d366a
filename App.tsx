import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/AppErrorBoundary';
import { AppearanceProvider } from './src/context/AppearanceProvider';
import { ClientProvider } from './src/context/ClientProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/services/Services';

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppErrorBoundary>
              <ClientProvider>
                <AppearanceProvider>
                  <AppNavigation />
                </AppearanceProvider>
              </ClientProvider>
            </AppErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { useThemedStyles } from '../../src/context/ThemeContext';
import type { Colors } from '../../src/theme/colors';
import { AccountSection } from './AccountSection';
import { CoachSection } from './CoachSection';
import { type Environment, EnvironmentContext } from './EnvironmentContext';
import { FakeSwitch } from './FakeSwitch';
import { RemindersSection } from './RemindersSection';
import { SampleDataSection } from './SampleDataSection';
import { SharingSection } from './SharingSection';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: 2000, retry: false },
    mutations: { networkMode: 'always' },
  },
});

export function DevPanel({ environment }: { environment: Environment }) {
  const styles = useThemedStyles(createStyles);
  const { network } = environment.fakes;
  return (
    <EnvironmentContext value={environment}>
      <QueryClientProvider client={queryClient}>
        <ScrollView
          testID="dev-panel"
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          <AppText variant="title">Dev panel</AppText>
          {network && (
            <FakeSwitch
              label="Connection"
              state={network.state}
              field="isOnline"
              options={{ Online: true, Offline: false }}
            />
          )}
          <CoachSection />
          <SampleDataSection />
          <AccountSection />
          <RemindersSection />
          <SharingSection />
        </ScrollView>
      </QueryClientProvider>
    </EnvironmentContext>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    panel: { backgroundColor: colors.screenBackground },
    content: { gap: 10, paddingHorizontal: 20, paddingVertical: 48 },
  });
}

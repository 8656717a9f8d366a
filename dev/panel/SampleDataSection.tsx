import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../src/components/Banner';
import { Chip } from '../../src/components/Chip';
import { SectionLabel } from '../../src/components/SectionLabel';
import { useEnvironment } from './EnvironmentContext';

const SAMPLES = {
  'Open decisions': { scenario: 'sample', isPro: true },
  'One overdue': { scenario: 'overdue' },
  '4 closed': { scenario: 'history', closedCount: 4, isPro: true },
  '12 closed': { scenario: 'history', closedCount: 12, isPro: true },
  '1,000 closed': { scenario: 'history', closedCount: 1000, isPro: true },
  'Longest texts': { scenario: 'longest', isPro: true },
};

export function SampleDataSection() {
  const { developmentApi } = useEnvironment();
  const seed = useMutation({
    mutationFn: (sample: object) => developmentApi.post('/seed', sample),
  });
  return (
    <>
      <SectionLabel
        label="Add sample data"
        value={seed.isPending ? 'Adding…' : undefined}
      />
      <View style={styles.row}>
        {Object.entries(SAMPLES).map(([label, sample]) => (
          <Chip key={label} label={label} onPress={() => seed.mutate(sample)} />
        ))}
      </View>
      {seed.isError && (
        <Banner
          message={`Tap Start in the app first, while online (${seed.error.message}).`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

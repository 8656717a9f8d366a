import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { MIN_CLOSED_COUNT } from '../../domain/decisionType';
import { LAYOUT } from '../../theme/layout';
import { TypePicture } from './TypePicture';

export function LockedType({ closedCount }: { closedCount: number }) {
  const progress = `${closedCount} of ${MIN_CLOSED_COUNT}`;
  return (
    <EmptyState
      picture={<TypePicture size={112} />}
      title="One of 27 is yours"
      description="No questionnaire. Close five decisions and it shows where you move fast, where you stall and what gets you to commit."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Closed decisions"
        aria-valuemin={0}
        aria-valuemax={MIN_CLOSED_COUNT}
        aria-valuenow={closedCount}
        aria-valuetext={progress}
        style={styles.progress}
      >
        <SegmentedProgress
          completedCount={closedCount}
          totalCount={MIN_CLOSED_COUNT}
        />
        <AppText variant="small" weight="semiBold" align="center">
          {progress}
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: 310,
    gap: LAYOUT.gap,
    marginTop: LAYOUT.gap,
  },
});

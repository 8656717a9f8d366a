import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Card';
import { CHECK_RING_SIZE } from '../../components/CheckRing';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toastStore';
import { LAYOUT } from '../../theme/layout';

const TITLE_WIDTHS = ['62%', '78%', '48%'] as const;

export function SuggestionSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Suggesting tasks">
      {TITLE_WIDTHS.map(width => (
        <Fragment key={width}>
          <View style={styles.row}>
            <View style={styles.circle}>
              <Skeleton height={CHECK_RING_SIZE} />
            </View>
            <Skeleton width={width} />
          </View>
          <Divider />
        </Fragment>
      ))}
    </View>
  );
}

type SuggestionFailureProps = { isOffline: boolean; onRetry(): void };

export function SuggestionFailure({
  isOffline,
  onRetry,
}: SuggestionFailureProps) {
  return (
    <>
      <Banner
        message="Couldn't suggest tasks"
        icon={isOffline ? 'cloud-off-outline' : undefined}
        action={{
          label: 'Retry',
          onPress: isOffline
            ? () => showToast({ message: 'Still offline.' })
            : onRetry,
        }}
      />
      {isOffline && (
        <AppText variant="caption" color="captionText" style={styles.note}>
          They arrive when you are back online. You can add your own now.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    height: LAYOUT.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LAYOUT.gap,
  },
  circle: {
    width: CHECK_RING_SIZE,
    borderRadius: LAYOUT.capsuleRadius,
    overflow: 'hidden',
  },
  note: { paddingHorizontal: LAYOUT.textInset },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { FeatureRow } from '../../components/FeatureRow';
import { isClosed } from '../../domain/decision';
import { MIN_CLOSED_COUNT } from '../../domain/decisionType';
import { getRemainingQuota } from '../../domain/quota';
import { useIsShort } from '../../hooks/useIsShort';
import { useDecisions, useUser } from '../../hooks/useRecords';
import type { User } from '../../types/records';
import { formatCount } from '../../utils/formatting';

function describeQuota(user: User | null): string {
  const remainingCount = getRemainingQuota(user);
  if (remainingCount > 0) {
    const decisions = formatCount(remainingCount, 'free decision');
    return `You have ${decisions} left. Pro removes the limit.`;
  }
  return user?.proExpiresAt
    ? 'Your Pro subscription has ended. Your decisions stay yours either way.'
    : 'You have used your three free decisions. They stay yours either way.';
}

/** `children` go between the headline and the list of benefits. */
export function ProBenefits({ children }: PropsWithChildren) {
  const user = useUser();
  const isShort = useIsShort();
  const missingCount = MIN_CLOSED_COUNT - useDecisions(isClosed).length;
  return (
    <View style={styles.benefits}>
      {!isShort && <AppMark size={56} />}
      <AppText role="heading" variant="display">
        Keep deciding{'\n'}with Pro.
      </AppText>
      <AppText color="secondaryText">{describeQuota(user)}</AppText>
      {children}
      <FeatureRow
        icon="infinity"
        title="Unlimited decisions"
        description="With all the coaching they take."
      />
      <FeatureRow
        icon="dots-grid"
        {...(missingCount > 0
          ? {
              title: 'Reach your decision type',
              description: `You are ${formatCount(
                missingCount,
                'closed decision',
              )} away.`,
            }
          : {
              title: 'Sharpen your decision type',
              description: 'It is recomputed with each decision you close.',
            })}
      />
      <AppText variant="caption" color="captionText">
        Free or Pro: no ads, and your data is never sold.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { flexGrow: 1, gap: 16, paddingHorizontal: 8 },
});

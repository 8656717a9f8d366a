import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CardGroup } from '../../components/Card';
import { CardPair } from '../../components/CardPair';
import { CATEGORY_LABELS } from '../../domain/decision';
import {
  type Axes,
  type CategorySpeed,
  type DecisionType,
  formatDays,
} from '../../domain/decisionType';
import { getProfile } from '../../domain/decisionTypeProfiles';
import {
  type AxisDescription,
  describeAxes,
} from '../../domain/decisionTypeText';
import { LAYOUT } from '../../theme/layout';
import { TypePicture } from './TypePicture';

const TOPIC_LABELS = {
  ...CATEGORY_LABELS,
  conversation: 'Conversations',
  other: 'Other topics',
};

/** The longest word of a type's name fits this width at the default text size. */
const MIN_PROFILE_TEXT_WIDTH = 170;

export function TypeCards({ type }: { type: DecisionType }) {
  return (
    <>
      <ProfileCard axes={type.axes} />
      <CardGroup>
        {describeAxes(type).map(axis => (
          <AxisRow key={axis.label} {...axis} />
        ))}
      </CardGroup>
      {type.categories && (
        <CardPair minCardWidth={165}>
          <CategoryLine label="Fast at" speed={type.categories.fastest} />
          <CategoryLine label="Stalls on" speed={type.categories.slowest} />
        </CardPair>
      )}
    </>
  );
}

function ProfileCard({ axes }: { axes: Axes }) {
  const { name, description } = getProfile(axes);
  const flexBasis = MIN_PROFILE_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={styles.profile}>
      <TypePicture size={96} axes={axes} />
      <View style={[styles.profileTexts, { flexBasis }]}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {description}
        </AppText>
      </View>
    </Card>
  );
}

function AxisRow({ label, value, evidence }: AxisDescription) {
  return (
    <View accessible style={styles.axis}>
      <View style={styles.axisHeading}>
        <AppText
          variant="caption"
          weight="medium"
          color="captionText"
          style={styles.axisLabel}
        >
          {label}
        </AppText>
        <AppText variant="small" weight="semiBold">
          {value}
        </AppText>
      </View>
      <AppText variant="small" color="secondaryText">
        {evidence}
      </AppText>
    </View>
  );
}

function CategoryLine({
  label,
  speed,
}: {
  label: string;
  speed: CategorySpeed;
}) {
  const duration = formatDays(speed.medianDaysToLock);
  return (
    <View accessible style={styles.category}>
      <AppText variant="caption" weight="medium" color="captionText">
        {label}
      </AppText>
      <AppText variant="heading" maxFontSizeMultiplier={1.6}>
        {TOPIC_LABELS[speed.category]}
      </AppText>
      <AppText variant="caption" color="captionText">
        {`${duration} to lock\n${
          speed.decisionCount === 1
            ? 'From 1 decision'
            : `Median of ${speed.decisionCount}`
        }`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: LAYOUT.cardPadding,
    rowGap: 8,
    paddingVertical: 20,
  },
  profileTexts: { flexGrow: 1, flexShrink: 1, gap: 4 },
  axis: { gap: 2, paddingVertical: LAYOUT.gap },
  axisHeading: { flexDirection: 'row', alignItems: 'center', gap: LAYOUT.gap },
  axisLabel: { flex: 1 },
  category: { gap: 2 },
});

import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Forecast } from '../../domain/statistics';
import type { Colors } from '../../theme/colors';
import { LAYOUT } from '../../theme/layout';

const TITLES: Record<Forecast['accuracy'], string> = {
  underestimated: 'You deliver more than you expect',
  accurate: 'You deliver what you expect',
  overestimated: 'You expect more than you deliver',
};

type ForecastCardProps = { forecast: Forecast; closedCount: number };

export function ForecastCard({ forecast, closedCount }: ForecastCardProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Card accessible style={styles.card}>
      <AppText variant="small" weight="semiBold">
        {TITLES[forecast.accuracy]}
      </AppText>
      <PercentBar label="Expected" percent={forecast.expectedPercent} />
      <PercentBar label="Actual" percent={forecast.actualPercent} />
      {forecast.decisionCount < closedCount && (
        <AppText
          variant="caption"
          color="captionText"
        >{`From the ${forecast.decisionCount.toLocaleString()} decisions with a prediction`}</AppText>
      )}
    </Card>
  );
}

function PercentBar({ label, percent }: { label: string; percent: number }) {
  const styles = useThemedStyles(createStyles);
  const textScale = Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color="captionText"
        style={{ minWidth: 62 * textScale }}
      >
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText
        variant="small"
        weight="semiBold"
        align="right"
        style={{ minWidth: 40 * textScale }}
      >
        {`${percent}%`}
      </AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { gap: 6 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    track: {
      flex: 1,
      height: 8,
      borderRadius: LAYOUT.capsuleRadius,
      backgroundColor: colors.progressTrack,
    },
    fill: {
      height: '100%',
      borderRadius: LAYOUT.capsuleRadius,
      backgroundColor: colors.actionBackground,
    },
  });
}

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { useThemedStyles } from '../../context/ThemeContext';
import { getDeadlineInstant } from '../../domain/deadline';
import { isClosed } from '../../domain/decision';
import {
  type DecisionEvent,
  listDecisionEvents,
} from '../../domain/decisionHistory';
import type { Colors } from '../../theme/colors';
import { LAYOUT } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatCount, formatDay } from '../../utils/formatting';

const EVENT_LABELS: Record<
  DecisionEvent['type'],
  { title: string; icon: IconName }
> = {
  started: { title: 'Started', icon: 'chat-outline' },
  locked: { title: 'Locked', icon: 'lock-outline' },
  reopened: { title: 'Reopened', icon: 'lock-open-variant-outline' },
  closed: { title: 'Closed', icon: 'flag-outline' },
};

/** The dates of a decision that was reopened or closed. */
export function Timeline({ decision }: { decision: Decision }) {
  const { reopenCount } = decision;
  if (reopenCount === 0 && !isClosed(decision)) {
    return null;
  }
  const events = listDecisionEvents(decision);
  return (
    <>
      <SectionLabel
        label="History"
        value={reopenCount > 0 ? formatCount(reopenCount, 'reopen') : undefined}
      />
      <Card>
        {events.map((event, index) => (
          <EventRow
            key={index}
            event={event}
            details={listDetails(event, decision)}
            isLast={index === events.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

/** Leaves out a lock's option and reasoning when the cards above already show the same text. */
function listDetails(event: DecisionEvent, decision: Decision): string[] {
  if (event.type === 'reopened') {
    return [event.reason];
  }
  if (event.type !== 'locked') {
    return [];
  }
  return [
    event.option === decision.chosenOption ? '' : `Chose: ${event.option}`,
    event.reasoning === decision.reasoning ? '' : event.reasoning,
    `Due ${formatDay(getDeadlineInstant(event.deadline))}`,
  ].filter(Boolean);
}

type EventRowProps = {
  event: DecisionEvent;
  details: string[];
  isLast: boolean;
};

function EventRow({ event, details, isLast }: EventRowProps) {
  const styles = useThemedStyles(createStyles);
  const { title, icon } = EVENT_LABELS[event.type];
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <Icon
          name={icon}
          size={20}
          color={event.type === 'reopened' ? 'warningText' : 'captionText'}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <View style={styles.heading}>
          <AppText variant="small" weight="semiBold">
            {title}
          </AppText>
          <AppText variant="caption" color="captionText">
            {formatDay(new Date(event.occurredAt))}
          </AppText>
        </View>
        {details.map((detail, index) => (
          <AppText key={index} variant="small" color="secondaryText">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: LAYOUT.gap },
    rail: { width: 24, alignItems: 'center' },
    line: {
      flex: 1,
      width: 1,
      marginVertical: 4,
      backgroundColor: colors.progressTrack,
    },
    texts: { flex: 1, gap: 2 },
    spaced: { paddingBottom: 20 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: LAYOUT.gap,
    },
  });
}

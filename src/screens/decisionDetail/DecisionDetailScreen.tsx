import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MissingDecisionScreen } from '../../components/MissingDecisionScreen';
import {
  Screen,
  useBottomInset,
  useScrollContentStyle,
} from '../../components/Screen';
import {
  CATEGORY_LABELS,
  canLogOutcome,
  isClosed,
  isLocked,
  isUndecided,
  wasEverLocked,
} from '../../domain/decision';
import { useClock } from '../../hooks/useClock';
import { useDecision } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { CONTENT_COLUMN, LAYOUT } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatDay } from '../../utils/formatting';
import { ReasoningCard } from './ReasoningCard';
import { ReopenSheet } from './ReopenSheet';
import { StatusCard } from './StatusCard';
import { ClosedTaskSection, TaskSection } from './TaskSection';
import { Timeline } from './Timeline';
import { useTaskDeletion } from './useTaskDeletion';

const LONG_TITLE_LENGTH = 60;

export function DecisionDetailScreen({ route }: ScreenProps<'DecisionDetail'>) {
  const decision = useDecision(route.params.decisionId);
  return decision ? (
    <DecisionDetail key={decision.id} storedDecision={decision} />
  ) : (
    <MissingDecisionScreen />
  );
}

function DecisionDetail({ storedDecision }: { storedDecision: Decision }) {
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const { decision, deleteTask, commitDeletion } =
    useTaskDeletion(storedDecision);
  const [isReopenSheetOpen, setIsReopenSheetOpen] = useState(false);

  return (
    <Screen
      header={
        <StackHeader>
          <IconButton
            icon="chat-outline"
            label="Conversation"
            onPress={() =>
              navigation.navigate('Conversation', { decisionId: decision.id })
            }
          />
        </StackHeader>
      }
    >
      <ScrollViewContainer
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <View style={styles.titles}>
          <AppText variant="caption" weight="medium" color="captionText">
            {formatCaption(decision)}
          </AppText>
          <AppText
            role="heading"
            variant={
              decision.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'
            }
          >
            {decision.title}
          </AppText>
        </View>
        <StatusCard decision={decision} />
        {isClosed(decision) && <ClosedTaskSection decision={decision} />}
        {wasEverLocked(decision) && !isClosed(decision) && (
          <TaskSection
            decision={decision}
            onDelete={deleteTask}
            commitDeletion={commitDeletion}
          />
        )}
        <ReasoningCard decision={decision} />
        <Timeline decision={decision} />
        {isLocked(decision) && (
          <Button
            label="Reopen"
            variant="plain"
            icon="lock-open-variant-outline"
            onPress={() => {
              commitDeletion();
              setIsReopenSheetOpen(true);
            }}
          />
        )}
      </ScrollViewContainer>
      <MainAction decision={decision} />
      <ReopenSheet
        decision={decision}
        isOpen={isReopenSheetOpen && isLocked(decision)}
        onClose={() => setIsReopenSheetOpen(false)}
      />
    </Screen>
  );
}

function formatCaption({ category, status, lockedAt }: Decision): string {
  const label = CATEGORY_LABELS[category];
  if (lockedAt === null) {
    return label;
  }
  const verb = status === 'reopened' ? 'last locked' : 'locked';
  return `${label} · ${verb} ${formatDay(new Date(lockedAt))}`;
}

function MainAction({ decision }: { decision: Decision }) {
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const isOutcomeDue = useClock(
    now => isLocked(decision) && canLogOutcome(decision, now),
  );
  if (!isOutcomeDue && !isUndecided(decision)) {
    return null;
  }
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Button
        label={isOutcomeDue ? 'Log outcome' : 'Continue deciding'}
        onPress={() =>
          navigation.navigate(isOutcomeDue ? 'Outcome' : 'Coaching', {
            decisionId: decision.id,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: LAYOUT.gap },
  titles: { gap: 4, paddingHorizontal: LAYOUT.textInset },
  footer: { ...CONTENT_COLUMN, paddingTop: 8 },
});

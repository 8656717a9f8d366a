import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useClient } from '../../../context/ClientContext';
import { MAX_SESSION_MESSAGE_COUNT } from '../../../domain/conversation';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { RootStackParamList } from '../../../navigation/types';
import { LAYOUT } from '../../../theme/layout';
import { clearDraft, updateDraft } from '../draftStorage';
import { useCopyText } from '../useCopyText';

export type SessionEndReason = 'full' | 'locked' | 'closed' | 'deleted';

const EXPLANATIONS: Record<SessionEndReason, string> = {
  full: `This session has reached its ${MAX_SESSION_MESSAGE_COUNT} messages. Time to decide.`,
  locked: 'This decision is now locked.',
  closed: 'This decision is now closed.',
  deleted: 'This decision was deleted.',
};

type SessionEndProps = {
  decisionId: string;
  reason: SessionEndReason;
  unsentText: string;
};

/** Replaces the composer when the session takes no more messages. */
export function SessionEnd({
  decisionId,
  reason,
  unsentText,
}: SessionEndProps) {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { database } = useClient();
  const copyText = useCopyText();
  useAnnouncement(navigation.isFocused() ? EXPLANATIONS[reason] : null);

  async function moveTextToNewDecision() {
    const newId = createUuid();
    const saving = updateDraft(database, newId, { text: unsentText });
    navigation.replace('Coaching', { decisionId: newId });
    await saving;
    await clearDraft(database, decisionId);
  }

  function getAction(): ButtonProps {
    if (reason === 'full') {
      return {
        label: 'Ready to lock',
        icon: 'lock-outline',
        onPress: () => navigation.navigate('Lock', { decisionId }),
      };
    }
    if (reason !== 'deleted') {
      return {
        label: 'Open decision',
        onPress: () => navigation.replace('DecisionDetail', { decisionId }),
      };
    }
    return unsentText
      ? { label: 'Use it in a new decision', onPress: moveTextToNewDecision }
      : { label: 'Go back', onPress: navigation.goBack };
  }

  return (
    <>
      <AppText
        variant="small"
        weight="medium"
        color="secondaryText"
        align="center"
      >
        {EXPLANATIONS[reason]}
      </AppText>
      {unsentText ? (
        <Card style={styles.card}>
          <View style={styles.texts}>
            <AppText variant="caption" color="captionText">
              Your unsent message
            </AppText>
            <AppText numberOfLines={3}>{unsentText}</AppText>
          </View>
          <IconButton
            icon="content-copy"
            label="Copy unsent message"
            variant="plain"
            onPress={() => copyText(unsentText)}
          />
        </Card>
      ) : null}
      <Button {...getAction()} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: LAYOUT.gap,
    paddingRight: 4,
  },
  texts: { flex: 1, gap: 2 },
});

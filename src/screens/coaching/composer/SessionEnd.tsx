import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { UnsentTextCard } from '../../../components/UnsentTextCard';
import { useClient } from '../../../context/ClientContext';
import { MAX_SESSION_MESSAGE_COUNT } from '../../../domain/conversation';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { RootStackParamList } from '../../../navigation/types';
import { clearDraft, updateDraft } from '../draftStorage';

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
      <UnsentTextCard name="unsent message" text={unsentText} />
      <Button {...getAction()} />
    </>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useThemedStyles } from '../../context/ThemeContext';
import {
  TEXT_LIMITS,
  countCharacters,
  getTextError,
  normalizeText,
} from '../../domain/text';
import { useIsShort } from '../../hooks/useIsShort';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useResetToDecision } from '../../hooks/useResetToDecision';
import { useSubmission } from '../../hooks/useSubmission';
import { buildUserKey } from '../../storage/valueKeys';
import type { Colors } from '../../theme/colors';
import { LAYOUT } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatCount } from '../../utils/formatting';

type ReopenSheetProps = {
  decision: Decision;
  isOpen: boolean;
  onClose(): void;
};

export function ReopenSheet({ decision, isOpen, onClose }: ReopenSheetProps) {
  const styles = useThemedStyles(createStyles);
  const isShort = useIsShort();
  const resetToDecision = useResetToDecision(decision.id);
  // Above a keyboard there is room only for the field and its buttons.
  const isQuotationShown = useKeyboardState(state => !state.isVisible);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="What changed?"
      description={
        isQuotationShown
          ? 'Reopening clears the deadline and goes on your record. When you locked this, you wrote:'
          : undefined
      }
    >
      {isQuotationShown && (
        <View style={styles.quotation}>
          <AppText
            variant="heading"
            numberOfLines={isShort ? 2 : 4}
            style={styles.quotedText}
          >
            {decision.reasoning || decision.chosenOption}
          </AppText>
        </View>
      )}
      <ReopenForm
        decision={decision}
        onCancel={onClose}
        onReopened={() => resetToDecision('Coaching')}
      />
    </Sheet>
  );
}

type ReopenFormProps = {
  decision: Decision;
  onCancel(): void;
  onReopened(): void;
};

function ReopenForm({ decision, onCancel, onReopened }: ReopenFormProps) {
  const styles = useThemedStyles(createStyles);
  const [reason = '', setReason] = useLocalValue(
    buildUserKey<string>(`reopenReason/${decision.id}`),
  );
  const [hasAttempted, setHasAttempted] = useState(false);
  const { isSubmitted, submitMutation } = useSubmission();
  const error = getTextError('reopenReason', reason);
  const missingCount = TEXT_LIMITS.reopenReason.min - countCharacters(reason);
  const isErrorShown = !isSubmitted && (hasAttempted || missingCount <= 0);

  async function reopenDecision() {
    setHasAttempted(true);
    if (error) {
      return;
    }
    const isStored = await submitMutation({
      type: 'reopenDecision',
      decisionId: decision.id,
      lockId: decision.lockId,
      reason: normalizeText(reason),
    });
    if (isStored) {
      onReopened();
      setReason(undefined);
    }
  }

  return (
    <>
      <Card>
        <TextField
          label="Reason"
          isLabelHidden
          placeholder="What is different now?"
          multiline
          value={reason}
          onChangeText={setReason}
          error={isErrorShown ? error : null}
          hint={
            missingCount > 0
              ? formatCount(missingCount, 'more character')
              : 'This goes on your record'
          }
          style={styles.input}
        />
      </Card>
      <Button label="Keep it locked" onPress={onCancel} />
      <Button label="Reopen" variant="secondary" onPress={reopenDecision} />
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    quotation: {
      marginHorizontal: LAYOUT.textInset,
      paddingLeft: 14,
      borderLeftWidth: 2,
      borderColor: colors.progressTrack,
    },
    quotedText: { fontSize: 18, lineHeight: 24 },
    input: { maxHeight: 132 },
  });
}

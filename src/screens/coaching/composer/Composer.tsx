import type { Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useClient } from '../../../context/ClientContext';
import { useThemedStyles } from '../../../context/ThemeContext';
import { createAttempt } from '../../../domain/sendAttempt';
import { getTextError } from '../../../domain/text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Colors } from '../../../theme/colors';
import { clearDraft } from '../draftStorage';
import { useSendMessage } from '../useSendMessage';
import { LevelMeter } from '../voice/LevelMeter';
import { MicrophoneButton } from '../voice/MicrophoneButton';
import {
  FailedTranscript,
  PendingTranscript,
  TranscriptEditor,
} from '../voice/TranscriptBubbles';
import { VoiceNotice } from '../voice/VoiceNotice';
import { useVoiceInput } from '../voice/useVoiceInput';
import { LengthCounter } from './LengthCounter';
import { MessageField } from './MessageField';
import { SendFailureBanner } from './SendFailureBanner';
import { COMPOSER_HEIGHT, createCapsule } from './layout';
import type { ComposerDraft } from './useComposerDraft';

type ComposerProps = {
  decisionId: string;
  draft: ComposerDraft;
  fieldRef: Ref<TextInput>;
};

export function Composer({ decisionId, draft, fieldRef }: ComposerProps) {
  const styles = useThemedStyles(createStyles);
  const { database } = useClient();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage(decisionId);
  const voice = useVoiceInput(decisionId);
  const { text, isTranscript } = draft;
  const canSend =
    isOnline && !draft.isSending && !getTextError('message', text);
  const sendDraft = () =>
    sendMessage({
      ...createAttempt(text, draft.failedAttempt),
      viaVoice: isTranscript,
    });
  const failureBanner = draft.failedAttempt && (
    <SendFailureBanner
      error={draft.error}
      onRetry={canSend ? sendDraft : undefined}
    />
  );

  if (voice.status === 'transcribing') {
    return <PendingTranscript />;
  }
  if (voice.status === 'transcriptionFailed') {
    return (
      <FailedTranscript
        canRetry={isOnline}
        onRetry={voice.retry}
        onDiscard={voice.reset}
      />
    );
  }
  if (isTranscript) {
    return (
      <>
        {failureBanner}
        <TranscriptEditor
          text={text}
          canSend={canSend}
          onChangeText={draft.setText}
          onSend={sendDraft}
          onDiscard={() => clearDraft(database, decisionId)}
        />
      </>
    );
  }

  const isRecording = voice.status === 'recording';
  return (
    <>
      {failureBanner}
      <VoiceNotice voice={voice} />
      <LengthCounter text={text} />
      <View style={styles.row}>
        {isRecording ? (
          <LevelMeter readings={voice.readings} />
        ) : (
          <MessageField
            ref={fieldRef}
            aria-label="Message"
            placeholder={
              isOnline ? 'Type, or hold to speak' : 'Type now, send later'
            }
            value={text}
            onChangeText={nextText => {
              voice.reset();
              draft.setText(nextText);
            }}
            style={styles.field}
          />
        )}
        {isRecording || (text === '' && isOnline) ? (
          <MicrophoneButton voice={voice} isDisabled={draft.isSending} />
        ) : (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            size={COMPOSER_HEIGHT}
            isDisabled={!canSend}
            onPress={sendDraft}
          />
        )}
      </View>
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
    field: createCapsule(colors),
  });
}

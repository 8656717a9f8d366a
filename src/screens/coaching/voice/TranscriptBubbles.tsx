import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/Skeleton';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Colors } from '../../../theme/colors';
import { LengthCounter } from '../composer/LengthCounter';
import { MessageField } from '../composer/MessageField';

export function PendingTranscript() {
  const styles = useThemedStyles(createStyles);
  return (
    <Bubble caption="Transcribing…">
      <View style={styles.body}>
        <Skeleton />
        <Skeleton width="60%" />
      </View>
    </Bubble>
  );
}

type FailedTranscriptProps = {
  canRetry: boolean;
  onRetry(): void;
  onDiscard(): void;
};

export function FailedTranscript({
  canRetry,
  onRetry,
  onDiscard,
}: FailedTranscriptProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Bubble caption="Couldn't transcribe that" isError>
      <AppText color="secondaryText" style={styles.body}>
        Your recording is kept while you stay on this screen.
      </AppText>
      <Actions
        label="Retry"
        icon="refresh"
        isDisabled={!canRetry}
        onPress={onRetry}
        onDiscard={onDiscard}
      />
    </Bubble>
  );
}

type TranscriptEditorProps = {
  text: string;
  canSend: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  onDiscard(): void;
};

export function TranscriptEditor({
  text,
  canSend,
  onChangeText,
  onSend,
  onDiscard,
}: TranscriptEditorProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Bubble caption="Tap to edit before sending">
      <MessageField
        aria-label="Transcript"
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
      />
      <LengthCounter text={text} />
      <Actions
        label="Send"
        icon="arrow-up"
        isDisabled={!canSend}
        onPress={onSend}
        onDiscard={onDiscard}
      />
    </Bubble>
  );
}

function Bubble({
  caption,
  isError,
  children,
}: PropsWithChildren<{ caption: string; isError?: boolean }>) {
  const styles = useThemedStyles(createStyles);
  const color = isError ? 'errorText' : 'captionText';
  useAnnouncement(caption);
  return (
    <View style={styles.bubble}>
      <View style={styles.captionRow}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'microphone'}
          size={16}
          color={color}
        />
        <AppText variant="caption" color={color} style={styles.caption}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function Actions({
  onDiscard,
  ...mainAction
}: ButtonProps & { onDiscard(): void }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.actions}>
      <Button label="Discard" variant="plain" isCompact onPress={onDiscard} />
      <Button isCompact {...mainAction} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    bubble: {
      width: '90%',
      flexShrink: 1,
      alignSelf: 'flex-end',
      paddingHorizontal: 15,
      paddingVertical: 12,
      borderWidth: 1.5,
      borderColor: colors.secondaryText,
      borderRadius: 20,
      borderBottomRightRadius: 6,
      backgroundColor: colors.cardBackground,
    },
    captionRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    caption: { flex: 1 },
    body: { gap: 10, paddingTop: 10, paddingBottom: 6 },
    field: {
      flexShrink: 1,
      minHeight: 44,
      marginVertical: 8,
      paddingTop: 0,
      paddingBottom: 0,
    },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: 4,
      paddingTop: 4,
    },
  });
}

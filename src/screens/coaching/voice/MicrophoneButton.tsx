import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useThemedStyles } from '../../../context/ThemeContext';
import type { Colors } from '../../../theme/colors';
import { COMPOSER_HEIGHT } from '../composer/layout';
import type { VoiceInput } from './useVoiceInput';

const CANCEL_DISTANCE = 80;

const IDLE_ACTIONS = [{ name: 'activate', label: 'Start or stop recording' }];
const RECORDING_ACTIONS = [
  ...IDLE_ACTIONS,
  { name: 'cancel', label: 'Cancel recording' },
];

type MicrophoneButtonProps = { voice: VoiceInput; isDisabled: boolean };

/** Hold to record, and slide left to cancel. With a screen reader, tap to start and to stop. */
export function MicrophoneButton({ voice, isDisabled }: MicrophoneButtonProps) {
  const styles = useThemedStyles(createStyles);
  const startXRef = useRef(0);
  const isRecording = voice.status === 'recording';
  const isCancelling = isRecording && voice.isCancelArmed;

  const isInCancelZone = (event: GestureResponderEvent) =>
    startXRef.current - event.nativeEvent.pageX >= CANCEL_DISTANCE;

  function toggleRecording(): void {
    if (isRecording) {
      voice.stopRecording('finished');
    } else if (!isDisabled) {
      voice.startRecording();
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Record a message'}
      aria-disabled={isDisabled}
      accessibilityActions={isRecording ? RECORDING_ACTIONS : IDLE_ACTIONS}
      // VoiceOver's double tap arrives as onAccessibilityTap, TalkBack's as the activate action.
      onAccessibilityTap={toggleRecording}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'cancel'
          ? voice.stopRecording('cancelled')
          : toggleRecording()
      }
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={event => {
        startXRef.current = event.nativeEvent.pageX;
        voice.startRecording();
      }}
      onResponderMove={event => voice.setIsCancelArmed(isInCancelZone(event))}
      onResponderRelease={event =>
        voice.stopRecording(isInCancelZone(event) ? 'cancelled' : 'finished')
      }
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => voice.stopRecording('finished')}
      style={[
        styles.button,
        isRecording && styles.recording,
        isCancelling && styles.cancelling,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={isCancelling ? 'close' : 'microphone'} color="actionText" />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      width: COMPOSER_HEIGHT,
      height: COMPOSER_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: COMPOSER_HEIGHT / 2,
      backgroundColor: colors.actionBackground,
      pointerEvents: 'box-only',
    },
    recording: { transform: [{ scale: 1.18 }] },
    cancelling: { backgroundColor: colors.errorText },
    disabled: { opacity: 0.35 },
  });
}

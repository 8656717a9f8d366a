import { Banner } from '../../../components/Banner';
import { useServices } from '../../../context/ServicesContext';
import { Hint } from '../composer/Hint';
import type { VoiceInput } from './useVoiceInput';

/** Explains the recording in progress, or why the latest one gave no transcript. */
export function VoiceNotice({ voice }: { voice: VoiceInput }) {
  const { device } = useServices();
  switch (voice.status) {
    case 'recording':
      return (
        <Hint
          text={
            voice.isCancelArmed
              ? 'Release to cancel'
              : 'Release to finish · slide left to cancel'
          }
        />
      );
    case 'tooShort':
      return (
        <Banner
          tone="neutral"
          icon="gesture-tap-hold"
          message="Hold to speak"
        />
      );
    case 'silent':
      return (
        <Banner
          tone="neutral"
          icon="volume-off"
          message="We didn't hear anything"
        />
      );
    case 'recorderFailed':
      return (
        <Banner
          icon="microphone-off"
          message="Couldn't use the microphone. Try again, or type instead."
        />
      );
    case 'permissionDenied':
      return (
        <Banner
          tone="neutral"
          icon="microphone-off"
          message="Microphone access is off. You can still type."
          action={{
            label: 'Settings',
            onPress() {
              voice.reset();
              device.openSettings();
            },
          }}
        />
      );
    default:
      return null;
  }
}

import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function createHaptics(): Haptics {
  return { trigger: effect => trigger(FEEDBACK_TYPES[effect]) };
}

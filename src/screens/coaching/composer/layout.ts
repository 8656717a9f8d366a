import type { ViewStyle } from 'react-native';
import type { Colors } from '../../../theme/colors';
import { FLOATING_SHADOW, createSurface } from '../../../theme/layout';

export const COMPOSER_HEIGHT = 52;

/** The capsule beside the round button, which holds the text field or the level meter. */
export function createCapsule(colors: Colors) {
  return {
    ...createSurface(colors),
    ...FLOATING_SHADOW,
    flex: 1,
    minHeight: COMPOSER_HEIGHT,
    paddingHorizontal: 18,
    borderRadius: COMPOSER_HEIGHT / 2,
  } satisfies ViewStyle;
}

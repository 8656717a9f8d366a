import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
} from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { TEXT_STYLES, getMaxFontScale } from '../../../theme/typography';

/** Leaves room for the thread above the keyboard of the smallest phone. */
const MAX_HEIGHT_RATIO = 0.2;

/** A bare field that grows with its text, then scrolls. */
export function MessageField({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors, isDark } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <TextInput
      multiline
      placeholderTextColor={colors.captionText}
      cursorColor={colors.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[styles.input, { color: colors.text, maxHeight }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.body,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
});

import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { LAYOUT } from '../theme/layout';
import {
  TEXT_STYLES,
  type TextVariant,
  getMaxFontScale,
} from '../theme/typography';
import { AppText } from './AppText';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose visible label is a heading outside it. */
  isLabelHidden?: boolean;
  variant?: TextVariant;
  error?: string | null;
  /** Shown below the text while there is no error. */
  hint?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
};

/** A borderless field, for a Card or a CardGroup, with its label above and its error below. */
export function TextField({
  label,
  isLabelHidden,
  variant = 'body',
  error,
  hint,
  containerStyle,
  style,
  ...props
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input: ComponentType<TextInputProps> = isInSheet
    ? BottomSheetTextInput
    : TextInput;
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={containerStyle}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="captionText">
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        accessibilityHint={note ?? undefined}
        placeholderTextColor={colors.captionText}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        style={[
          TEXT_STYLES[variant],
          styles.input,
          !isLabelHidden && styles.labelledInput,
          { color: colors.text },
          style,
        ]}
        {...props}
      />
      {note ? (
        <AppText
          variant="caption"
          color={error ? 'errorText' : 'captionText'}
          style={styles.note}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;

const styles = StyleSheet.create({
  input: {
    minHeight: LAYOUT.minTargetSize,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlignVertical: 'top',
  },
  // The input extends under its label, so that a tap on the label focuses it.
  labelledInput: { marginTop: -LABEL_HEIGHT, paddingTop: LABEL_HEIGHT + 3 },
  note: { marginTop: 4 },
});

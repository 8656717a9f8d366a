import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import { CODE_LENGTH, extractCode } from '../../domain/emailSignIn';
import type { Colors } from '../../theme/colors';
import { createSurface } from '../../theme/layout';

type CodeFieldProps = {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
};

/** One cell per digit, under a single input that receives typing, paste and autofill. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps) {
  const styles = useThemedStyles(createStyles);
  const { isDark } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              hasError && styles.invalidCell,
              index === code.length && styles.nextCell,
            ]}
          >
            <AppText variant="statistic" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onChangeText={text => onChange(extractCode(text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    cells: { flexDirection: 'row', gap: 8 },
    cell: {
      ...createSurface(colors),
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      borderCurve: 'continuous',
    },
    invalidCell: { borderColor: colors.errorText },
    nextCell: { borderWidth: 2, borderColor: colors.text },
    // iOS delivers no touches to a view with an opacity of 0.01 or less.
    input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
  });
}

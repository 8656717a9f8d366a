import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { AppText } from './AppText';

/** A message that the user wrote. */
export function MessageBubble({ text }: { text: string }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bubble}>
      <AppText color="messageText">{text}</AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    bubble: {
      maxWidth: '84%',
      alignSelf: 'flex-end',
      paddingHorizontal: 15,
      paddingVertical: 11,
      borderRadius: 20,
      borderBottomRightRadius: 6,
      backgroundColor: colors.messageBackground,
    },
  });
}

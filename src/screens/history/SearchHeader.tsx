import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useThemedStyles } from '../../context/ThemeContext';
import { useBackPress } from '../../hooks/useBackPress';
import type { Colors } from '../../theme/colors';
import {
  CONTENT_COLUMN,
  FLOATING_SHADOW,
  LAYOUT,
  createSurface,
} from '../../theme/layout';

type SearchHeaderProps = {
  query: string;
  onChangeQuery(query: string): void;
  onClose(): void;
};

/** Replaces the tab's header during a search. Android's back button closes it. */
export function SearchHeader({
  query,
  onChangeQuery,
  onClose,
}: SearchHeaderProps) {
  const styles = useThemedStyles(createStyles);

  useBackPress(useIsFocused(), onClose);

  return (
    <View style={styles.header}>
      <View style={styles.capsule}>
        <Icon name="magnify" size={20} color="captionText" />
        <TextField
          label="Search your record"
          isLabelHidden
          placeholder="Search your record"
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          containerStyle={styles.field}
          style={styles.input}
        />
      </View>
      <IconButton icon="close" label="Close search" onPress={onClose} />
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    header: {
      ...CONTENT_COLUMN,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingTop: 10,
      paddingBottom: LAYOUT.gap,
    },
    capsule: {
      ...createSurface(colors),
      ...FLOATING_SHADOW,
      flex: 1,
      minHeight: LAYOUT.headerButtonSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 14,
      paddingRight: 10,
      borderRadius: LAYOUT.capsuleRadius,
    },
    field: { flex: 1 },
    // With a line height, iOS draws the text of a single-line field below its center.
    input: { lineHeight: undefined, textAlignVertical: 'center' },
  });
}

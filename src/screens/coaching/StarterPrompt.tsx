import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { useClient } from '../../context/ClientContext';
import { normalizeText } from '../../domain/text';
import { useLocalState } from '../../hooks/useLocalState';
import { CONTENT_COLUMN, LAYOUT } from '../../theme/layout';
import { getDraft, updateDraft } from './draftStorage';

const STARTERS: { label: string; icon: IconName; text: string }[] = [
  {
    label: 'A price',
    icon: 'tag-outline',
    text: "I can't decide what to charge for ",
  },
  {
    label: 'A hire',
    icon: 'account-plus-outline',
    text: "I can't decide whether to hire ",
  },
  {
    label: 'What to build next',
    icon: 'hammer-wrench',
    text: "I can't decide whether to build ",
  },
  {
    label: 'A hard conversation',
    icon: 'forum-outline',
    text: 'I keep putting off a conversation with ',
  },
];

type StarterPromptProps = { decisionId: string; onChoose(): void };

/** The empty state of a new decision. A chip begins the text, and never replaces the user's own. */
export function StarterPrompt({ decisionId, onChoose }: StarterPromptProps) {
  const { database } = useClient();
  const hasOwnText = useLocalState(() => {
    const { text, viaVoice } = getDraft(database, decisionId);
    return (
      viaVoice ||
      (normalizeText(text) !== '' &&
        !STARTERS.some(starter => starter.text === text))
    );
  });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <AppText role="heading" variant="display">
        What have you been putting off?
      </AppText>
      <AppText color="secondaryText">
        {'Say it the way you would to a friend.\nMessy is fine.'}
      </AppText>
      {!hasOwnText && (
        <View style={styles.chips}>
          {STARTERS.map(({ label, icon, text }) => (
            <Chip
              key={label}
              label={label}
              icon={icon}
              onPress={() => {
                updateDraft(database, decisionId, { text });
                onChoose();
              }}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: LAYOUT.gap,
    paddingHorizontal: LAYOUT.screenMargin + LAYOUT.textInset,
    paddingBottom: 14,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4 },
});

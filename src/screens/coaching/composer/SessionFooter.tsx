import type { Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { hasErrorCode } from '../../../api/ApiError';
import { useBottomInset } from '../../../components/Screen';
import { normalizeText } from '../../../domain/text';
import { CONTENT_COLUMN } from '../../../theme/layout';
import { Composer } from './Composer';
import { Hint } from './Hint';
import { SessionEnd, type SessionEndReason } from './SessionEnd';
import { useComposerDraft } from './useComposerDraft';

type SessionFooterProps = {
  decisionId: string;
  storedIds: ReadonlySet<string>;
  hint: string | null;
  endReason: SessionEndReason | null;
  fieldRef: Ref<TextInput>;
};

/** The only reader of the draft's text, so that typing renders nothing above it. */
export function SessionFooter({
  decisionId,
  storedIds,
  hint,
  endReason,
  fieldRef,
}: SessionFooterProps) {
  const paddingBottom = useBottomInset();
  const draft = useComposerDraft(decisionId, storedIds);
  const reason = hasErrorCode(draft.error, 'decision_not_found')
    ? 'deleted'
    : endReason;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {reason ? (
        <SessionEnd
          decisionId={decisionId}
          reason={reason}
          unsentText={normalizeText(draft.text)}
        />
      ) : (
        <>
          {hint ? <Hint text={hint} /> : null}
          <Composer decisionId={decisionId} draft={draft} fieldRef={fieldRef} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, flexShrink: 1, gap: 10, paddingTop: 8 },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { StackHeader } from '../../components/Header';
import { MissingDecisionScreen } from '../../components/MissingDecisionScreen';
import { RadioList } from '../../components/RadioList';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusChangedScreen } from '../../components/StatusChangedScreen';
import { TextField } from '../../components/TextField';
import { isLocked } from '../../domain/decision';
import {
  MAX_OUTCOME_VALUE,
  OUTCOME_LABELS,
  formatPrediction,
} from '../../domain/outcome';
import { useFieldScroll } from '../../hooks/useFieldScroll';
import { useDecision } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { LAYOUT } from '../../theme/layout';
import type { Decision, OutcomeResult } from '../../types/records';
import { type OutcomeFieldName, useOutcomeForm } from './useOutcomeForm';

const RESULT_OPTIONS = (Object.keys(OUTCOME_LABELS) as OutcomeResult[]).map(
  value => ({
    value,
    title: OUTCOME_LABELS[value].title,
    subtitle: OUTCOME_LABELS[value].description,
  }),
);

const VALUE_OPTIONS = Array.from({ length: MAX_OUTCOME_VALUE }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function OutcomeScreen({ route, navigation }: ScreenProps<'Outcome'>) {
  const decision = useDecision(route.params.decisionId);
  return decision ? (
    <OutcomeFormScreen
      decision={decision}
      onSaved={() => navigation.popTo('Tabs', { screen: 'History' })}
    />
  ) : (
    <MissingDecisionScreen />
  );
}

type OutcomeFormScreenProps = { decision: Decision; onSaved(): void };

function OutcomeFormScreen({ decision, onSaved }: OutcomeFormScreenProps) {
  const { scrollRef, formRef, registerField, scrollToField } =
    useFieldScroll<OutcomeFieldName>();
  const { form, isSubmitted, update, getError, saveOutcome } = useOutcomeForm(
    decision,
    { onInvalid: scrollToField, onSaved },
  );

  if (!isLocked(decision) && !isSubmitted) {
    return <StatusChangedScreen decision={decision} unsavedText={form.note} />;
  }
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<StackHeader isModal />}
      footer={<Button label="Save outcome" onPress={saveOutcome} />}
    >
      <View ref={formRef} style={styles.stack}>
        <Introduction decision={decision} />
        <View ref={registerField('result')} style={styles.stack}>
          <RadioList
            label="What happened?"
            options={RESULT_OPTIONS}
            value={form.result}
            onChange={result => update({ result })}
          />
          <FieldError message={getError('result')} />
        </View>
        <SectionLabel label="How valuable was deciding this?" />
        <View ref={registerField('value')} style={styles.valueField}>
          <ChipGroup
            label={`How valuable was deciding this? 1 is not at all, ${MAX_OUTCOME_VALUE} is very`}
            options={VALUE_OPTIONS}
            value={form.value}
            onChange={value => update({ value })}
            isStretched
          />
          <View style={styles.scaleEnds}>
            <AppText variant="caption" color="captionText">
              Not at all
            </AppText>
            <AppText variant="caption" color="captionText">
              Very
            </AppText>
          </View>
          <FieldError message={getError('value')} />
        </View>
        <SectionLabel label="Note" />
        <View ref={registerField('note')}>
          <Card>
            <TextField
              label="Note"
              isLabelHidden
              placeholder="What would you tell yourself next time? (optional)"
              multiline
              scrollEnabled={false}
              value={form.note}
              onChangeText={note => update({ note })}
              error={getError('note')}
              style={styles.note}
            />
          </Card>
        </View>
      </View>
    </ScrollScreen>
  );
}

function Introduction({ decision }: { decision: Decision }) {
  return (
    <View style={styles.introduction}>
      <AppText variant="caption" weight="medium" color="captionText">
        {decision.title}
      </AppText>
      <AppText role="heading" variant="display">
        What happened?
      </AppText>
      <AppText variant="small" color="secondaryText">
        {formatPrediction(decision) ?? `You chose: ${decision.chosenOption}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: LAYOUT.gap },
  introduction: { gap: 4, paddingHorizontal: LAYOUT.textInset },
  valueField: { gap: 6 },
  scaleEnds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: LAYOUT.textInset,
  },
  note: { minHeight: 66 },
});

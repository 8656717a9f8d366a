import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardGroup } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { StackHeader } from '../../components/Header';
import { MissingDecisionScreen } from '../../components/MissingDecisionScreen';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusChangedScreen } from '../../components/StatusChangedScreen';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { getDeadlineInstant } from '../../domain/deadline';
import { isUndecided } from '../../domain/decision';
import type { LockFieldName, LockForm } from '../../domain/lockForm';
import { useFieldScroll } from '../../hooks/useFieldScroll';
import { useDecision } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { LAYOUT } from '../../theme/layout';
import { FONT_FAMILIES } from '../../theme/typography';
import type { Decision } from '../../types/records';
import { formatDay } from '../../utils/formatting';
import { CategoryPicker } from './CategoryPicker';
import { DeadlineField } from './DeadlineField';
import { HoldToLockButton } from './HoldToLockButton';
import { useLockForm } from './useLockForm';

const CONFIDENCE_OPTIONS = ([30, 50, 70, 90] as const).map(value => ({
  value,
  label: `${value}%`,
}));

export function LockScreen({ route }: ScreenProps<'Lock'>) {
  const decision = useDecision(route.params.decisionId);
  return decision ? (
    <LockFormScreen decision={decision} />
  ) : (
    <MissingDecisionScreen />
  );
}

function LockFormScreen({ decision }: { decision: Decision }) {
  const { scrollRef, formRef, registerField, scrollToField } =
    useFieldScroll<LockFieldName>();
  const {
    form,
    typedText,
    today,
    isSubmitted,
    update,
    getError,
    validateForm,
    lockDecision,
  } = useLockForm(decision, scrollToField);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isUndecided(decision) && !isSubmitted) {
    return <StatusChangedScreen decision={decision} unsavedText={typedText} />;
  }

  function renderTextField(
    name: Exclude<LockFieldName, 'deadline'>,
    props: TextFieldProps,
  ) {
    return (
      <View ref={registerField(name)} style={styles.textField}>
        <TextField
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={form[name]}
          onChangeText={text => update({ [name]: text })}
          error={getError(name)}
          {...props}
        />
      </View>
    );
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <StackHeader title="Lock it in">
          <CategoryPicker
            value={form.category}
            onChange={category => update({ category })}
          />
        </StackHeader>
      }
      footer={
        <HoldToLockButton
          isLocked={isSubmitted}
          validateForm={validateForm}
          onHoldComplete={lockDecision}
          onActivate={() => setIsConfirming(validateForm())}
        />
      }
    >
      <View ref={formRef} style={styles.form}>
        <CardGroup>
          {renderTextField('title', {
            label: 'Decision',
            variant: 'heading',
            placeholder: 'What are you deciding?',
          })}
          {renderTextField('chosenOption', {
            label: 'I choose',
            placeholder: 'The option you commit to',
            style: styles.chosenOption,
          })}
          {renderTextField('reasoning', {
            label: 'Because',
            placeholder: 'What you will want to remember later',
            submitBehavior: 'newline',
            returnKeyType: 'default',
          })}
        </CardGroup>
        <View ref={registerField('deadline')}>
          <DeadlineField
            value={form.deadline}
            today={today}
            error={getError('deadline')}
            onChange={deadline => update({ deadline })}
          />
        </View>
        <SectionLabel label="How likely are you to follow through? (optional)" />
        <ChipGroup
          label="How likely are you to follow through?"
          options={CONFIDENCE_OPTIONS}
          value={form.confidence}
          onChange={value =>
            update({ confidence: value === form.confidence ? null : value })
          }
          isStretched
        />
        <Card style={styles.fieldCard}>
          {renderTextField('expectedResult', {
            label: 'I expect (optional)',
            placeholder: 'A result you can check afterwards',
          })}
        </Card>
      </View>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Lock this decision?"
        description={formatCommitment(form)}
        confirmLabel="Lock it"
        onConfirm={() => {
          setIsConfirming(false);
          lockDecision();
        }}
      />
    </ScrollScreen>
  );
}

function formatCommitment({ chosenOption, deadline }: LockForm) {
  if (deadline === null) {
    return undefined;
  }
  const day = formatDay(getDeadlineInstant(deadline), 'withWeekday');
  return `You choose: ${chosenOption}\nDone by ${day}. Reopening takes a written reason.`;
}

const styles = StyleSheet.create({
  form: { gap: LAYOUT.gap },
  textField: { paddingTop: 12, paddingBottom: 10 },
  fieldCard: { paddingVertical: 0 },
  chosenOption: { fontFamily: FONT_FAMILIES.medium },
});

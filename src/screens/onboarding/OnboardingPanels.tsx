import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FeatureRow } from '../../components/FeatureRow';
import { LockedSummary, NextTaskLine } from '../../components/LockedCardLayout';
import { MessageBubble } from '../../components/MessageBubble';
import { useIsShort } from '../../hooks/useIsShort';

export function CoachingPanel() {
  return (
    <>
      <View style={styles.brand}>
        <AppMark size={32} />
        <AppText weight="semiBold">Firmday</AppText>
      </View>
      <Example>
        <MessageBubble text="I keep putting off raising our price." />
        <AppText variant="heading">
          What would have to be true for you to do it this week?
        </AppText>
      </Example>
      <AppText role="heading" variant="display">
        {'Stop circling.\nTalk it through.'}
      </AppText>
      <FeatureRow
        icon="chat-processing-outline"
        title="Sharpen"
        description="Type or speak. Your coach asks one question at a time until the answer is clear."
      />
    </>
  );
}

export function CommitmentPanel() {
  return (
    <>
      <Example>
        <Card style={styles.card}>
          <LockedSummary
            category="Pricing"
            title="Raise the team plan to $49"
            countdown={<Badge icon="clock-outline" label="4d 6h left" />}
            doneCount={2}
            taskCount={4}
          />
          <NextTaskLine isChecked={false}>
            E-mail current customers
          </NextTaskLine>
        </Card>
      </Example>
      <AppText role="heading" variant="display">
        Then make it stick.
      </AppText>
      <FeatureRow
        icon="lock-outline"
        title="Lock"
        description="Pick an option and a date. Reopening takes a written reason."
      />
      <FeatureRow
        icon="check-all"
        title="Execute"
        description="A few concrete tasks, a countdown, and an honest record of what you did."
      />
    </>
  );
}

/** A decorative sample of the app. A short screen leaves it out, so that the text fits. */
function Example({ children }: PropsWithChildren) {
  const isShort = useIsShort();
  return (
    <View aria-hidden style={styles.example}>
      {!isShort && children}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  example: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  card: { gap: 2 },
});

import { useState } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { isPlausibleEmail, normalizeEmail } from '../../domain/emailSignIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useUser } from '../../hooks/useRecords';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import type { ScreenProps } from '../../navigation/types';
import { INVALID_EMAIL_MESSAGE, describeError } from './errorMessages';
import { ScreenIntro } from './ScreenIntro';
import { EMAIL_DRAFT_KEY } from './signInValues';
import { useCodeRequest } from './useCodeRequest';

const INTROS = {
  signedOut: {
    title: 'Welcome back',
    text: 'Enter the address you added to Firmday. We will send you a 6-digit code.',
  },
  active: {
    title: 'Add e-mail sign-in',
    text: 'We will send you a 6-digit code. If the address has an account, the decisions on this phone join it.',
  },
  signInRequired: {
    title: 'Sign in with e-mail',
    text: "We will send you a 6-digit code. That address's record replaces the decisions on this phone, so export them first.",
  },
  linked: {
    title: 'Sign in again',
    text: 'We will send you a 6-digit code. Your drafts and unsynced changes are kept.',
  },
};

export function EmailAddressScreen({
  navigation,
}: ScreenProps<'EmailAddress'>) {
  const status = useSessionStatus();
  const isOnline = useIsOnline();
  // Queued changes belong to the linked account, so its address is the only choice.
  const linkedEmail = useUser()?.email;
  const intro = INTROS[linkedEmail ? 'linked' : status];
  const [draft = '', setDraft] = useLocalValue(EMAIL_DRAFT_KEY);
  const email = linkedEmail ?? normalizeEmail(draft);
  const { request, resendAt } = useCodeRequest(email);
  const [rejectedEmail, setRejectedEmail] = useState<string | null>(null);
  const isRefused = hasErrorCode(request.error, 'invalid_email');

  function sendCode() {
    const openCodeScreen = () => navigation.navigate('EmailCode', { email });
    if (!isPlausibleEmail(email)) {
      setRejectedEmail(email);
    } else if (Date.now() < resendAt) {
      openCodeScreen();
    } else if (!request.isPending) {
      request.mutate(undefined, { onSuccess: openCodeScreen });
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <>
          {!isOnline && <OfflineBanner action="signing in" />}
          {isOnline && request.error && !isRefused && (
            <Banner tone="error" message={describeError(request.error)} />
          )}
          <Button
            label={request.isPending ? 'Sending…' : 'Send code'}
            isBusy={request.isPending}
            isDisabled={!isOnline}
            onPress={sendCode}
          />
        </>
      }
    >
      <ScreenIntro title={intro.title}>{intro.text}</ScreenIntro>
      <Card>
        <TextField
          label="E-mail address"
          placeholder="name@example.com"
          value={linkedEmail ?? draft}
          readOnly={Boolean(linkedEmail)}
          autoFocus={!linkedEmail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          submitBehavior="submit"
          error={
            isRefused || rejectedEmail === email ? INVALID_EMAIL_MESSAGE : null
          }
          hint="No password and no newsletter."
          onChangeText={text => {
            setDraft(text);
            request.reset();
          }}
          onSubmitEditing={sendCode}
        />
      </Card>
    </ScrollScreen>
  );
}

import { useEffect, useState } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/Screen';
import { CODE_LENGTH } from '../../domain/emailSignIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUser } from '../../hooks/useRecords';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import type { ScreenProps } from '../../navigation/types';
import { CodeField } from './CodeField';
import { describeError } from './errorMessages';
import { ResendButton } from './ResendButton';
import { ScreenIntro } from './ScreenIntro';
import { useCodeRequest } from './useCodeRequest';
import { useEmailSignIn } from './useEmailSignIn';

function isCodeError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'wrong_code') || hasErrorCode(error, 'code_expired')
  );
}

export function EmailCodeScreen({
  navigation,
  route,
}: ScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const signIn = useEmailSignIn(email);
  const { request, resendAt } = useCodeRequest(email);
  const error = signIn.error ?? request.error;

  // When the response to a link is lost, the synced user still shows that it succeeded.
  const isActive = useSessionStatus() === 'active';
  const isLinked = useUser()?.email === email && isActive;
  const isSignedIn = signIn.isSuccess || isLinked;
  useEffect(() => {
    if (isSignedIn && navigation.isFocused()) {
      navigation.pop(2);
    }
  }, [isSignedIn, navigation]);

  function submitCode(fullCode: string) {
    request.reset();
    signIn.mutate(fullCode, {
      onError: failure => isCodeError(failure) && setCode(''),
    });
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          label={signIn.isPending ? 'Checking…' : 'Confirm'}
          isBusy={signIn.isPending}
          isDisabled={!isOnline || code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScreenIntro title="Check your e-mail">
        We sent a 6-digit code to <AppText weight="semiBold">{email}</AppText>.
        It works for 10 minutes.
      </ScreenIntro>
      <CodeField
        code={code}
        hasError={isCodeError(error)}
        onChange={changeCode}
      />
      {!isOnline && <OfflineBanner action="signing in" />}
      {isOnline && error && (
        <Banner tone="error" message={describeError(error)} />
      )}
      {request.isSuccess && (
        <Banner
          tone="success"
          icon="check"
          message="A new code is on its way. Check your spam folder too."
        />
      )}
      <ResendButton
        resendAt={resendAt}
        isBusy={request.isPending}
        onPress={() => {
          if (!signIn.isPending) {
            setCode('');
            signIn.reset();
            request.mutate();
          }
        }}
      />
    </ScrollScreen>
  );
}

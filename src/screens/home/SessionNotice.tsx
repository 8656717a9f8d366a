import { Banner } from '../../components/Banner';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import { SignInRequiredCard } from '../account/SignInRequiredCard';
import { EMAIL_WITHOUT_RECORD_KEY } from '../account/signInValues';

/** Says that the device must sign in again, or that a sign-in found no record. */
export function SessionNotice() {
  const [email, setEmail] = useLocalValue(EMAIL_WITHOUT_RECORD_KEY);
  if (useSessionStatus() === 'signInRequired') {
    return <SignInRequiredCard />;
  }
  return email ? (
    <Banner
      tone="neutral"
      icon="information-outline"
      message={`No record was found for ${email}, so we started an empty account with it.`}
      action={{ label: 'OK', onPress: () => setEmail(undefined) }}
    />
  ) : null;
}

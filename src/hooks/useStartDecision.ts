import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { canStartDecision } from '../domain/quota';
import { useUser } from './useRecords';

/** Returns the handler of every "New decision" control. */
export function useStartDecision(): () => void {
  const navigation = useNavigation();
  const user = useUser();
  return () => {
    if (canStartDecision(user, Date.now())) {
      navigation.navigate('Coaching', { decisionId: createUuid() });
    } else {
      navigation.navigate('Paywall', { next: 'newDecision' });
    }
  };
}

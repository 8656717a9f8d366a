import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClient } from '../../context/ClientContext';
import { useServices } from '../../context/ServicesContext';

/** Opens the decision of a pressed reminder, local or pushed, even before its record is pulled. */
export function useReminderPress(): void {
  const { localNotifications } = useServices();
  const { session } = useClient();
  const navigation = useNavigation();

  useEffect(
    () =>
      localNotifications.onPress(decisionId => {
        if (session.status.get() !== 'signedOut') {
          navigation.navigate('DecisionDetail', { decisionId });
        }
      }),
    [localNotifications, navigation, session],
  );
}

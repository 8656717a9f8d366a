import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components/toastStore';
import { useClient } from '../context/ClientContext';

/** Reports each new rejection and failed write on whichever screen is open. */
export function SyncToastLifecycle() {
  const navigation = useNavigation();
  const { database } = useClient();

  useEffect(() => {
    let previous = database.get();
    return database.subscribe(() => {
      const current = database.get();
      if (current.writeFailureCount > previous.writeFailureCount) {
        showToast({
          message:
            "Couldn't save on this phone. Free up some space, then try again.",
        });
      } else if (current.rejections.length > previous.rejections.length) {
        showToast({
          message: "A change couldn't be saved.",
          action: {
            label: 'See why',
            onPress: () => navigation.navigate('Rejections'),
          },
        });
      }
      previous = current;
    });
  }, [database, navigation]);

  return null;
}

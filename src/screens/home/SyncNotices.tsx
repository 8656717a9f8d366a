import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { useClient } from '../../context/ClientContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalState } from '../../hooks/useLocalState';
import { formatCount } from '../../utils/formatting';

export function SyncNotices() {
  const navigation = useNavigation();
  const { database } = useClient();
  const isOnline = useIsOnline();
  const rejectionCount = useLocalState(state => state.rejections.length);
  const hasWriteFailed = useLocalState(state => state.writeFailureCount > 0);
  return (
    <>
      {hasWriteFailed && (
        <Banner
          tone="error"
          message="Something couldn't be stored on this phone. Free up some space, then check your latest changes."
          action={{ label: 'Dismiss', onPress: database.dismissWriteFailure }}
        />
      )}
      {rejectionCount > 0 && (
        <Banner
          icon="sync-alert"
          message={`${formatCount(
            rejectionCount,
            'change',
          )} couldn't be saved.`}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Rejections'),
          }}
        />
      )}
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="Offline. Your changes will sync later."
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';
import { StackHeader } from './Header';
import { ScrollScreen } from './Screen';

/** Replaces a screen whose decision was deleted, or has not reached this device. */
export function MissingDecisionScreen() {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="file-hidden"
        title="This decision isn't here"
        description="It was deleted, or it hasn't synced to this phone yet."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}

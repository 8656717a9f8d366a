import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { CONTENT_COLUMN } from '../../../theme/layout';

/** Stands in for messages that are being read from storage or pulled, or could not be read. */
export function ConversationPlaceholder({
  conversation,
}: {
  conversation: UseQueryResult;
}) {
  if (conversation.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't open the conversation"
        description="This phone's storage couldn't be read. Nothing is lost."
        action={{ label: 'Try again', onPress: () => conversation.refetch() }}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the conversation"
      style={styles.skeleton}
    >
      <View style={styles.bubble}>
        <Skeleton width="70%" height={56} />
      </View>
      <Skeleton width="85%" />
      <Skeleton width="60%" height={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    ...CONTENT_COLUMN,
    flex: 1,
    justifyContent: 'flex-end',
    gap: 10,
    paddingBottom: 24,
  },
  bubble: { alignItems: 'flex-end', paddingBottom: 10 },
});

import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useLocalState } from '../../../hooks/useLocalState';
import { CONTENT_COLUMN } from '../../../theme/layout';

/** The loading, error and empty states of a conversation. */
export function ConversationPlaceholder({
  conversation,
}: {
  conversation: UseQueryResult;
}) {
  const isPullComplete = useLocalState(state => state.position.isComplete);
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
  if (
    conversation.isSuccess &&
    !conversation.isPlaceholderData &&
    isPullComplete
  ) {
    return (
      <EmptyState
        icon="forum-outline"
        title="No messages here"
        description="This decision's conversation isn't on this phone."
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

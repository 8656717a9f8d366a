import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalState } from '../../hooks/useLocalState';
import { useStartDecision } from '../../hooks/useStartDecision';

export type StatusFilter = 'all' | 'closed' | 'reopened';

export function EmptyHistory() {
  const navigation = useNavigation();
  const startDecision = useStartDecision();
  const hasOpenDecisions = useLocalState(
    state => state.records.decisions.size > 0,
  );
  return (
    <EmptyState
      icon="book-open-blank-variant-outline"
      title="Your record starts with your first lock."
      description="Once you log how a decision went, it stays here with its tasks and outcome."
      action={
        hasOpenDecisions
          ? {
              label: 'See open decisions',
              variant: 'secondary',
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }
          : { label: 'New decision', icon: 'plus', onPress: startDecision }
      }
    />
  );
}

type NoMatchProps = { filter: StatusFilter; onClearFilter(): void };

export function NoFilterMatch({ filter, onClearFilter }: NoMatchProps) {
  const isClosedFilter = filter === 'closed';
  return (
    <EmptyState
      title={isClosedFilter ? 'Nothing closed' : 'Nothing reopened'}
      description={
        isClosedFilter
          ? 'A decision closes when you log its outcome.'
          : 'A decision you reopen is listed here until you lock it again.'
      }
      action={{
        label: 'Show all',
        variant: 'secondary',
        onPress: onClearFilter,
      }}
    />
  );
}

export function NoSearchMatch({ filter, onClearFilter }: NoMatchProps) {
  const isFiltered = filter !== 'all';
  useAnnouncement('No matches');
  // The wrapper keeps the state at the top of the list, above the keyboard.
  return (
    <View>
      <EmptyState
        icon="text-search"
        title="No matches"
        description={
          isFiltered
            ? `No ${filter} decision has those words.`
            : 'Try another word from a title, option, reason or note.'
        }
        action={
          isFiltered
            ? {
                label: 'Search all',
                variant: 'secondary',
                onPress: onClearFilter,
              }
            : undefined
        }
      />
    </View>
  );
}

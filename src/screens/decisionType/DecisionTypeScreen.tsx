import { max } from 'date-fns/max';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { FirstPullOfflineBanner } from '../../components/FirstPullOfflineBanner';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { showToast } from '../../components/toastStore';
import { useServices } from '../../context/ServicesContext';
import { type ClosedDecision, isClosed } from '../../domain/decision';
import {
  type DecisionType,
  computeDecisionType,
} from '../../domain/decisionType';
import { formatShareText } from '../../domain/decisionTypeText';
import { useClock } from '../../hooks/useClock';
import { useIsLoadingDecisions } from '../../hooks/useIsLoadingDecisions';
import { useLocalState } from '../../hooks/useLocalState';
import { useDecisions } from '../../hooks/useRecords';
import { formatDay } from '../../utils/formatting';
import { LockedType } from './LockedType';
import { TypeCards } from './TypeCards';
import { TypeSkeleton } from './TypeSkeleton';

const TITLE = 'Decision type';

export function DecisionTypeScreen() {
  const closedDecisions = useDecisions(isClosed);
  const isLoading = useIsLoadingDecisions();
  const type = useMemo(
    () => (isLoading ? null : computeDecisionType(closedDecisions)),
    [closedDecisions, isLoading],
  );
  if (!type) {
    return (
      <ScrollScreen header={<TabHeader title={TITLE} />}>
        {isLoading ? (
          <>
            <FirstPullOfflineBanner />
            <TypeSkeleton />
          </>
        ) : (
          <LockedType closedCount={closedDecisions.length} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={
        <TabHeader title={TITLE}>
          <ShareButton type={type} />
        </TabHeader>
      }
    >
      <TypeCards type={type} />
      <Footnote type={type} decisions={closedDecisions} />
    </ScrollScreen>
  );
}

function ShareButton({ type }: { type: DecisionType }) {
  const { sharing } = useServices();
  return (
    <IconButton
      icon={
        Platform.OS === 'android' ? 'share-variant-outline' : 'tray-arrow-up'
      }
      label="Share"
      onPress={() =>
        sharing
          .shareText(formatShareText(type))
          .catch(() => showToast({ message: "Couldn't share. Try again." }))
      }
    />
  );
}

type FootnoteProps = { type: DecisionType; decisions: ClosedDecision[] };

function Footnote({ type, decisions }: FootnoteProps) {
  const savedAt = useLocalState(
    state => state.records.user?.decisionType?.computedAt,
  );
  // A close changes the type on screen before the type is saved.
  const computedAt = max([
    savedAt ?? 0,
    ...decisions.map(({ closedAt }) => closedAt),
  ]);
  const date = useClock(() => formatDay(computedAt));
  const prefix = type.isProvisional ? 'An early read, from' : 'From';
  return (
    <AppText variant="caption" color="captionText" align="center">
      {`${prefix} ${type.basedOnCount.toLocaleString()} decisions · updated ${date}`}
    </AppText>
  );
}

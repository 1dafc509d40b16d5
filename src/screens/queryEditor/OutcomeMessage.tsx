import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import type { RunOutcome } from '../../domain/queries/runQuery';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import { formatDuration } from '../../utils/formatTime';
import { FailureCard } from './FailureCard';

interface OutcomeMessageProps {
  outcome: RunOutcome | null;
  /** Omitted once the SQL has changed, since the error's position then means nothing. */
  onGoToOffset?: (offset: number) => void;
}

function UnknownOutcomeBanner() {
  return (
    <Banner
      icon="help-circle-outline"
      title="Outcome unknown"
      message="The change may have been made, or may still be running. Check your data before you run it again."
    />
  );
}

/** What the result area shows when there are no rows to show. */
export function OutcomeMessage({ outcome, onGoToOffset }: OutcomeMessageProps) {
  const isLocked = useIsFeatureLocked('runQuery');
  switch (outcome?.status) {
    case undefined:
      return isLocked ? (
        <EmptyState
          icon="lock-outline"
          tone="secondaryText"
          title="Running needs Rowlight Pro"
          message="Writing and saving queries is free."
        />
      ) : (
        <EmptyState
          icon="table"
          tone="secondaryText"
          title="Results appear here"
          message="Anything that changes data asks you first."
        />
      );
    case 'succeeded':
      return outcome.isRolledBack ? (
        <EmptyState
          icon="undo"
          tone="warning"
          title="Rolled back"
          message="Add COMMIT at the end to keep the changes."
        />
      ) : (
        <EmptyState
          icon="check"
          title="Done"
          message={`Finished in ${formatDuration(outcome.durationMs)}.`}
        />
      );
    case 'abandoned':
      return (
        <>
          {outcome.isWrite && <UnknownOutcomeBanner />}
          <EmptyState
            icon="stop"
            tone="secondaryText"
            title="Stopped waiting"
            message="The database may keep working until the query ends or times out."
          />
        </>
      );
    case 'failed':
      return (
        <>
          <FailureCard failure={outcome.failure} onGoToOffset={onGoToOffset} />
          {outcome.isEffectUnknown && <UnknownOutcomeBanner />}
        </>
      );
  }
}

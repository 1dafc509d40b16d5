import { useEffect } from 'react';

import { Banner } from '../../../components/common/Banner';
import { SectionLabel } from '../../../components/common/SectionLabel';
import type { StateCounts } from '../../../domain/insights/sessions';
import { useSessions } from '../../../hooks/useInsights';
import { formatPlural } from '../../../utils/formatNumber';
import { BreakdownCard, type BreakdownPart } from './BreakdownCard';
import { InsightSection } from './InsightSection';
import { SessionList } from './SessionList';

function createStateParts(counts: StateCounts): BreakdownPart[] {
  return [
    { label: 'Running', value: counts.running, tone: 'accent' },
    { label: 'Waiting for a lock', value: counts.blocked, tone: 'warning' },
    { label: 'Idle in transaction', value: counts.idleInTransaction, tone: 'violet' },
    { label: 'Idle', value: counts.idle, tone: 'secondaryText' },
  ];
}

/** `sampledAt` is the time of the chart's latest sample. The sessions reload with it, and need no timer. */
export function ConnectionInsights({ sampledAt }: { sampledAt: number | null }) {
  const query = useSessions();
  const { refetch } = query;
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch, sampledAt]);

  return (
    <InsightSection title="Right now" subject="sessions" query={query}>
      {({ sessions, stateCounts }) => (
        <>
          {stateCounts.hidden > 0 && (
            <Banner
              icon="eye-off-outline"
              title={`${formatPlural(stateCounts.hidden, 'session')} hidden`}
              message="To see them, run: grant pg_monitor to supabase_read_only_user"
            />
          )}
          <SessionList sessions={sessions} />
          <SectionLabel>By state</SectionLabel>
          <BreakdownCard parts={createStateParts(stateCounts)} />
        </>
      )}
    </InsightSection>
  );
}

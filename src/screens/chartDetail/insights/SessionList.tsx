import { useState } from 'react';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import type { RankedSession } from '../../../domain/insights/lockChains';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CopySqlButton } from './CopySqlButton';
import { SessionActions } from './SessionActions';
import { SessionRow } from './SessionRow';
import { describeSession } from './sessionText';
import { SqlBlock } from './SqlBlock';
import { useSessionSignal } from './useSessionSignal';

const PAGE_SIZE = 10;

export function SessionList({ sessions }: { sessions: RankedSession[] }) {
  const isOnline = useIsOnline();
  const { requestSignal, isPending, failureNotice, dismissFailure } = useSessionSignal();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedSession, setSelectedSession] = useState<RankedSession | null>(null);
  const closeSheet = () => setSelectedSession(null);

  const renderActions = (session: RankedSession) => (
    <SessionActions
      session={session}
      isDisabled={isPending || !isOnline}
      onSignal={signal => {
        closeSheet();
        void requestSignal(session, signal);
      }}
    />
  );

  return (
    <>
      {failureNotice && (
        <Banner tone="danger" {...failureNotice} action={{ label: 'OK', onPress: dismissFailure }} />
      )}
      <ListGroup>
        {sessions.length === 0 && (
          <ListRow
            icon="check"
            title="All quiet"
            subtitle="No query is running or waiting, and no transaction is open."
          />
        )}
        {sessions.slice(0, visibleCount).map(session => (
          <SessionRow
            key={session.pid}
            session={session}
            // Stopping a waiter rarely helps, so its actions are in its sheet.
            actions={session.blocker ? null : renderActions(session)}
            onPress={() => setSelectedSession(session)}
          />
        ))}
      </ListGroup>
      {sessions.length > visibleCount && (
        <Button
          label={`Show more (${sessions.length - visibleCount} left)`}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Sheet
        isOpen={selectedSession !== null}
        onClose={closeSheet}
        title={selectedSession?.name ?? ''}
        subtitle={selectedSession ? describeSession(selectedSession) : undefined}
      >
        {selectedSession && (
          <>
            {renderActions(selectedSession)}
            <SqlBlock sql={selectedSession.query} />
            <CopySqlButton sql={selectedSession.query} />
          </>
        )}
      </Sheet>
    </>
  );
}

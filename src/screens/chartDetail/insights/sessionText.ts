import type { RankedSession } from '../../../domain/insights/lockChains';
import type { SessionState } from '../../../types/insights';
import { formatDuration } from '../../../utils/formatTime';

const STATE_WORDS: Record<SessionState, string> = {
  running: 'running',
  blocked: 'waiting',
  idleInTransaction: 'idle in transaction',
  idle: 'idle',
};

/** Such as "running 58 s" or "waiting 41 s for migrations". */
export function describeSessionState({ state, durationMs, blocker, blockerPids }: RankedSession): string {
  const blockerName = blockerPids.includes(0) ? 'a prepared transaction' : blocker?.name;
  return `${STATE_WORDS[state]} ${formatDuration(durationMs)}${blockerName ? ` for ${blockerName}` : ''}`;
}

/** Such as "Process 4821 · postgres · running 58 s". */
export function describeSession(session: RankedSession): string {
  return [`Process ${session.pid}`, session.role, describeSessionState(session)].filter(Boolean).join(' · ');
}

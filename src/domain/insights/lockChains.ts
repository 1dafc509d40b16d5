import type { Session } from '../../types/insights';

export interface RankedSession extends Session {
  /** For a root blocker, the sessions that wait for it directly or through others. Otherwise 0. */
  blockedCount: number;
  /** The nearest session on the path to the root blocker. Null when no listed session blocks this one. */
  blocker: Session | null;
}

function groupByBlockerPid(sessions: Session[]): Map<number, Session[]> {
  const waitersByPid = new Map<number, Session[]>(sessions.map(session => [session.pid, []]));
  for (const session of sessions) {
    session.blockerPids.forEach(pid => waitersByPid.get(pid)?.push(session));
  }
  return waitersByPid;
}

/** Returns `root` and then its waiters, breadth first. */
function collectChain(root: Session, waitersByPid: Map<number, Session[]>): RankedSession[] {
  const chain: RankedSession[] = [{ ...root, blockedCount: 0, blocker: null }];
  const visitedPids = new Set([root.pid]);
  for (let index = 0; index < chain.length; index++) {
    const blocker = chain[index]!;
    for (const waiter of waitersByPid.get(blocker.pid) ?? []) {
      if (!visitedPids.has(waiter.pid)) {
        visitedPids.add(waiter.pid);
        chain.push({ ...waiter, blockedCount: 0, blocker });
      }
    }
  }
  chain[0]!.blockedCount = chain.length - 1;
  return chain;
}

/** Orders sessions by lock chain, longest chain first and its root blocker on top; then by duration. */
export function rankSessions(sessions: Session[]): RankedSession[] {
  const byDuration = [...sessions].sort((a, b) => b.durationMs - a.durationMs);
  const waitersByPid = groupByBlockerPid(byDuration);
  const chains = byDuration
    .filter(session => !session.blockerPids.some(pid => waitersByPid.has(pid)))
    .map(root => collectChain(root, waitersByPid))
    .sort((a, b) => b.length - a.length);

  const rankedByPid = new Map<number, RankedSession>();
  const addChain = (chain: RankedSession[]) =>
    chain.filter(({ pid }) => !rankedByPid.has(pid)).forEach(entry => rankedByPid.set(entry.pid, entry));
  chains.forEach(addChain);
  // A deadlock that PostgreSQL has not yet broken is a cycle, which has no root.
  for (const session of byDuration) {
    if (!rankedByPid.has(session.pid)) {
      addChain(collectChain(session, waitersByPid));
    }
  }
  return [...rankedByPid.values()];
}

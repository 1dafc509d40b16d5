import { rankSessions } from '../../../src/domain/insights/lockChains';

function createSession(pid, { blockerPids = [], durationMs = 1000 } = {}) {
  return { pid, blockerPids, durationMs };
}

function getRankedPids(sessions) {
  return rankSessions(sessions).map(session => session.pid);
}

test('the root blocker comes first, then its waiters by distance', () => {
  const sessions = [
    createSession(3, { blockerPids: [2] }),
    createSession(2, { blockerPids: [1] }),
    createSession(1),
  ];

  expect(getRankedPids(sessions)).toEqual([1, 2, 3]);
});

test('a root blocker counts the sessions that wait for it through others', () => {
  const sessions = [
    createSession(1),
    createSession(2, { blockerPids: [1] }),
    createSession(3, { blockerPids: [2] }),
  ];

  expect(rankSessions(sessions).map(session => session.blockedCount)).toEqual([2, 0, 0]);
});

test('a lock chain comes before a longer-running session that blocks nothing', () => {
  const sessions = [
    createSession(9, { durationMs: 90_000 }),
    createSession(1),
    createSession(2, { blockerPids: [1] }),
  ];

  expect(getRankedPids(sessions)).toEqual([1, 2, 9]);
});

test('unrelated sessions are ordered by duration', () => {
  expect(getRankedPids([createSession(1, { durationMs: 5 }), createSession(2, { durationMs: 50 })])).toEqual([
    2, 1,
  ]);
});

test('a session with two blockers is listed once and counted by both', () => {
  const ranked = rankSessions([
    createSession(1),
    createSession(2),
    createSession(3, { blockerPids: [1, 2] }),
  ]);

  expect(ranked.map(({ pid, blockedCount }) => [pid, blockedCount])).toEqual([
    [1, 1],
    [3, 0],
    [2, 1],
  ]);
});

test('both sessions of a deadlock are listed', () => {
  expect(
    getRankedPids([createSession(1, { blockerPids: [2] }), createSession(2, { blockerPids: [1] })]),
  ).toEqual([1, 2]);
});

test('a session that waits for a prepared transaction heads its own chain', () => {
  expect(
    getRankedPids([createSession(2, { blockerPids: [1] }), createSession(1, { blockerPids: [0] })]),
  ).toEqual([1, 2]);
});

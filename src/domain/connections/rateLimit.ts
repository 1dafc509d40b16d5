import type { Runtime } from '../runtime';

/** Returns the epoch milliseconds at which SQL may be sent again, or null if it may be sent now. */
export function getRateLimitedUntil({ session }: Runtime, connectionId: string): number | null {
  const retryAt = session.getState().rateLimitedUntil[connectionId];
  return retryAt !== undefined && retryAt > Date.now() ? retryAt : null;
}

export function setRateLimitedUntil(
  { session }: Runtime,
  connectionId: string,
  retryAt: number | undefined,
): void {
  session.setState(({ rateLimitedUntil }) => ({
    rateLimitedUntil: { ...rateLimitedUntil, [connectionId]: retryAt },
  }));
}

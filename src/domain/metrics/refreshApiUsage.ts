import { describeError } from '../../networking/describeError';
import { hasFailureKind } from '../../networking/errors';
import { MINUTE_MS } from '../../utils/duration';
import { sendWithToken } from '../connections/tokenRequests';
import type { Runtime } from '../runtime';
import { createHourlyBuckets } from './apiUsageBuckets';

/** The usage endpoints have a stricter rate limit than SQL. */
const MIN_REQUEST_INTERVAL_MS = 5 * MINUTE_MS;

/** Fetches the API request history if it is due. A failure keeps the last history and is recorded beside it. */
export async function refreshApiUsage(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<void> {
  const { stores, managementApi } = runtime;
  const previousUsage = stores.apiUsages.getRecord(connectionId);
  const requestedAt = Date.now();
  // The absolute value keeps a clock that was set back from blocking requests until it catches up.
  if (previousUsage && Math.abs(requestedAt - previousUsage.requestedAt) < MIN_REQUEST_INTERVAL_MS) {
    return;
  }

  const attempt = { id: connectionId, connectionId, requestedAt };
  try {
    const counts = await sendWithToken(
      runtime,
      connectionId,
      access => managementApi.getApiCounts(access, '1day'),
      signal,
    );
    const updatedAt = Date.now();
    const buckets = createHourlyBuckets(counts, updatedAt);
    stores.apiUsages.saveRecord({ ...attempt, updatedAt, buckets, isForbidden: false, problem: null });
  } catch (error) {
    // These say nothing about the usage endpoint, and the connection's banner already reports them.
    if (hasFailureKind(error, 'cancelled', 'offline', 'unauthorized')) {
      return;
    }
    stores.apiUsages.saveRecord({
      ...attempt,
      updatedAt: previousUsage?.updatedAt ?? null,
      buckets: previousUsage?.buckets ?? [],
      isForbidden: hasFailureKind(error, 'forbidden'),
      problem: hasFailureKind(error, 'rateLimited') ? 'Supabase is limiting requests.' : describeError(error),
    });
  }
}

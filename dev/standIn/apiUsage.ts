import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/duration';

export const USAGE_INTERVALS = {
  '15min': { bucketMs: MINUTE_MS, bucketCount: 15 },
  '30min': { bucketMs: MINUTE_MS, bucketCount: 30 },
  '1hr': { bucketMs: MINUTE_MS, bucketCount: 60 },
  '3hr': { bucketMs: MINUTE_MS, bucketCount: 180 },
  '1day': { bucketMs: HOUR_MS, bucketCount: 24 },
  '3day': { bucketMs: HOUR_MS, bucketCount: 72 },
  '7day': { bucketMs: DAY_MS, bucketCount: 7 },
};

export type UsageInterval = keyof typeof USAGE_INTERVALS;

/** A daily cycle with slower and faster variation. It depends only on the time, so history never changes. */
function getRequestsPerMinute(timeMs: number): number {
  const dailyCycle = Math.sin((2 * Math.PI * (timeMs - 9 * HOUR_MS)) / DAY_MS);
  const variation = Math.sin(timeMs / (47 * MINUTE_MS)) + Math.sin(timeMs / (19 * HOUR_MS));
  return 42 + 20 * dailyCycle + 5 * variation + 6 * Math.sin(timeMs / MINUTE_MS);
}

function countRequests(startMs: number, endMs: number): number {
  let requestCount = 0;
  for (let timeMs = startMs; timeMs < endMs; timeMs += MINUTE_MS) {
    requestCount += getRequestsPerMinute(timeMs);
  }
  return requestCount;
}

/** Newest first and without a UTC offset: the platform documents neither the order nor the format. */
export function generateApiCounts(interval: UsageInterval, nowMs: number): object[] {
  const { bucketMs, bucketCount } = USAGE_INTERVALS[interval];
  return Array.from({ length: bucketCount }, (_, bucketIndex) => {
    const startMs = (Math.floor(nowMs / bucketMs) - bucketIndex) * bucketMs;
    const requestCount = countRequests(startMs, Math.min(startMs + bucketMs, nowMs));
    return {
      timestamp: new Date(startMs).toISOString().slice(0, 19),
      total_rest_requests: Math.round(requestCount * 0.74),
      total_auth_requests: Math.round(requestCount * 0.14),
      total_storage_requests: Math.round(requestCount * 0.08),
      total_realtime_requests: Math.round(requestCount * 0.04),
    };
  });
}

import type { ApiCounts } from '../../networking/managementSchemas';
import type { ApiUsageBucket } from '../../store/records/apiUsages';
import { HOUR_MS } from '../../utils/duration';

const BUCKET_COUNT = 24;
const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** The platform omits the offset of its UTC timestamps, which Date.parse would read as local time. */
function parseTimestamp(timestamp: string): number {
  const isoTimestamp = timestamp.replace(' ', 'T');
  return Date.parse(UTC_OFFSET_PATTERN.test(isoTimestamp) ? isoTimestamp : `${isoTimestamp}Z`);
}

/** Sums `counts`, which have any order and omit idle periods, into the 24 hours that end with the current one. */
export function createHourlyBuckets(counts: ApiCounts[], nowMs: number): ApiUsageBucket[] {
  const firstHourIndex = Math.floor(nowMs / HOUR_MS) - BUCKET_COUNT + 1;
  const buckets = Array.from({ length: BUCKET_COUNT }, (_, index) => ({
    startAt: (firstHourIndex + index) * HOUR_MS,
    rest: 0,
    auth: 0,
    storage: 0,
    realtime: 0,
  }));
  for (const count of counts) {
    const bucket = buckets[Math.floor(parseTimestamp(count.timestamp) / HOUR_MS) - firstHourIndex];
    if (bucket) {
      bucket.rest += count.total_rest_requests;
      bucket.auth += count.total_auth_requests;
      bucket.storage += count.total_storage_requests;
      bucket.realtime += count.total_realtime_requests;
    }
  }
  return buckets;
}

export function countRequests({ rest, auth, storage, realtime }: ApiUsageBucket): number {
  return rest + auth + storage + realtime;
}

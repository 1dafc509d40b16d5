import { countRequests, createHourlyBuckets } from '../../../src/domain/metrics/apiUsageBuckets';

const NOW_MS = Date.UTC(2027, 0, 10, 12, 30);

function createCounts(timestamp: string, restCount: number) {
  return {
    timestamp,
    total_rest_requests: restCount,
    total_auth_requests: 1,
    total_storage_requests: 0,
    total_realtime_requests: 0,
  };
}

test('unordered counts are sorted, and idle hours are 0', () => {
  const counts = [createCounts('2027-01-10T12:00:00', 9), createCounts('2027-01-10T10:00:00', 4)];

  const totals = createHourlyBuckets(counts, NOW_MS).map(countRequests);

  expect(totals).toEqual([...Array(21).fill(0), 5, 0, 10]);
});

test.each([
  '2027-01-10T11:00:00',
  '2027-01-10 11:20:00.000',
  '2027-01-10T11:00:00Z',
  '2027-01-10T13:00:00+02:00',
])('the timestamp %s falls in the hour from 11:00 UTC', timestamp => {
  const buckets = createHourlyBuckets([createCounts(timestamp, 4)], NOW_MS);

  expect(buckets.find(bucket => bucket.rest === 4)?.startAt).toBe(Date.UTC(2027, 0, 10, 11));
});

test('a count outside the last 24 hours is left out', () => {
  const buckets = createHourlyBuckets([createCounts('2027-01-09T12:00:00', 4)], NOW_MS);

  expect(buckets.map(countRequests)).toEqual(Array(24).fill(0));
});

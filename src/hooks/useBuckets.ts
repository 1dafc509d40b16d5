import { listBuckets } from '../domain/buckets/listing';
import { useProjectQuery } from './useProjectQuery';

const BUCKETS_QUERY_KEY = ['storage', 'buckets'];

export function useBuckets() {
  return useProjectQuery({ queryKey: BUCKETS_QUERY_KEY, fetch: listBuckets });
}

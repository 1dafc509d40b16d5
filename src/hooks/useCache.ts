import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { clearCache, getCacheSizeBytes } from '../domain/settings/cache';
import { useRuntime } from './useRuntime';

const CACHE_SIZE_QUERY_KEY = ['device', 'cacheSize'];

/** The size is measured again whenever the screen gains focus. */
export function useCache() {
  const runtime = useRuntime();
  const { data: sizeBytes, refetch } = useQuery({
    queryKey: CACHE_SIZE_QUERY_KEY,
    queryFn: () => getCacheSizeBytes(runtime),
  });
  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );
  const clearing = useMutation({ mutationFn: () => clearCache(runtime), onSettled: () => refetch() });
  return { sizeBytes, clearing };
}

import { getNoPreviewReason, loadPreview } from '../domain/buckets/preview';
import type { StorageFile } from '../types/storage';
import { useIsFeatureLocked } from './useEntitlement';
import { useProjectQuery } from './useProjectQuery';

export function useFilePreview(bucketId: string, file: StorageFile) {
  const isLocked = useIsFeatureLocked('storagePreview');
  const reason = getNoPreviewReason(file);
  const query = useProjectQuery({
    queryKey: ['storage', 'preview', bucketId, file],
    fetch: (runtime, connectionId, signal) => loadPreview(runtime, { connectionId, bucketId, file, signal }),
    enabled: !isLocked,
    placeholderData: reason ? { kind: 'none' as const, reason } : undefined,
    // A file's content is read once for each visit, and leaves memory with the screen.
    staleTime: Infinity,
    gcTime: 0,
  });
  return { isLocked, query };
}

import { requestDownload } from '../../networking/storageObjects';
import type { StorageFile } from '../../types/storage';
import { createLinkedAbortController } from '../../utils/abort';
import type { Runtime } from '../runtime';
import { sendToStorage } from './storageAccess';

export const MAX_DOWNLOAD_BYTES = 10 * 1024 * 1024;

export type DownloadRefusal = 'tooLarge' | 'unknownSize';

export interface FileRequest {
  connectionId: string;
  bucketId: string;
  file: StorageFile;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** Returns why no byte of `file` may be requested, or null. */
export function getDownloadRefusal({ sizeBytes }: StorageFile): DownloadRefusal | null {
  if (sizeBytes === null) {
    return 'unknownSize';
  }
  return sizeBytes > MAX_DOWNLOAD_BYTES ? 'tooLarge' : null;
}

/** Downloads a file to the cache directory, unless the size limit forbids it. */
export async function downloadFile(
  runtime: Runtime,
  { connectionId, bucketId, file, signal, onProgress }: FileRequest,
): Promise<{ uri: string } | { refusal: DownloadRefusal }> {
  const refusal = getDownloadRefusal(file);
  if (refusal) {
    return { refusal };
  }
  const { controller, unlink } = createLinkedAbortController(signal);
  let isOverLimit = false;

  // The object may have been replaced by a larger one since the folder was listed.
  function handleProgress(receivedBytes: number): void {
    isOverLimit = receivedBytes > MAX_DOWNLOAD_BYTES;
    if (isOverLimit) {
      controller.abort();
    }
    onProgress?.(receivedBytes);
  }

  try {
    const target = { connectionId, fileName: file.name, onProgress: handleProgress };
    const uri = await sendToStorage(
      runtime,
      connectionId,
      access => requestDownload(access, { bucketId, key: file.key }, runtime.services.files, target),
      controller.signal,
    );
    return { uri };
  } catch (error) {
    if (isOverLimit) {
      return { refusal: 'tooLarge' };
    }
    throw error;
  } finally {
    unlink();
  }
}

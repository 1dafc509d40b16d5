import { useEffect, useRef, useState } from 'react';
import { downloadFile, type DownloadRefusal } from '../domain/buckets/download';
import { getMimeType } from '../domain/buckets/fileTypes';
import type { StorageFile } from '../types/storage';
import { useActiveConnection } from './useConnections';
import { useRuntime } from './useRuntime';

/** Each share downloads the file again: an earlier copy may be outdated, or removed by Clear cache. */
export function useFileShare(bucketId: string, file: StorageFile) {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadWithProgress() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // A cancelled native download can still deliver a progress event.
    const onProgress = (byteCount: number) =>
      setReceivedBytes(current => (current === null ? null : byteCount));
    setReceivedBytes(0);
    try {
      return await downloadFile(runtime, { connectionId, bucketId, file, signal, onProgress });
    } finally {
      setReceivedBytes(null);
    }
  }

  /** Opens the share sheet, or resolves with the reason why the file was not downloaded. */
  async function shareFile(): Promise<DownloadRefusal | null> {
    const download = await downloadWithProgress();
    if ('refusal' in download) {
      return download.refusal;
    }
    await runtime.services.files.shareFile({ uri: download.uri, mimeType: getMimeType(file) });
    return null;
  }

  return {
    shareFile,
    /** Null unless a download is running. */
    receivedBytes,
    cancelDownload: () => controllerRef.current?.abort(),
  };
}

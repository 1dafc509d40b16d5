import axios from 'axios';
import type { CacheFileLocation, FileService } from '../../src/services/files';

interface CachedFile extends CacheFileLocation {
  blob: Blob;
}

export interface SharedItem {
  /** Null for shared text. */
  fileName: string | null;
  mimeType: string;
  blob: Blob;
}

/** Keeps files in memory under object URLs, which a browser can display. */
export function createFakeFiles(onShare?: (item: SharedItem) => void) {
  const filesByUri = new Map<string, CachedFile>();
  const sharedItems: SharedItem[] = [];

  function storeFile({ connectionId, fileName }: CacheFileLocation, blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    filesByUri.set(uri, { connectionId, fileName, blob });
    return uri;
  }

  function recordShare(item: SharedItem): void {
    sharedItems.push(item);
    onShare?.(item);
  }

  const files: FileService = {
    async downloadFile(request) {
      const response = await axios.get<ArrayBuffer>(request.url, {
        headers: request.headers,
        signal: request.signal,
        timeout: request.timeoutMs,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => request.onProgress?.(loaded),
      });
      const blob = new Blob([response.data], { type: String(response.headers['content-type']) });
      return response.status < 300
        ? { ok: true, uri: storeFile(request, blob) }
        : { ok: false, status: response.status, body: await blob.text() };
    },
    writeTextFile: async (location, text) => storeFile(location, new Blob([text])),
    async shareFile({ uri, mimeType }) {
      const file = filesByUri.get(uri);
      if (!file) {
        throw new Error(`No cached file has uri=${uri}`);
      }
      recordShare({ fileName: file.fileName, mimeType, blob: file.blob });
    },
    shareText: async text => recordShare({ fileName: null, mimeType: 'text/plain', blob: new Blob([text]) }),
    getCacheSizeBytes: async () =>
      [...filesByUri.values()].reduce((total, file) => total + file.blob.size, 0),
    async removeCachedFiles(connectionId) {
      filesByUri.forEach((file, uri) => {
        if (connectionId === undefined || file.connectionId === connectionId) {
          URL.revokeObjectURL(uri);
          filesByUri.delete(uri);
        }
      });
    },
  };

  return { ...files, sharedItems, listFileNames: () => [...filesByUri.values()].map(file => file.fileName) };
}

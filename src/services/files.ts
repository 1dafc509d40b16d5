export interface CacheFileLocation {
  /** Files are grouped by connection, so that deleting a connection can remove them. */
  connectionId: string;
  /** Any text. The implementation sanitises it and keeps files with equal names apart. */
  fileName: string;
}

export interface DownloadRequest extends CacheFileLocation {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** A response outside 2xx leaves no file; its body is returned for error mapping. */
export type DownloadResult = { ok: true; uri: string } | { ok: false; status: number; body: string };

/** Files in the app's cache directory, and the system share sheet. */
export interface FileService {
  /** Rejects on a network failure, a timeout or an abort, and leaves no partial file. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Writes `text` as UTF-8 and resolves with the file's URI. */
  writeTextFile(location: CacheFileLocation, text: string): Promise<string>;
  /** Also resolves when the user dismisses the share sheet. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  getCacheSizeBytes(): Promise<number>;
  /** Removes the files of `connectionId`, or all files when it is omitted. */
  removeCachedFiles(connectionId?: string): Promise<void>;
}

import type { DownloadRequest, FileService } from '../services/files';
import { MINUTE_MS } from '../utils/duration';
import { PlatformError } from './errors';
import { isSuccessStatus } from './http';
import {
  createStorageHeaders,
  getStorageFailure,
  getStorageUrl,
  sendStorageRequest,
  type StorageAccess,
} from './storageRequests';

/** 10 MB needs more than the 30 s of other requests on a slow mobile connection. */
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const RANGE_NOT_SATISFIABLE = 416;

interface ObjectLocation {
  bucketId: string;
  key: string;
}

function encodeObjectPath({ bucketId, key }: ObjectLocation): string {
  const segments = key.split('/');
  // An HTTP client resolves the segments "." and "..", and would request another object.
  const separator = segments.includes('.') || segments.includes('..') ? '%2F' : '/';
  return `${encodeURIComponent(bucketId)}/${segments.map(encodeURIComponent).join(separator)}`;
}

/** The route without "authenticated" reports a rejected key as a missing bucket. */
function getObjectPath(location: ObjectLocation): string {
  return `/object/authenticated/${encodeObjectPath(location)}`;
}

export function getPublicUrl(apiUrl: string, location: ObjectLocation): string {
  return getStorageUrl(apiUrl, `/object/public/${encodeObjectPath(location)}`);
}

/** Requests at most the first `maxBytes` of an object. */
export async function requestLeadingBytes(
  access: StorageAccess,
  location: ObjectLocation,
  maxBytes: number,
): Promise<{ bytes: Uint8Array; isPartial: boolean }> {
  const response = await sendStorageRequest(access, getObjectPath(location), {
    headers: { Range: `bytes=0-${maxBytes - 1}` },
    responseType: 'arraybuffer',
  });
  // A range that starts at byte 0 fails only for an empty object.
  if (response.status === RANGE_NOT_SATISFIABLE) {
    return { bytes: new Uint8Array(), isPartial: false };
  }
  const bytes = new Uint8Array(response.body as ArrayBuffer);
  if (!isSuccessStatus(response.status)) {
    throw new PlatformError(getStorageFailure({ ...response, body: new TextDecoder().decode(bytes) }));
  }
  // A server that ignores the range sends the whole object and no Content-Range.
  const totalBytes = Number(/\/(\d+)$/.exec(String(response.headers['content-range']))?.[1] ?? bytes.length);
  return { bytes: bytes.subarray(0, maxBytes), isPartial: totalBytes > maxBytes };
}

/** Downloads an object to the cache directory and resolves with the file's URI. */
export async function requestDownload(
  access: StorageAccess,
  location: ObjectLocation,
  files: FileService,
  target: Pick<DownloadRequest, 'connectionId' | 'fileName' | 'onProgress'>,
): Promise<string> {
  const deadline = Date.now() + DOWNLOAD_TIMEOUT_MS;
  const result = await files
    .downloadFile({
      ...target,
      url: getStorageUrl(access.apiUrl, getObjectPath(location)),
      headers: createStorageHeaders(access),
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      signal: access.signal,
    })
    .catch(() => {
      // The original error may hold the request's headers, so it is not passed on.
      const failureKind = Date.now() >= deadline ? 'timeout' : 'unreachable';
      throw new PlatformError({ kind: access.signal.aborted ? 'cancelled' : failureKind });
    });
  if (!result.ok) {
    throw new PlatformError(getStorageFailure({ status: result.status, body: result.body, headers: {} }));
  }
  return result.uri;
}

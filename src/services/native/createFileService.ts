import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { CacheFileLocation, DownloadRequest, FileService } from '../files';
import { createFileUri, sanitiseFileName } from './fileNames';

/** Inside the cache directory, the only internal one that react-native-share's Android provider serves. */
function getRootDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/files`;
}

function getConnectionDirectory(connectionId: string): string {
  return `${getRootDirectory()}/${sanitiseFileName(connectionId)}`;
}

async function removePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

async function getDirectorySizeBytes(directory: string): Promise<number> {
  let sizeBytes = 0;
  for (const entry of await BlobUtil.fs.lstat(directory)) {
    // `size` is typed as a number, but Android sends a string.
    sizeBytes += entry.type === 'directory' ? await getDirectorySizeBytes(entry.path) : Number(entry.size);
  }
  return sizeBytes;
}

/** Writes the response body to `path`, whatever the status, and resolves with the status. */
async function downloadToPath(request: DownloadRequest, path: string): Promise<number> {
  const { url, headers, timeoutMs, signal, onProgress } = request;
  if (signal?.aborted) {
    throw new Error('The download was aborted before it started.');
  }
  const download = BlobUtil.config({ path }).fetch('GET', url, headers);
  download.progress(receivedBytes => onProgress?.(receivedBytes));

  const cancelDownload = () => download.cancel();
  let hasTimedOut = false;
  // The library's `timeout` option does not limit the whole transfer on either platform.
  const timer = setTimeout(() => {
    hasTimedOut = true;
    cancelDownload();
  }, timeoutMs);
  signal?.addEventListener('abort', cancelDownload);
  try {
    return (await download).info().status;
  } catch (error) {
    throw hasTimedOut ? new Error(`The download exceeded timeoutMs (${timeoutMs}).`) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancelDownload);
  }
}

export function createFileService(): FileService {
  let previousFilesRemoval: Promise<void> | undefined;

  /** Gives each file its own directory, so that equal names do not collide. */
  async function createFilePath({ connectionId, fileName }: CacheFileLocation): Promise<string> {
    // A shared file outlives its share sheet, as the receiving app may still read it. The next launch removes
    // it here; if that fails, the system reclaims the cache directory.
    previousFilesRemoval ??= removePath(getRootDirectory()).catch(() => undefined);
    await previousFilesRemoval;
    const directory = `${getConnectionDirectory(connectionId)}/${createUuid()}`;
    await BlobUtil.fs.mkdir(directory);
    return `${directory}/${sanitiseFileName(fileName)}`;
  }

  return {
    async downloadFile(request) {
      const path = await createFilePath(request);
      try {
        const status = await downloadToPath(request, path);
        if (status >= 200 && status < 300) {
          return { ok: true, uri: createFileUri(path) };
        }
        const body: string = await BlobUtil.fs.readFile(path, 'utf8');
        await removePath(path);
        return { ok: false, status, body };
      } catch (error) {
        await removePath(path);
        throw error;
      }
    },
    async writeTextFile(location, text) {
      const path = await createFilePath(location);
      await BlobUtil.fs.writeFile(path, text, 'utf8');
      return createFileUri(path);
    },
    async shareFile({ uri, mimeType }) {
      await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    async getCacheSizeBytes() {
      const rootDirectory = getRootDirectory();
      return (await BlobUtil.fs.exists(rootDirectory)) ? getDirectorySizeBytes(rootDirectory) : 0;
    },
    removeCachedFiles: connectionId =>
      removePath(connectionId === undefined ? getRootDirectory() : getConnectionDirectory(connectionId)),
  };
}

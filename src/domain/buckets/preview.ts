import { requestLeadingBytes } from '../../networking/storageObjects';
import type { StorageFile } from '../../types/storage';
import type { Runtime } from '../runtime';
import { downloadFile, getDownloadRefusal, type DownloadRefusal, type FileRequest } from './download';
import { getFileKind } from './fileTypes';
import { sendToStorage } from './storageAccess';
import { createTextPreview, type TextFormat, type TextPreview } from './textPreview';

export const MAX_PREVIEW_BYTES = 200 * 1024;

export type NoPreviewReason = DownloadRefusal | 'empty' | 'unsupportedType' | 'notUtf8';

export type FilePreview =
  | { kind: 'image'; uri: string }
  | TextPreview
  | { kind: 'none'; reason: NoPreviewReason };

function getTextFormat(file: StorageFile): TextFormat | null {
  const kind = getFileKind(file);
  return kind === 'text' || kind === 'json' || kind === 'csv' ? kind : null;
}

/** Returns the reason if the listing alone shows that `file` has no preview. */
export function getNoPreviewReason(file: StorageFile): NoPreviewReason | null {
  if (file.sizeBytes === 0) {
    return 'empty';
  }
  const isSupported = getFileKind(file) === 'image' || getTextFormat(file) !== null;
  return getDownloadRefusal(file) ?? (isSupported ? null : 'unsupportedType');
}

export async function loadPreview(runtime: Runtime, request: FileRequest): Promise<FilePreview> {
  const { connectionId, bucketId, file, signal } = request;
  const reason = getNoPreviewReason(file);
  if (reason) {
    return { kind: 'none', reason };
  }
  const textFormat = getTextFormat(file);
  if (!textFormat) {
    const download = await downloadFile(runtime, request);
    return 'uri' in download
      ? { kind: 'image', uri: download.uri }
      : { kind: 'none', reason: download.refusal };
  }
  const { bytes, isPartial } = await sendToStorage(
    runtime,
    connectionId,
    access => requestLeadingBytes(access, { bucketId, key: file.key }, MAX_PREVIEW_BYTES),
    signal,
  );
  if (bytes.length === 0) {
    return { kind: 'none', reason: 'empty' };
  }
  return createTextPreview(bytes, textFormat, isPartial) ?? { kind: 'none', reason: 'notUtf8' };
}

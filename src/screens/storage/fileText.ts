import type { IconName } from '../../components/common/Icon';
import { MAX_DOWNLOAD_BYTES } from '../../domain/buckets/download';
import type { FileKind } from '../../domain/buckets/fileTypes';
import type { NoPreviewReason } from '../../domain/buckets/preview';
import type { Tone } from '../../theme/colors';
import type { Bucket, StorageFile } from '../../types/storage';
import { formatBytes } from '../../utils/formatNumber';
import { formatDateTime } from '../../utils/formatTime';

export const FILE_ICONS: Record<FileKind, { icon: IconName; tone: Tone }> = {
  image: { icon: 'image-outline', tone: 'pink' },
  csv: { icon: 'file-delimited-outline', tone: 'accent' },
  json: { icon: 'code-json', tone: 'blue' },
  text: { icon: 'file-document-outline', tone: 'blue' },
  archive: { icon: 'folder-zip-outline', tone: 'violet' },
  pdf: { icon: 'file-pdf-box', tone: 'danger' },
  audio: { icon: 'music-note-outline', tone: 'violet' },
  video: { icon: 'movie-outline', tone: 'violet' },
  other: { icon: 'file-outline', tone: 'secondaryText' },
};

const SIZE_LIMIT_TEXT = formatBytes(MAX_DOWNLOAD_BYTES);

/** 'corruptImage' is known only once the phone has tried to decode the file. */
export type NoPreviewCause = NoPreviewReason | 'corruptImage';

export const NO_PREVIEW_TEXT: Record<NoPreviewCause, { title: string; message: string }> = {
  tooLarge: {
    title: 'Too large to open',
    message: `Files over ${SIZE_LIMIT_TEXT} are not downloaded, so they cannot be previewed or shared.`,
  },
  unknownSize: {
    title: 'Size unknown',
    message: `Supabase reports no size for this file. It could be over ${SIZE_LIMIT_TEXT}, so it is not downloaded.`,
  },
  empty: { title: 'Empty file', message: 'There is nothing in it to show.' },
  unsupportedType: {
    title: 'No preview for this type',
    message: 'Share the file to open it in another app.',
  },
  notUtf8: {
    title: 'Not UTF-8 text',
    message: 'This file uses another encoding, or is not text. Share it to open it in another app.',
  },
  corruptImage: {
    title: 'This image cannot be shown',
    message: 'It is damaged, or in a format that this phone cannot read.',
  },
};

function formatFileSize({ sizeBytes }: StorageFile): string {
  return sizeBytes === null ? 'Unknown size' : formatBytes(sizeBytes);
}

/** Gives "842 KB · 9 Jan, 14:02". */
export function formatFileSummary(file: StorageFile): string {
  const sizeText = formatFileSize(file);
  return file.modifiedAt === null ? sizeText : `${sizeText} · ${formatDateTime(file.modifiedAt)}`;
}

export function formatBucketAccess({ isPublic }: Bucket): string {
  return isPublic ? 'Public bucket' : 'Private bucket';
}

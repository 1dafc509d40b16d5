import type { StorageFile } from '../../types/storage';

export type FileKind = 'image' | 'csv' | 'json' | 'text' | 'archive' | 'pdf' | 'audio' | 'video' | 'other';

const BINARY_TYPE = 'application/octet-stream';

/** Types that say nothing about the format. Storage clients default to text/plain; Windows labels CSV as Excel. */
const GENERIC_TYPES = ['', BINARY_TYPE, 'binary/octet-stream', 'text/plain', 'application/vnd.ms-excel'];

const EXTENSIONS_BY_TYPE: Record<string, string> = {
  'image/png': 'png',
  'image/jpeg': 'jpg jpeg',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'image/bmp': 'bmp',
  'image/heic': 'heic',
  'image/avif': 'avif',
  'image/svg+xml': 'svg',
  'text/csv': 'csv',
  'text/tab-separated-values': 'tsv',
  'application/json': 'json geojson',
  'text/plain': 'txt log md sql ini toml yaml yml jsonl ndjson js css sh py',
  'text/html': 'html htm',
  'application/xml': 'xml',
  'application/zip': 'zip',
  'application/gzip': 'gz tgz',
  'application/pdf': 'pdf',
  'audio/mpeg': 'mp3',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** The first match decides. Only the image formats that phones decode count as images. */
const KIND_PATTERNS: [FileKind, RegExp][] = [
  ['image', /^image\/(png|jpe?g|gif|webp|bmp|hei[cf]|avif)$/],
  ['csv', /\/(x-)?(csv|(comma|tab)-separated-values)$/],
  ['json', /[/+]json$/],
  ['text', /^text\/|[/+]xml$|\/(x-)?(javascript|sql|yaml|toml|sh|ndjson|jsonl)$/],
  ['archive', /\/(x-)?(zip|zip-compressed|gzip|tar|7z-compressed)$/],
  ['pdf', /\/pdf$/],
  ['audio', /^audio\//],
  ['video', /^video\//],
];

type NamedFile = Pick<StorageFile, 'name' | 'contentType'>;

function findTypeByExtension(name: string): string | undefined {
  const extension = /\.([^.]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return Object.entries(EXTENSIONS_BY_TYPE).find(([, extensions]) =>
    extensions.split(' ').includes(extension),
  )?.[0];
}

/** Returns the stored content type without its parameters, or the extension's type when that is generic. */
export function getMimeType({ name, contentType }: NamedFile): string {
  const storedType = (contentType ?? '').replace(/;.*/, '').trim().toLowerCase();
  return GENERIC_TYPES.includes(storedType)
    ? findTypeByExtension(name) ?? (storedType || BINARY_TYPE)
    : storedType;
}

export function getFileKind(file: NamedFile): FileKind {
  const mimeType = getMimeType(file);
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(mimeType))?.[0] ?? 'other';
}

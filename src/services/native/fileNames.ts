/** Below the 255 bytes that iOS and Android allow, as a receiving app may add a suffix. */
const MAX_NAME_BYTES = 200;
const DEFAULT_NAME = 'file';
/** Path separators, characters that other file systems refuse, controls, bidi controls and lone surrogates. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Bidi_Control}\p{Cs}]/gu;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > maxBytes) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

/** Returns `name` as a single path segment. It keeps the extension, from which receiving apps infer the type. */
export function sanitiseFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_').trim();
  if (/^\.*$/.test(safeName)) {
    return DEFAULT_NAME;
  }
  const extension = EXTENSION.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return truncateToBytes(baseName, MAX_NAME_BYTES - extension.length) + extension;
}

export function createFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

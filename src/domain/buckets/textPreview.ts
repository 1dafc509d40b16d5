import { parseCsvTable, type CsvTable } from './csvTable';

export type TextFormat = 'text' | 'json' | 'csv';

export type TextPreview = { text: string; isPartial: boolean } & (
  | { kind: 'text' | 'json' | 'invalidJson' }
  | { kind: 'csv'; table: CsvTable }
);

/** A phone draws a very tall text view blank, so long lines are split into segments. */
const SEGMENT_PATTERN = /.{1,1000}/gsu;

interface TextSegment {
  /** Null for a segment that continues a line. */
  lineNumber: number | null;
  text: string;
}

function decodeUtf8(bytes: Uint8Array, isPartial: boolean): string | null {
  try {
    // `stream` holds back a character that the size limit cut in two.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isPartial });
  } catch {
    return null;
  }
}

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Returns null when `bytes` is not UTF-8. */
export function createTextPreview(
  bytes: Uint8Array,
  format: TextFormat,
  isPartial: boolean,
): TextPreview | null {
  const text = decodeUtf8(bytes, isPartial)?.replace(/\r\n?/g, '\n');
  if (text === undefined) {
    return null;
  }
  if (format === 'csv') {
    return { kind: 'csv', text, isPartial, table: parseCsvTable(text, isPartial) };
  }
  const isInvalidJson = format === 'json' && !isPartial && !isValidJson(text);
  return { kind: isInvalidJson ? 'invalidJson' : format, text, isPartial };
}

export function splitIntoTextSegments(text: string): TextSegment[] {
  const lines = text.replace(/\n$/, '').split('\n');
  return lines.flatMap((line, lineIndex) =>
    (line.match(SEGMENT_PATTERN) ?? ['']).map((segment, segmentIndex) => ({
      lineNumber: segmentIndex === 0 ? lineIndex + 1 : null,
      text: segment,
    })),
  );
}

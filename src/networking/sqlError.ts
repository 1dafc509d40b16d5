export interface SqlError {
  /** The five-character SQLSTATE. */
  code: string;
  message: string;
  /** One-based line in the SQL that was sent. Null when PostgreSQL gives no position. */
  line: number | null;
  /** Zero-based column in that line. Null when PostgreSQL gives no position. */
  column: number | null;
  detail: string | null;
  hint: string | null;
}

const HEADER_PATTERN = /^Failed to run sql query: [A-Z]+: {2}([0-9A-Z]{5}): /;
const SECTION_START_PATTERN = /\n(?=LINE \d+: |(?:DETAIL|HINT|QUERY|CONTEXT): {2})/;
// The platform appends these comment lines to the SQL, and an unterminated string quotes them back.
const PLATFORM_COMMENT_PATTERN = /\s*\n-- source: .*\n-- user: .*\n-- date: [^"\n]*\n?/;

function findSection(sections: string[], label: string): string | null {
  const prefix = `${label}:  `;
  const section = sections.find(candidate => candidate.startsWith(prefix));
  return section === undefined ? null : section.slice(prefix.length).trim();
}

/** Reads a section such as "LINE 2: select nam" and the caret line below it. "LINE 0" is the end of the input. */
function parsePosition(section: string): Pick<SqlError, 'line' | 'column'> {
  const [, label, line, caretIndent] =
    /^(LINE ([1-9]\d*): ).*\n( *)\^/.exec(section.replaceAll('\r', '')) ?? [];
  if (label === undefined || caretIndent === undefined) {
    return { line: null, column: null };
  }
  return { line: Number(line), column: Math.max(0, caretIndent.length - label.length) };
}

/** Parses the text that the SQL endpoints return for a PostgreSQL error. Returns null for any other text. */
export function parseSqlError(text: string): SqlError | null {
  const [header, code] = HEADER_PATTERN.exec(text) ?? [];
  if (header === undefined || code === undefined) {
    return null;
  }
  const [message = '', ...sections] = text.slice(header.length).split(SECTION_START_PATTERN);
  return {
    code,
    message: message.replace(PLATFORM_COMMENT_PATTERN, '').trim(),
    ...parsePosition(sections[0] ?? ''),
    detail: findSection(sections, 'DETAIL'),
    hint: findSection(sections, 'HINT'),
  };
}

/** Text that a wrapper adds before the character at `offset` of the user's SQL. */
export interface Insertion {
  offset: number;
  text: string;
}

export interface WrappedSql {
  /** What is sent: the user's SQL with `insertions` applied. */
  query: string;
  /** Ascending by offset. */
  insertions: Insertion[];
  /** 'encoded' is the row of buildResultEncoding, 'raw' the endpoint's own rows, 'none' a statement without rows. */
  resultFormat: 'encoded' | 'raw' | 'none';
}

interface SourcePosition {
  /** A UTF-16 index into the user's SQL. */
  offset: number;
  /** True when the server pointed at inserted text, which `offset` is then the location of. */
  isInWrapper: boolean;
}

export function applyInsertions(sql: string, insertions: Insertion[]): string {
  let query = '';
  let copiedLength = 0;
  for (const { offset, text } of insertions) {
    query += sql.slice(copiedLength, offset) + text;
    copiedLength = offset;
  }
  return query + sql.slice(copiedLength);
}

/** The endpoint finds the line by UTF-16 lengths, although PostgreSQL's position counts code points. */
function getQueryOffset(query: string, lineNumber: number, columnIndex: number): number {
  const previousLines = query.split('\n').slice(0, lineNumber - 1);
  const codePointIndex = previousLines.reduce((sum, line) => sum + line.length + 1, columnIndex);
  return Array.from(query).slice(0, codePointIndex).join('').length;
}

/** Maps an error's LINE number and caret column to the user's SQL. */
export function getSourcePosition(
  { query, insertions }: WrappedSql,
  lineNumber: number,
  columnIndex: number,
): SourcePosition {
  let offset = getQueryOffset(query, lineNumber, columnIndex);
  for (const insertion of insertions) {
    if (offset < insertion.offset) {
      break;
    }
    if (offset < insertion.offset + insertion.text.length) {
      return { offset: insertion.offset, isInWrapper: true };
    }
    offset -= insertion.text.length;
  }
  return { offset, isInWrapper: false };
}

const MAX_PREVIEW_LENGTH = 160;

/** Returns the start of `sql` on one line, for a list row and for its screen reader label. */
export function createSqlPreview(sql: string): string {
  const line = sql.replace(/\s+/g, ' ').trim();
  return line.length > MAX_PREVIEW_LENGTH ? `${line.slice(0, MAX_PREVIEW_LENGTH)}…` : line;
}

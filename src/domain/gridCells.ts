import type { CellText, GridCell } from '../types/grid';

/** Keeps `maxLength` code points of `text`, which is how PostgreSQL counts. A null `maxLength` keeps all. */
export function createGridCell(text: CellText, maxLength: number | null): GridCell {
  if (text === null || maxLength === null || text.length <= maxLength) {
    return { text, isTruncated: false };
  }
  const characters = Array.from(text);
  return { text: characters.slice(0, maxLength).join(''), isTruncated: characters.length > maxLength };
}

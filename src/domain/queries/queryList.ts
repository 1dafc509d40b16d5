import type { SavedQuery } from '../../store/records/savedQueries';
import { formatCount, formatPlural } from '../../utils/formatNumber';
import { formatDuration } from '../../utils/formatTime';

export type QueryListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'query'; key: string; query: SavedQuery; index: number; count: number };

function compareByRecentUse(left: SavedQuery, right: SavedQuery): number {
  return (right.lastRunAt ?? right.updatedAt) - (left.lastRunAt ?? left.updatedAt);
}

function createSection(title: string, queries: SavedQuery[]): QueryListItem[] {
  const count = queries.length;
  const rows = queries.map(
    (query, index): QueryListItem => ({ type: 'query', key: query.id, query, index, count }),
  );
  return count === 0 ? [] : [{ type: 'heading', key: title, title }, ...rows];
}

/** Lists the queries whose name or SQL contains `searchText`: favourites first, then by most recent use. */
export function createQueryListItems(queries: SavedQuery[], searchText: string): QueryListItem[] {
  const term = searchText.trim().toLowerCase();
  const matches = queries
    .filter(({ name, sql }) => name.toLowerCase().includes(term) || sql.toLowerCase().includes(term))
    .sort(compareByRecentUse);
  return [
    ...createSection(
      'Favourites',
      matches.filter(query => query.isFavorite),
    ),
    ...createSection(
      'All queries',
      matches.filter(query => !query.isFavorite),
    ),
  ];
}

/** The text before the time of the last run, such as "14 rows · 84 ms". */
export function describeLastRun(
  { lastRunAt, lastError, lastRowCount, lastDurationMs, isLastRunTruncated }: SavedQuery,
  isRead: boolean,
): string {
  if (lastError !== null) {
    return lastError;
  }
  if (lastRunAt === null) {
    return isRead ? 'Not run yet' : 'Changes data';
  }
  const durationText = formatDuration(lastDurationMs ?? 0);
  if (lastRowCount === null) {
    return `Done · ${durationText}`;
  }
  const rowsText = isLastRunTruncated
    ? `${formatCount(lastRowCount)}+ rows`
    : formatPlural(lastRowCount, 'row');
  return `${rowsText} · ${durationText}`;
}

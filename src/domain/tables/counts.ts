import { z } from 'zod';
import {
  buildLinkCountsStatement,
  buildRowCountStatement,
  MAX_LINK_COUNT,
  MAX_ROW_COUNT,
} from '../../sql/tables/countSql';
import { PAGE_SIZE } from '../../sql/tables/rowsSql';
import type { RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import type { RowTotal, TablePage } from '../../types/tableView';
import { SECOND_MS } from '../../utils/duration';
import { readRows } from '../connections/readRows';
import type { Runtime } from '../runtime';
import type { IncomingLink } from './links';

const SLOW_PAGE_MS = 5 * SECOND_MS;
/** Bounds the work of one statement for a table that thousands of others reference. */
export const MAX_COUNTED_LINKS = 100;

const rowCountResponseSchema = z.tuple([z.object({ count: z.number() })]);
const linkCountsResponseSchema = z.tuple([z.object({ counts: z.array(z.number()) })]);

function createBoundedTotal(count: number, maxCount: number): RowTotal {
  return count > maxCount ? { count: maxCount, precision: 'lowerBound' } : { count, precision: 'exact' };
}

/** A parameterised read cannot carry a server timeout, so a slow page is not followed by optional requests. */
export function isSlowPage(page: TablePage): boolean {
  return page.durationMs >= SLOW_PAGE_MS;
}

/** Returns the total when no count is needed: the page is the last one, or the table is too large to count. */
export function inferRowTotal({ relation, view, rows }: TablePage): RowTotal | null {
  if (rows.length < PAGE_SIZE && (rows.length > 0 || view.page === 0)) {
    return { count: view.page * PAGE_SIZE + rows.length, precision: 'exact' };
  }
  const estimate = relation.estimatedRowCount ?? 0;
  return view.filters.length === 0 && estimate > MAX_ROW_COUNT
    ? { count: estimate, precision: 'estimate' }
    : null;
}

export async function fetchRowTotal(
  runtime: Runtime,
  connectionId: string,
  relation: RelationDetails,
  filters: Filter[],
  signal?: AbortSignal,
): Promise<RowTotal> {
  const statement = buildRowCountStatement(relation, filters);
  const [{ count }] = await readRows(runtime, connectionId, statement, rowCountResponseSchema, signal);
  return createBoundedTotal(count, MAX_ROW_COUNT);
}

/** Resolves with one total for each of the first MAX_COUNTED_LINKS links. */
export async function fetchLinkTotals(
  runtime: Runtime,
  connectionId: string,
  relation: RelationDetails,
  links: IncomingLink[],
  signal?: AbortSignal,
): Promise<RowTotal[]> {
  const statement = buildLinkCountsStatement(relation, links.slice(0, MAX_COUNTED_LINKS));
  const [{ counts }] = await readRows(runtime, connectionId, statement, linkCountsResponseSchema, signal);
  return counts.map(count => createBoundedTotal(count, MAX_LINK_COUNT));
}

import { PAGE_SIZE } from '../../sql/tables/rowsSql';
import type { RowTotal, TablePage } from '../../types/tableView';
import { formatCompactCount, formatCount } from '../../utils/formatNumber';

export interface PagePosition {
  /** Such as "1–50". */
  range: string;
  /** Such as "4,210", "50,000+" or "about 126K". Null while unknown. */
  total: string | null;
  hasNextPage: boolean;
}

export function formatRowTotal({ count, precision }: RowTotal): string {
  if (precision === 'estimate') {
    return `about ${formatCompactCount(count)}`;
  }
  return precision === 'lowerBound' ? `${formatCount(count)}+` : formatCount(count);
}

export function getPagePosition({ view, rows }: TablePage, total: RowTotal | null): PagePosition {
  const firstRowNumber = view.page * PAGE_SIZE + 1;
  const lastRowNumber = view.page * PAGE_SIZE + rows.length;
  // A total can be older than the page, and is then too small.
  const currentTotal = total && total.count >= lastRowNumber ? total : null;
  const isLastRow = currentTotal?.precision === 'exact' && currentTotal.count === lastRowNumber;
  return {
    range: `${formatCount(firstRowNumber)}–${formatCount(lastRowNumber)}`,
    total: currentTotal && formatRowTotal(currentTotal),
    hasNextPage: rows.length === PAGE_SIZE && !isLastRow,
  };
}

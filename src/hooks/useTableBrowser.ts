import { useEffect, useState } from 'react';
import { inferRowTotal } from '../domain/tables/counts';
import { getPagePosition } from '../domain/tables/pagePosition';
import {
  cachePage,
  DEFAULT_VIEW,
  getSavedView,
  isSameView,
  saveView,
  withFilters,
} from '../domain/tables/tableViews';
import { findDroppedColumnProblem, findRejectedViewProblem } from '../domain/tables/viewProblems';
import type { RelationDetails } from '../types/catalog';
import type { Filter } from '../types/filter';
import type { TablePage } from '../types/tableView';
import { useCachedPage } from './useCachedPages';
import { useConnectionProblem } from './useConnectionProblem';
import { useActiveConnection } from './useConnections';
import { useRuntime } from './useRuntime';
import { useTablePage } from './useTablePage';

/**
 * The state of Table Browser. With `linkFilters` it lists the rows that reference a record, and neither reads nor
 * replaces the view that is remembered for the table.
 */
export function useTableBrowser(relation: RelationDetails, linkFilters?: Filter[]) {
  const runtime = useRuntime();
  const connectionId = useActiveConnection().id;
  const connectionProblem = useConnectionProblem();
  const cachedPage = useCachedPage(relation);
  const [view, setView] = useState(() =>
    linkFilters ? withFilters(DEFAULT_VIEW, linkFilters) : getSavedView(runtime, connectionId, relation),
  );

  const droppedColumnProblem = findDroppedColumnProblem(relation, view);
  const { page, total, error, isFetching } = useTablePage(
    relation,
    view,
    relation.isPopulated && droppedColumnProblem === null,
  );

  const isRemembered = linkFilters === undefined;
  useEffect(() => {
    if (page && isRemembered) {
      saveView(runtime, connectionId, page);
      cachePage(runtime, connectionId, page);
    }
  }, [runtime, connectionId, page, isRemembered]);

  // The grid keeps its rows, and its horizontal position, while the next ones load.
  const [previousPage, setPreviousPage] = useState<TablePage>();
  if (page && page !== previousPage) {
    setPreviousPage(page);
  }

  // Without a connection, the stored page is shown even when another view was asked for.
  const isDisconnected = connectionProblem !== null && isRemembered;
  const storedPage =
    !page && cachedPage && (isDisconnected || isSameView(cachedPage.view, view)) ? cachedPage : undefined;
  const shownPage = page ?? storedPage ?? (isFetching ? previousPage : undefined);

  return {
    view: storedPage?.view ?? view,
    setView,
    page: shownPage,
    position: shownPage?.rows.length ? getPagePosition(shownPage, total ?? inferRowTotal(shownPage)) : null,
    total,
    error,
    isFetching,
    viewProblem: droppedColumnProblem ?? findRejectedViewProblem(relation, view, error),
  };
}

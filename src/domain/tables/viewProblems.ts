import { getSqlError } from '../../networking/errors';
import type { RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import type { TableView } from '../../types/tableView';
import { withFilters, withSort } from './tableViews';

/** A sort or filter that cannot be applied, with the view that works without it. */
interface ViewProblem {
  title: string;
  message: string;
  actionLabel: string;
  correctedView: TableView;
}

const UNDEFINED_OPERATOR_CODE = '42883';
const DATA_EXCEPTION_CLASS = '22';

function createFilterProblem(view: TableView, failedFilters: Filter[], message: string): ViewProblem {
  return {
    title: 'This filter cannot be used',
    message,
    actionLabel: failedFilters.length === 1 ? 'Clear filter' : 'Clear filters',
    correctedView: withFilters(
      view,
      view.filters.filter(filter => !failedFilters.includes(filter)),
    ),
  };
}

function joinColumnNames(filters: Filter[]): string {
  return [...new Set(filters.map(filter => filter.column))].join(', ');
}

export function findDroppedColumnProblem(relation: RelationDetails, view: TableView): ViewProblem | null {
  const failedFilters = view.filters.filter(
    filter => !relation.columns.some(({ name }) => name === filter.column),
  );
  return failedFilters.length > 0
    ? createFilterProblem(
        view,
        failedFilters,
        `${relation.name} no longer has a column named ${joinColumnNames(failedFilters)}.`,
      )
    : null;
}

/** Returns the sort or filter that explains the `error` of a page request, or null. */
export function findRejectedViewProblem(
  relation: RelationDetails,
  view: TableView,
  error: unknown,
): ViewProblem | null {
  const sqlError = getSqlError(error);
  if (!sqlError) {
    return null;
  }
  const { code, message } = sqlError;

  const sortColumn = relation.columns.find(column => column.name === view.sortColumn);
  if (code === UNDEFINED_OPERATOR_CODE && message.includes('ordering operator') && sortColumn) {
    return {
      title: `Cannot sort by ${sortColumn.name}`,
      message: `Values of type ${sortColumn.typeName} have no order.`,
      actionLabel: 'Clear sort',
      correctedView: withSort(view, null, 'asc'),
    };
  }

  const typedFilters = view.filters.filter(({ column, op }) => {
    const category = relation.columns.find(({ name }) => name === column)?.category;
    return op !== 'like' && op !== 'isnull' && category !== 'text';
  });
  const isFilterError = code.startsWith(DATA_EXCEPTION_CLASS) || code === UNDEFINED_OPERATOR_CODE;
  if (!isFilterError || typedFilters.length === 0) {
    return null;
  }
  // PostgreSQL usually quotes the value that it could not convert.
  const quotedFilters = typedFilters.filter(filter => message.includes(`"${filter.value}"`));
  const failedFilters = quotedFilters.length > 0 ? quotedFilters : typedFilters;
  return createFilterProblem(
    view,
    failedFilters,
    `The value for ${joinColumnNames(failedFilters)} was rejected: ${message}`,
  );
}

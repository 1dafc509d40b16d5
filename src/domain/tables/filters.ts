import { normalizeFilterValue } from '../../sql/tables/filterSql';
import type { Column } from '../../types/catalog';
import type { Filter, FilterOperator } from '../../types/filter';

export const OPERATOR_LABELS: Record<FilterOperator, string> = {
  eq: '=',
  neq: '≠',
  gt: '>',
  lt: '<',
  gte: '≥',
  lte: '≤',
  like: 'like',
  isnull: 'is null',
};

const NUMBER_PATTERN = /^([+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?|[+-]?infinity|nan)$/i;

export function isNumericColumn(column: Column): boolean {
  return column.category === 'integer' || column.category === 'decimal';
}

/** Returns the values to pick from, or null when the value is typed. */
export function listValueOptions(column: Column, operator: FilterOperator): string[] | null {
  if (operator === 'like') {
    return null;
  }
  if (column.category === 'boolean') {
    return ['true', 'false'];
  }
  return column.category === 'enum' ? column.enumLabels : null;
}

export function createFilter(column: Column, op: FilterOperator, value: string): Filter {
  return op === 'isnull'
    ? { column: column.name, op }
    : { column: column.name, op, value: normalizeFilterValue(value, column) };
}

/** Returns user text that says why `filter` cannot apply to `column`, or null. The server checks the other types. */
export function validateFilterValue({ op, value = '' }: Filter, column: Column): string | null {
  if (op === 'isnull') {
    return null;
  }
  const options = listValueOptions(column, op);
  if (options) {
    return options.includes(value) ? null : `Choose a value for ${column.name}.`;
  }
  if (value === '' && (op === 'like' || column.category !== 'text')) {
    return `Enter a value for ${column.name}.`;
  }
  if (op !== 'like' && isNumericColumn(column) && !NUMBER_PATTERN.test(value)) {
    return `${column.name} holds numbers, such as 42 or 9.5.`;
  }
  return null;
}

/** Such as "status = active". A value that is empty or has spaces around it is quoted. */
export function formatFilter({ column, op, value }: Filter): string {
  if (value === undefined) {
    return `${column} ${OPERATOR_LABELS[op]}`;
  }
  const needsQuotes = value === '' || value !== value.trim();
  return `${column} ${OPERATOR_LABELS[op]} ${needsQuotes ? `“${value}”` : value}`;
}

/** Appends `filter` unless an equal one is present. */
export function addFilter(filters: Filter[], filter: Filter): Filter[] {
  const isPresent = filters.some(
    ({ column, op, value }) => column === filter.column && op === filter.op && value === filter.value,
  );
  return isPresent ? filters : [...filters, filter];
}

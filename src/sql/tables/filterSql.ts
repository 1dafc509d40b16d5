import type { Column } from '../../types/catalog';
import type { Filter, FilterOperator } from '../../types/filter';
import { quoteIdentifier } from '../quoting';
import type { BindValue } from './parameters';

type ComparisonOperator = Exclude<FilterOperator, 'like' | 'isnull'>;

const SQL_OPERATORS: Record<ComparisonOperator, string> = {
  eq: '=',
  neq: '<>',
  gt: '>',
  lt: '<',
  gte: '>=',
  lte: '<=',
};

const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const BIGINT_PATTERN = /^[+-]?\d{1,18}$/;

function buildWholeDayCondition(columnSql: string, operator: ComparisonOperator, valueSql: string): string {
  const dayStart = `${valueSql}::date`;
  const nextDayStart = `${dayStart} + 1`;
  const conditions: Record<ComparisonOperator, string> = {
    eq: `(${columnSql} >= ${dayStart} and ${columnSql} < ${nextDayStart})`,
    neq: `(${columnSql} < ${dayStart} or ${columnSql} >= ${nextDayStart})`,
    gt: `${columnSql} >= ${nextDayStart}`,
    lt: `${columnSql} < ${dayStart}`,
    gte: `${columnSql} >= ${dayStart}`,
    lte: `${columnSql} < ${nextDayStart}`,
  };
  return conditions[operator];
}

/** Spaces around a value are significant only in text and in an enum label. */
export function normalizeFilterValue(value: string, column: Column): string {
  return column.category === 'text' || column.category === 'enum' ? value : value.trim();
}

function buildFilterCondition(filter: Filter, column: Column, bindValue: BindValue): string {
  const columnSql = quoteIdentifier(column.name);
  if (filter.op === 'isnull') {
    return `${columnSql} is null`;
  }

  const value = normalizeFilterValue(filter.value ?? '', column);
  if (filter.op === 'like') {
    return `${columnSql}::text ilike ${bindValue(`%${value.replace(/[\\%_]/g, '\\$&')}%`)}`;
  }

  const isTimestamp = column.category === 'timestamp' || column.category === 'timestamptz';
  if (isTimestamp && DATE_ONLY_PATTERN.test(value)) {
    return buildWholeDayCondition(columnSql, filter.op, bindValue(value));
  }

  const comparison = `${SQL_OPERATORS[filter.op]} ${bindValue(value)}`;
  if (column.category === 'integer') {
    // Without a cast, the server rejects 2.5 and any value outside the column's range. bigint keeps the index usable.
    return `${columnSql} ${comparison}::${BIGINT_PATTERN.test(value) ? 'bigint' : 'numeric'}`;
  }
  return column.isComparable ? `${columnSql} ${comparison}` : `${columnSql}::text ${comparison}`;
}

/**
 * Returns one condition per filter, with unqualified column names, to be joined with AND. `bindValue` is
 * `quoteLiteral` or that of a parameter list. Throws when a filter names a column that is not in `columns`.
 */
export function buildFilterConditions(filters: Filter[], columns: Column[], bindValue: BindValue): string[] {
  return filters.map(filter => {
    const column = columns.find(candidate => candidate.name === filter.column);
    if (!column) {
      throw new Error(`filter.column ${quoteIdentifier(filter.column)} is not in columns.`);
    }
    return buildFilterCondition(filter, column, bindValue);
  });
}

import { VALUE_ALIASES } from '../../sql/chartBuilder/chartSql';
import type { Column, RelationDetails } from '../../types/catalog';
import type { ChartPlan, Grouping, TimeWindow } from '../../types/chartPlan';
import type { Filter } from '../../types/filter';
import { fitQueryName } from '../queries/queryForm';
import { isNumericColumn } from '../tables/filters';
import { listSourceColumns } from '../tables/links';
import type { ChartAxes } from './suggestSettings';

/** Each leaves more than one bucket and, for a bounded window, fewer than the row cap. The first is the default. */
const GROUPINGS: Record<TimeWindow, Grouping[]> = {
  today: ['hour', 'total'],
  '7d': ['day', 'hour', 'total'],
  '30d': ['day', 'hour', 'week', 'total'],
  '90d': ['week', 'day', 'month', 'total'],
  all: ['month', 'day', 'week', 'total'],
};
const TOTAL_TITLE_SUFFIXES: Record<TimeWindow, string> = {
  today: ' today',
  '7d': ', last 7 days',
  '30d': ', last 30 days',
  '90d': ', last 90 days',
  all: ', all time',
};

/** What the user has picked. A choice that the table or the other choices rule out is replaced, not forgotten. */
export interface PlanChoices extends Pick<ChartPlan, 'aggregate' | 'window' | 'grouping'> {
  valueColumnName: string | null;
  timeColumnName: string | null;
  filters: Filter[];
}

export const DEFAULT_CHOICES: PlanChoices = {
  aggregate: 'count',
  valueColumnName: null,
  timeColumnName: null,
  window: '30d',
  grouping: 'day',
  filters: [],
};

export function listTimeColumns({ columns }: RelationDetails): Column[] {
  return columns.filter(({ category }) => ['date', 'timestamp', 'timestamptz'].includes(category));
}

/** Keys are left out: their sum means nothing. */
export function listValueColumns({ columns, primaryKey, outgoingKeys }: RelationDetails): Column[] {
  const foreignKeyNames = outgoingKeys.flatMap(listSourceColumns);
  const keyNames = new Set([...primaryKey, ...foreignKeyNames]);
  return columns.filter(column => isNumericColumn(column) && !keyNames.has(column.name));
}

export function listGroupings({ timeColumn, window }: Pick<ChartPlan, 'timeColumn' | 'window'>): Grouping[] {
  if (!timeColumn) {
    return ['total'];
  }
  return GROUPINGS[window].filter(grouping => grouping !== 'hour' || timeColumn.category !== 'date');
}

function pickColumn(columns: Column[], chosenName: string | null, likelyName: RegExp): Column | null {
  const chosenColumn = columns.find(({ name }) => name === chosenName);
  return chosenColumn ?? columns.find(({ name }) => likelyName.test(name)) ?? columns[0] ?? null;
}

/** Returns the valid plan that is closest to `choices`. */
export function createChartPlan(relation: RelationDetails, choices: PlanChoices): ChartPlan {
  const valueColumn = pickColumn(listValueColumns(relation), choices.valueColumnName, /^(total|amount)/i);
  const timeColumn = pickColumn(listTimeColumns(relation), choices.timeColumnName, /^(created|inserted)/i);
  const aggregate = valueColumn ? choices.aggregate : 'count';
  const window = timeColumn ? choices.window : 'all';
  const groupings = listGroupings({ timeColumn, window });
  return {
    relation,
    aggregate,
    valueColumn: aggregate === 'count' ? null : valueColumn,
    timeColumn,
    window,
    grouping: groupings.includes(choices.grouping) ? choices.grouping : groupings[0]!,
    filters: choices.filters.filter(filter => relation.columns.some(({ name }) => name === filter.column)),
  };
}

/** Returns a title such as "Orders per day". */
export function suggestPlanTitle({ relation, aggregate, valueColumn, window, grouping }: ChartPlan): string {
  const measure = valueColumn ? `${relation.name} ${valueColumn.name}` : relation.name;
  const subject = `${aggregate === 'average' ? 'average ' : ''}${measure}`.replaceAll('_', ' ').trim();
  const suffix = grouping === 'total' ? TOTAL_TITLE_SUFFIXES[window] : ` per ${grouping}`;
  return fitQueryName(subject.charAt(0).toUpperCase() + subject.slice(1), suffix);
}

/** Returns the axes for the columns of `buildChartSql(plan)`. */
export function getPlanAxes({ aggregate, window, grouping }: ChartPlan): ChartAxes {
  const yColumn = VALUE_ALIASES[aggregate];
  if (grouping === 'total') {
    return { kind: 'number', xColumn: null, yColumn };
  }
  const hasManyBuckets =
    (grouping === 'hour' && window !== 'today') || (window === 'all' && grouping !== 'month');
  return { kind: aggregate === 'average' || hasManyBuckets ? 'line' : 'bar', xColumn: grouping, yColumn };
}

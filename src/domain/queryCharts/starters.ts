import type { QueryChart } from '../../store/records/queryCharts';
import type { Column } from '../../types/catalog';
import type { ChartPlan } from '../../types/chartPlan';
import type { Runtime } from '../runtime';

const CREATED_AT_COLUMN: Column = {
  name: 'created_at',
  typeName: 'timestamptz',
  category: 'timestamptz',
  isNullable: true,
  isComparable: true,
  enumLabels: [],
};

/** Every Supabase project has this table, so a starter needs no catalog request. */
const USER_COUNT_PLAN: Omit<ChartPlan, 'window' | 'grouping'> = {
  relation: { schema: 'auth', name: 'users', columns: [CREATED_AT_COLUMN] },
  aggregate: 'count',
  valueColumn: null,
  timeColumn: CREATED_AT_COLUMN,
  filters: [],
};

export interface Starter {
  title: string;
  description: string;
  plan: ChartPlan;
}

export const STARTERS: Starter[] = [
  {
    title: 'Signups per day',
    description: 'New users over the last 30 days',
    plan: { ...USER_COUNT_PLAN, window: '30d', grouping: 'day' },
  },
  {
    title: 'Total users',
    description: 'Everyone who has signed up',
    plan: { ...USER_COUNT_PLAN, window: 'all', grouping: 'total' },
  },
];

export function findStarterChart(
  { stores }: Runtime,
  connectionId: string,
  starter: Starter,
): QueryChart | undefined {
  return stores.queryCharts
    .listRecords(connectionId)
    .find(
      chart => (chart.title || stores.savedQueries.getRecord(chart.savedQueryId)?.name) === starter.title,
    );
}

import type { Column, RelationName } from './catalog';
import type { TimeBucket } from './chart';
import type { Filter } from './filter';

export type Aggregate = 'count' | 'sum' | 'average';
export type TimeWindow = 'today' | '7d' | '30d' | '90d' | 'all';
export type Grouping = TimeBucket | 'total';

/** The choices that the chart builder turns into SQL. */
export interface ChartPlan {
  relation: RelationName & { columns: Column[] };
  aggregate: Aggregate;
  /** The column to sum or average. Null for a count. */
  valueColumn: Column | null;
  /** Null only for a total of all time. */
  timeColumn: Column | null;
  window: TimeWindow;
  grouping: Grouping;
  filters: Filter[];
}

import type { TimeBucket } from '../../types/chart';
import type { Aggregate, ChartPlan, TimeWindow } from '../../types/chartPlan';
import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '../quoting';
import { buildFilterConditions } from '../tables/filterSql';
import { createTimeSql, type TimeSql } from './timeSql';

export const VALUE_ALIASES: Record<Aggregate, string> = { count: 'count', sum: 'total', average: 'average' };

/** Each window includes today. */
const FIRST_DAY_OFFSETS: Record<Exclude<TimeWindow, 'all'>, number> = {
  today: 0,
  '7d': -6,
  '30d': -29,
  '90d': -89,
};

function buildAggregate({ aggregate, valueColumn }: ChartPlan): string {
  if (aggregate === 'count') {
    return 'count(*)';
  }
  if (!valueColumn) {
    throw new Error(`plan.valueColumn is null, but plan.aggregate is "${aggregate}".`);
  }
  return `${aggregate === 'sum' ? 'sum' : 'avg'}(${quoteIdentifier(valueColumn.name)})`;
}

function buildTimeConditions({ window, grouping }: ChartPlan, time: TimeSql): string[] {
  if (window !== 'all') {
    return [
      `${time.column} >= ${time.getMidnight(FIRST_DAY_OFFSETS[window])}`,
      `${time.column} < ${time.getMidnight(1)}`,
    ];
  }
  // NULL and 'infinity' belong to no bucket.
  return grouping === 'total' ? [] : [`isfinite(${time.column})`];
}

function buildSourceLines(plan: ChartPlan, time: TimeSql | null): string[] {
  const { relation, filters } = plan;
  const conditions = [
    ...(time ? buildTimeConditions(plan, time) : []),
    ...buildFilterConditions(filters, relation.columns, quoteLiteral),
  ];
  return [
    `from ${quoteQualifiedName(relation.schema, relation.name)}`,
    ...conditions.map((condition, index) => `${index === 0 ? 'where' : '  and'} ${condition}`),
  ];
}

function truncateToDate(bucket: TimeBucket, localTime: string): string {
  return bucket === 'day' ? `(${localTime})::date` : `date_trunc('${bucket}', ${localTime})::date`;
}

function buildFirstBucket(window: TimeWindow, bucket: TimeBucket, time: TimeSql): string {
  if (window === 'all') {
    return `(select min(${bucket}) from totals)`;
  }
  if (bucket === 'hour') {
    return time.getMidnight(FIRST_DAY_OFFSETS[window]);
  }
  const firstDate = time.getDate(FIRST_DAY_OFFSETS[window]);
  return bucket === 'day' ? firstDate : truncateToDate(bucket, firstDate);
}

/** A table with no row in the last year ends at its last row, or empty buckets would push its data past the row cap. */
function buildLastBucketLines(window: TimeWindow, bucket: TimeBucket, time: TimeSql): string[] {
  const now = bucket === 'hour' ? time.now : time.localNow;
  if (window !== 'all') {
    return [`${now},`];
  }
  return [
    '(select case',
    `  when max(${bucket}) < now() - interval '1 year' then max(${bucket})`,
    `  else ${now}`,
    'end from totals),',
  ];
}

function buildBucketedLines(plan: ChartPlan, bucket: TimeBucket, time: TimeSql): string[] {
  const alias = VALUE_ALIASES[plan.aggregate];
  const isHourly = bucket === 'hour';
  return [
    'with totals as (',
    '  select',
    `    ${isHourly ? time.hour : truncateToDate(bucket, time.localValue)} as ${bucket},`,
    `    ${buildAggregate(plan)} as ${alias}`,
    ...buildSourceLines(plan, time).map(line => `  ${line}`),
    '  group by 1',
    '),',
    'calendar as (',
    '  select generate_series(',
    `    ${buildFirstBucket(plan.window, bucket, time)},`,
    ...buildLastBucketLines(plan.window, bucket, time).map(line => `    ${line}`),
    `    interval '1 ${bucket}'`,
    `  )${isHourly ? '' : '::date'} as ${bucket}`,
    ')',
    // The average of no rows is a gap, not 0.
    `select ${bucket}, ${plan.aggregate === 'average' ? alias : `coalesce(${alias}, 0) as ${alias}`}`,
    `from calendar full join totals using (${bucket})`,
    // With more buckets than the row cap, the newest ones are those to keep.
    `order by ${bucket}${plan.window === 'all' ? ' desc' : ''}`,
  ];
}

function buildTotalLines(plan: ChartPlan, time: TimeSql | null): string[] {
  const aggregate = buildAggregate(plan);
  const value = plan.aggregate === 'sum' ? `coalesce(${aggregate}, 0)` : aggregate;
  return [`select ${value} as ${VALUE_ALIASES[plan.aggregate]}`, ...buildSourceLines(plan, time)];
}

/** Returns SQL for the user to read and edit. `timeZone` is an IANA name, such as "Europe/London". */
export function buildChartSql(plan: ChartPlan, timeZone: string): string {
  const time = plan.timeColumn && createTimeSql(plan.timeColumn, timeZone);
  const lines =
    time && plan.grouping !== 'total'
      ? buildBucketedLines(plan, plan.grouping, time)
      : buildTotalLines(plan, time);
  return `${lines.join('\n')};`;
}

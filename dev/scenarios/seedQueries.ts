import { createSavedQuery, recordLastRun } from '../../src/domain/queries/savedQueries';
import { runChartQuery } from '../../src/domain/queryCharts/chartRuns';
import { addQueryChart, createDefaultSettings } from '../../src/domain/queryCharts/saveQueryChart';
import type { Runtime } from '../../src/domain/runtime';
import type { QueryChart } from '../../src/store/records/queryCharts';

const SIGNUPS_SQL = `select created_at::date as day,
  count(*) as signups
from auth.users
where created_at >= current_date - 13
group by 1 order by 1;`;

const REVENUE_SQL = `select coalesce(sum(total), 0) as revenue
from orders
where created_at >= current_date
  and status not in ('cancelled', 'refunded');`;

/** What REVENUE_SQL would have returned every 15 minutes of the last 7 days. */
const REVENUE_HISTORY_SQL = `select extract(epoch from taken_at) * 1000, (
  select coalesce(sum(total), 0) from orders
  where created_at between taken_at::date and taken_at and status not in ('cancelled', 'refunded')
)
from generate_series(now() - interval '167 hours', now() - interval '15 minutes', interval '15 minutes') taken_at`;

const OPEN_TICKETS_SQL = `select id, subject, priority, created_at
from support_tickets
where resolved_at is null
order by priority desc, created_at;`;

const EXPIRE_SESSIONS_SQL = `delete from sessions
where created_at < now() - interval '1 year';`;

const TOP_PRODUCTS_SQL = `select products.name, sum(quantity) as units
from order_items
join products on products.id = product_id
group by 1 order by 2 desc
limit 10;`;

const ORDERS_BY_STATUS_SQL = `select status, count(*) as orders, sum(total) as revenue
from orders
group by 1 order by 2 desc;`;

async function saveAndRun(
  runtime: Runtime,
  connectionId: string,
  name: string,
  sql: string,
  isFavorite: boolean,
) {
  const query = createSavedQuery(runtime, connectionId, { name, sql, isFavorite });
  const run = await runChartQuery(runtime, connectionId, sql);
  recordLastRun(runtime, query.id, {
    ...run,
    status: 'succeeded',
    isWrite: false,
    isRolledBack: false,
    totalRowCount: null,
  });
  return { query, run };
}

async function seedRevenueHistory(runtime: Runtime, { id, connectionId }: QueryChart): Promise<void> {
  const { result } = await runChartQuery(runtime, connectionId, REVENUE_HISTORY_SQL);
  const samples = result.rows.map(([takenAt, value]) => ({
    seriesId: id,
    takenAt: Math.round(Number(takenAt?.text)),
    value: Number(value?.text),
  }));
  runtime.sampleStore.appendSamples(connectionId, samples);
}

/** Saves the demo shop's queries and its two charts, with values read from the shop itself. */
export async function seedQueries(runtime: Runtime, connectionId: string) {
  const revenue = await saveAndRun(runtime, connectionId, 'Revenue today', REVENUE_SQL, true);
  const revenueSettings = createDefaultSettings({ kind: 'number', xColumn: null, yColumn: 'revenue' });
  const revenueChart = addQueryChart(
    runtime,
    revenue.query,
    { ...revenueSettings, prefix: '£' },
    revenue.run,
  );
  await seedRevenueHistory(runtime, revenueChart);

  const signups = await saveAndRun(runtime, connectionId, 'Signups per day', SIGNUPS_SQL, true);
  const signupsSettings = createDefaultSettings({ kind: 'bar', xColumn: 'day', yColumn: 'signups' });
  const signupsChart = addQueryChart(runtime, signups.query, signupsSettings, signups.run);

  await saveAndRun(runtime, connectionId, 'Open support tickets', OPEN_TICKETS_SQL, false);
  createSavedQuery(runtime, connectionId, { name: 'Expire old sessions', sql: EXPIRE_SESSIONS_SQL });
  createSavedQuery(runtime, connectionId, { name: 'Orders by status', sql: ORDERS_BY_STATUS_SQL });
  createSavedQuery(runtime, connectionId, { name: 'Top products', sql: TOP_PRODUCTS_SQL });
  return { revenueChart, signupsChart };
}

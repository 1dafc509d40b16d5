import type { Runtime } from '../../../src/domain/runtime';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import type { StandIn } from '../../support/standIn';

/** Occurs only in the body of the preset metrics request. */
export const METRICS_SQL_MARKER = 'largest_tables';

export const ORDERS_SQL = `
  create table orders (id int primary key);
  insert into orders select generate_series(1, 120);`;

export function countMetricsRequests(standIn: StandIn): number {
  return standIn.getSqlRequests().filter(({ body }) => body.query.includes(METRICS_SQL_MARKER)).length;
}

/** Adds a number chart with the id 'orderCount'. */
export function addOrderCountChart(
  runtime: Runtime,
  connectionId: string,
  sql = 'select count(*) from orders',
) {
  const query = createSavedQuery(runtime, connectionId, { name: 'Order count', sql });
  runtime.stores.queryCharts.saveRecord({
    id: 'orderCount',
    connectionId,
    savedQueryId: query.id,
    createdAt: Date.now(),
    kind: 'number',
    xColumn: null,
    yColumn: 'count',
    title: '',
    prefix: '',
    suffix: '',
    divisor: 1,
    color: 'violet',
  });
}

/** Yields to I/O until `isMet` holds. It uses no timer, so it also works under a fake clock. */
export async function waitUntil(isMet: () => boolean): Promise<void> {
  while (!isMet()) {
    await new Promise(resolve => setImmediate(resolve));
  }
}

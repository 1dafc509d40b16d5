import { wrapWrite } from '../../../src/sql/userSql/writeWrapper';

test.each([
  'update orders set total = 0; -- all of them',
  'do $$ begin perform purge(); end $$',
  'refresh materialized view concurrently totals',
  "create table notes (text text default 'concurrently')",
])('%s is sent as typed after the timeout', sql => {
  expect(wrapWrite(sql).query).toBe(`set statement_timeout = '30s';\n${sql}`);
});

test.each([
  'vacuum orders;',
  'create unique index concurrently on orders (id)',
  'drop index concurrently orders_id_idx',
  'reindex schema public',
  'call archive_orders()',
  'do $$ begin commit; end $$',
])('%s is sent alone, since it cannot run in a transaction', sql => {
  expect(wrapWrite(sql).query).toBe(sql);
});

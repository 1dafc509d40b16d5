import { classifySql } from '../../../src/sql/userSql/classification';

test.each([
  'select now() as updated_at, false as deleted',
  '((select 1) union (select 2))',
  'with recent as (select 1) select * from recent',
  'VALUES (1); table orders; show timezone; explain analyze select 1',
  'select p.lo_price, lo_bound from products p',
  "select 'set_config(' -- merge into",
  'select * from pg_stat_database where stats_reset is null',
])('%s is a read that needs no confirmation', sql => {
  expect(classifySql(sql)).toMatchObject({ isRead: true, confirmationReason: null });
});

test.each([
  ["select count(*) from audit where action = 'delete'", 'DELETE'],
  ['select 1 -- Drop this later', 'DROP'],
  ['select "update" from changes', 'UPDATE'],
  ['select $$insert$$', 'INSERT'],
])('%s is a read whose mention of %s needs confirmation', (sql, name) => {
  expect(classifySql(sql)).toMatchObject({ isRead: true, confirmationReason: { kind: 'mention', name } });
});

test.each([
  ['DeLeTe from sessions', 'keyword', 'DELETE'],
  ['with d as (delete from sessions returning *) select * from d', 'keyword', 'DELETE'],
  ['select 1 into copied', 'keyword', 'INTO'],
  ['select * from orders for update', 'keyword', 'UPDATE'],
  ['explain analyze create table copied as select 1', 'keyword', 'CREATE'],
  ['select 1 -- note\r; truncate orders', 'keyword', 'TRUNCATE'],
  ['select 1 as a$x$; drop table orders; select 1 as b$x$', 'keyword', 'DROP'],
  ['select 1; commit; select purge()', 'command', 'COMMIT'],
  ['do $$ begin perform purge(); end $$', 'command', 'DO'],
  ['vacuum orders', 'command', 'VACUUM'],
  ['set transaction read write', 'command', 'SET'],
  ["select pg_catalog.SET_CONFIG /* c */ ('a.b', '1', true)", 'function', 'SET_CONFIG'],
  [`select "set_config"('a.b', '1', true)`, 'function', '"set_config"'],
  [`select U&"\\0073et_config"('a.b', '1', true)`, 'function', 'U&"\\0073et_config"'],
  ['select (pid).pg_cancel_backend from pg_stat_activity', 'function', 'pg_cancel_backend'],
  ['select pg_terminate_backend(1)', 'function', 'pg_terminate_backend'],
  ['select lo_unlink(1)', 'function', 'lo_unlink'],
  ["select dblink_exec('select 1')", 'function', 'dblink_exec'],
  ['select extensions.pg_stat_statements_reset()', 'function', 'pg_stat_statements_reset'],
  ["select pg_drop_replication_slot('a')", 'function', 'pg_drop_replication_slot'],
])('%j is not a read because of the %s %s', (sql, kind, name) => {
  expect(classifySql(sql)).toMatchObject({ isRead: false, confirmationReason: { kind, name } });
});

test.each([
  ['begin; delete from sessions', true],
  ['start transaction; savepoint a; rollback to a', true],
  ['begin; commit and chain; delete from sessions', true],
  ['begin; delete from sessions; commit', false],
  ['begin; delete from sessions; rollback', false],
  ['do $$ begin perform 1; end $$', false],
])('%s has hasOpenTransaction %s', (sql, hasOpenTransaction) => {
  expect(classifySql(sql).hasOpenTransaction).toBe(hasOpenTransaction);
});

import { inferRowTotal } from '../../../src/domain/tables/counts';
import { buildPageStatement } from '../../../src/sql/tables/rowsSql';
import { setUpTables } from '../../support/setUpTables';

const { createTable, getProject } = setUpTables();

const ROWS = 'select id, id % 2 as parity from generate_series(1, 1000) id';

test.each([
  ['keyed', `create table keyed as ${ROWS}; alter table keyed add primary key (id)`],
  [
    'unique_key',
    `create table unique_key (id int not null unique, parity int); insert into unique_key ${ROWS}`,
  ],
  ['keyless', `create table keyless as ${ROWS}`],
  ['plain_view', `create view plain_view as ${ROWS}`],
  ['stored_view', `create materialized view stored_view as ${ROWS}`],
  [
    'partitioned',
    `create table partitioned (id int, parity int) partition by range (id);
     create table low partition of partitioned for values from (1) to (500);
     create table high partition of partitioned default;
     insert into partitioned ${ROWS}`,
  ],
])('20 pages of %s, sorted by a column with two values, hold 1,000 distinct rows', async (name, sql) => {
  const table = await createTable(name, sql);
  const ids = [];

  for (let page = 0; page < 20; page++) {
    ids.push(...(await table.readFirstColumn({ sortColumn: 'parity', sortDir: 'desc', page })));
  }

  expect(new Set(ids).size).toBe(1000);
});

test('numbers sort by value', async () => {
  const table = await createTable(
    'numbers',
    'create table numbers (id int primary key); insert into numbers values (100), (9), (10)',
  );

  expect(await table.readFirstColumn({ sortColumn: 'id' })).toEqual(['9', '10', '100']);
});

test('a descending sort puts NULL last', async () => {
  const table = await createTable(
    'dated',
    `create table dated (created_at date); insert into dated values (null), ('2026-01-01'), ('2026-02-01')`,
  );

  expect(await table.readFirstColumn({ sortColumn: 'created_at', sortDir: 'desc' })).toEqual([
    '2026-02-01',
    '2026-01-01',
    null,
  ]);
});

test('a descending sort on an indexed NOT NULL column scans the index', async () => {
  const { relation } = await createTable(
    'indexed',
    `create table indexed (id int primary key);
    insert into indexed select generate_series(1, 5000); analyze indexed`,
  );
  const { query } = buildPageStatement(relation, { sortColumn: 'id', sortDir: 'desc', filters: [], page: 0 });

  expect(JSON.stringify(await getProject().query(`explain ${query}`))).toContain('Scan Backward');
});

test('an unsorted view keeps the order of its definition', async () => {
  const table = await createTable(
    'countdown',
    'create view countdown as select generate_series(1, 3) id order by 1 desc',
  );

  expect(await table.readFirstColumn()).toEqual(['3', '2', '1']);
});

test('a sort on a column that was dropped is ignored', async () => {
  const table = await createTable('remaining', 'create table remaining as select 1 as id');

  expect(await table.readFirstColumn({ sortColumn: 'dropped' })).toEqual(['1']);
});

test.each(['select', 'a b', '__proto__', '1', 'source', 'selected_rows'])(
  'a column named %s can be sorted and filtered',
  async column => {
    const table = await createTable(
      'Order "x".y',
      `drop table if exists "Order ""x"".y";
    create table "Order ""x"".y" ("select" int primary key, "a b" text, "__proto__" text, "1" int, source int, selected_rows int);
    insert into "Order ""x"".y" select n, n, n, n, n, n from generate_series(1, 3) n`,
    );

    const ids = await table.readFirstColumn({
      sortColumn: column,
      sortDir: 'desc',
      filters: [{ column, op: 'gt', value: '1' }],
    });

    expect(ids).toEqual(['3', '2']);
  },
);

test('a count stops at 50,000', async () => {
  const table = await createTable(
    'endless',
    'create view endless as select generate_series(1, 2000000000) id',
  );

  expect(await table.readTotal()).toEqual({ count: 50000, precision: 'lowerBound' });
});

test('a large unfiltered table uses the estimate in place of a count', async () => {
  const table = await createTable(
    'large',
    'create table large as select generate_series(1, 60000) id; analyze large',
  );

  expect(inferRowTotal(await table.readPage())).toEqual({ count: 60000, precision: 'estimate' });
});

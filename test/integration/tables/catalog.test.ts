import {
  fetchRelationGraph,
  fetchRelations,
  fetchRelationStructure,
} from '../../../src/domain/tables/catalog';
import { setUpTables } from '../../support/setUpTables';

const { createTable, getDevice, getProject } = setUpTables();

test('every kind of relation is listed, and indexes and sequences are not', async () => {
  const { runtime, connection } = getDevice();
  await getProject().query(`create schema kinds;
    create table kinds.a (id serial primary key);
    create table kinds.b (id int) partition by range (id);
    create table kinds.c partition of kinds.b default;
    create view kinds.d as select 1;
    create materialized view kinds.e as select 1 with no data`);

  expect(await fetchRelations(runtime, connection.id, 'kinds')).toMatchObject([
    { name: 'a', kind: 'table', partitionOf: null },
    { name: 'b', kind: 'partitionedTable' },
    { name: 'c', kind: 'table', partitionOf: 'b' },
    { name: 'd', kind: 'view', estimatedRowCount: null },
    { name: 'e', kind: 'materializedView', isPopulated: false },
  ]);
});

test('a table that was never analysed has no estimate', async () => {
  const { relation } = await createTable('fresh', 'create table fresh (id int)');

  expect(relation.estimatedRowCount).toBeNull();
});

test('the estimate of a partitioned table is the sum of its leaf partitions', async () => {
  const { relation } = await createTable(
    'logs',
    `create table logs (id int) partition by range (id);
    create table logs_old partition of logs for values from (1) to (11);
    create table logs_new partition of logs default partition by range (id);
    create table logs_newest partition of logs_new default;
    insert into logs select generate_series(1, 30);
    analyze logs`,
  );

  expect(relation.estimatedRowCount).toBe(30);
});

test('the read-only role sees a composite primary key in its declared order', async () => {
  const { relation } = await createTable(
    'pairs',
    'create table pairs (a int, b int, c int, primary key (b, a) include (c))',
  );

  expect(relation.primaryKey).toEqual(['b', 'a']);
});

test('only a complete unique index on NOT NULL columns identifies a row', async () => {
  const { relation } = await createTable(
    'codes',
    `
    create table codes (nullable int unique, partial int not null, computed text not null, code int not null);
    create unique index on codes (partial) where partial > 0;
    create unique index on codes (lower(computed));
    create unique index on codes (code)`,
  );

  expect(relation).toMatchObject({ primaryKey: [], rowKey: ['code'] });
});

test('the primary key of an inherited table does not identify a row', async () => {
  const { relation } = await createTable(
    'parent',
    'create table parent (id int primary key); create table child () inherits (parent)',
  );

  expect(relation.rowKey).toEqual([]);
});

test('a domain takes the category and labels of its base type', async () => {
  const { relation } = await createTable(
    'shirts',
    `create type size as enum ('small', 'large');
    create domain known_size as size;
    create domain shirt_size as known_size;
    create table shirts (size shirt_size)`,
  );

  expect(relation.columns).toMatchObject([
    { typeName: 'shirt_size', category: 'enum', enumLabels: ['small', 'large'] },
  ]);
});

test('details include the relations that foreign keys lead to, also in a cycle', async () => {
  const { runtime, connection } = getDevice();
  await getProject().query(`create table x (id int primary key, z_id int);
    create table y (id int primary key, x_id int references x);
    create table z (id int primary key, y_id int references y);
    alter table x add foreign key (z_id) references z`);

  const relations = await fetchRelationGraph(runtime, connection.id, { schema: 'public', name: 'z' });

  expect(relations.map(relation => relation.name).sort()).toEqual(['x', 'y', 'z']);
});

test('the catalog can be read while a table is locked', async () => {
  const { runtime, connection } = getDevice();
  await getProject().query(`create schema busy;
    create table busy.jobs (id int default 1) partition by range (id);
    create table busy.jobs_all partition of busy.jobs default`);
  const session = await getProject().connect();
  await session.query('begin; lock table busy.jobs');

  expect(await fetchRelations(runtime, connection.id, 'busy')).toHaveLength(2);
  expect(await fetchRelationGraph(runtime, connection.id, { schema: 'busy', name: 'jobs' })).toHaveLength(1);
});

test('the structure lists types, defaults, keys and indexes', async () => {
  const { runtime, connection } = getDevice();
  await getProject()
    .query(`create table prices (id int generated always as identity primary key, amount numeric(5, 2) default 0);
    comment on column prices.amount is 'In pounds'`);

  expect(await fetchRelationStructure(runtime, connection.id, { schema: 'public', name: 'prices' })).toEqual({
    columns: [
      {
        name: 'id',
        typeName: 'integer',
        isNullable: false,
        defaultClause: 'generated always as identity',
        comment: null,
      },
      {
        name: 'amount',
        typeName: 'numeric(5,2)',
        isNullable: true,
        defaultClause: 'default 0',
        comment: 'In pounds',
      },
    ],
    constraints: [{ name: 'prices_pkey', definition: 'PRIMARY KEY (id)' }],
    indexes: [
      { name: 'prices_pkey', definition: 'CREATE UNIQUE INDEX prices_pkey ON prices USING btree (id)' },
    ],
  });
});

import { listIncomingLinks, listOutgoingLinks } from '../../../src/domain/tables/links';
import { openTable } from '../../support/openTable';
import { setUpTables } from '../../support/setUpTables';

const { createTable, getDevice } = setUpTables();

/** Resolves with the texts of the record that a cell references, or undefined when the cell is not a link. */
async function followLink(table, rowIndex: number, columnName: string) {
  const { rows } = await table.readPage();
  const [link] = listOutgoingLinks(table.relation, rows[rowIndex], columnName);
  const target = link && (await openTable(getDevice(), link.relationName.name, link.relationName.schema));
  return (await target?.readRecord(link.locator))?.map(cell => cell.text);
}

async function countIncomingRows(table) {
  const [cells] = (await table.readPage()).rows;
  const totals = await table.readLinkTotals(cells);
  return listIncomingLinks(table.relation, cells).map((link, index) => [
    link.foreignKey.source.name,
    totals[index].count,
  ]);
}

test('a bigint key beyond 2^53 leads to its own record', async () => {
  const table = await createTable(
    'transfers',
    `create table ledgers (id bigint primary key, name text);
    insert into ledgers values (-9007199254740992, 'even'), (-9007199254740993, 'odd');
    create table transfers (ledger_id bigint references ledgers);
    insert into transfers values (-9007199254740993)`,
  );

  expect(await followLink(table, 0, 'ledger_id')).toEqual(['-9007199254740993', 'odd']);
});

describe('a composite key that references a unique key', () => {
  let table;
  beforeAll(async () => {
    table = await createTable(
      'stock',
      `create table bin (id int primary key, aisle int, shelf int, unique (aisle, shelf));
      insert into bin values (1, 1, 2), (2, 2, 1), (3, 2, 2);
      create table stock (id int primary key, a int, s int, foreign key (s, a) references bin (shelf, aisle));
      insert into stock values (1, 1, 2), (2, 1, null)`,
    );
  });

  test('leads to the row that matches both columns', async () => {
    expect(await followLink(table, 0, 's')).toEqual(['1', '1', '2']);
  });

  test('is not a link when one column is NULL', async () => {
    expect(await followLink(table, 1, 'a')).toBeUndefined();
  });

  test('counts the rows that match both columns', async () => {
    expect(await countIncomingRows(await openTable(getDevice(), 'bin'))).toEqual([['stock', 1]]);
  });
});

test('a column in several keys leads first to the key with the fewest columns', async () => {
  const table = await createTable(
    'tasks',
    `create table tenants (id int primary key);
    create table boards (tenant_id int, id int, primary key (tenant_id, id));
    create table tasks (tenant_id int references tenants, board_id int, foreign key (tenant_id, board_id) references boards);
    insert into tenants values (1); insert into boards values (1, 1); insert into tasks values (1, 1)`,
  );
  const [cells] = (await table.readPage()).rows;

  expect(listOutgoingLinks(table.relation, cells, 'tenant_id').map(link => link.label)).toEqual([
    'tenant',
    'boards',
  ]);
});

test('a self-referencing key links in both directions', async () => {
  const table = await createTable(
    'staff',
    `create table staff (id int primary key, manager_id int references staff);
    insert into staff values (1, null), (2, 1), (3, 1)`,
  );

  expect(await followLink(table, 1, 'manager_id')).toEqual(['1', null]);
  expect(await countIncomingRows(table)).toEqual([['staff', 2]]);
});

test('a key value that does not fit the referencing column counts no rows', async () => {
  const table = await createTable(
    'accounts',
    `create table accounts (id bigint primary key);
    insert into accounts values (9000000000);
    create table notes (account_id smallint references accounts)`,
  );

  expect(await countIncomingRows(table)).toEqual([['notes', 0]]);
});

test('a count of referencing rows stops at 1,000', async () => {
  const table = await createTable(
    'posts',
    `create table posts (id int primary key); insert into posts values (1);
    create table likes (post_id int references posts); insert into likes select 1 from generate_series(1, 1001)`,
  );

  expect(await table.readLinkTotals((await table.readPage()).rows[0])).toEqual([
    { count: 1000, precision: 'lowerBound' },
  ]);
});

test('a key between two partitioned tables is listed once on each side', async () => {
  const { relation } = await createTable(
    'visits',
    `create table sites (id int primary key) partition by range (id);
    create table sites_a partition of sites for values from (1) to (9); create table sites_b partition of sites default;
    create table visits (site_id int references sites) partition by range (site_id);
    create table visits_a partition of visits for values from (1) to (9); create table visits_b partition of visits default`,
  );
  const sites = await openTable(getDevice(), 'sites');

  expect(relation.outgoingKeys.map(key => key.target.name)).toEqual(['sites']);
  expect(sites.relation.incomingKeys.map(key => key.source.name)).toEqual(['visits']);
});

test('a key that is declared on range partitions also links their partitioned table', async () => {
  const table = await createTable(
    'payments',
    `create table payers (id int primary key); insert into payers values (7);
    create table payments (id int, payer_id int) partition by range (id);
    create table payments_a partition of payments (payer_id references payers) for values from (1) to (9);
    create table payments_b partition of payments (payer_id references payers) default;
    insert into payments values (1, 7), (10, 7)`,
  );

  expect(await followLink(table, 0, 'payer_id')).toEqual(['7']);
  expect(await countIncomingRows(await openTable(getDevice(), 'payers'))).toEqual([['payments', 2]]);
});

test('a key that is declared on one list partition does not link the other rows', async () => {
  const { relation } = await createTable(
    'comments',
    `create table photos (id int primary key);
    create table comments (kind text, subject_id int) partition by list (kind);
    create table photo_comments partition of comments (subject_id references photos) for values in ('photo')`,
  );

  expect(relation.outgoingKeys).toEqual([]);
});

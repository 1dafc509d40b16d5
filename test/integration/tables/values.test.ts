import { createGridRowReference } from '../../../src/domain/tables/links';
import { formatRecordAsJson } from '../../../src/domain/tables/recordText';
import { setUpTables } from '../../support/setUpTables';

const { createTable } = setUpTables();

test('numbers and JSON keep every digit', async () => {
  const table = await createTable(
    'digits',
    `create view digits as
    select 9007199254740993 as id, 1.50::numeric(5, 2) as price, '{"id":9007199254740993,"p":1.50}'::jsonb as data`,
  );

  expect(await table.readTexts()).toEqual([
    ['9007199254740993', '1.50', '{"p": 1.50, "id": 9007199254740993}'],
  ]);
});

test('NaN, Infinity, NULL, empty text, the text NULL and JSON null stay distinct', async () => {
  const table = await createTable(
    'specials',
    `create view specials as
    select 'NaN'::float8 a, 'Infinity'::float8 b, null::text c, ''::text d, 'NULL'::text e, 'null'::jsonb f`,
  );

  expect(await table.readTexts()).toEqual([['NaN', 'Infinity', null, '', 'NULL', 'null']]);
});

test('dates and timestamps arrive as PostgreSQL prints them', async () => {
  const table = await createTable(
    'times',
    `create view times as
    select date '2026-03-01' a, timestamp '2026-03-08 02:30:00.123456' b, 'infinity'::timestamptz c`,
  );

  expect(await table.readTexts()).toEqual([['2026-03-01', '2026-03-08 02:30:00.123456', 'infinity']]);
});

test('arrays share one notation and bytea is hexadecimal', async () => {
  const table = await createTable(
    'lists',
    `create type mood as enum ('ok', 'sad');
    create view lists as select '{ok,sad}'::mood[] a, array['a,b', null, 'NULL'] b, '\\x00ff'::bytea c`,
  );

  expect(await table.readTexts()).toEqual([['{ok,sad}', '{"a,b",NULL,"NULL"}', '\\x00ff']]);
});

test('a page holds a marked prefix of a long cell', async () => {
  const table = await createTable('articles', `create table articles as select repeat('x', 5000000) as body`);

  expect((await table.readPage()).rows).toEqual([[{ text: 'x'.repeat(200), isTruncated: true }]]);
});

test('truncation counts characters, not UTF-16 units', async () => {
  const table = await createTable(
    'emoji',
    `create view emoji as select repeat('😀', 200) a, repeat('😀', 201) b`,
  );

  expect((await table.readPage()).rows).toEqual([
    [
      { text: '😀'.repeat(200), isTruncated: false },
      { text: '😀'.repeat(200), isTruncated: true },
    ],
  ]);
});

test('a long key is not truncated, so its record opens', async () => {
  const table = await createTable(
    'urls',
    `create table urls (url text primary key); insert into urls values (repeat('u', 300))`,
  );
  const page = await table.readPage();

  const { locator } = createGridRowReference(table.relation, page.view, 0, page.rows[0]);

  expect(await table.readRecord(locator)).toEqual([{ text: 'u'.repeat(300), isTruncated: false }]);
});

test('a record is written as JSON with exact digits, in column order', async () => {
  const table = await createTable(
    'exports',
    `create view exports as
    select 9007199254740993 as id, 'NaN'::float8 as "1", true as flag, null::text as note, '[1.50]'::json as data, 'a"b' as name`,
  );
  const page = await table.readPage();

  expect(formatRecordAsJson(table.relation, page.rows[0])).toBe(
    '{\n  "id": 9007199254740993,\n  "1": "NaN",\n  "flag": true,\n  "note": null,\n  "data": [1.50],\n  "name": "a\\"b"\n}',
  );
});

test('a table without columns lists its rows', async () => {
  const table = await createTable('blank', 'create table blank (); insert into blank default values');

  expect(await table.readTexts()).toEqual([[]]);
});

test('a table of 1,600 columns opens', async () => {
  const columns = Array.from({ length: 1600 }, (_, index) => `c${index} bool default true`);
  const table = await createTable(
    'wide',
    `create table wide (${columns.join(', ')}); insert into wide default values`,
  );

  expect((await table.readTexts({ sortColumn: 'c1599' }))[0]).toHaveLength(1600);
});

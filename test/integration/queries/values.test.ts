import { setUpQueryProject } from './setUpQueryProject';

const { runSql } = setUpQueryProject();

test.each([
  ['-9007199254740993::bigint', '-9007199254740993'],
  ['12345678901234567890.1200', '12345678901234567890.1200'],
  [`'{"id":9007199254740993,"p":1.50}'::jsonb`, '{"p": 1.50, "id": 9007199254740993}'],
  [`'{"a":1, "a":2}'::json`, '{"a":1, "a":2}'],
  ["date '2026-03-01'", '2026-03-01'],
  ["timestamp '2026-03-08 02:30:00.123456'", '2026-03-08 02:30:00.123456'],
  ["'infinity'::timestamptz", 'infinity'],
  ["array['calm', 'very happy', null]::mood[]", '{calm,"very happy",NULL}'],
  ["array['a,b', null, 'NULL']", '{"a,b",NULL,"NULL"}'],
  ['array[1.10, 9007199254740993]', '{1.10,9007199254740993}'],
  ["'\\x00ff'::bytea", '\\x00ff'],
  ["row(1, 'a b')", '(1,"a b")'],
  ["E'it’s\\n\\t😀\\\\'", 'it’s\n\t😀\\'],
])('%s arrives as its exact text', async (expression, text) => {
  expect((await runSql(`select ${expression}`)).texts).toEqual([[text]]);
});

test('NaN, Infinity, NULL, empty text and the two spellings of null all differ', async () => {
  const { texts } = await runSql(`select 'NaN'::float8, 'Infinity'::float8, null, '', 'NULL', 'null'::jsonb`);

  expect(texts).toEqual([['NaN', 'Infinity', null, '', 'NULL', 'null']]);
});

test('duplicate, numeric and reserved column names keep their order', async () => {
  const { columnNames, texts } = await runSql(
    'select 1 as id, 2 as id, 3 as "2026", 4 as "2025", 5 as "__proto__", 6 as key, 7 as value',
  );

  expect(columnNames).toEqual(['id', 'id', '2026', '2025', '__proto__', 'key', 'value']);
  expect(texts).toEqual([['1', '2', '3', '4', '5', '6', '7']]);
});

test('columns may have the names that the wrapper uses', async () => {
  const { texts } = await runSql(
    'select 1 c2, 2 c1, 3 as names, 4 length, 5 t, 6 h, 7 null_row, 8 empty, 9 statement',
  );

  expect(texts).toEqual([['1', '2', '3', '4', '5', '6', '7', '8', '9']]);
});

test('an empty result keeps its column names and types', async () => {
  const { result } = await runSql('select id, status from orders where false');

  expect(result).toMatchObject({
    columns: [
      { name: 'id', typeName: 'integer' },
      { name: 'status', typeName: 'text' },
    ],
    rows: [],
  });
});

test('a result without columns keeps its row count', async () => {
  expect((await runSql('select from sessions')).texts).toEqual([[], [], []]);
});

test('rows keep the order that the statement gives them', async () => {
  const { texts } = await runSql('select id from orders where id in (9, 10, 100) order by id desc');

  expect(texts).toEqual([['100'], ['10'], ['9']]);
});

test.each([
  [10, "repeat('x', 5000000)", 'x'.repeat(100_000), true],
  [11, "repeat('x', 2001)", 'x'.repeat(2000), true],
  [11, "repeat('x', 2000)", 'x'.repeat(2000), false],
  [11, "repeat('😀', 2000)", '😀'.repeat(2000), false],
  [11, "repeat('😀', 2001)", '😀'.repeat(2000), true],
])(
  'in a result of %d rows, %s is cut and marked only beyond the limit',
  async (rowCount, expression, text, isTruncated) => {
    const { result } = await runSql(`select ${expression} from generate_series(1, ${rowCount})`);

    expect(result?.rows[0]).toEqual([{ text, isTruncated }]);
  },
);

test.each([
  [200, false],
  [201, true],
])('a result of %d columns holds 200 and has hasMoreColumns %s', async (columnCount, hasMoreColumns) => {
  const { result, texts } = await runSql(
    `select ${Array.from({ length: columnCount }, (_, index) => index + 1)}`,
  );

  expect(result?.hasMoreColumns).toBe(hasMoreColumns);
  expect(result?.columns).toHaveLength(200);
  expect(texts?.[0]?.at(-1)).toBe('200');
});

import { listChartColumns } from '../../../src/domain/queryCharts/chartColumns';
import { repairAxes, suggestAxes } from '../../../src/domain/queryCharts/suggestSettings';

/** Each header is a name and a type, separated by a colon. */
function createColumns(headers: string[], ...rows: string[][]) {
  return listChartColumns({
    columns: headers.map(header => ({ name: header.split(':')[0]!, typeName: header.split(':')[1]! })),
    rows: rows.map(row => row.map(text => ({ text, isTruncated: false }))),
    hasMoreRows: false,
    hasMoreColumns: false,
  });
}

test.each([
  [
    'days and a count',
    ['n:bigint', 'day:date'],
    [
      ['1', '2026-03-01'],
      ['2', '2026-03-02'],
    ],
    ['bar', 'day', 'n'],
  ],
  [
    'instants',
    ['at:timestamp with time zone', 'ms:real'],
    [
      ['2026-03-01 10:01:02+00', '1'],
      ['2026-03-01 10:07:00+00', '2'],
    ],
    ['line', 'at', 'ms'],
  ],
  [
    'categories beside a key',
    ['id:bigint', 'name:text', 'stock:integer'],
    [
      ['1', 'Mug', '4'],
      ['2', 'Cap', '9'],
    ],
    ['bar', 'name', 'stock'],
  ],
  [
    'two numbers',
    ['size:integer', 'orders:bigint'],
    [
      ['1', '40'],
      ['2', '9'],
    ],
    ['line', 'size', 'orders'],
  ],
  ['one number', ['count:bigint'], [['7']], ['number', null, 'count']],
  ['one row of totals', ['orders:bigint', 'revenue:numeric'], [['7', '81.50']], ['number', null, 'orders']],
  ['a single column of numbers', ['ms:real'], [['7'], ['9']], ['line', null, 'ms']],
  [
    'postcodes',
    ['zip:text', 'n:bigint'],
    [
      ['01234', '7'],
      ['90210', '9'],
    ],
    ['bar', 'zip', 'n'],
  ],
  [
    'numbers in text',
    ['plan:text', 'seats:text'],
    [
      ['Pro', '7'],
      ['Team', '9'],
    ],
    ['bar', 'plan', 'seats'],
  ],
  ['no rows', ['day:date', 'n:bigint'], [], ['bar', 'day', 'n']],
])('suggests axes for %s', (_name, headers, rows, [kind, xColumn, yColumn]) => {
  expect(suggestAxes(createColumns(headers, ...rows))).toEqual({ kind, xColumn, yColumn });
});

test('a result without numbers has no suggestion', () => {
  expect(suggestAxes(createColumns(['name:text', 'day:date'], ['Mug', '2026-03-01']))).toBeNull();
});

test('a duplicate column name gets a number that no other column has', () => {
  const columns = createColumns(['n:bigint', 'n:bigint', 'n (2):bigint']);

  expect(columns.map(column => column.name)).toEqual(['n', 'n (3)', 'n (2)']);
});

test('repairing axes replaces only the column that is gone', () => {
  const columns = createColumns(['day:date', 'plan:text', 'users:bigint'], ['2026-03-01', 'Pro', '1']);

  expect(repairAxes({ kind: 'line', xColumn: 'plan', yColumn: 'signups' }, columns)).toEqual({
    kind: 'line',
    xColumn: 'plan',
    yColumn: 'users',
  });
});

import { DEFAULT_VIEW } from '../../../src/domain/tables/tableViews';
import { findRejectedViewProblem } from '../../../src/domain/tables/viewProblems';
import { quoteLiteral } from '../../../src/sql/quoting';
import { buildFilterConditions } from '../../../src/sql/tables/filterSql';
import { setUpTables } from '../../support/setUpTables';

const { createTable, getProject } = setUpTables();

let table;
beforeAll(async () => {
  table = await createTable(
    'items',
    `
    create type size as enum ('small', 'large');
    create domain known_size as size;
    create table items (id int primary key, amount bigint, note text, token uuid, seen_at timestamp, flag bool, size known_size, data json, spot point);
    insert into items values
      (1, -9007199254740992, '50%', '00ab0000-0000-0000-0000-000000000000', '2026-02-28 23:59:59.999999', true, 'small', '{"a": 1}', '(1,2)'),
      (2, -9007199254740993, '500', '11110000-0000-0000-0000-000000000000', '2026-03-01 00:00', false, 'large', '[]', '(3,4)'),
      (3, 3, 'it''s a_b\\c', null, '2026-03-01 23:59:59.999999', null, null, null, null),
      (4, null, ' $1 ', null, '2026-03-02 00:00', null, null, null, null)`,
  );
});

const FILTER_CASES = [
  ['id', 'eq', '2', ['2']],
  ['id', 'neq', '2', ['1', '3', '4']],
  ['id', 'gt', '3', ['4']],
  ['id', 'lt', '2', ['1']],
  ['id', 'gte', '3', ['3', '4']],
  ['id', 'lte', '2', ['1', '2']],
  ['id', 'eq', '  2 ', ['2']],
  ['id', 'gt', '2.5', ['3', '4']],
  ['id', 'eq', '99999999999999999999', []],
  ['amount', 'isnull', undefined, ['4']],
  ['amount', 'eq', '-9007199254740993', ['2']],
  ['note', 'like', '50%', ['1']],
  ['note', 'like', '5_', []],
  ['note', 'like', 'A_B\\', ['3']],
  ['note', 'eq', "it's a_b\\c", ['3']],
  ['note', 'eq', ' $1 ', ['4']],
  ['token', 'like', '00ab', ['1']],
  ['seen_at', 'eq', '2026-03-01', ['2', '3']],
  ['seen_at', 'neq', '2026-03-01', ['1', '4']],
  ['seen_at', 'gt', '2026-03-01', ['4']],
  ['seen_at', 'lt', '2026-03-01', ['1']],
  ['seen_at', 'gte', '2026-03-01', ['2', '3', '4']],
  ['seen_at', 'lte', '2026-03-01', ['1', '2', '3']],
  ['seen_at', 'eq', '2026-03-01 00:00', ['2']],
  ['flag', 'eq', 'false', ['2']],
  ['size', 'eq', 'large', ['2']],
  ['data', 'eq', '{"a": 1}', ['1']],
  ['spot', 'eq', '(3,4)', ['2']],
];

test.each(FILTER_CASES)('%s %s %j selects %j', async (column, op, value, expectedIds) => {
  expect(await table.readFirstColumn({ filters: [{ column, op, value }] })).toEqual(expectedIds);
});

test.each(FILTER_CASES)(
  '%s %s %j selects %j when written with literals',
  async (column, op, value, expectedIds) => {
    const [condition] = buildFilterConditions([{ column, op, value }], table.relation.columns, quoteLiteral);

    const rows = await getProject().query(`select id::text from items where ${condition} order by id`);

    expect(rows.map(row => row.id)).toEqual(expectedIds);
  },
);

test('filters combine with AND', async () => {
  const filters = [
    { column: 'seen_at', op: 'neq', value: '2026-03-01' },
    { column: 'id', op: 'gt', value: '1' },
  ];

  expect(await table.readFirstColumn({ filters })).toEqual(['4']);
});

async function findProblem(changes) {
  const view = { ...DEFAULT_VIEW, ...changes };
  return findRejectedViewProblem(table.relation, view, await table.readPage(view).catch(error => error));
}

test.each([
  ['id', 'abc'],
  ['token', 'xyz'],
  ['seen_at', '2026-02-30'],
  ['flag', 'maybe'],
])('a rejected value for %s is traced to its filter', async (column, value) => {
  const validFilter = { column: 'amount', op: 'eq', value: '3' };

  const problem = await findProblem({ filters: [validFilter, { column, op: 'eq', value }] });

  expect(problem.message).toContain(`The value for ${column} was rejected`);
  expect(problem.correctedView.filters).toEqual([validFilter]);
});

test('a sort on a type without an order is traced to its column', async () => {
  expect(await findProblem({ sortColumn: 'spot' })).toMatchObject({
    title: 'Cannot sort by spot',
    correctedView: { sortColumn: null },
  });
});

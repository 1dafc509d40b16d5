import { formatCsv, listOmissions } from '../../../src/domain/queries/csvExport';
import type { CellText, QueryResult } from '../../../src/types/grid';

function createResult(
  typeName: string,
  texts: CellText[],
  overrides: Partial<QueryResult> = {},
): QueryResult {
  return {
    columns: [{ name: 'value', typeName }],
    rows: texts.map(text => [{ text, isTruncated: false }]),
    hasMoreRows: false,
    hasMoreColumns: false,
    ...overrides,
  };
}

test('commas, quotes and line breaks are quoted', () => {
  expect(formatCsv(createResult('text', ['a,b', 'say "hi"', 'a\nb']))).toBe(
    'value\r\n"a,b"\r\n"say ""hi"""\r\n"a\nb"',
  );
});

test('NULL and empty text differ', () => {
  expect(formatCsv(createResult('text', [null, '', 'NULL']))).toBe('value\r\n\r\n""\r\nNULL');
});

test.each(['=1+1', '+1', '-1+A1', '@SUM(A1)', '\t=1', ' =1'])('the text %j is neutralised', text => {
  expect(formatCsv(createResult('text', [text]))).toBe(`value\r\n'${text}`);
});

test('a column name is neutralised too', () => {
  expect(formatCsv(createResult('text', [], { columns: [{ name: '=A1', typeName: 'text' }] }))).toBe("'=A1");
});

test('a negative number keeps its exact text', () => {
  expect(formatCsv(createResult('bigint', ['-9007199254740993']))).toBe('value\r\n-9007199254740993');
});

test('a truncated cell is marked', () => {
  expect(formatCsv(createResult('text', [], { rows: [[{ text: 'abc', isTruncated: true }]] }))).toBe(
    'value\r\nabc…',
  );
});

test('a complete result has no omissions', () => {
  expect(listOmissions(createResult('text', ['a']))).toEqual([]);
});

test('omitted rows, columns and cell text are each named', () => {
  const row = [
    { text: 'a', isTruncated: true },
    { text: 'b', isTruncated: false },
  ];
  const column = { name: 'value', typeName: 'text' };

  expect(
    listOmissions({ columns: [column, column], rows: [row, row], hasMoreRows: true, hasMoreColumns: true }),
  ).toEqual([
    'It has only the first 2 rows.',
    'It has only the first 2 columns.',
    'It has only the start of 2 long values, marked with “…”.',
  ]);
});

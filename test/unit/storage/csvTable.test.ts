import fc from 'fast-check';
import { unparse } from 'papaparse';
import { createTextPreview } from '../../../src/domain/buckets/textPreview';

const CLEAN_CELLS = [
  ['name', 'price', 'note'],
  ['Mug', '13.99', 'Blue, large'],
  ['Tote', '17.25', 'Two\nlines'],
];

function parseTable(text: string, isPartial = false) {
  const preview = createTextPreview(Buffer.from(text), 'csv', isPartial);
  if (preview?.kind !== 'csv') {
    throw new Error(`Expected a CSV preview, received kind=${preview?.kind}`);
  }
  const { columns, rows } = preview.table;
  return {
    ...preview.table,
    cells: [columns.map(({ name }) => name), ...rows.map(row => row.map(cell => cell.text))],
  };
}

test.each([
  ['commas', 'name,price,note\nMug,13.99,"Blue, large"\nTote,17.25,"Two\nlines"\n'],
  ['a byte order mark', '\ufeffname,price,note\nMug,13.99,"Blue, large"\nTote,17.25,"Two\nlines"'],
  ['semicolons', 'name;price;note\nMug;13.99;Blue, large\nTote;17.25;"Two\nlines"\n'],
  ['tabs', 'name\tprice\tnote\nMug\t13.99\tBlue, large\nTote\t17.25\t"Two\nlines"\n'],
  ['pipes', 'name|price|note\nMug|13.99|Blue, large\nTote|17.25|"Two\nlines"\n'],
  ['a space after each comma', 'name, price, note\nMug, 13.99, "Blue, large"\nTote, 17.25, "Two\nlines"\n'],
  ['CRLF', 'name,price,note\r\nMug,13.99,"Blue, large"\r\nTote,17.25,"Two\r\nlines"\r\n'],
  ['mixed line ends', 'name,price,note\rMug,13.99,"Blue, large"\r\nTote,17.25,"Two\nlines"\n'],
  ['blank rows', '\nname,price,note\n\nMug,13.99,"Blue, large"\n,,\nTote,17.25,"Two\nlines"\n\n'],
  ['trailing delimiters', 'name,price,note,\nMug,13.99,"Blue, large",\nTote,17.25,"Two\nlines",\n'],
  ['a sep= line', 'sep=;\r\nname;price;note\nMug;13.99;Blue, large\nTote;17.25;"Two\nlines"\n'],
  ['a title', 'Prices, March\n\nname;price;note\nMug;13.99;Blue, large\nTote;17.25;"Two\nlines"\n'],
])('a file with %s gives the cells of the clean file', (_variant, text) => {
  expect(parseTable(text).cells).toEqual(CLEAN_CELLS);
});

test('rows above the header are kept as the title', () => {
  const { titleLines } = parseTable(
    'Price list,,\nExported,2026-03-01,\nname,price,note\nMug,1,a\nTote,2,b\n',
  );

  expect(titleLines).toEqual(['Price list', 'Exported,2026-03-01']);
});

test('decimal commas do not split a file with semicolons', () => {
  expect(parseTable('name;net;gross\nMug;1,5;1,8\nTote;2,5;3,0\n').cells[1]).toEqual(['Mug', '1,5', '1,8']);
});

test('a file of one column is not split at an occasional semicolon', () => {
  expect(parseTable('note\nfirst\nsecond; late\nthird\n').cells).toEqual([
    ['note'],
    ['first'],
    ['second; late'],
    ['third'],
  ]);
});

test('a cell without a heading gets a numbered column', () => {
  expect(parseTable(',name\n0,Mug\n1,Tote,extra\n2,Throw\n').cells[0]).toEqual([
    'Column 1',
    'name',
    'Column 3',
  ]);
});

test('a column of numbers is marked as numeric', () => {
  expect(parseTable('name,price\nMug,13.99\nTote,\n').columns.map(({ isNumeric }) => isNumeric)).toEqual([
    false,
    true,
  ]);
});

test('a partial file omits the row that the limit cut', () => {
  expect(parseTable('id,note\n1,a\n2,"cut in\nthe mid', true)).toMatchObject({
    cells: [
      ['id', 'note'],
      ['1', 'a'],
    ],
    hasInvalidQuotes: false,
  });
});

test('an unclosed quote is reported', () => {
  expect(parseTable('id,note\n1,"open\n2,b\n').hasInvalidQuotes).toBe(true);
});

test('more than 200 columns are reported', () => {
  const table = parseTable(Array.from({ length: 201 }, (_, index) => `c${index}`).join(','));

  expect([table.columns.length, table.hasMoreColumns]).toEqual([200, true]);
});

test('every cell survives writing with any delimiter', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé1 ,;|"\n') }).map(text => `x${text}`);
  const rows = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });

  fc.assert(
    fc.property(rows, fc.constantFrom(',', ';', '\t', '|'), (dataRows, delimiter) => {
      const cells = [['a', 'b', 'c'], ...dataRows];
      expect(parseTable(unparse(cells, { delimiter })).cells).toEqual(cells);
    }),
    { seed: 1, numRuns: 500 },
  );
});

import fc from 'fast-check';
import { formatJsonLines, splitLongTokens } from '../../../src/utils/formatJson';

function formatJson(text: string): string {
  return formatJsonLines(text)
    .map(line => line.map(token => token.text).join(''))
    .join('\n');
}

test('numbers keep every digit', () => {
  expect(formatJson('{"id":9007199254740993,"p":1.50}')).toBe('{ "id": 9007199254740993, "p": 1.50 }');
});

test('duplicate and integer-like keys keep their order', () => {
  expect(formatJson('{"b":1,"2":2,"b":3}')).toBe('{ "b": 1, "2": 2, "b": 3 }');
});

test('nested containers are indented and short ones stay on one line', () => {
  expect(formatJson('{"tags":["a","b"],"meta":{"size":{}}}')).toBe(
    '{\n  "tags": ["a", "b"],\n  "meta": {\n    "size": {}\n  }\n}',
  );
});

test('punctuation and escaped quotes inside a string are left alone', () => {
  expect(formatJson('["{a, \\"b\\": [1]}"]')).toBe('["{a, \\"b\\": [1]}"]');
});

test('a document that ends inside a string is formatted up to its end', () => {
  expect(formatJson('{"a":[1,2],"b":"hel')).toBe('{\n  "a": [1, 2],\n  "b": "hel');
});

test('keys, strings, numbers and literals get their own token kinds', () => {
  const tokens = formatJsonLines('{"a":"b","c":-1,"d":null}').flat();

  expect(tokens.filter(token => token.kind !== 'plain').map(token => token.kind)).toEqual([
    'key',
    'string',
    'key',
    'number',
    'key',
    'literal',
  ]);
});

test('the indentation of a deeply nested document is bounded', () => {
  const lineLengths = formatJson('['.repeat(5000))
    .split('\n')
    .map(line => line.length);

  expect(Math.max(...lineLengths)).toBe(41);
});

test('formatting a valid document keeps its value', () => {
  fc.assert(
    fc.property(fc.json(), json => {
      expect(JSON.parse(formatJson(json))).toEqual(JSON.parse(json));
    }),
    { seed: 1 },
  );
});

test('formatting any prefix of a document changes only whitespace', () => {
  fc.assert(
    fc.property(fc.json(), fc.nat(200), (json, length) => {
      const prefix = json.slice(0, length);
      expect(formatJson(prefix).replace(/\s/g, '')).toBe(prefix.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});

test('a long string continues on further lines', () => {
  const lines = splitLongTokens(formatJsonLines(`"${'a'.repeat(2498)}"`));

  expect(lines.map(line => line.map(token => token.text.length))).toEqual([[1000], [1000], [500]]);
});

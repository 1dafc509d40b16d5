import { createTextPreview, splitIntoTextSegments } from '../../../src/domain/buckets/textPreview';

test('a character that the size limit cuts in two is left out', () => {
  expect(createTextPreview(Buffer.from('5 €').subarray(0, -1), 'text', true)?.text).toBe('5 ');
});

test.each([
  ['Windows-1252', Buffer.from('café au lait', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffname', 'utf16le')],
])('%s text has no preview', (_encoding, bytes) => {
  expect(createTextPreview(bytes, 'text', false)).toBeNull();
});

test('JSON with a byte order mark is valid', () => {
  expect(createTextPreview(Buffer.from('\ufeff{"a":1}\r\n'), 'json', false)?.kind).toBe('json');
});

test('JSON that the size limit cut is still formatted', () => {
  expect(createTextPreview(Buffer.from('[{"a":1},{"a'), 'json', true)?.kind).toBe('json');
});

test('complete JSON with a comment is marked as invalid', () => {
  expect(createTextPreview(Buffer.from('// note\n{}'), 'json', false)?.kind).toBe('invalidJson');
});

test('blank lines keep their numbers', () => {
  expect(splitIntoTextSegments('a\n\nb\n')).toEqual([
    { lineNumber: 1, text: 'a' },
    { lineNumber: 2, text: '' },
    { lineNumber: 3, text: 'b' },
  ]);
});

test('a long line is split between characters', () => {
  expect(splitIntoTextSegments(`a${'😀'.repeat(1000)}`)[1]).toEqual({ lineNumber: null, text: '😀' });
});

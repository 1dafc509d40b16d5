import fc from 'fast-check';
import { createFileUri, sanitiseFileName } from '../../../src/services/native/fileNames';

describe('sanitiseFileName', () => {
  test.each(['orders 2026 (1).csv', 'résumé 日本語 📈.pdf', '.env', 'a+x&y;%20#.txt'])('keeps %s', name => {
    expect(sanitiseFileName(name)).toBe(name);
  });

  test('replaces path separators', () => {
    expect(sanitiseFileName('../inv\\a.txt')).toBe('.._inv_a.txt');
  });

  test('replaces characters that other file systems refuse', () => {
    expect(sanitiseFileName('a:b*c?"<d>|.csv')).toBe('a_b_c___d__.csv');
  });

  test('replaces control characters and direction overrides', () => {
    expect(sanitiseFileName('a\u0000b\nc\u202Egnp.txt')).toBe('a_b_c_gnp.txt');
  });

  test('replaces a lone surrogate', () => {
    expect(sanitiseFileName('a\ud83d.txt')).toBe('a_.txt');
  });

  test.each(['', '   ', '.', '..'])('gives "%s" a default name', name => {
    expect(sanitiseFileName(name)).toBe('file');
  });

  test('keeps the extension of a truncated name', () => {
    expect(sanitiseFileName(`${'a'.repeat(500)}.json`)).toBe(`${'a'.repeat(195)}.json`);
  });

  test('truncates between characters', () => {
    expect(sanitiseFileName(`${'📈'.repeat(100)}.json`)).toBe(`${'📈'.repeat(48)}.json`);
  });

  test('turns any text into one path segment of 1 to 200 bytes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'large' }), name => {
        const fileName = sanitiseFileName(name);
        expect(fileName).toMatch(/^[^/\\]+$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(200);
      }),
      { seed: 1 },
    );
  });
});

test('createFileUri encodes the characters that a URI would interpret', () => {
  expect(createFileUri('/cache/a 1#%é.txt')).toBe('file:///cache/a%201%23%25%C3%A9.txt');
});

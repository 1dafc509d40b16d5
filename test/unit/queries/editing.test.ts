import { insertKey } from '../../../src/domain/queries/keyInsertion';
import { straightenTypedPunctuation } from '../../../src/domain/queries/smartPunctuation';

describe('smart punctuation', () => {
  test.each([
    ['select ', 'select ‘', "select '", 8],
    ["select 'a", "select 'a’", "select 'a'", 10],
    ['select  from t', 'select “ from t', 'select " from t', 8],
    ['select ', 'select «\u00a0', 'select "', 8],
    ['select 1 -', 'select 1 —', 'select 1 --', 11],
    ['-\n-- note', '—\n-- note', '--\n-- note', 2],
    ["'..", "'…", "'...", 4],
    ["'it’s", "'it’s’", "'it’s'", 6],
  ])('typing from %j to %j gives %j', (previousText, nextText, sql, caretIndex) => {
    expect(straightenTypedPunctuation(previousText, nextText)).toEqual({ sql, caretIndex });
  });

  test.each([
    ['', "select 'it’s'"],
    ["select 'it’s'", "select 'it’s' "],
    ["select 'it’s'", "select 'it’'"],
    ["select ''", "select '“a — b”'"],
  ])('the edit from %j to %j is left alone', (previousText, nextText) => {
    expect(straightenTypedPunctuation(previousText, nextText)).toBeNull();
  });
});

describe('key row', () => {
  test('a symbol is inserted at the caret without spaces', () => {
    expect(insertKey('count()', { start: 6, end: 6 }, '*')).toEqual({ sql: 'count(*)', caretIndex: 7 });
  });

  test('a keyword is set apart by spaces', () => {
    expect(insertKey('select *', { start: 8, end: 8 }, 'from')).toEqual({
      sql: 'select * from ',
      caretIndex: 14,
    });
  });

  test('a keyword after an opening parenthesis gets no leading space', () => {
    expect(insertKey('in (', { start: 4, end: 4 }, 'select').sql).toBe('in (select ');
  });

  test('a key replaces a selection that was made backwards', () => {
    expect(insertKey('select id from t', { start: 9, end: 7 }, '*').sql).toBe('select * from t');
  });
});

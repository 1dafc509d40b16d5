import fc from 'fast-check';
import { highlightSqlLines } from '../../../src/sql/userSql/highlighting';
import { splitStatements } from '../../../src/sql/userSql/statements';
import { findSyntaxProblem } from '../../../src/sql/userSql/syntaxCheck';
import { tokenizeSql } from '../../../src/sql/userSql/tokenizer';

const FRAGMENTS = [
  "'",
  "E'",
  '"',
  'U&"',
  '\\',
  '$$',
  '$a$',
  '$1',
  '--',
  '/*',
  '*/',
  '\n',
  '\r',
  ' ',
  ';',
  '(',
  ')',
  'select',
  '1.e',
  '.5',
  '😀',
];
const sqlArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 3 })), {
    maxLength: 40,
  })
  .map(parts => parts.join(''));
const PROPERTY_OPTIONS = { seed: 4, numRuns: 1000 };

function getStatementTexts(sql: string) {
  return splitStatements(sql).map(statement => sql.slice(statement.startOffset, statement.endOffset));
}

describe('tokenizer', () => {
  test('tokens always rejoin to the input', () => {
    const property = fc.property(sqlArbitrary, sql => {
      expect(
        tokenizeSql(sql)
          .map(token => token.text)
          .join(''),
      ).toBe(sql);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ["'it''s'", 'string'],
    ["'ends in a backslash\\'", 'string'],
    ["E'\\';'", 'string'],
    ["e'first' -- note\n '\\';'", 'string'],
    ['$tag$ $$ $tag$', 'string'],
    ['"a ""b"""', 'quotedIdentifier'],
    ['/* a /* b */ ; */', 'comment'],
    ['price$usd$', 'word'],
    ['größe', 'word'],
    ['1.5e-3', 'number'],
  ])('%s is one %s token', (text, kind) => {
    expect(tokenizeSql(text)).toEqual([{ kind, text, offset: 0, isTerminated: true }]);
  });

  test('a carriage return ends a line comment', () => {
    expect(tokenizeSql('-- a\rdrop').map(token => token.kind)).toEqual(['comment', 'whitespace', 'word']);
  });

  test('a word that ends in e does not start an escape string', () => {
    expect(tokenizeSql("like'\\'").map(token => token.text)).toEqual(['like', "'\\'"]);
  });
});

describe('statement splitting', () => {
  test.each([
    "select ';'",
    'select $tag$ ; $tag$',
    "select E'\\';'",
    'select /* a /* b */ ; */ 1',
    'select 1 as ";"',
    'create rule r as on insert to a do (delete from b; delete from c)',
    'create function f() returns int begin atomic select case when true then 1 end; select 2; end',
  ])('%s is one statement', sql => {
    expect(getStatementTexts(sql)).toEqual([sql]);
  });

  test('empty statements and comments between statements are omitted', () => {
    expect(getStatementTexts('; select 1 ;; -- note\nselect 2; /* end */')).toEqual(['select 1', 'select 2']);
  });
});

describe('syntax check', () => {
  test.each([
    ["select 'a", 'unclosedQuote', 7],
    ['select "a', 'unclosedQuote', 7],
    ['select $x$ a $y$', 'unclosedQuote', 7],
    ['select 1 /* a /* b */', 'unclosedComment', 9],
    ['select ((1)', 'unclosedParenthesis', 7],
    ['select 1) a, (select 2', 'unexpectedParenthesis', 8],
    [' -- note\n;', 'empty', 0],
  ])('%j has the problem %s at offset %d', (sql, kind, offset) => {
    expect(findSyntaxProblem(sql)).toEqual({ kind, offset });
  });

  test('parentheses in strings and comments are not counted', () => {
    expect(findSyntaxProblem("select ')' -- (")).toBeNull();
  });
});

describe('highlighting', () => {
  test('spans always rejoin to the input', () => {
    const property = fc.property(sqlArbitrary, sql => {
      expect(
        highlightSqlLines(sql)
          .flat()
          .map(span => span.text)
          .join(''),
      ).toBe(sql);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keywords, numbers, strings and comments each get their kind', () => {
    expect(highlightSqlLines("SELECT 1,'from' -- note")).toEqual([
      [
        { kind: 'keyword', text: 'SELECT ' },
        { kind: 'number', text: '1' },
        { kind: 'plain', text: ',' },
        { kind: 'string', text: "'from' " },
        { kind: 'comment', text: '-- note' },
      ],
    ]);
  });

  test('a string keeps its kind on its second line', () => {
    expect(highlightSqlLines("'a\nselect'")[1]).toEqual([{ kind: 'string', text: "select'" }]);
  });
});

import { parseSqlError } from '../../../src/networking/sqlError';

const PREFIX = 'Failed to run sql query: ERROR:  ';

test('reads the code, position and hint', () => {
  const text = `${PREFIX}42703: column "nam" does not exist\nLINE 2: select nam from items\n               ^\nHINT:  Perhaps "name".\n`;

  expect(parseSqlError(text)).toEqual({
    code: '42703',
    message: 'column "nam" does not exist',
    line: 2,
    column: 7,
    detail: null,
    hint: 'Perhaps "name".',
  });
});

test('an error at the end of the input has no position', () => {
  expect(parseSqlError(`${PREFIX}42601: syntax error at end of input\nLINE 0: \n       ^\n`).line).toBeNull();
});

test('the comment lines that the platform appends are left out of the message', () => {
  const comments = '\n\n-- source: POST /v1\n-- user: pat:1\n-- date: 2027-01-01T00:00:00.000Z';

  expect(
    parseSqlError(`${PREFIX}42601: unterminated quoted string at or near "'a${comments}"\n`).message,
  ).toBe(`unterminated quoted string at or near "'a"`);
});

test('a connection failure is not a SQL error', () => {
  expect(
    parseSqlError('Failed to run sql query: Connection terminated due to connection timeout'),
  ).toBeNull();
});

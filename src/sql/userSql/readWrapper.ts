import { applyInsertions, type Insertion, type WrappedSql } from './insertions';
import { buildResultEncoding, DISABLE_JIT_SQL, MAX_RESULT_ROWS } from './resultEncoding';
import { splitStatements, type Statement } from './statements';

export const STATEMENT_TIMEOUT_SECONDS = 30;

const READ_PREFIX = `begin read only; set local statement_timeout = '${STATEMENT_TIMEOUT_SECONDS}s'; ${DISABLE_JIT_SQL}\n`;

function isUtilityRead({ command }: Statement): boolean {
  return command === 'show' || command === 'explain';
}

function capStatement(statement: Statement, isLast: boolean): Insertion[] {
  if (isUtilityRead(statement)) {
    return [];
  }
  const mainQuery = isLast ? buildResultEncoding('null') : ' select count(*) from rowlight_capped';
  return [
    { offset: statement.startOffset, text: 'with rowlight_capped as materialized (select * from (\n' },
    { offset: statement.endOffset, text: `\n) statement limit ${MAX_RESULT_ROWS + 1})${mainQuery}` },
  ];
}

/** Wraps `sql`, which must be a read without a syntax problem, in a read-only transaction that rolls back. */
export function wrapRead(sql: string): WrappedSql {
  const statements = splitStatements(sql);
  const lastStatement = statements[statements.length - 1];
  const insertions = [
    { offset: 0, text: READ_PREFIX },
    ...statements.flatMap(statement => capStatement(statement, statement === lastStatement)),
    // The line break ends a trailing comment.
    { offset: sql.length, text: '\n; rollback' },
  ];
  const resultFormat = lastStatement && isUtilityRead(lastStatement) ? 'raw' : 'encoded';
  return { query: applyInsertions(sql, insertions), insertions, resultFormat };
}

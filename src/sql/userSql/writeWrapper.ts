import { isTransactionEnd } from './classification';
import { applyInsertions, type Insertion, type WrappedSql } from './insertions';
import { STATEMENT_TIMEOUT_SECONDS } from './readWrapper';
import { buildResultEncoding, DISABLE_JIT_SQL, MAX_RESULT_ROWS } from './resultEncoding';
import { getCommand, splitStatements, type Statement, type StatementToken } from './statements';

/** The endpoint returns the last non-empty result, so a row with this column stands for an empty one. */
export const NO_ROWS_COLUMN = 'rowlight_no_rows';

const QUERY_COMMANDS = ['select', 'values', 'table'];
const MODIFYING_COMMANDS = ['insert', 'update', 'delete', 'merge'];
/** Commands that can return rows but cannot be a CTE. */
const RAW_RESULT_COMMANDS = ['show', 'explain', 'call', 'fetch', 'execute'];
/** Matched against the words of a statement. Any procedure may commit, so CALL is among them. */
const NON_TRANSACTIONAL_STATEMENTS = [
  /^(vacuum|call|cluster|discard all|alter system|(commit|rollback) prepared)\b/,
  /^(create|alter|drop) (database|tablespace|subscription)\b/,
  /^reindex\b.*\b(schema|database|system)\b/,
  /^(create|alter|drop|reindex)\b.*\bconcurrently\b/,
];

/** A second statement in the request would put `statement` inside a transaction, where it fails. */
function mustRunAlone({ command, tokens }: Statement): boolean {
  if (command === 'do') {
    return tokens.some(token => /\b(commit|rollback|call)\b/i.test(token.text));
  }
  const words = tokens.map(token => token.word).join(' ');
  return NON_TRANSACTIONAL_STATEMENTS.some(pattern => pattern.test(words));
}

/** Returns the tokens after a leading WITH list, or all of them when there is none. */
function getMainTokens(tokens: StatementToken[]): StatementToken[] {
  if (tokens[0]?.word !== 'with') {
    return tokens;
  }
  const mainIndex = tokens.findIndex((token, index) => {
    const previousText = tokens[index - 1]?.text.toLowerCase() ?? '';
    const isCteName = ['with', 'recursive', ','].includes(previousText);
    const isCommand = !isCteName && [...QUERY_COMMANDS, ...MODIFYING_COMMANDS].includes(token.word);
    return token.depth === 0 && (isCommand || (token.text === '(' && previousText === ')'));
  });
  return mainIndex === -1 ? [] : tokens.slice(mainIndex);
}

function canBeCte(mainTokens: StatementToken[]): boolean {
  const command = getCommand(mainTokens);
  if (MODIFYING_COMMANDS.includes(command)) {
    return mainTokens.some(token => token.depth === 0 && token.word === 'returning');
  }
  return [...QUERY_COMMANDS, 'with'].includes(command) && !mainTokens.some(token => token.word === 'into');
}

/**
 * Makes a statement that returns rows a CTE. Counting that CTE runs it to the end, whereas a LIMIT alone would stop
 * `select purge(id) from …` after 1,001 rows. Returns no insertions for any other statement.
 */
function wrapAsCte(statement: Statement, isResult: boolean): Insertion[] {
  const mainTokens = getMainTokens(statement.tokens);
  if (!mainTokens[0] || !canBeCte(mainTokens)) {
    return [];
  }
  // A data-modifying CTE must stay at the top level, so the user's WITH list is continued, not nested.
  const listPrefix = mainTokens[0].offset === statement.startOffset ? 'with' : ',';
  const countSql = 'select count(*) from rowlight_statement';
  const cappedCte = `rowlight_capped as materialized (select * from rowlight_statement limit ${
    MAX_RESULT_ROWS + 1
  })`;
  const mainQuery = isResult ? `, ${cappedCte}${buildResultEncoding(`(${countSql})`)}` : ` ${countSql}`;
  return [
    { offset: mainTokens[0].offset, text: `${listPrefix} rowlight_statement as materialized (\n` },
    { offset: statement.endOffset, text: `\n)${mainQuery}` },
  ];
}

function wrapResultStatement(statement: Statement, isFirst: boolean): Omit<WrappedSql, 'query'> {
  if (RAW_RESULT_COMMANDS.includes(statement.command)) {
    const noRowsMarker = { offset: statement.startOffset, text: `select true as ${NO_ROWS_COLUMN}; ` };
    return { insertions: isFirst ? [] : [noRowsMarker], resultFormat: 'raw' };
  }
  const insertions = wrapAsCte(statement, true);
  if (insertions.length === 0) {
    return { insertions, resultFormat: 'none' };
  }
  const jitSetting = { offset: statement.startOffset, text: `${DISABLE_JIT_SQL} ` };
  return { insertions: [jitSetting, ...insertions], resultFormat: 'encoded' };
}

/** Wraps confirmed `sql` that has no syntax problem. Its result is that of the last statement before any COMMIT. */
export function wrapWrite(sql: string): WrappedSql {
  const statements = splitStatements(sql);
  const earlierStatements = statements.filter(statement => !isTransactionEnd(statement));
  const resultStatement = earlierStatements.pop();
  const result = resultStatement
    ? wrapResultStatement(resultStatement, earlierStatements.length === 0)
    : { insertions: [], resultFormat: 'none' as const };
  const timeoutPrefix = { offset: 0, text: `set statement_timeout = '${STATEMENT_TIMEOUT_SECONDS}s';\n` };
  const insertions = [
    ...(statements.length === 1 && statements.every(mustRunAlone) ? [] : [timeoutPrefix]),
    ...earlierStatements.flatMap(statement => wrapAsCte(statement, false)),
    ...result.insertions,
  ];
  return { query: applyInsertions(sql, insertions), insertions, resultFormat: result.resultFormat };
}

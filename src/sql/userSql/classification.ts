import { splitStatements, type Statement, type StatementToken } from './statements';

/** Why Run asks "This changes data". */
export type ConfirmationReason =
  /** A keyword that writes, such as DELETE or INTO. */
  | { kind: 'keyword'; name: string }
  /** A statement that does not start as a read does, such as VACUUM. */
  | { kind: 'command'; name: string }
  /** A function whose effect a read-only transaction does not prevent. */
  | { kind: 'function'; name: string }
  /** A destructive keyword inside a string, quoted identifier or comment of a read. */
  | { kind: 'mention'; name: string }
  /** The server refused to run a read in a read-only transaction. */
  | { kind: 'refused' };

interface SqlClassification {
  /** Only a read runs automatically or can be charted. */
  isRead: boolean;
  /** Null when Run needs no confirmation. Always set when `isRead` is false. */
  confirmationReason: ConfirmationReason | null;
  /** True when a BEGIN has no COMMIT or ROLLBACK, so that the server discards its changes. */
  hasOpenTransaction: boolean;
}

const READ_COMMANDS = ['select', 'with', 'values', 'table', 'show', 'explain'];
const DESTRUCTIVE_KEYWORDS = ['drop', 'delete', 'truncate', 'update', 'alter', 'insert'];
const WRITE_KEYWORDS = new Set([...DESTRUCTIVE_KEYWORDS, 'merge', 'create', 'into']);
const DESTRUCTIVE_WORD = new RegExp(`\\b(?:${DESTRUCTIVE_KEYWORDS.join('|')})\\b`, 'i');
const SIDE_EFFECT_FUNCTIONS = [
  /^set_config$/,
  /^pg_(cancel|terminate)_backend$/,
  /^pg_stat.*reset/,
  /^(lo_|dblink)/,
  /^pg_(create|copy|drop)_.*slot$/,
  /^pg_(replication_slot_advance|logical_slot_get_.*|reload_conf|switch_wal)$/,
];
const TRANSACTION_END_COMMANDS = ['commit', 'end', 'rollback', 'abort'];

function findSideEffectCall(tokens: StatementToken[]): string | undefined {
  return tokens.find((token, index) => {
    const isQuoted = token.kind === 'quotedIdentifier';
    const name = isQuoted ? token.text.slice(1, -1) : token.word;
    // PostgreSQL also calls f(x) for `x.f`. Columns such as t.lo_price are common, so that form needs a pg_ name.
    const isCall =
      tokens[index + 1]?.text === '(' || (tokens[index - 1]?.text === '.' && name.startsWith('pg_'));
    // U&"…" can spell any name with escapes.
    const isEscaped = isQuoted && !token.text.startsWith('"');
    return isCall && (isEscaped || SIDE_EFFECT_FUNCTIONS.some(pattern => pattern.test(name)));
  })?.text;
}

function findWriteReason(statements: Statement[]): ConfirmationReason | null {
  const tokens = statements.flatMap(statement => statement.tokens);
  const keywordToken = tokens.find(token => WRITE_KEYWORDS.has(token.word));
  if (keywordToken) {
    return { kind: 'keyword', name: keywordToken.word.toUpperCase() };
  }
  const otherStatement = statements.find(statement => !READ_COMMANDS.includes(statement.command));
  if (otherStatement) {
    return { kind: 'command', name: otherStatement.command.toUpperCase() };
  }
  const functionName = findSideEffectCall(tokens);
  return functionName === undefined ? null : { kind: 'function', name: functionName };
}

function findMentionReason(sql: string): ConfirmationReason | null {
  const mentionedWord = DESTRUCTIVE_WORD.exec(sql)?.[0];
  return mentionedWord === undefined ? null : { kind: 'mention', name: mentionedWord.toUpperCase() };
}

/** ROLLBACK TO a savepoint and COMMIT AND CHAIN both leave a transaction open. */
export function isTransactionEnd({ command, tokens }: Statement): boolean {
  const words = tokens.map(token => token.word);
  const isChained = words.includes('chain') && !words.includes('no');
  return TRANSACTION_END_COMMANDS.includes(command) && !words.includes('to') && !isChained;
}

function hasOpenTransaction(statements: Statement[]): boolean {
  return statements.reduce(
    (isOpen, statement) =>
      ['begin', 'start'].includes(statement.command) || (isOpen && !isTransactionEnd(statement)),
    false,
  );
}

export function classifySql(sql: string): SqlClassification {
  const statements = splitStatements(sql);
  const writeReason = findWriteReason(statements);
  return {
    isRead: writeReason === null,
    confirmationReason: writeReason ?? findMentionReason(sql),
    hasOpenTransaction: hasOpenTransaction(statements),
  };
}

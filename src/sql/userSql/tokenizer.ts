type TokenKind = 'whitespace' | 'comment' | 'string' | 'quotedIdentifier' | 'word' | 'number' | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  /** The UTF-16 index of the token's first character. */
  offset: number;
  /** False for a string, quoted identifier or block comment that the input ends inside. */
  isTerminated: boolean;
}

interface TokenMatch {
  kind: TokenKind;
  /** Null when the input ends before the closing delimiter. */
  endOffset: number | null;
}

// These follow PostgreSQL's lexer, in which every non-ASCII character is a letter.
const UNQUOTED_TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  ['whitespace', /[ \t\n\r\f\v]+/y],
  ['comment', /--[^\n\r]*/y],
  ['word', /[A-Za-z_\u0080-\uffff][\w$\u0080-\uffff]*/y],
  ['number', /0[xob][\da-f_]+|(?:\d[\d_]*\.?[\d_]*|\.\d[\d_]*)(?:e[+-]?\d+)?/iy],
];
const OPENING_DELIMITER = /[Ee]?'|(?:[Uu]&)?"|\/\*|\$(?:[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*)?\$/y;
/** Two string literals with a line break between them are one literal, and the second inherits the E prefix. */
const STRING_CONTINUATION = /[ \t\f\v]*(?:--[^\n\r]*)?[\n\r](?:[ \t\n\r\f\v]|--[^\n\r]*[\n\r])*'/y;

function matchAt(pattern: RegExp, sql: string, offset: number): string | undefined {
  pattern.lastIndex = offset;
  return pattern.exec(sql)?.[0];
}

function findQuotedEnd(sql: string, bodyOffset: number, quote: string): number | null {
  let quoteOffset = sql.indexOf(quote, bodyOffset);
  while (quoteOffset !== -1 && sql[quoteOffset + 1] === quote) {
    quoteOffset = sql.indexOf(quote, quoteOffset + 2);
  }
  return quoteOffset === -1 ? null : quoteOffset + 1;
}

function findEscapeStringEnd(sql: string, bodyOffset: number): number | null {
  let offset = bodyOffset;
  while (offset < sql.length) {
    if (sql[offset] === '\\' || sql.startsWith("''", offset)) {
      offset += 2;
    } else if (sql[offset] === "'") {
      const continuation = matchAt(STRING_CONTINUATION, sql, offset + 1);
      if (continuation === undefined) {
        return offset + 1;
      }
      offset += 1 + continuation.length;
    } else {
      offset += 1;
    }
  }
  return null;
}

function findBlockCommentEnd(sql: string, bodyOffset: number): number | null {
  let depth = 1;
  let offset = bodyOffset;
  while (depth > 0 && offset < sql.length) {
    if (sql.startsWith('/*', offset)) {
      depth += 1;
      offset += 2;
    } else if (sql.startsWith('*/', offset)) {
      depth -= 1;
      offset += 2;
    } else {
      offset += 1;
    }
  }
  return depth === 0 ? offset : null;
}

function matchDelimitedToken(sql: string, delimiter: string, bodyOffset: number): TokenMatch {
  if (delimiter === '/*') {
    return { kind: 'comment', endOffset: findBlockCommentEnd(sql, bodyOffset) };
  }
  if (delimiter.endsWith('"')) {
    return { kind: 'quotedIdentifier', endOffset: findQuotedEnd(sql, bodyOffset, '"') };
  }
  if (delimiter === "'") {
    return { kind: 'string', endOffset: findQuotedEnd(sql, bodyOffset, "'") };
  }
  if (delimiter.endsWith("'")) {
    return { kind: 'string', endOffset: findEscapeStringEnd(sql, bodyOffset) };
  }
  const closingOffset = sql.indexOf(delimiter, bodyOffset);
  return { kind: 'string', endOffset: closingOffset === -1 ? null : closingOffset + delimiter.length };
}

function matchToken(sql: string, offset: number): TokenMatch {
  const delimiter = matchAt(OPENING_DELIMITER, sql, offset);
  if (delimiter !== undefined) {
    return matchDelimitedToken(sql, delimiter, offset + delimiter.length);
  }
  for (const [kind, pattern] of UNQUOTED_TOKEN_PATTERNS) {
    const text = matchAt(pattern, sql, offset);
    if (text !== undefined) {
      return { kind, endOffset: offset + text.length };
    }
  }
  return { kind: 'symbol', endOffset: offset + 1 };
}

/** Splits any text into tokens whose `text` values rejoin to it. A symbol is always one character. */
export function tokenizeSql(sql: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < sql.length) {
    const { kind, endOffset } = matchToken(sql, offset);
    const text = sql.slice(offset, endOffset ?? sql.length);
    tokens.push({ kind, text, offset, isTerminated: endOffset !== null });
    offset += text.length;
  }
  return tokens;
}

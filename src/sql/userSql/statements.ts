import { tokenizeSql, type Token } from './tokenizer';

export interface StatementToken extends Token {
  /** The lower-case text of an unquoted word; the empty string for any other token. */
  word: string;
  /** The number of parentheses around the token. A parenthesis has the depth of its surroundings. */
  depth: number;
}

export interface Statement {
  /** Never empty. Excludes whitespace, comments and the closing semicolon. */
  tokens: StatementToken[];
  /** The first word, in lower case, after any opening parentheses. */
  command: string;
  startOffset: number;
  endOffset: number;
}

export function getCommand(tokens: StatementToken[]): string {
  return tokens.find(token => token.text !== '(')?.word ?? '';
}

function createStatement(tokens: StatementToken[]): Statement[] {
  const firstToken = tokens[0];
  const lastToken = tokens[tokens.length - 1];
  if (!firstToken || !lastToken) {
    return [];
  }
  const endOffset = lastToken.offset + lastToken.text.length;
  return [{ tokens, command: getCommand(tokens), startOffset: firstToken.offset, endOffset }];
}

/** Tracks the BEGIN ATOMIC … END body of a CREATE FUNCTION, in which CASE also closes with END. */
function getNextBodyDepth(bodyDepth: number, word: string, previousTokens: StatementToken[]): number {
  if (bodyDepth === 0) {
    const previousWord = previousTokens[previousTokens.length - 1]?.word;
    return word === 'atomic' && previousWord === 'begin' && previousTokens[0]?.word === 'create' ? 1 : 0;
  }
  if (word === 'case') {
    return bodyDepth + 1;
  }
  return word === 'end' ? bodyDepth - 1 : bodyDepth;
}

/** Splits at each semicolon outside parentheses and function bodies, and omits empty statements. */
export function splitStatements(sql: string): Statement[] {
  const statements: Statement[] = [];
  let tokens: StatementToken[] = [];
  let depth = 0;
  let bodyDepth = 0;
  for (const token of tokenizeSql(sql)) {
    if (token.kind === 'whitespace' || token.kind === 'comment') {
      continue;
    }
    if (token.text === ';' && depth <= 0 && bodyDepth === 0) {
      statements.push(...createStatement(tokens));
      tokens = [];
      continue;
    }
    const word = token.kind === 'word' ? token.text.toLowerCase() : '';
    bodyDepth = getNextBodyDepth(bodyDepth, word, tokens);
    if (token.text === ')') {
      depth -= 1;
    }
    tokens.push({ ...token, word, depth });
    if (token.text === '(') {
      depth += 1;
    }
  }
  return [...statements, ...createStatement(tokens)];
}

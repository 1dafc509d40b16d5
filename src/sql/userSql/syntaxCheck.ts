import { tokenizeSql, type Token } from './tokenizer';

export interface SyntaxProblem {
  kind: 'empty' | 'unclosedQuote' | 'unclosedComment' | 'unclosedParenthesis' | 'unexpectedParenthesis';
  offset: number;
}

function findUnbalancedParenthesis(tokens: Token[]): SyntaxProblem | null {
  const openOffsets: number[] = [];
  for (const { text, offset } of tokens) {
    if (text === '(') {
      openOffsets.push(offset);
    } else if (text === ')' && openOffsets.pop() === undefined) {
      return { kind: 'unexpectedParenthesis', offset };
    }
  }
  const unclosedOffset = openOffsets.pop();
  return unclosedOffset === undefined ? null : { kind: 'unclosedParenthesis', offset: unclosedOffset };
}

/** Finds what makes `sql` unsafe to wrap: the wrapper's own text could close it, or be closed by it. */
export function findSyntaxProblem(sql: string): SyntaxProblem | null {
  const tokens = tokenizeSql(sql);
  const unterminatedToken = tokens.find(token => !token.isTerminated);
  if (unterminatedToken) {
    const kind = unterminatedToken.kind === 'comment' ? 'unclosedComment' : 'unclosedQuote';
    return { kind, offset: unterminatedToken.offset };
  }
  if (tokens.every(({ kind, text }) => kind === 'whitespace' || kind === 'comment' || text === ';')) {
    return { kind: 'empty', offset: 0 };
  }
  return findUnbalancedParenthesis(tokens);
}

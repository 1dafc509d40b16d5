interface JsonToken {
  kind: 'key' | 'string' | 'number' | 'literal' | 'plain';
  text: string;
}

export type JsonLine = JsonToken[];

/** A string, which may lack its closing quote; a punctuation mark; or any other run of characters. */
const LEXEME_PATTERN = /"[^"\\]*(?:\\[\s\S]?[^"\\]*)*"?|[{}[\],:]|[^\s"{}[\],:]+/g;
const TOKEN_CHUNK_PATTERN = /[\s\S]{1,1000}/gu;
const NUMBER_PATTERN = /^-?\d/;
const LITERALS = ['true', 'false', 'null'];
const MAX_INLINE_LENGTH = 34;
/** Bounds the output of a deeply nested document, whose indentation would otherwise grow quadratically. */
const MAX_INDENT_DEPTH = 20;

function isOpeningBracket(lexeme: string | undefined): boolean {
  return lexeme === '{' || lexeme === '[';
}

function isClosingBracket(lexeme: string | undefined): boolean {
  return lexeme === '}' || lexeme === ']';
}

function getTokenKind(lexeme: string, nextLexeme: string | undefined): JsonToken['kind'] {
  if (lexeme.startsWith('"')) {
    return nextLexeme === ':' ? 'key' : 'string';
  }
  if (NUMBER_PATTERN.test(lexeme)) {
    return 'number';
  }
  return LITERALS.includes(lexeme) ? 'literal' : 'plain';
}

/** Returns whether the container that opens at `openingIndex` fits on `line` and holds no other container. */
function fitsOnOneLine(lexemes: string[], openingIndex: number, line: JsonLine): boolean {
  const usedLength = line.reduce((sum, token) => sum + token.text.length, 0);
  const availableLength = Math.max(MAX_INLINE_LENGTH - usedLength, 0);
  let length = 0;
  for (let index = openingIndex + 1; length <= availableLength; index++) {
    const lexeme = lexemes[index];
    if (lexeme === undefined || isOpeningBracket(lexeme)) {
      return false;
    }
    if (isClosingBracket(lexeme)) {
      return true;
    }
    length += lexeme.length;
  }
  return false;
}

function needsSpace(previous: string, current: string): boolean {
  const isEmptyObject = previous === '{' && current === '}';
  return !(isEmptyObject || previous === '[' || current === ']' || current === ',' || current === ':');
}

/**
 * Indents `text` without parsing it, so numbers keep every digit and duplicate keys stay. Only whitespace outside
 * strings changes, also when `text` is truncated or is not valid JSON.
 */
export function formatJsonLines(text: string): JsonLine[] {
  const lexemes = text.match(LEXEME_PATTERN) ?? [];
  const lines: JsonLine[] = [];
  let line: JsonLine = [];
  let depth = 0;
  let isInline = false;
  let previous = '';

  lexemes.forEach((lexeme, index) => {
    if (isClosingBracket(lexeme)) {
      depth = Math.max(depth - 1, 0);
    }
    const isLineBoundary =
      isOpeningBracket(previous) ||
      previous === ',' ||
      isClosingBracket(lexeme) ||
      (isClosingBracket(previous) && lexeme !== ',');
    if (index === 0 || (isLineBoundary && !isInline)) {
      line = depth > 0 ? [{ kind: 'plain', text: '  '.repeat(Math.min(depth, MAX_INDENT_DEPTH)) }] : [];
      lines.push(line);
    } else if (needsSpace(previous, lexeme)) {
      line.push({ kind: 'plain', text: ' ' });
    }
    line.push({ kind: getTokenKind(lexeme, lexemes[index + 1]), text: lexeme });

    if (isOpeningBracket(lexeme)) {
      depth++;
      isInline = fitsOnOneLine(lexemes, index, line);
    } else if (isClosingBracket(lexeme)) {
      isInline = false;
    }
    previous = lexeme;
  });
  return lines;
}

/** Continues each token of more than 1,000 code points on further lines. iOS cannot draw a very tall text. */
export function splitLongTokens(lines: JsonLine[]): JsonLine[] {
  return lines.flatMap(line => {
    let currentLine: JsonLine = [];
    const splitLines = [currentLine];
    for (const { kind, text } of line) {
      text.match(TOKEN_CHUNK_PATTERN)?.forEach((chunk, index) => {
        if (index > 0) {
          currentLine = [];
          splitLines.push(currentLine);
        }
        currentLine.push({ kind, text: chunk });
      });
    }
    return splitLines;
  });
}

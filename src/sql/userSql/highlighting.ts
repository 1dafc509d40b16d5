import { tokenizeSql, type Token } from './tokenizer';

type HighlightKind = 'plain' | 'keyword' | 'string' | 'number' | 'comment';

export interface HighlightSpan {
  kind: HighlightKind;
  text: string;
}

// Unreserved keywords that are common column names (day, name, value, key, type) are left out.
const KEYWORDS = new Set(
  `add all alter analyze and any array as asc begin between by call cascade case cast check column commit
  concurrently conflict constraint create cross default delete desc distinct do drop else end except exists explain
  false fetch filter first for foreign from full function grant group having if ilike in index inner insert intersect
  interval into is join last lateral left like limit materialized merge natural not nothing null nulls offset on only
  or order outer over partition policy primary recursive references refresh replace returning returns revoke right
  rollback rows select set show table then to trigger true truncate union unique update using vacuum values view when
  where window with within`.split(/\s+/),
);

function getHighlightKind({ kind, text }: Token): HighlightKind {
  if (kind === 'word') {
    return KEYWORDS.has(text.toLowerCase()) ? 'keyword' : 'plain';
  }
  return kind === 'string' || kind === 'number' || kind === 'comment' ? kind : 'plain';
}

/** Returns spans that rejoin to `sql`. Neighbours of one kind are merged, since each span is a native text node. */
function highlightSql(sql: string): HighlightSpan[] {
  const spans: HighlightSpan[] = [];
  for (const token of tokenizeSql(sql)) {
    const previousSpan = spans[spans.length - 1];
    const kind = getHighlightKind(token);
    if (previousSpan && (previousSpan.kind === kind || token.kind === 'whitespace')) {
      previousSpan.text += token.text;
    } else {
      spans.push({ kind, text: token.text });
    }
  }
  return spans;
}

/** Returns the spans of each line. Every line but the last keeps its line break. */
export function highlightSqlLines(sql: string): HighlightSpan[][] {
  let line: HighlightSpan[] = [];
  const lines = [line];
  for (const { kind, text } of highlightSql(sql)) {
    for (const part of text.match(/[^\n]*\n|[^\n]+/g) ?? []) {
      line.push({ kind, text: part });
      if (part.endsWith('\n')) {
        line = [];
        lines.push(line);
      }
    }
  }
  return lines;
}

export interface TextSelection {
  start: number;
  end: number;
}

export interface SqlEdit {
  sql: string;
  caretIndex: number;
}

const NEEDS_SEPARATOR_AFTER = /[^\s(]$/;

export function isKeywordKey(keyText: string): boolean {
  return /^[a-z]/.test(keyText);
}

/** Replaces `selection` with a key of the row above the keyboard. A keyword is set apart by spaces. */
export function insertKey(sql: string, selection: TextSelection, keyText: string): SqlEdit {
  // Android reports a selection that was dragged backwards with start after end.
  const textBefore = sql.slice(0, Math.min(selection.start, selection.end));
  const textAfter = sql.slice(Math.max(selection.start, selection.end));
  const isKeyword = isKeywordKey(keyText);
  const leadingSpace = isKeyword && NEEDS_SEPARATOR_AFTER.test(textBefore) ? ' ' : '';
  const insertedText = leadingSpace + keyText + (isKeyword ? ' ' : '');
  return { sql: textBefore + insertedText + textAfter, caretIndex: textBefore.length + insertedText.length };
}

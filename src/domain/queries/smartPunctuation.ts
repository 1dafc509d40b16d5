import type { SqlEdit } from './keyInsertion';

const SMART_PUNCTUATION: [RegExp, string][] = [
  [/^[‘’‚‹›]$/, "'"],
  // A French keyboard adds a no-break space inside its guillemets.
  [/^(?:[“”„]|«\s?|\s?»)$/, '"'],
  [/^[–—]$/, '--'],
  [/^…$/, '...'],
];

function findTextChange(
  previousText: string,
  nextText: string,
): { startIndex: number; insertedText: string } {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  let startIndex = 0;
  while (startIndex < maxSharedLength && previousText[startIndex] === nextText[startIndex]) {
    startIndex += 1;
  }
  let suffixLength = 0;
  while (
    startIndex + suffixLength < maxSharedLength &&
    previousText[previousText.length - 1 - suffixLength] === nextText[nextText.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return { startIndex, insertedText: nextText.slice(startIndex, nextText.length - suffixLength) };
}

/**
 * Undoes the keyboard's substitution when the edit inserted one smart quote, dash or ellipsis and nothing else.
 * Returns null for any other edit: a longer insertion is a paste, where such a character may be part of a literal.
 */
export function straightenTypedPunctuation(previousText: string, nextText: string): SqlEdit | null {
  const { startIndex, insertedText } = findTextChange(previousText, nextText);
  const replacement = SMART_PUNCTUATION.find(([pattern]) => pattern.test(insertedText))?.[1];
  if (replacement === undefined) {
    return null;
  }
  const sql = nextText.slice(0, startIndex) + replacement + nextText.slice(startIndex + insertedText.length);
  return { sql, caretIndex: startIndex + replacement.length };
}

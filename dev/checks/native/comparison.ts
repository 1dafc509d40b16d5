/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}

/** Returns one problem for each item that is in only one of the lists. */
export function compareLists(subject: string, expectedItems: string[], actualItems: string[]): string[] {
  return [
    ...expectedItems.filter(item => !actualItems.includes(item)).map(item => `${subject} lacks ${item}`),
    ...actualItems
      .filter(item => !expectedItems.includes(item))
      .map(item => `${subject} has unexpected ${item}`),
  ];
}

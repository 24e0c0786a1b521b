function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Puts a space before each number, so that a searched " 7" cannot match inside "17". */
function separateNumbers(text: string): string {
  return text.replace(/\d+/g, ' $&');
}

/**
 * True when `text` contains every word of `searchText`, ignoring letter case and accents. A number
 * matches only from its first digit.
 */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = separateNumbers(normalizeText(text));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(separateNumbers(word)));
}

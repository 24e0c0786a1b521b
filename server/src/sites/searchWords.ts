/** Letters that Unicode does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** The words of `text` without letter case, accents, punctuation or digits (postal codes). */
export function toSearchWords(text: string): string[] {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’`ʻʼ]/gu, '')
    .replace(/\P{ASCII}/gu, (character) => TRANSLITERATIONS[character] ?? character);
  return (letters.match(/\p{L}+/gu) ?? []).map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** With a space before each word, a substring search for ` word` matches at word starts only. */
export function joinSearchWords(words: string[]): string {
  return words.map((word) => ` ${word}`).join('');
}

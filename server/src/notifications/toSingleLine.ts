/** Keeps a name that holds line breaks from posing as a paragraph of the message around it. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

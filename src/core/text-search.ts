/** Removes the differences that a search ignores: case, accents and curly apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function splitQueryWords(query: string): string[] {
  return foldText(query).split(/[\s-]+/);
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitQueryWords(query).every((word) => foldedText.includes(word));
}

import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Measured in grapheme clusters: an emoji or an accented letter is one character. */
export const MAX_MIX_NAME_LENGTH = 40;

export type MixNameError = 'name_empty' | 'name_too_long';

/** Trims `text`, and turns each run of spaces, line breaks or control characters into a space. */
export function normalizeMixName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u200b]+/g, ' ')
    .trim();
}

export function getMixNameLength(text: string): number {
  return countGraphemes(normalizeMixName(text));
}

export function validateMixName(text: string): MixNameError | null {
  const length = getMixNameLength(text);
  if (length === 0) return 'name_empty';
  return length > MAX_MIX_NAME_LENGTH ? 'name_too_long' : null;
}

function appendSuffix(name: string, suffix: string): string {
  const graphemes = [...splitGraphemes(name)].slice(0, MAX_MIX_NAME_LENGTH - suffix.length);
  return graphemes.join('').trimEnd() + suffix;
}

/** Appends " (2)", " (3)"... to a name that is taken, ignoring case, and shortens it to fit. */
export function createUniqueMixName(text: string, takenNames: string[]): string {
  const takenKeys = new Set(takenNames.map((name) => name.toLowerCase()));
  const baseName = normalizeMixName(text);
  let name = appendSuffix(baseName, '');
  for (let copyNumber = 2; takenKeys.has(name.toLowerCase()); copyNumber += 1) {
    name = appendSuffix(baseName, ` (${copyNumber})`);
  }
  return name;
}

/** Returns "Rain", "Rain & Fire" or "Rain, Fire & Wind". */
export function suggestMixName(soundNames: string[]): string {
  return [soundNames.slice(0, -1).join(', '), soundNames.at(-1)].filter(Boolean).join(' & ');
}

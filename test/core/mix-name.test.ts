import * as fc from 'fast-check';

import {
  createUniqueMixName,
  normalizeMixName,
  suggestMixName,
  validateMixName,
} from '../../src/core/mix-name';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each(['', '   ', '\n\t', '\u200b'])('rejects the blank name %j', (text) => {
  expect(validateMixName(text)).toBe('name_empty');
});

test.each(['a', FAMILY_EMOJI, 'e\u0301', '🇵🇹', '雨'])('accepts 40 of %j', (character) => {
  expect(validateMixName(` ${character.repeat(40)} `)).toBeNull();
});

test.each(['a', FAMILY_EMOJI])('rejects 41 of %j', (character) => {
  expect(validateMixName(character.repeat(41))).toBe('name_too_long');
});

test('turns pasted line breaks and control characters into single spaces', () => {
  expect(normalizeMixName(' Rain\r\n\0 at  night ')).toBe('Rain at night');
});

test('adds a suffix to a name that differs only in case and spaces', () => {
  expect(createUniqueMixName(' STORM ', ['Storm'])).toBe('STORM (2)');
});

test('treats composed and decomposed accents as one name', () => {
  expect(createUniqueMixName('Cafe\u0301', ['Café'])).toBe('Café (2)');
});

test('takes the lowest free number', () => {
  expect(createUniqueMixName('Storm', ['Storm', 'Storm (2)', 'Storm (4)'])).toBe('Storm (3)');
});

test('shortens a name by whole characters to make room for the suffix', () => {
  const name = FAMILY_EMOJI.repeat(40);

  expect(createUniqueMixName(name, [name])).toBe(`${FAMILY_EMOJI.repeat(36)} (2)`);
});

test('twelve copies of any valid name are valid and distinct', () => {
  const validNames = fc
    .string({ unit: 'grapheme', maxLength: 40, size: 'max' })
    .filter((text) => validateMixName(text) === null);

  fc.assert(
    fc.property(validNames, (text) => {
      const names = [];
      while (names.length < 12) names.push(createUniqueMixName(text, names));

      expect(new Set(names).size).toBe(12);
      expect(names.filter(validateMixName)).toEqual([]);
    }),
    { seed: 4 },
  );
});

test.each([
  [['Rain'], 'Rain'],
  [['Rain', 'Fire'], 'Rain & Fire'],
  [['Rain', 'Fire', 'Wind'], 'Rain, Fire & Wind'],
])('suggests a name for %j', (soundNames, expectedName) => {
  expect(suggestMixName(soundNames)).toBe(expectedName);
});

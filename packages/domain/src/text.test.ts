import * as v from 'valibot';
import { expect, test } from 'vitest';
import { Nickname } from './account';
import { countCharacters, foldForSearch, limitedText, requiredLine } from './text';

const codeOf = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

test.each([
  ['보리', 2],
  ['보리'.normalize('NFD'), 2],
  ['👨‍👩‍👧‍👦🇰🇷', 2],
  ['e\u0301', 1],
  [' a\r\nb ', 3],
])('%j counts as %i characters', (text, count) => {
  expect(countCharacters(text)).toBe(count);
});

test('limits count what people see', () => {
  expect(codeOf(limitedText(3), '👨‍👩‍👧‍👦'.repeat(3))).toBeUndefined();
  expect(codeOf(limitedText(3), 'abcd')).toBe('too-long');
  expect(codeOf(limitedText(3), 'a' + '\u0334'.repeat(500))).toBe('too-long');
  expect(codeOf(Nickname, '🐶')).toBe('too-short');
});

test.each(['\u0301\u0316', '\u0301\u0000\u0316', '\u0301\uff9e'])(
  'a pile of the accents %j is refused, also within the limit',
  (accents) => {
    expect(codeOf(limitedText(5000), `a${accents.repeat(15)}`)).toBeUndefined();
    expect(codeOf(limitedText(5000), `a${accents.repeat(16)}`)).toBe('too-long');
  },
);

test.each(['', '  ', '\u200b', '\u3164\u3164', '\u2800', '\ufe0f', '\u0000'])(
  '%j is no name',
  (name) => {
    expect(codeOf(requiredLine(20), name)).toBe('required');
  },
);

test('text is stored composed, without what a database would refuse', () => {
  expect(v.parse(limitedText(20), ' 보리\u0000\ud800\r\n🐶 '.normalize('NFD'))).toBe('보리\n🐶');
  expect(v.parse(requiredLine(20), 'Bori\n the  Brave')).toBe('Bori the Brave');
});

test('search ignores case, accents and width, but not half a syllable', () => {
  expect(foldForSearch('Café ＢＯＲＩ Straße')).toBe('cafe bori strasse');
  expect(foldForSearch('물설사가')).toContain(foldForSearch('설사'));
  expect(foldForSearch('산책')).not.toContain(foldForSearch('사'));
});

import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

/** Above the longest emoji, so that one "character" cannot carry a megabyte of combining marks. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Control characters and half surrogate pairs: no keyboard makes them, and PostgreSQL refuses some. */
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;
/** More accents on a letter than Unicode deems safe. Composing them takes their number squared. */
const PILED_MARKS = /[\p{M}\uff9e\uff9f]{31}/u;
/** Text of ASCII and whole Hangul syllables alone has nothing to drop or compose. */
const UNUSUAL = /[^\t\n -~가-힣]/;
const VISIBLE = /[^\s\p{Cf}\p{Cc}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Text as it is stored: composed, trimmed, with plain line ends. */
function tidyText(text: string): string {
  return (UNUSUAL.test(text) ? text.replace(UNSTORABLE, '').normalize('NFC') : text).trim();
}

/** Length as people see it. The phone's counters and the server's limits both use this. */
export function countCharacters(text: string): number {
  return countGraphemes(tidyText(text));
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** Drops case and accents. Hangul is composed again, so a syllable never matches half of another. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .normalize('NFC');
}

/** Folded, with one space between words. */
export const foldWords = (text: string): string => foldForSearch(text).replace(/\s+/g, ' ').trim();

/** Text that may be empty. Issue messages are codes, which the app's catalogues put into words. */
export const limitedText = (maxCharacters: number) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => !UNUSUAL.test(text) || !PILED_MARKS.test(text.replace(UNSTORABLE, '')),
      'too-long',
    ),
    v.transform(tidyText),
    v.check(
      (text) =>
        text.length <= maxCharacters ||
        (text.length <= maxCharacters * MAX_UNITS_PER_CHARACTER &&
          countGraphemes(text) <= maxCharacters),
      'too-long',
    ),
    v.description(`At most ${maxCharacters} characters (graphemes)`),
  );

export const requiredText = (maxCharacters: number) =>
  v.pipe(
    limitedText(maxCharacters),
    v.check((text) => !isBlank(text), 'required'),
  );

/** A name or title: required, and on one line. */
export const requiredLine = (maxCharacters: number) =>
  v.pipe(
    requiredText(maxCharacters),
    v.transform((text) => text.replace(/\s+/g, ' ')),
  );

import { foldForSearch } from '../text';
import list from './list.json' with { type: 'json' };

export interface Breed {
  /** Stored in dogs' records, so it never changes. */
  id: string;
  en: string;
  ko: string;
  aliases?: string[];
}

/**
 * Mixed and other, then popular breeds, then the alphabet. The FCI's breeds, as listed by
 * paiv/fci-breeds (MIT), under their everyday names, and some that the FCI does not list. The
 * Korean names are model-made.
 */
export const BREEDS: Breed[] = list;

export const findBreed = (id: string): Breed | undefined => BREEDS.find((breed) => breed.id === id);

/** The owner describes these in their own words. */
export const isDescribed = (id: string): boolean => id === 'mixed' || id === 'other';

const fold = (text: string) => foldForSearch(text).replace(/[\s.,'-]/g, '');

let folded: string[] | undefined;

/** Every word must be somewhere in a breed's names, whatever the case, accents and spacing. */
export function searchBreeds(query: string): Breed[] {
  const names = (folded ??= BREEDS.map(({ en, ko, aliases = [] }) =>
    fold([en, ko, ...aliases].join('/')),
  ));
  const words = query.split(/\s+/).map(fold);
  return BREEDS.filter((_, index) => words.every((word) => names[index]?.includes(word)));
}

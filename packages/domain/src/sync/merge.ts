import type { Fields } from '../records/kinds';
import { stricter, type Visibility } from '../visibility';
import { descendsFrom, joinTrails } from './trail';

export interface Edit {
  changes: Fields;
  /** What the writer saw in each changed field. */
  replaced: Fields;
}

export interface Copy {
  fields: Fields;
  trail: string;
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The edit that turns what the writer saw into what they want, or null if nothing differs. */
export function editBetween(seen: Fields, wanted: Fields): Edit | null {
  const names = Object.keys(wanted).filter((name) => !same(seen[name], wanted[name]));
  const pick = (fields: Fields) => Object.fromEntries(names.map((name) => [name, fields[name]]));
  return names.length === 0 ? null : { changes: pick(wanted), replaced: pick(seen) };
}

/**
 * Applies an edit to a record that may have changed since its writer saw it. No text is dropped
 * unseen, lists keep both sides' additions and removals, and the stricter visibility wins.
 */
export function applyEdit(current: Fields, { changes, replaced }: Edit): Fields {
  const next = { ...current, ...changes };
  if (changes.photos) {
    next.photos = mergeLists(current.photos, changes.photos, replaced.photos, ({ id }) => id);
  }
  if (changes.dogIds) {
    const dogIds = mergeLists(current.dogIds, changes.dogIds, replaced.dogIds, String);
    next.dogIds = dogIds.length > 0 ? dogIds : changes.dogIds;
  }
  if (changes.visibility && current.visibility !== replaced.visibility) {
    next.visibility = stricter(current.visibility as Visibility, changes.visibility as Visibility);
  }
  if (changes.text !== undefined || changes.otherTexts) {
    const unseen = changes.text !== undefined && current.text !== replaced.text;
    const others = changes.otherTexts
      ? mergeLists(current.otherTexts, changes.otherTexts, replaced.otherTexts, String)
      : (current.otherTexts ?? []);
    next.otherTexts = textsBeside(next.text, unseen ? [...others, current.text] : others);
  }
  return next;
}

/** Settles two copies of one record: the descendant wins, and copies that diverged are merged. */
export function reconcile(ours: Copy, theirs: Copy, mutationId: string): Copy {
  if (descendsFrom(ours.trail, theirs.trail)) return ours;
  if (descendsFrom(theirs.trail, ours.trail)) return theirs;
  return {
    fields: applyEdit(theirs.fields, { changes: ours.fields, replaced: {} }),
    trail: joinTrails(theirs.trail, ours.trail, mutationId),
  };
}

/** The distinct texts that say something other than `text`. */
export function textsBeside(text: string | undefined, others: (string | undefined)[]): string[] {
  return [...new Set(others)].filter((other): other is string => !!other && other !== text);
}

function mergeLists<Item>(
  current: Item[] | undefined,
  wanted: Item[],
  seen: Item[] | undefined,
  keyOf: (item: Item) => string,
): Item[] {
  const keys = (items: Item[] = []) => new Set(items.map(keyOf));
  const inCurrent = keys(current);
  const inWanted = keys(wanted);
  const inSeen = keys(seen);
  return [
    ...wanted.filter((item) => inCurrent.has(keyOf(item)) || !inSeen.has(keyOf(item))),
    ...(current ?? []).filter((item) => !inWanted.has(keyOf(item)) && !inSeen.has(keyOf(item))),
  ];
}

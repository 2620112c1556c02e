import type { Row } from '@doglife/domain/sync/wire';
import { stricter, type Visibility } from '@doglife/domain/visibility';
import type { Decision } from '../backup/privacy-log';

/** A deleted record counts as closed to everyone outside its household. */
const visibilityOf = ({ kind, fields }: Row) =>
  (fields?.visibility ?? (kind === 'dog' ? 'private' : 'household')) as Visibility;

/** The dogs and entries that a commit shows to fewer people than before, by household. */
export function narrowingsOf(stored: Map<string, Row>, changed: Row[]): Decision[] {
  const narrowed: Record<string, Record<string, Visibility>> = {};
  for (const row of changed) {
    const before = visibilityOf(stored.get(row.id) ?? row);
    const after = visibilityOf(row);
    if (stricter(before, after) !== before) (narrowed[row.householdId] ??= {})[row.id] = after;
  }
  return Object.entries(narrowed).map(([householdId, visibilities]) => ({
    type: 'narrowed',
    householdId,
    visibilities,
  }));
}

/** The trail stays, so the writer's phone still brings back the rest of the change, or the deletion. */
export const narrowedTo = (row: Row, visibility: Visibility): Row => ({
  ...row,
  fields: row.fields && { ...row.fields, visibility: stricter(visibilityOf(row), visibility) },
});

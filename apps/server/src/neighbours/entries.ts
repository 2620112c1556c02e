import type { EntryPage, SharedEntry } from '@doglife/domain/api/neighbours';
import type { EntryFields } from '@doglife/domain/records/entry';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { Services } from '../services';
import { FIRST_IN_PULL } from '../sync/pull-order';
import { cardOf, readDogs, type StoredDog } from './dogs';
import { maySeeEntry, reachOf, type Sight } from './sight';

const PAGE = 20;

const linksBefore = prepared(
  (db, { dogId, audience, before }: Record<'dogId' | 'audience' | 'before', string>) =>
    db
      .selectFrom('record_dogs')
      .select(['record_id', 'pull_order'])
      .where('dog_id', '=', dogId)
      .where('audience', '=', audience)
      .where('pull_order', '<', before)
      .orderBy('pull_order', 'desc')
      .limit(sql.lit(PAGE + 1)),
);

/** The entries that reach the viewer through these dogs, newest first. */
export async function listSharedEntries(
  { db, now }: Services,
  sight: Sight,
  through: StoredDog[],
  beforeId?: string | null,
): Promise<EntryPage> {
  const last = beforeId
    ? await db
        .selectFrom('records')
        .select('pull_order')
        .where('id', '=', beforeId)
        .executeTakeFirst()
    : null;
  const newest = new Map<string, string>();
  // A page from each dog's own index, so the cost follows the number of dogs and not their years.
  for (const dog of through) {
    const reach = reachOf(sight, dog);
    if (!reach) continue;
    for (const audience of new Set(['public', reach])) {
      const links = await linksBefore(db, {
        dogId: dog.id,
        audience,
        before: last?.pull_order ?? FIRST_IN_PULL,
      });
      for (const link of links) newest.set(link.record_id, link.pull_order);
    }
  }
  const ids = [...newest]
    .sort(([, a], [, b]) => (a < b ? 1 : -1))
    .slice(0, PAGE)
    .map(([id]) => id);
  if (ids.length === 0) return { entries: [], next: null };

  const rows = await db
    .selectFrom('records')
    .leftJoin('cases', (join) =>
      join.onRef('cases.target_id', '=', 'records.id').onRef('cases.type', '=', 'records.kind'),
    )
    .select(['id', 'records.author_id', 'fields', 'is_hidden'])
    .where('id', 'in', ids)
    .orderBy('pull_order', 'desc')
    .execute();
  const found = rows.flatMap(({ id, author_id: authorId, fields, is_hidden }) =>
    fields
      ? [{ ...(JSON.parse(fields) as EntryFields), id, authorId, isHidden: is_hidden === 1 }]
      : [],
  );
  const known = await readDogs(
    db,
    found.flatMap(({ dogIds }) => dogIds),
  );
  const entries = found.flatMap((entry): SharedEntry[] => {
    const dogs = entry.dogIds.flatMap((id) => known.get(id) ?? []);
    if (!maySeeEntry(sight, entry, dogs)) return [];
    const { id, date, text, photos } = entry;
    return [
      {
        id,
        date,
        text,
        photos,
        dogs: dogs.filter((dog) => reachOf(sight, dog)).map((dog) => cardOf(dog, now())),
      },
    ];
  });
  return { entries, next: newest.size > PAGE ? (ids.at(-1) ?? null) : null };
}

import { randomUUID } from 'node:crypto';
import { acceptInvitation, createInvitation } from '@doglife/domain/api/households';
import { readAccount } from '@doglife/journal/account';
import { exportJournal } from '@doglife/journal/archive/export';
import { addDog } from '@doglife/journal/dogs/dogs';
import { addEntry } from '@doglife/journal/entries/entries';
import { addPhoto } from '@doglife/journal/photos/files';
import { selectRecords } from '@doglife/journal/records/read';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { roundFix } from '@doglife/journal/walks/tracks';
import { createWalk, walkOfTrack } from '@doglife/journal/walks/walks';
import { must, openTestJournal } from '../../packages/journal/test/support/device';
import { preparedPhoto } from './pictures';

/** A newly installed app, signed in. */
export async function phoneOf(server, email = `${randomUUID()}@example.com`, ports = {}) {
  const { account, api } = await server.signIn(email);
  return Object.assign(await openTestJournal({ api, ...ports }, account), { email, account });
}

export async function syncInOrder(...journals) {
  for (const journal of journals) must(await syncNow(journal));
}

export const newDog = async (journal, name = 'Bori', fields = {}) =>
  must(await addDog(journal, { name, breed: 'mixed', sex: 'f', ...fields }));
export const newPhoto = async (journal) => must(await addPhoto(journal, await preparedPhoto()));
export const newEntry = async (journal, dogId, text, fields = {}) =>
  must(await addEntry(journal, { dogIds: [dogId], date: '2026-05-01', text, ...fields }));

/** Twelve minutes and 1.4 km due north. Returns the outing's id. */
export async function newWalk(journal, dogId, startedAt = Date.UTC(2026, 4, 2, 9)) {
  const fixes = Array.from({ length: 73 }, (_, n) =>
    roundFix({ t: startedAt + n * 10_000, lat: 37.5 + n * 0.000175, lng: 127, accuracyM: 5 }),
  );
  const track = { startedAt, endedAt: startedAt + 720_000, pauses: [], fixes, photoTimes: {} };
  const outingId = randomUUID();
  must(await journal.write((tx) => createWalk(tx, outingId, walkOfTrack(track, [dogId]), track)));
  return outingId;
}

export const recordsOf = (journal, kind) =>
  selectRecords(journal, 'records r WHERE kind = ? ORDER BY date, at, id', [kind]);
export const textsOf = async (journal) =>
  (await recordsOf(journal, 'entry')).map(({ text }) => text).sort();

export async function joinHousehold(keeper, member) {
  const { code } = must(
    await callAndSync(keeper, createInvitation, { id: (await readAccount(keeper)).householdId }),
  );
  must(await callAndSync(member, acceptInvitation, { code }));
  await syncInOrder(keeper);
}

export const PAGE_WORDS = {
  language: 'en',
  title: 'Dog Life',
  private: 'Private',
  route: 'Route',
  month: String,
  date: String,
  walk: ({ distanceM }) => `${distanceM} m`,
};

export async function exportOf(journal) {
  const chunks = [];
  must(
    await exportJournal(journal, async (bytes) => void chunks.push(Buffer.from(bytes)), {
      words: PAGE_WORDS,
    }),
  );
  return Buffer.concat(chunks);
}

export const asFile = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

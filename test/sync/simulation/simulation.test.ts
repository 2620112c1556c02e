import { ensurePhoto } from '@doglife/journal/photos/files';
import { selectRecords } from '@doglife/journal/records/read';
import { listFailedWrites, retryRecord } from '@doglife/journal/sync/failed-writes';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { expect, onTestFinished, test } from 'vitest';
import { must } from '../../../packages/journal/test/support/device';
import { preparedPhoto } from '../../support/pictures';
import { startServer } from '../../support/server';
import { createDevice } from './device';
import { createLedger } from './ledger';
import { membershipActions } from './membership';
import { contentOf, entriesOf, ownerActions } from './owner';
import { seeded } from './random';

const STEPS = 120;
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 25) }, (_, n) => FIRST_SEED + n);

const COUPLE = ['mina', 'mina', 'joon', 'joon'];
/** Whose each device is, and the weights of the actions that differ. */
const CASTS = [
  { title: 'one owner', names: ['mina', 'mina', 'mina'], dogs: 4, changes: 0, handOvers: 0 },
  { title: 'a keeper and a member', names: COUPLE, dogs: 4, changes: 4, handOvers: 0 },
  { title: 'keepers in turn', names: COUPLE, dogs: 12, changes: 3, handOvers: 5 },
];
const castOf = (seed) => CASTS[seed % CASTS.length];

async function retryFailed({ journal }) {
  for (const { recordId, canRetry } of await listFailedWrites(journal)) {
    if (canRetry) await retryRecord(journal, recordId);
  }
}

async function createWorld(seed) {
  const server = await startServer();
  const ledger = createLedger();
  const leaks = [];
  const onSent = (device, body) =>
    leaks.push(...ledger.secretsOf(device).filter((item) => body.includes(item)));
  const world = {
    server,
    ledger,
    leaks,
    onSent,
    cast: castOf(seed),
    random: seeded(seed),
    photo: await preparedPhoto(),
    delayed: [],
    hasFaults: true,
  };
  const { names } = world.cast;
  const signIn = (name) => server.signIn(`${name}@example.com`);
  if (names.includes('joon'))
    world.membership = membershipActions(world, await signIn('mina'), await signIn('joon'));
  const all = [];
  for (const name of [...names, ...new Set(names)])
    all.push(await createDevice(world, await signIn(name)));
  onTestFinished(() => Promise.all([server, ...all].map((part) => part.close())));
  return { world, devices: all.slice(0, names.length), newDevices: all.slice(names.length) };
}

async function live(world, devices) {
  const { random, server, delayed, cast, membership } = world;
  const { write, edit, remove, keepDogs } = ownerActions(world);
  const backups = [await server.backUp()];
  const weighted = [
    [14, write],
    [30, edit],
    [3, remove],
    [cast.dogs, keepDogs],
    [3, retryFailed],
    [cast.changes, membership?.change],
    [cast.handOvers, membership?.handOver],
    [34, ({ journal }) => syncNow(journal, random.pick(['all', 'all', 'records']))],
    [7, async () => delayed.splice(random.below(delayed.length || 1), 1)[0]?.()],
    [3, async () => backups.push(await server.backUp())],
    [2, () => random.pick(backups)()],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  await devices[0].act(keepDogs);
  await membership?.change();
  for (let step = 0; step < STEPS; step++) await random.pick(devices).act(random.pick(weighted));
}

const RUNS = SEEDS.map((seed) => [seed, castOf(seed).title]);

test.each(RUNS)('devices under faults, seed %i: %s', async (seed) => {
  const { world, devices, newDevices } = await createWorld(seed);
  await live(world, devices);

  world.hasFaults = false;
  for (let round = 0; round < 4; round++) {
    for (const device of devices) {
      await retryFailed(device);
      must(await syncNow(device.journal));
    }
    for (const deliver of world.delayed.splice(0)) await deliver();
  }
  for (const { journal } of newDevices) must(await syncNow(journal));

  const sharedOn = ({ journal }) =>
    selectRecords(journal, 'records r WHERE NOT is_private ORDER BY id');
  const found = new Set();
  for (const device of devices) {
    const { journal } = device;
    const shared = await sharedOn(newDevices.find(({ userId }) => userId === device.userId));
    expect(await sharedOn(device), 'devices converge').toEqual(shared);
    const entries = await entriesOf(journal);
    const returned = [...shared, ...entries].filter(({ id }) => world.ledger.deletedIds.has(id));
    expect(returned, 'nothing deleted returns').toEqual([]);
    const failed = await listFailedWrites(journal);
    expect(
      failed.filter(({ canRetry }) => canRetry),
      'no write waits for ever',
    ).toEqual([]);
    for (const item of [...entries, ...failed].flatMap(contentOf)) {
      if (item.startsWith('word') || (await ensurePhoto(journal, item, 'full')).ok) found.add(item);
    }
  }
  const expected = world.ledger.expected();
  expect(
    expected.filter((item) => !found.has(item)),
    'no saved words or photos are lost',
  ).toEqual([]);
  for (const newDevice of newDevices)
    for (const id of (await sharedOn(newDevice))
      .flatMap(contentOf)
      .filter((item) => !item.startsWith('word') && expected.includes(item))) {
      expect(
        (await ensurePhoto(newDevice.journal, id, 'full')).ok,
        'shared photos are on the server',
      ).toBe(true);
    }
  expect(world.leaks, 'nothing private is sent, and a removed member receives nothing').toEqual([]);
  expect(world.server.lines.filter((line) => line.includes('request failed'))).toEqual([]);
});

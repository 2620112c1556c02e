import { reportPresence, searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { sync } from '@doglife/domain/api/sync';
import { cellOf } from '@doglife/domain/geo/cell';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { creation, ownerWithDog, syncAs } from '../support/requests';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const DAY = 86_400_000;
const at = (lat, lng) => cellOf({ lat, lng });
const search = async (viewer, cell) => must(await viewer.api.call(searchNeighbourhood, { cell }));
const presenceOf = async ({ account }) =>
  (await server.dump()).presence.filter((row) => row.user_id === account.id);

async function neighbour(cell, join = true) {
  const owner = await ownerWithDog(server);
  must(await owner.api.call(reportPresence, { cell, join }));
  return owner;
}

test('nobody is shown or stored before agreeing, or after leaving; the hidden may browse', async () => {
  const cell = at(10, 10);
  const [hidden, shown] = [await neighbour(cell, false), await neighbour(cell)];
  expect(await presenceOf(hidden)).toEqual([]);
  expect((await search(shown, cell)).dogs).toEqual([]);
  expect((await search(hidden, cell)).dogs).toMatchObject([{ id: shown.dog.recordId }]);

  await shown.api.call(sync, { mutations: [], cursors: {}, leaveNeighbourhood: true });
  await shown.api.call(reportPresence, { cell });
  expect([await presenceOf(shown), await search(hidden, cell)]).toEqual([
    [],
    { cells: [], dogs: [] },
  ]);
});

test('one or two dogs have no number, only public dogs count, and rows tell no place or time', async () => {
  const [here, next] = [at(20, 20), at(20.0055, 20)];
  const [viewer, busy] = [await ownerWithDog(server), await neighbour(next)];
  await syncAs(
    busy,
    ['public', 'public', 'friends', 'private'].map((visibility) =>
      creation(busy, 'dog', { visibility }),
    ),
  );
  for (const cell of [here, here, at(20.012, 20)]) await neighbour(cell);
  const { cells, dogs } = await search(viewer, here);
  expect(cells).toEqual([{ cell: here }, { cell: next, count: 3 }]);
  expect(dogs.map(({ id }) => id)).toEqual(dogs.map(({ id }) => id).sort());
  expect(dogs.map(Object.keys)).toEqual(
    Array(5).fill(['id', 'name', 'breed', 'breedName', 'ageMonths', 'photo']),
  );
});

test.each([
  ['the antimeridian', [-16.8, 179.999], [-16.8, -179.999]],
  ['the equator', [0.001, 32.5], [-0.001, 32.5]],
  ['a border in Svalbard', [78.2227, 15.644], [78.2227, 15.646]],
])('neighbours meet across %s', async (_, here, there) => {
  const [a, b] = [await neighbour(at(...here)), await neighbour(at(...there))];
  expect(at(...here)).not.toBe(at(...there));
  expect((await search(a, at(...here))).dogs).toMatchObject([{ id: b.dog.recordId }]);
  expect((await search(b, at(...there))).dogs).toMatchObject([{ id: a.dog.recordId }]);
});

test("a member's opt-in shows none of the keeper's dogs", async () => {
  const cell = at(30, 30);
  const [keeper, sitter] = [await ownerWithDog(server), await neighbour(cell)];
  await server.services.db
    .insertInto('members')
    .values({ household_id: keeper.account.householdId, user_id: sitter.account.id })
    .execute();
  expect((await search(await ownerWithDog(server), cell)).dogs).toMatchObject([
    { id: sitter.dog.recordId },
  ]);
});

test('an account searches 30 cells a day, however fast, and leaves no trail of them', async () => {
  const viewer = await ownerWithDog(server);
  const cells = Array.from({ length: 40 }, (_, n) => at(40, n));
  const results = await Promise.all(
    cells.map((cell) => viewer.api.call(searchNeighbourhood, { cell })),
  );
  expect(results.filter(({ ok }) => ok)).toHaveLength(30);
  await search(viewer, cells[results.findIndex(({ ok }) => ok)]);
  expect(JSON.stringify(await server.dump())).not.toMatch(new RegExp(`"(${cells.join('|')})"`));
  server.clock.aheadMs += DAY;
  expect((await search(viewer, cells[results.findIndex(({ ok }) => !ok)])).dogs).toEqual([]);
});

test('presence ends, and is erased, after 7 days', async () => {
  const cell = at(50, 50);
  const [viewer, owner] = [await ownerWithDog(server), await neighbour(cell)];
  server.clock.aheadMs += 6 * DAY;
  expect((await search(viewer, cell)).dogs).toHaveLength(1);
  server.clock.aheadMs += DAY;
  expect((await search(viewer, cell)).dogs).toEqual([]);
  await server.chores.run();
  expect(await presenceOf(owner)).toEqual([]);
});

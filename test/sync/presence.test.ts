import { cellOf } from '@doglife/domain/geo/cell';
import { readAccount } from '@doglife/journal/account';
import {
  joinNeighbourhood,
  leaveNeighbourhood,
  refreshPresence,
} from '@doglife/journal/neighbourhood';
import { openRecorder } from '@doglife/journal/walks/recorder';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { must, offlineApi } from '../../packages/journal/test/support/device';
import { newDog, phoneOf, syncInOrder } from '../support/journals';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const HOME = { lat: 37.5665, lng: 126.978 };
const PARK = { lat: 37.5443, lng: 127.0374 };
const presenceOf = async ({ userId }) =>
  (await server.dump()).presence.filter((row) => row.user_id === userId);

test('the position is not read before agreeing, and presence is then a user, a cell and a day', async () => {
  const [phone, locate] = [await phoneOf(server), vi.fn(async () => PARK)];
  await syncInOrder(phone);
  await refreshPresence(phone, locate);
  expect(locate).not.toHaveBeenCalled();

  const rowAt = (at) => ({ user_id: phone.userId, cell: cellOf(at), day: expect.any(Number) });
  must(await joinNeighbourhood(phone, HOME));
  expect(await presenceOf(phone)).toEqual([rowAt(HOME)]);
  await refreshPresence(phone, locate);
  expect(await presenceOf(phone)).toEqual([rowAt(PARK)]);
});

test('presence moves neither during a walk nor later for a time offline', async () => {
  const phone = await phoneOf(server);
  const recorder = await openRecorder(phone, () => undefined);
  must(await joinNeighbourhood(phone, HOME));
  const cellAfterReport = async (journal) => {
    await refreshPresence(journal, async () => PARK);
    await syncInOrder(phone);
    return (await presenceOf(phone))[0].cell;
  };
  expect(await cellAfterReport({ ...phone, api: offlineApi })).toBe(cellOf(HOME));
  await recorder.start([await newDog(phone)]);
  expect(await cellAfterReport(phone)).toBe(cellOf(HOME));
  must(await recorder.finish());
  expect(await cellAfterReport(phone)).toBe(cellOf(PARK));
});

test('leaving holds on the phone at once, and the next sync erases the presence', async () => {
  const phone = await phoneOf(server);
  must(await joinNeighbourhood(phone, HOME));
  await leaveNeighbourhood(phone);
  await refreshPresence(phone, async () => PARK);
  expect((await readAccount(phone)).showInNeighbourhood).toBe(false);
  expect(await presenceOf(phone)).toMatchObject([{ cell: cellOf(HOME) }]);
  await syncInOrder(phone);
  expect(await presenceOf(phone)).toEqual([]);
});

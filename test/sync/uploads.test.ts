import { listPosts, savePost } from '@doglife/domain/api/community';
import { contribute } from '@doglife/journal/contribute';
import { sweepPhotos } from '@doglife/journal/photos/sweep';
import { getRecord } from '@doglife/journal/records/read';
import { saveDraft } from '@doglife/journal/store/drafts';
import { startAutoSync } from '@doglife/journal/sync/auto-sync';
import { retryRecord } from '@doglife/journal/sync/failed-writes';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { member, postInput } from '../support/community';
import { newDog, newEntry, newPhoto, phoneOf, syncInOrder } from '../support/journals';
import { startServer } from '../support/server';

let server;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

const failNextUpload = () =>
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(new Error('The store went away.'));

async function phoneWithEntry() {
  const phone = await phoneOf(server);
  const photo = await newPhoto(phone);
  const id = await newEntry(phone, await newDog(phone), 'Park', { photos: [photo] });
  return { phone, photo, id, entry: () => getRecord(phone, 'entry', id) };
}

test('a refused photo fails its entry and stays on the phone, and Retry sends it', async () => {
  const { phone, photo, id, entry } = await phoneWithEntry();
  server.services.config.DOGLIFE_QUOTA_MB = 0;
  await syncInOrder(phone);
  expect(await entry()).toMatchObject({ syncState: 'failed', refusal: 'over-quota' });

  server.services.config.DOGLIFE_QUOTA_MB = 1;
  await sweepPhotos(phone);
  await retryRecord(phone, id);
  await syncInOrder(phone);
  expect((await entry()).syncState).toBe('synced');
  must(await phone.api.downloadPhoto(photo.id, 'full'));
});

test('an upload that fails is tried again by itself, after a wait', async () => {
  const { phone, entry } = await phoneWithEntry();
  const [{ uploadPhoto }, times] = [phone.api, []];
  phone.api.uploadPhoto = (...call) => (times.push(Date.now()), uploadPhoto(...call));
  failNextUpload();
  const sync = startAutoSync(phone);
  onTestFinished(sync.stop);
  // With no event stream, only its own timer can start another try.
  sync.setActive(false);
  await expect.poll(entry, { timeout: 20_000 }).toMatchObject({ syncState: 'synced' });
  expect(times).toHaveLength(2);
  expect(times[1] - times[0]).toBeGreaterThanOrEqual(500);
});

test('a post whose photo did not arrive is sent again from its draft, and is there once', async () => {
  const author = await member(server);
  const phone = await phoneOf(server, author.account.email);
  const post = postInput({ photos: [await newPhoto(phone)] });
  await saveDraft(phone, 'post new', post);
  failNextUpload();
  expect((await contribute(phone, savePost, post)).problem.kind).toBe('unreachable');

  await sweepPhotos(phone);
  must(await contribute(phone, savePost, post));
  expect((await author.ask(listPosts)).items).toMatchObject([{ id: post.id }]);
  must(await author.api.downloadPhoto(post.photos[0].id, 'full'));
});

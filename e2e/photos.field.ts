import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ExifReader from 'exifreader';
import sharp from 'sharp';
import { recordRequests } from './support/requests';
import { addDog, addEntry, cards, expectPhotosShown, signUp, tap, text } from './support/steps';
import { expect, review, test } from './support/test';

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.(jpg|png|webp|heic)$/i.test(name))
    .map((name) => join(folder, name))
    .sort();

const hasPosition = (bytes) =>
  Object.keys(ExifReader.load(bytes)).some((tag) => tag.startsWith('GPS'));

const sketch = (bytes) =>
  sharp(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .resize(16, 16, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
const distance = (a, b) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;

/** Closer to the upright original than to any of its seven turned or mirrored forms. */
async function expectUpright(bytes, path) {
  const { width, height } = await sharp(bytes).metadata();
  if (/heic$/i.test(path)) {
    // Only the app can decode it, so its shape is compared with the one that the file states.
    const stated = await sharp(path).metadata();
    return expect(width / height, path).toBeCloseTo(stated.width / stated.height);
  }
  const [shown, upright] = [await sketch(bytes), await sketch(path)];
  const raw = { width: 16, height: 16, channels: 1 };
  for (let form = 1; form < 8; form++) {
    const turned = await sharp(upright, { raw })
      .flop(form > 3)
      .rotate(90 * form)
      .greyscale()
      .raw()
      .toBuffer();
    expect(distance(shown, upright), path).toBeLessThan(distance(shown, turned));
  }
}

for (const folder of ['photos', 'dogs']) {
  test(`every picture in ${folder}/ is added, shows upright and loses its position`, async ({
    openDevice,
    server,
  }) => {
    const paths = filesIn(join(process.env.FIELD_DATA, folder));
    if (folder === 'photos')
      expect(paths.filter((path) => hasPosition(readFileSync(path))).length).toBeGreaterThanOrEqual(
        2,
      );
    // The test reads the shown pictures' bytes, which the page's own policy forbids.
    const page = await openDevice({ serviceWorkers: 'block', bypassCSP: true });
    const requests = await recordRequests(page);
    await signUp(page, server);
    await addDog(page, 'Bori');

    for (
      let start = 0, size = 1;
      start < paths.length;
      start += size, size = Math.min(10, size + 1)
    ) {
      const photos = paths.slice(start, start + size);
      await addEntry(page, `From ${basename(photos[0])}`, { photos });
      await expect(cards(page).getByText('Pending')).toHaveCount(0, { timeout: 90_000 });
      const shown = await cards(page)
        .filter({ hasText: basename(photos[0]) })
        .locator('img')
        .first()
        .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
      await expectUpright(Buffer.from(shown), photos[0]);
      if (size <= 3) await review(page, `field-${folder}-${size}`);
    }

    const uploads = requests.filter(
      ({ url, body }) => url.includes('/api/photos/') && body.length > 0,
    );
    expect(uploads).toHaveLength(paths.length);
    for (const [index, { url, body }] of uploads.entries()) {
      const served = await Promise.all(
        ['full', 'medium', 'small'].map(async (size) =>
          (await page.request.get(`${url}/${size}`)).body(),
        ),
      );
      for (const copy of [body, ...served]) {
        expect(hasPosition(copy), paths[index]).toBe(false);
        await expectUpright(copy, paths[index]);
      }
    }
    const stored = filesIn(join(server.dataDir, 'photos'));
    expect(stored.length).toBeGreaterThanOrEqual(paths.length * 3);
    expect(stored.filter((path) => hasPosition(readFileSync(path)))).toEqual([]);

    await tap(page, 'Album');
    await expect(text(page, 'Bori’s album')).toBeVisible();
    await review(page, `field-${folder}-album`);
    await page.getByRole('button', { name: 'Photo 2 of' }).first().click();
    await review(page, `field-${folder}-viewer`);
  });
}

test('a HEIC is decoded under the content security policy', async ({ openDevice, server }) => {
  const page = await openDevice();
  await signUp(page, server);
  await addDog(page, 'Bori');
  const heic = filesIn(join(process.env.FIELD_DATA, 'photos')).find((path) => /heic$/i.test(path));
  await addEntry(page, 'From an iPhone', { photos: [heic] });
  await expectPhotosShown(cards(page), 1);
});

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { signUp, text } from './support/steps';
import { expect, review, test } from './support/test';
import { openTab } from './support/walking';

test('both cities load, once, and show on the Places tab', async ({ openDevice, server }) => {
  const folder = join(process.env.FIELD_DATA, 'places');
  const said = readdirSync(folder).map((name) => {
    const [first, second] = [1, 2].map(() =>
      server.doglife('places', 'import', join(folder, name)),
    );
    console.log(`${name}\n${first}`);
    expect(first).toMatch(/^Added [1-9]/);
    expect(second).toMatch(/^Added 0 /);
    return first;
  });
  for (const why of ['refuses dogs', 'takes only cats', 'is no destination'])
    expect(said.join()).toContain(why);

  for (const [name, latitude, longitude, words] of [
    ['seoul', 37.5665, 126.978, /^Vet · /],
    ['salzburg', 47.8028, 12.995, 'Hundeabrichteplatz'],
  ]) {
    const page = await openDevice({
      permissions: ['geolocation'],
      geolocation: { latitude, longitude },
    });
    await signUp(page, server);
    await openTab(page, 'Places');
    if (name === 'seoul') await page.getByRole('radio', { name: 'Vet' }).click();
    await expect(text(page, words).first()).toBeVisible();
    await review(page, `field-places-${name}`);
  }
});

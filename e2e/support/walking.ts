import { METRES_PER_DEGREE } from '@doglife/domain/geo/position';
import { addDog, signUp, tap, text } from './steps';
import { expect } from './test';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Moves a page's clock and position, from this start. */
export function legs(page, { lat, lng, t }) {
  const at = { north: 0, east: 0, t };
  const fixesSeen = () => page.evaluate(() => window.fixesSeen ?? 0);
  return {
    nextDay: () => page.clock.setFixedTime((at.t += 86_400_000)),
    /** Moves evenly, with a fix every `stepSeconds`. */
    async move({ north = 0, east = 0, seconds, stepSeconds = 10 }) {
      await page.evaluate(() => {
        window.watch ??= navigator.geolocation.watchPosition(
          () => (window.fixesSeen = (window.fixesSeen ?? 0) + 1),
        );
      });
      const steps = seconds / stepSeconds;
      for (let step = 0; step < steps; step++) {
        at.north += north / steps;
        at.east += east / steps;
        const before = await fixesSeen();
        await page.clock.setFixedTime((at.t += stepSeconds * 1000));
        await page.context().setGeolocation({
          latitude: lat + at.north / METRES_PER_DEGREE,
          longitude: lng + at.east / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
          accuracy: 5,
        });
        await expect.poll(fixesSeen, { intervals: [5] }).toBeGreaterThan(before);
      }
    },
  };
}

/** An owner with a dog on the Walk tab, whose clock and position the test moves. */
export async function walker({ openDevice, server }, { lat = 37.5, lng = 127, photo } = {}) {
  const t = Date.parse('2026-05-06T10:00+09:00');
  const geolocation = { latitude: lat, longitude: lng, accuracy: 5 };
  const page = await openDevice({ permissions: ['geolocation'], geolocation });
  const email = await signUp(page, server);
  await addDog(page, 'Bori', { photo });
  await page.clock.setFixedTime(t);
  await openTab(page, 'Walk');
  return {
    page,
    email,
    ...legs(page, { lat, lng, t }),
    async start(label = 'Start') {
      await tap(page, label);
      await expect(text(page, /^GPS (good|fair)/)).toBeVisible();
    },
  };
}

export async function finish(page) {
  await tap(page, 'Finish');
  await tap(page, 'Finish and save');
  await expect(text(page, 'Walk saved')).toBeVisible();
}

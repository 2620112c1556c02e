// What has no address of its own: sheets, a walk under way, and empty, failed and offline screens.
import { createRequire } from 'node:module';
import {
  cards,
  field,
  goOffline,
  goOnline,
  newEmail,
  photoFile,
  pickFiles,
  tap,
} from '../support/steps';
import { legs } from '../support/walking';

const load = createRequire(import.meta.url);

/** The app's words in a language, by their keys. */
export const speakerOf = (language) => (key) => {
  const [feature, name] = key.split('.');
  return load(`../../apps/mobile/src/i18n/locales/${feature}.ts`)[language][name];
};

export async function showSignIn({ page, show, say }) {
  await show('welcome', '/');
  await tap(page, say('account.start'));
  await tap(page, say('account.sendCode'));
  await show('sign-in');
  await field(page, say('account.email')).fill(newEmail());
  await tap(page, say('account.sendCode'));
  await field(page, say('account.code')).waitFor();
  await show('sign-in-code');
}

export async function showEmpty({ page, show, say }) {
  for (const name of ['', 'walk', 'neighbourhood', 'places', 'friends', 'alerts'])
    await show(`empty-${name || 'home'}`, `/${name}`);
  await page.goto('/dogs/new');
  await tap(page, say('common.save'));
  await show('dogs-new-refused');
  await goOffline(page);
  await show('community-not-loaded', '/community');
}

export async function showStates({ page, show, say }, screens) {
  await page.goto(screens.album);
  await page.getByTestId('photo-small').filter({ visible: true }).first().click();
  await show('album-viewer');

  await page.goto(screens['dog-find']);
  await field(page, say('story.search')).fill('duck');
  await cards(page).first().waitFor();
  await show('dog-find-results');

  await page.goto('/household');
  await tap(page, say('household.invite'));
  await page.getByRole('dialog').waitFor();
  await show('household-invitation');

  await page.goto('/import');
  await pickFiles(page, say('story.choose'), await photoFile('undated'));
  await page.getByTestId('photo-small').filter({ visible: true }).first().waitFor();
  await show('import-review');

  await page.goto('/community');
  await tap(page, say('community.boards'));
  await show('community-boards');
  await goOffline(page);
  await show('community-offline', '/community');
  await show('home-offline', '/');
  await goOnline(page);
}

export async function showWalk({ page, show, say }, start) {
  const t = Date.now();
  await page.clock.setFixedTime(t);
  await page.goto('/walk');
  await tap(page, say('walks.start'));
  await page.getByText(say('walks.gps-good')).waitFor();
  const { move } = legs(page, { ...start, t });
  for (let n = 0; n < 44; n++) {
    const heading = n / 8 + Math.sin(n / 2) * 0.8;
    const step = { north: 34 * Math.cos(heading), east: 34 * Math.sin(heading) };
    await move({ ...step, seconds: 29, stepSeconds: 29 });
  }
  await show('walk-live');
  await tap(page, say('walks.finish'));
  await show('walk-finish');
  await tap(page, say('walks.finishConfirm'));
  await page.waitForURL(/summary$/);
  await show('walk-summary');
  const address = page.url().replace(/\/summary$/, '');
  await show('walk-route', address);
  await show('walk-trim', `${address}/trim`);
  await show('walk-edit', `${address}/edit`);
}

// Every screen of the demo in each look, with axe and a clean console.
import { DEMO_HOME } from '../../demo/demo';
import { testOnDemo } from '../support/demo';
import { signIn, signUp } from '../support/steps';
import { expect, review } from '../support/test';
import { findScreens } from './addresses';
import { showEmpty, showSignIn, showStates, showWalk, speakerOf } from './states';

const test = testOnDemo(process.env.DEMO_PHOTOS);

const LOOKS = [
  { width: 390, theme: 'light', language: 'en' },
  { width: 390, theme: 'dark', language: 'ko' },
  { width: 320, theme: 'light', language: 'ko' },
  { width: 320, theme: 'dark', language: 'en', textScale: 1.3 },
];

/** A browser has no system text size for this app, so its effect is put on each text. */
const enlargeText = (scale) => {
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')].filter(
    (element) => !element.closest('[role=tablist], [role=group], [data-enlarged]'),
  );
  const sizes = texts.map((element) =>
    ['fontSize', 'lineHeight'].map((name) => [name, parseFloat(getComputedStyle(element)[name])]),
  );
  for (const element of texts) element.dataset.enlarged = '';
  texts.forEach((element, index) =>
    sizes[index].forEach(([name, size]) => (element.style[name] = `${size * scale}px`)),
  );
};

for (const { width, theme, language, textScale } of LOOKS) {
  const look = [width, theme, language, textScale && 'large'].filter(Boolean).join('-');
  const viewport = { width, height: width === 320 ? 640 : 844 };
  const options = {
    permissions: ['geolocation'],
    geolocation: { latitude: DEMO_HOME.lat, longitude: DEMO_HOME.lng, accuracy: 5 },
    colorScheme: theme,
    // The demo's today is this machine's.
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
    viewport,
  };

  /** Turns the page to this look's language, from its next load. */
  async function guideTo(page) {
    await page.evaluate(
      (language) =>
        localStorage.setItem('preferences', JSON.stringify({ state: { language }, version: 0 })),
      language,
    );
    async function show(name, address) {
      if (address) await page.goto(address);
      await expect(page.getByRole('main').or(page.getByRole('dialog')).last()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.waitForTimeout(600);
      if (textScale) await page.evaluate(enlargeText, textScale);
      await review(page, `${look}/${name}`);
    }
    return { page, show, say: speakerOf(language) };
  }

  test(`every screen at ${look}`, async ({ openDevice, server }) => {
    test.setTimeout(600_000);
    const page = await openDevice({ ...options, viewport: { width, height: 1400 } });
    await signIn(page, server, 'mina@example.com');
    const screens = await findScreens(page);
    await page.setViewportSize(viewport);
    const guide = await guideTo(page);
    for (const [name, address] of Object.entries(screens)) await guide.show(name, address);
    await showStates(guide, screens);
    await showWalk(guide, DEMO_HOME);
  });

  test(`a new owner's screens at ${look}`, async ({ openDevice, server }) => {
    await showSignIn(await guideTo(await openDevice(options)));
    const page = await openDevice({ ...options, permissions: [] });
    await signUp(page, server);
    await showEmpty(await guideTo(page));
  });
}

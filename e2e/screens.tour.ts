// Every screen of the demo in each look, with axe and a clean console.
import { DEMO_HOME, startDemo } from '../demo/demo';
import { button, cards, signIn, tap, text } from './support/steps';
import { expect, review, test as base } from './support/test';
import { openTab } from './support/walking';

const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const demo = await startDemo({
        photos: process.env.DEMO_PHOTOS,
        settings: { PORT: '0', DOGLIFE_TILE_URL: 'off' },
      });
      await provide({ ...demo, nextCodeFor: demo.codeFor });
      await demo.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const LOOKS = [
  { width: 390, theme: 'light', language: 'en' },
  { width: 390, theme: 'dark', language: 'ko' },
  { width: 320, theme: 'light', language: 'ko' },
  { width: 320, theme: 'dark', language: 'en', textScale: 1.3 },
];

/** Finds the addresses of the demo's things by using the app. */
async function findScreens(page) {
  const screens = {};
  async function note(name, open) {
    const before = page.url();
    await open();
    await page.waitForURL((url) => url.href !== before);
    screens[name] = page.url();
    await page.goBack();
  }
  await note('entry', () =>
    cards(page)
      .getByText(/^Carried the ball/)
      .click(),
  );
  await note('walk', () =>
    cards(page)
      .getByText(/ km · /)
      .first()
      .click(),
  );
  await note('album', () => tap(page, 'Album'));
  await openTab(page, 'Neighbourhood');
  await note('neighbour', () => text(page, 'Sir Waffles Biscuits').click());
  await openTab(page, 'Community');
  await note('post', () => text(page, /^Itchy paws/).click());
  await openTab(page, 'Places');
  await note('place', () =>
    text(page, /^The Extraordinarily/)
      .last()
      .click(),
  );
  const dog = screens.album.replace(/album$/, '');
  const plain =
    'neighbourhood community places alerts friends friends/moments friends/hello friends/blocked reports settings nickname backup household household/join import delete-account unsent privacy dogs/new entries/new walks/new reminders/new posts/new places/new nowhere';
  return {
    home: '/',
    walks: '/walk',
    ...screens,
    ...Object.fromEntries(
      [
        'care',
        'find',
        'footprints',
        'edit',
        `month?month=${new Date().toISOString().slice(0, 7)}`,
      ].map((name) => [`dog-${name.split('?')[0]}`, dog + name]),
    ),
    'entry-edit': `${screens.entry}/edit`,
    'place-review': `${screens.place}/review`,
    ...Object.fromEntries(plain.split(' ').map((path) => [path.replace('/', '-'), `/${path}`])),
  };
}

/** A browser has no system text size for this app, so its effect is put on each text. */
const enlargeText = (scale) => {
  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')].filter(
    (element) => !element.closest('[role=tablist], [role=group]'),
  );
  const sizes = texts.map((element) =>
    ['fontSize', 'lineHeight'].map((name) => [name, parseFloat(getComputedStyle(element)[name])]),
  );
  texts.forEach((element, index) =>
    sizes[index].forEach(([name, size]) => (element.style[name] = `${size * scale}px`)),
  );
};

for (const { width, theme, language, textScale } of LOOKS) {
  const look = [width, theme, language, textScale && 'large'].filter(Boolean).join('-');
  test(`every screen at ${look}`, async ({ openDevice, server }) => {
    test.setTimeout(600_000);
    const geolocation = { latitude: DEMO_HOME.lat, longitude: DEMO_HOME.lng };
    const page = await openDevice({
      permissions: ['geolocation'],
      geolocation,
      colorScheme: theme,
      // The demo's today is this machine's.
      timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
      viewport: { width, height: width === 320 ? 640 : 844 },
    });
    await expect(button(page, 'Continue with e-mail')).toBeVisible();
    await review(page, `${look}/welcome`);
    await signIn(page, server, 'mina@example.com');
    await page.setViewportSize({ width, height: 1400 });
    const screens = await findScreens(page);
    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    await page.evaluate(
      (language) =>
        localStorage.setItem('preferences', JSON.stringify({ state: { language }, version: 0 })),
      language,
    );
    for (const [name, address] of Object.entries(screens)) {
      await page.goto(address);
      await expect(page.getByRole('main').last()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.waitForTimeout(600);
      if (textScale) await page.evaluate(enlargeText, textScale);
      await review(page, `${look}/${name}`);
    }
  });
}

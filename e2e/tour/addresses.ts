import { cards, tap, text } from '../support/steps';
import { openTab } from '../support/walking';

/** Finds the addresses of the demo's things by using the app. */
export async function findScreens(page) {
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

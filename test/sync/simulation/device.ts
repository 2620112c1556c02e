import { createApi } from '@doglife/journal/api/client';
import { sweepPhotos } from '@doglife/journal/photos/sweep';
import {
  memoryFiles,
  openTestJournal,
  sqliteDriver,
} from '../../../packages/journal/test/support/device';

class Killed extends Error {}

/** A phone running the real journal, with a bad network and a wrong clock, that can die at any step. */
export async function createDevice(world, signIn) {
  const { random } = world;
  const [driver, files] = [sqliteDriver(), memoryFiles()];
  let stepsLeft = Infinity;

  const mortal =
    (step) =>
    async (...values) => {
      if (--stepsLeft < 0) throw new Killed();
      return step(...values);
    };
  const allMortal = (port) =>
    Object.fromEntries(
      Object.entries(port).flatMap(([name, step]) =>
        typeof step === 'function' ? [[name, mortal(step.bind(port))]] : [],
      ),
    );

  async function network(url, { signal: _, ...init }) {
    // A photo that was uploaded while it was shared may still be confirmed by its id.
    if (init.body)
      world.onSent(
        device,
        JSON.stringify([url, typeof init.body === 'string' && JSON.parse(init.body).mutations]),
      );
    async function deliver(body = init.body) {
      const response = await world.server.app.request(url, { ...init, body });
      world.membership?.received(signIn.account.id, await response.clone().text());
      return response;
    }
    const lost = () => Promise.reject(new TypeError('Network request failed'));
    const faults = {
      lostRequest: lost,
      lostReply: () => deliver().then(lost),
      late: () => (world.delayed.push(deliver), lost()),
      repeated: () => (world.delayed.push(deliver), deliver()),
      portal: () => new Response('<h1>Log in</h1>'),
      refused: () =>
        deliver(
          typeof init.body === 'string'
            ? init.body.replace('"imported":false', '"imported":0')
            : undefined,
        ),
    };
    if (!world.hasFaults || !random.chance(25)) return deliver();
    return random.pick(Object.values(faults))();
  }

  async function start() {
    stepsLeft = Infinity;
    if (driver.db.inTransaction) driver.db.exec('ROLLBACK');
    const api = createApi(
      { url: world.server.url, fetch: mortal(network) },
      signIn.account.id,
      signIn.store,
    );
    const now = () => Date.UTC(2000 + random.below(60), 0);
    device.journal = await openTestJournal(
      { driver: allMortal(driver), files: allMortal(files), api, now, newId: random.id },
      signIn.account,
    );
    await sweepPhotos(device.journal);
  }

  const device = {
    journal: null,
    userId: signIn.account.id,
    /** Entries as they were when an editor was opened on them. */
    openEditors: [],
    /** Runs an action. If the app is killed meanwhile, it starts again from its disk. */
    async act(action) {
      stepsLeft =
        world.hasFaults && random.chance(15) ? random.below(random.pick([15, 80])) : Infinity;
      await action(device).catch((error) => {
        if (!(error instanceof Killed)) throw error;
      });
      if (stepsLeft < 0) await start();
      stepsLeft = Infinity;
    },
    close: driver.close,
  };
  await start();
  return device;
}

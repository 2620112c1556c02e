import { startDemo } from '../../demo/demo';
import { test } from './test';

/** Tests whose server is the demo, with these photos or its drawings. */
export const testOnDemo = (photos) =>
  test.extend({
    server: [
      async ({ browserName: _ }, provide) => {
        const demo = await startDemo({ photos, settings: { PORT: '0', DOGLIFE_TILE_URL: 'off' } });
        await provide({ ...demo, nextCodeFor: demo.codeFor });
        await demo.close();
      },
      { scope: 'worker', timeout: 180_000 },
    ],
  });

import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';
import { startServerProcess } from '../../test/support/server-process';

export { expect };

export const test = base.extend({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({ browserName: _ }, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a device of its own. Any error in its console fails the test. */
  openDevice: async ({ browser, server }, provide) => {
    const [contexts, errors] = [[], []];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack));
      context.on('console', (message) => {
        // The browser itself logs each refused or offline request.
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
          errors.push(message.text());
      });
      context.on('request', (request) => {
        if (!/^(blob:|data:|http:\/\/127\.0\.0\.1)/.test(request.url()))
          errors.push(`Left loopback: ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    expect(errors).toEqual([]);
    for (const context of contexts) await context.close();
  },
});

/** Checks a screen with axe, and saves its picture if SCREENSHOTS names a folder. */
export async function review(page, name) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
  expect.soft(violations.map(({ id, nodes }) => `${name}, ${id}: ${nodes[0].html}`)).toEqual([]);
}

import { test as base, expect } from '@playwright/test';
import { disableServiceWorker } from './chromium.js';

export { expect };

/** Playwright's test, failing on any error or warning that the page logs. */
export const test = base.extend({
  /** A pattern for what a test provokes on purpose. */
  expectedConsole: [null, { option: true }],

  context: async ({ context }, run) => {
    await disableServiceWorker(context);
    await run(context);
  },

  cleanConsole: [
    async ({ context, expectedConsole }, run) => {
      const logged = [];
      context.on('weberror', (event) => logged.push(String(event.error())));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) logged.push(message.text());
      });
      await run();
      expect(logged.filter((text) => !expectedConsole?.test(text))).toEqual([]);
    },
    { auto: true },
  ],
});

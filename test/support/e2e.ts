import { test as base, expect } from '@playwright/test';

import { openPhone } from './browser';
import { freshLab } from './lab';

/** What the browser and Firestore log when a request is refused or the network is down. */
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore/;

export const test = base.extend({
  lab: async ({ browser: _browser }, provide) => provide(await freshLab()),

  /** Opens phones. Any error that one of them logs fails the test. */
  phone: async ({ browser, lab: _lab }, provide) => {
    const errors = [];
    await provide(async (user, options) => {
      const page = await openPhone(browser, user, options);
      const note = message => message.type() === 'error' && errors.push(message.text());
      (await page.consoleMessages()).forEach(note);
      errors.push(...(await page.pageErrors()).map(String));
      page.on('console', note).on('pageerror', error => errors.push(String(error.stack)));
      return page;
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(errors.filter(error => !NETWORK_NOISE.test(error))).toEqual([]);
  },
});

export { expect };
export { button, field, pick, signIn, tab, text } from './browser';

import axe from 'axe-core';
import { test as base, expect } from '@playwright/test';
import { createTeam, requestCode } from '../../api/test/support/people.js';
import { startServerForApp } from '../../api/test/support/serverProcess.js';

export { expect };

const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  desk: { viewport: { width: 1440, height: 900 } },
};

/** Gives a device a session of its own, as the sign-in screen would. */
async function signInDevice(context, server, { email }) {
  const { code } = await requestCode(server, email);
  await expect(await context.request.post(`${server.url}/auth/verify`, { data: { email, code }, headers: { 'X-Token-Storage': 'cookie' } })).toBeOK();
}

export const test = base.extend({
  workerServer: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startServerForApp();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The worker's server. Its clock and its reachability are put back after each test. */
  async server({ workerServer }, provide, testInfo) {
    const before = workerServer.output().length;
    await provide(workerServer);
    if (testInfo.status !== testInfo.expectedStatus) {
      const log = workerServer.output().slice(before);
      await testInfo.attach('server log', { body: log.replace(/^Mail to [^]*?^-- end of mail --\n/gm, '') });
    }
    await workerServer.reset();
  },

  baseURL: ({ server }, provide) => provide(server.appUrl),

  /** `createTeam({ ada: 'admin', ben: 'user' })` resolves `{ owner, ada, ben }` in a new organisation. */
  createTeam: ({ server }, provide) => provide((...options) => createTeam(server, ...options)),

  /** `open(person, { size, path, ...contextOptions })` resolves a page on a new device. With `null` for a person, nobody is signed in. */
  async open({ browser, server, baseURL }, provide) {
    const contexts = [];
    const pageErrors = [];

    await provide(async (person, { size = 'phone', path = '/', ...options } = {}) => {
      const context = await browser.newContext({ baseURL, locale: 'en-GB', timezoneId: 'UTC', ...SIZES[size], ...options });
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(event.error().stack));
      if (person) await signInDevice(context, server, person);
      const page = await context.newPage();
      await page.goto(path.startsWith('http') ? path : `/app${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Fails if axe finds a serious or critical violation in what the page shows now. */
export async function expectAccessible(page) {
  // Evaluated, because the content security policy refuses a script tag.
  await page.evaluate(axe.source);
  // A sheet that is still fading in has too little contrast, so only what lasts counts.
  await expect
    .poll(async () => {
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`));
    })
    .toEqual([]);
}

import { expect, test as baseTest } from '@playwright/test';
import { STUB_ERROR_MESSAGE } from './services';

export const TODAY = '2027-04-24';

/** Starts the clock on TODAY, and fails a test whose page logs an error or calls another server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errorMessages = [];
    const requestUrls = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      // React logs a stub's error when an error boundary catches it.
      const isExpected = message.text().includes(STUB_ERROR_MESSAGE);
      if (message.type() === 'error' && !isExpected) {
        errorMessages.push(message.text());
      }
    });
    page.on('request', request => requestUrls.push(request.url()));
    await page.clock.setSystemTime(`${TODAY}T09:41:00-05:00`);

    await runTest(page);

    expect(errorMessages, 'logged errors').toEqual([]);
    expect(
      requestUrls.filter(url => new URL(url).origin !== baseURL),
      'requests to another origin',
    ).toEqual([]);
  },
});

/** scenario is an id from dev/preview/scenarios.js. */
export async function openPreview(page, scenario) {
  await page.goto(`/?scenario=${scenario}&systemBars`);
  await page.getByRole('heading').first().waitFor();
}

/** Mounts the app again on the same stand-ins, so stubs stay in effect. */
export function relaunchApp(page) {
  return page.evaluate(async () => {
    const previousRoot = document.getElementById('root').firstChild;
    window.preview.launchApp();
    while (previousRoot.isConnected) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function relaunchWithRecords(page, records) {
  await page.evaluate(rows => window.preview.seedRecords(rows), records);
  await relaunchApp(page);
}

export async function relaunchWithSettings(page, settings) {
  await page.evaluate(async changes => {
    const { settingsStorage } = window.services;
    const storedSettings = await settingsStorage.readSettings();
    await settingsStorage.writeSettings({ ...storedSettings, ...changes });
  }, settings);
  await relaunchApp(page);
}

/** Waits until a sheet has finished sliding in and the fonts have loaded. */
export async function waitForStableLayout(page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.querySelectorAll('[role=dialog]')].every(
        dialog => new DOMMatrix(getComputedStyle(dialog).transform).isIdentity,
      ),
  );
}

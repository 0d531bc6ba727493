const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/findChromium');

// Vite allows one dev server per project, so tests reuse a running `npm run dev`.
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'out/e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});

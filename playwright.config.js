const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/findChromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://localhost:${port}`;
// Relative to Vite's root. Runs on different ports do not share a build.
const buildDirectory = `../../out/preview-${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'out/e2e',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    baseURL,
    actionTimeout: 30000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: {
      executablePath: findChromium(),
      // An animated scroll would still be moving when a state is inspected.
      args: ['--disable-smooth-scrolling'],
    },
    screenshot: 'only-on-failure',
  },
  // A build loads faster than the dev server, and an edit cannot reload it mid-test.
  webServer: {
    command: [
      `npx vite build --mode development --logLevel error --outDir ${buildDirectory}`,
      `npx vite preview --outDir ${buildDirectory} --port ${port} --strictPort`,
    ].join(' && '),
    // Keeps React's warnings, which the tests treat as errors.
    env: { NODE_ENV: 'development' },
    cwd: __dirname,
    url: baseURL,
  },
});

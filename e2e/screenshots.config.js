const { defineConfig } = require('@playwright/test');
const baseConfig = require('../playwright.config');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

// A project's name, such as "390-light", is its directory in out/screenshots.
module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.js',
  outputDir: '../out/screenshot-failures',
  // On an overloaded machine, Chromium occasionally never answers a capture request.
  retries: 1,
  projects: VIEWPORTS.flatMap(viewport =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/chromium.js';

const launchOptions = chromiumLaunchOptions();
// Without a graphics card Chromium emulates one, which only slows the tests.
launchOptions.args.push('--disable-gpu', '--disable-software-rasterizer');

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a server.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});

import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE} from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  // A service worker stores the whole build for each new phone, so a spec that needs one asks for it.
  use: {...PHONE, serviceWorkers: 'block', launchOptions, actionTimeout: 20_000},
});

import { defineConfig } from '@playwright/test';
import { chromiumOptions, phone } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions: chromiumOptions() },
});

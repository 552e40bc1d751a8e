import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './scripts/lib/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  // Long enough for two polls on a busy machine.
  expect: { timeout: 20_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
})

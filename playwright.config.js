import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './scripts/lib/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  // Long enough for a busy machine.
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    // Without a graphics card, Chromium would spend much of its time emulating one.
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-gpu'] },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})

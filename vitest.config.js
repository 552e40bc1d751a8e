import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const project = (name, options) => ({
  extends: true,
  test: { name, include: [`${name}/**/*.test.js`], ...options },
})

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    // On two cores, beside the browser tests, a test can take ten times as long as alone.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    exclude: ['**/node_modules/**', '**/*.screen.test.js'],
    expect: { requireAssertions: true },
    projects: [
      project('shared'),
      project('backend', { globalSetup: 'backend/testing/globalSetup.js' }),
      project('mobile'),
      project('scripts'),
      project('e2e'),
    ],
  },
})

import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const COMMON = {
  // On two cores, beside the browser tests, a test can take ten times as long as alone.
  testTimeout: 180_000,
  hookTimeout: 180_000,
  exclude: ['**/node_modules/**', '**/*.screen.test.js'],
  expect: { requireAssertions: true },
}
// It ends the writer's thread, so it must see that start.
const WRITER = 'backend/feeds/real/writer/writer.test.js'

const project = (name, options) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: { ...COMMON, name, include: [`${name}/**/*.test.js`], ...options },
})

// Node runs these as they are, several times faster than through Vite, and loads each module once for all files.
const NATIVE = { isolate: false, experimental: { viteModuleRunner: false, nodeLoader: false } }

export default defineConfig({
  test: {
    globalSetup: 'backend/testing/globalSetup.js',
    projects: [
      project('shared', NATIVE),
      project('backend', { ...NATIVE, exclude: [...COMMON.exclude, WRITER] }),
      project('writer', { ...NATIVE, include: [WRITER], isolate: true }),
      project('mobile'),
      project('scripts', NATIVE),
      project('e2e'),
    ],
  },
})

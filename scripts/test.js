import { prepareBrowser } from './lib/prepareBrowser.js'
import { runSideBySide } from './lib/run.js'

// One process a preset: two workers on one preset would each compile the whole app.
const screens = (preset) => `jest --config mobile/jest.config.cjs --runInBand --selectProjects ${preset}`

prepareBrowser()
// Longest first, so that no core is left idle at the end.
await runSideBySide({
  browser: 'playwright test --workers 2',
  unit: 'vitest run --maxWorkers 2',
  'iOS screens': screens('iOS'),
  'Android screens': screens('Android'),
  lint: 'npm run lint',
})

import { prepareBrowser } from './lib/prepareBrowser.js'
import { run } from './lib/run.js'

prepareBrowser()
run('npm run lint')
run('vitest run')
run('jest --config mobile/jest.config.cjs', { env: { EXPO_OFFLINE: '1' } })
run('playwright test')

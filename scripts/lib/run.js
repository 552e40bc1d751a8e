import { spawnSync } from 'node:child_process'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const MOBILE = join(ROOT, 'mobile')

/** The environment of a tool that the project installs. */
export const toolEnv = (extra) => ({
  ...process.env,
  PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
  EXPO_NO_TELEMETRY: '1',
  ...extra,
})

/** Runs a command line to its end, and exits with its status if it fails. */
export function run(command, { cwd = ROOT, env } = {}) {
  const { status } = spawnSync(command, { cwd, env: toolEnv(env), shell: true, stdio: 'inherit' })
  if (status === 0) return
  console.error(`error: "${command}" failed`)
  process.exit(status ?? 1)
}

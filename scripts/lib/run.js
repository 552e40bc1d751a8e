import { spawnSync } from 'node:child_process'
import { availableParallelism } from 'node:os'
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

/** Runs named command lines, one a core, and prints each one's output whole and then the times. Exits if any fails. */
export async function runSideBySide(commands) {
  // On a fresh clone, this module is loaded before anything is installed.
  const { concurrently } = await import('concurrently')
  const env = toolEnv({ EXPO_OFFLINE: '1' })
  const steps = Object.entries(commands).map(([name, command]) => ({ name, command, env }))
  const options = { maxProcesses: availableParallelism(), group: true, timings: true, prefix: 'none' }
  await concurrently(steps, options).result.catch((ended) => {
    const failed = ended.filter(({ exitCode }) => exitCode !== 0).map(({ command }) => command.name)
    console.error(`error: failed: ${failed.join(', ')}`)
    process.exit(1)
  })
}

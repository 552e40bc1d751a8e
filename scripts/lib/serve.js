/** Reads the project's `.env`. Imported late, since on a fresh clone nothing is installed yet. */
export const loadSettings = async () =>
  (await import('../../backend/config/environment.js')).loadEnvironment()

/** Runs `serve --sandbox` in this process, so that signals and the exit status are the server's own. */
export async function serve(flags) {
  // npm moves to the project's folder; a relative --files path means the folder that the user typed it in.
  process.chdir(process.env.INIT_CWD ?? process.cwd())
  process.argv = [...process.argv.slice(0, 2), 'serve', '--sandbox', ...flags]
  await import('../../backend/cli.js')
}

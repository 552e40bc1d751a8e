// A file on this machine, as `--files` and `inspect` name it.
import { readFile, stat } from 'node:fs/promises'
import { Refusal, refuse } from '../errors.js'
import { checkSize } from '../snapshots/limits.js'

const FLAG_HINTS = { symbol: '; pass --symbol', asOf: '; pass --as-of with the date' }

/** One line for the terminal: the file, the cause, and the flag that would help. */
export const describeRefusal = (path, { message, needs }) => `${path}: ${message}${FLAG_HINTS[needs] ?? ''}`

export async function readFileBytes(path) {
  try {
    const stats = await stat(path)
    if (!stats.isFile()) refuse('it is not a file')
    checkSize(stats.size)
    return await readFile(path)
  } catch (error) {
    if (error instanceof Refusal) throw error
    return refuse(/^E[A-Z]+: ([^,]+)/.exec(error.message)?.[1] ?? error.message)
  }
}

// What the log says of the files that were not read. A downloads folder can hold thousands of them.
import { counted } from '../../shared/index.js'
import { describeRefusal } from './file.js'

const MOST_NAMED = 20
const GATHER_MS = 1000

/** Holds its lines back until `start`, and from then on for a second, so that many files share one. */
export function createSkipLog(log, namedByUser) {
  const lastCauses = new Map()
  let gathered = []
  let isStarted = false
  let timer = null

  function flush() {
    clearTimeout(timer)
    timer = null
    // A lone file is most likely the one that the user just downloaded, and is now looking for.
    const isClutter = ({ isUnrelated }) => isUnrelated && gathered.length > 1
    const bad = gathered.filter((skip) => !isClutter(skip))
    const unrelated = gathered.length - bad.length
    gathered = []

    for (const { message } of bad.slice(0, MOST_NAMED)) log(`Skipped ${message}`)
    if (bad.length > MOST_NAMED)
      log(`Skipped ${counted(bad.length - MOST_NAMED, 'more bad file')}; \`inspect FILE\` says why.`)
    if (unrelated > 0)
      log(`Passed over ${counted(unrelated, 'file')} without market data; \`inspect FILE\` says why.`)
  }

  return {
    /** A file that keeps changing, as another program's log does, is told of once for each cause. */
    add(path, error) {
      const message = describeRefusal(path, error)
      if (lastCauses.get(path) === message) return
      lastCauses.set(path, message)
      gathered.push({ path, message, isUnrelated: error.isUnrelated && !namedByUser.has(path) })
      if (isStarted) timer ??= setTimeout(flush, GATHER_MS).unref()
    },
    /** For a file that was read or removed: its next fault is news again. */
    forget(path) {
      if (lastCauses.delete(path)) gathered = gathered.filter((skip) => skip.path !== path)
    },
    start() {
      isStarted = true
      flush()
    },
  }
}

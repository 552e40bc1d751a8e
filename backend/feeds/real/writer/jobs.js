// What the writer thread runs.
import { groupBy } from '../../../../shared/index.js'
import { refuse, Refusal } from '../../../errors.js'
import { readMarketBytes, readPush } from '../../../readers/index.js'
import { checkJsonSize } from '../../../snapshots/limits.js'
import { transact } from '../draft.js'
import { forget } from '../forget.js'
import { mergeContent, scopesOf } from '../ingest.js'
import { recordMinutes, tidyMinutes } from '../intraday/index.js'
import { isFile, LEDGER, recordFile } from '../ledger.js'
import { connectMarket } from './marketPort.js'

// An error's own fields are lost between threads.
const toPlain = (refusal) => ({ ...refusal, message: refusal.message })

function parseBody(bytes) {
  const text = new TextDecoder().decode(bytes)
  checkJsonSize(text)
  try {
    return JSON.parse(text)
  } catch {
    return refuse('The body is not valid JSON.')
  }
}

/** The days, the minutes and the file's receipt are one commit. `untidy` has an input for each `tidy` that is due. */
async function store(market, file, content) {
  let result
  await transact(market, [...scopesOf(content), LEDGER], async (drafts) => {
    const taken = await mergeContent(drafts, content, { origin: file.origin })
    result = { imported: [], untidy: [] }
    for (const [symbol, snapshots] of groupBy(content.snapshots, (snapshot) => snapshot.symbol)) {
      const pushedTime = await recordMinutes(drafts.get(symbol), snapshots)
      if (pushedTime) result.untidy.push({ symbol, pushedTime })
    }
    for (const row of taken) {
      result.imported.push({ ...row, changed: (await drafts.get(row.symbol).finish()).length > 0 })
    }
    if (isFile(file)) await recordFile(drafts.get(LEDGER), file, result)
  })
  return result
}

async function readAndStore(market, file) {
  const { bytes, origin, name, symbol, asOf, rate, now, fetchedAt } = file
  const content =
    origin === 'push'
      ? readPush(parseBody(bytes), { rate, now })
      : await readMarketBytes(bytes, { name, symbol, asOf, rate, now, fetchedAt })
  if (content.nextUrl && origin === 'poll') return { imported: [], nextUrl: content.nextUrl }
  return store(market, file, content)
}

// These would be refused again, whatever arrives meanwhile and however much time passes.
const isFinal = (error) =>
  error instanceof Refusal && error.status < 500 && !error.awaitsChainOf && !error.isTemporary

async function take(market, file) {
  try {
    return await readAndStore(market, file)
  } catch (error) {
    if (isFile(file) && isFinal(error)) {
      const refusal = toPlain(error)
      await transact(market, [LEDGER], (drafts) => recordFile(drafts.get(LEDGER), file, { refusal }))
    }
    throw error
  }
}

const JOBS = { take, tidy: tidyMinutes, forget: (market, { symbol, date }) => forget(market, symbol, date) }

export default async function runJob({ job, input, port }) {
  try {
    return { result: await JOBS[job](connectMarket(port), input) }
  } catch (error) {
    if (error instanceof Refusal) return { refusal: toPlain(error) }
    throw error
  }
}

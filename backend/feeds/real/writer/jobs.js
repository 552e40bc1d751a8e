// What the writer thread runs.
import { refuse, Refusal } from '../../../errors.js'
import { readMarketBytes, readPush } from '../../../readers/index.js'
import { transact } from '../draft.js'
import { createIngest } from '../ingest.js'
import { isFile, LEDGER, recordFile } from '../ledger.js'
import { connectMarket } from './marketPort.js'

// An error's own fields are lost between threads.
const toPlain = (refusal) => ({ ...refusal, message: refusal.message })

function parseBody(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    return refuse('The body is not valid JSON.')
  }
}

async function readAndStore(market, file) {
  const { bytes, origin, name, symbol, asOf, rate, now, fetchedAt } = file
  const content =
    origin === 'push'
      ? readPush(parseBody(bytes), { rate, now })
      : await readMarketBytes(bytes, { name, symbol, asOf, rate, now, fetchedAt })
  if (content.nextUrl && origin === 'poll') return { imported: [], nextUrl: content.nextUrl }

  const changed = await createIngest(market).ingest(content)
  const imported = content.snapshots.map(({ symbol, time, oiDate, chains }) => {
    const contracts = chains.reduce((sum, chain) => sum + chain.contracts.length, 0)
    return { symbol, time, oiDate, series: chains.length, contracts, changed }
  })
  if (isFile(file))
    await transact(market, [LEDGER], (drafts) => recordFile(drafts.get(LEDGER), file, { imported }))
  return { imported }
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

const JOBS = { take }

export default async function runJob({ job, input, port }) {
  try {
    return { result: await JOBS[job](connectMarket(port), input) }
  } catch (error) {
    if (error instanceof Refusal) return { refusal: toPlain(error) }
    throw error
  }
}

import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { temporaryFolder } from '../backend/testing/folders.js'
import { DAY, isSameName, MINUTE, RECORD_KINDS } from '../shared/index.js'
import {
  createPhone,
  loseReply,
  plantSession,
  startSyncServer,
  syncInTurn,
  whileInFlight,
} from './support/syncDevices.js'

// For a longer search: SYNC_SEED=7 SYNC_RUNS=1000 npx vitest run e2e/convergence
const SEARCH = { seed: Number(process.env.SYNC_SEED ?? 1), numRuns: Number(process.env.SYNC_RUNS ?? 40) }

// Every record that an account writes carries that account's symbol.
const SYMBOLS = ['AAPL', 'MSFT']

const phoneIndex = fc.nat(2)
const skew = fc.constantFrom(0, 0, 5000, -5000, DAY, -DAY)
const editOf = (kinds, actions) =>
  fc.record({ kind: fc.constantFrom(...kinds), action: fc.constantFrom(...actions), pick: fc.nat(5) })
const edit = fc.oneof(
  editOf(['notes', 'notes', 'alerts'], ['create', 'change', 'change', 'change', 'remove']),
  editOf(
    ['watchlists'],
    ['create', 'addSymbol', 'addSymbol', 'addSymbol', 'dropSymbol', 'rename', 'reorder', 'reorder', 'remove'],
  ),
)
const step = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
})
const fault = fc.constantFrom(
  'loseRequest',
  'loseReply',
  'sendTwice',
  'editInFlight',
  'rivalInFlight',
  'restartInFlight',
)
const steps = fc.array(
  fc.oneof(
    step('edit', 10, { phone: phoneIndex, edit }),
    step('sync', 5, { phone: phoneIndex }),
    step('faultySync', 6, { phone: phoneIndex, method: fc.constantFrom('get', 'put', 'put'), fault, edit }),
    step('wait', 3, { ms: fc.constantFrom(1, 1000, MINUTE, DAY) }),
    step('setClock', 1, { phone: phoneIndex, skew }),
    step('relaunch', 1, { phone: phoneIndex }),
    step('restart', 1, {}),
    step('switchAccount', 1, { phone: phoneIndex }),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
)

// Each edit of a note or an alert writes a new body or state. The stamp is left out, since the server may amend it.
const versionOf = ({ id, body, state }) => `${id} ${body ?? state}`

/**
 * Three phones and two accounts. `texts` is what users typed and kept, `replaced` the versions that they changed,
 * and `lists` what they did to each watchlist.
 */
async function createWorld(server, run, skews) {
  let serial = 0
  const newId = () => String(++serial).padStart(12, '0')
  const phones = skews.map((ms) => createPhone(server, { skew: ms, newId }))
  const accounts = SYMBOLS.map((symbol) => ({
    symbol,
    email: `${symbol.toLowerCase()}-${run}@example.com`,
    texts: new Set(),
    replaced: new Set(),
    lists: new Map(),
  }))

  function signIn(phone, account) {
    phone.owner = account
    return plantSession(server, phone, account.email)
  }

  // Every symbol is added once, so each has one right fate.
  async function editList(phone, { action, pick }) {
    const { symbol, lists } = phone.owner
    const records = await phone.list('watchlists')
    const target = action === 'create' ? undefined : records[pick % records.length]
    if (!target) {
      const saved = await phone
        .save('watchlists', { name: ['Tech', 'tech', 'Oil'][pick % 3], symbols: [symbol] })
        .catch((error) => void expect(error.message).toMatch(/already/))
      if (saved) lists.set(saved.id, { symbols: new Set([symbol]), names: [], actions: new Set() })
      return
    }
    const { id, symbols } = target
    const expected = lists.get(id)
    const fresh = `S${++serial}`
    const changes = {
      addSymbol: { symbols: [...symbols, fresh] },
      dropSymbol: { symbols: symbols.slice(1) },
      rename: { name: fresh },
      reorder: { order: serial, symbols: symbols.toReversed() },
      remove: { deleted: true },
    }
    await phone.save('watchlists', { id, ...changes[action] })
    expected.actions.add(action)
    if (action === 'addSymbol') expected.symbols.add(fresh)
    if (action === 'dropSymbol') expected.symbols.delete(symbols[0])
    if (action === 'rename') expected.names.push(fresh)
  }

  async function applyEdit(phone, { kind, action, pick }) {
    if (kind === 'watchlists') return editList(phone, { action, pick })
    const { symbol, texts, replaced } = phone.owner
    const records = (await phone.list(kind)).filter(({ state }) => state !== 'triggered')
    const target = action === 'create' ? undefined : records[pick % records.length]
    const body = `text ${++serial}`
    const fields = {
      notes: { symbol, body },
      alerts: {
        contractSymbol: `${symbol}260717C00200000`,
        condition: 'above',
        price: target?.price ?? serial,
        state: target ? 'triggered' : 'active',
      },
    }[kind]
    const isRemoval = target && action === 'remove'
    const saving = isRemoval ? phone.remove(kind, target.id) : phone.save(kind, { id: target?.id, ...fields })
    const saved = await saving.catch((error) => void expect(error.message).toMatch(/already/))
    if (saved && target) replaced.add(versionOf(target))
    if (kind !== 'notes') return
    texts.delete(target?.body)
    if (!isRemoval) texts.add(body)
  }

  const faults = (phone, inFlightEdit) => ({
    loseRequest: (send, lose) => lose(),
    loseReply,
    sendTwice: (send) => send().then(send),
    editInFlight: whileInFlight(() => applyEdit(phone, inFlightEdit)),
    rivalInFlight: whileInFlight(async () => {
      const rival = phones.find((other) => other !== phone)
      await applyEdit(rival, inFlightEdit)
      await syncInTurn(rival)
    }),
    restartInFlight: (send, lose) => send().then(server.restart).then(lose),
  })

  const actions = {
    edit: (phone, { edit }) => applyEdit(phone, edit),
    sync: (phone) => syncInTurn(phone),
    async faultySync(phone, { method, fault, edit }) {
      // So that there is something to push, and an edit in flight meets the very record that was sent.
      await applyEdit(phone, edit)
      phone.faults[method] = [faults(phone, edit)[fault]]
      expect((await phone.sync())?.status ?? null).toBeNull()
      phone.faults[method] = []
    },
    wait: (phone, { ms }) => server.clock.advance(ms),
    setClock: (phone, { skew }) => (phone.skew = skew),
    relaunch: (phone) => phone.relaunch(),
    restart: server.restart,
    switchAccount: (phone) =>
      signIn(
        phone,
        accounts.find((account) => account !== phone.owner),
      ),
  }

  // All three start out holding one record of each kind, so that conflicts come early.
  for (const phone of phones) await signIn(phone, accounts[0])
  for (const kind of RECORD_KINDS) await applyEdit(phones[0], { kind, action: 'create', pick: 0 })
  await syncInTurn(...phones)
  return { phones, accounts, signIn, take: (next) => actions[next.type](phones[next.phone], next) }
}

async function holdings(phone) {
  // An alert's `notice` is the device's own.
  const synced = async (kind) => (await phone.list(kind)).map(({ notice, ...record }) => record)
  const lists = await Promise.all(RECORD_KINDS.map(synced))
  return Object.fromEntries(
    RECORD_KINDS.map((kind, n) => [kind, lists[n].sort((a, b) => a.id.localeCompare(b.id))]),
  )
}

function expectListEditsKept(list, { symbols, names, actions }) {
  if (actions.has('remove')) {
    // Only a later edit of its name or symbols may bring it back.
    if ([...actions].every((action) => ['remove', 'reorder'].includes(action))) expect(list).toBeUndefined()
    return
  }
  expect(new Set(list.symbols)).toEqual(symbols)
  if (names.length > 0) expect(names).toContain(list.name)
  expect(list.order > 0).toBe(actions.has('reorder'))
}

async function expectAgreement(server, { phones, signIn }, account) {
  const newcomer = createPhone(server)
  for (const phone of [...phones, newcomer]) await signIn(phone, account)
  // One round delivers the edits, one the conflict copies that they cause, and one spreads those.
  await syncInTurn(...phones, ...phones, ...phones, newcomer)

  const onServer = await holdings(newcomer)
  for (const phone of phones) {
    expect(await holdings(phone)).toEqual(onServer)
    expect(await phone.summary()).toMatchObject({ queued: 0, stuck: [] })
  }
  const { watchlists, notes } = onServer
  expect(
    Object.values(onServer)
      .flat()
      .filter((record) => account.replaced.has(versionOf(record))),
  ).toEqual([])
  expect(JSON.stringify(onServer)).not.toMatch(SYMBOLS.find((symbol) => symbol !== account.symbol))
  expect(watchlists.filter((a) => watchlists.some((b) => a !== b && isSameName(a.name, b.name)))).toEqual([])
  const bodies = notes.map(({ body }) => body)
  expect(bodies.filter((body) => account.texts.has(body)).sort()).toEqual([...account.texts].sort())
  for (const [id, edits] of account.lists)
    expectListEditsKept(
      watchlists.find((list) => list.id === id),
      edits,
    )
}

test('three phones always converge, keep every list edit and typed note, and keep two accounts apart', async () => {
  const server = await startSyncServer(temporaryFolder())
  onTestFinished(server.stop)
  let run = 0
  const property = fc.asyncProperty(fc.tuple(skew, skew, skew), steps, async (skews, script) => {
    const world = await createWorld(server, ++run, skews)
    for (const next of script) await world.take(next)
    for (const account of world.accounts) await expectAgreement(server, world, account)
  })
  await fc.assert(property, SEARCH)
}, 1_800_000)

import { expect, test } from 'vitest'
import { DAY, LIMITS, MINUTE } from '../../shared/index.js'
import { describeEachStore } from '../testing/stores.js'
import { alert, createUserApp, note, watchlist } from '../testing/users.js'

const NOW = '2026-07-15T15:00:00.000Z'
const LATER = { updatedAt: '2026-07-15T13:00:00.000Z' }
const many = (count, make) => Array.from({ length: count }, (_, n) => make(`r${n}`))
const statuses = (results) => results.map(({ status }) => status)
const namesById = ({ watchlists }) => Object.fromEntries(watchlists.map(({ id, name }) => [id, name]))

describeEachStore('sync', (openStore) => {
  async function start() {
    const app = await createUserApp({ store: await openStore() })
    return { ...app, ...(await app.guest()) }
  }

  test("records with only the specification's fields come back as they were sent", async () => {
    const { push, pull, user } = await start()
    const body = '<b>"$where"</b> \u0000 \ud83d 📈'
    const batch = { watchlists: [watchlist('w')], notes: [note('n', { body })], alerts: [alert('a')] }
    const stored = Object.values(batch).map(([record]) => ({ ...record, deleted: false, userId: user.id }))
    expect(await push(batch)).toMatchObject(
      stored.map((record) => ({ id: record.id, status: 'saved', record })),
    )
    const { watchlists, notes, alerts, hasMore } = await pull()
    expect([[...watchlists, ...notes, ...alerts], hasMore]).toEqual([stored, false])
  })

  test('the cursor follows arrival, so an old stamp is not missed, and nothing comes twice', async () => {
    const { push, pull } = await start()
    await push({ notes: [note('today', LATER)] })
    const first = await pull()
    await push({ notes: [note('yesterday', { updatedAt: '2026-07-14T12:00:00Z' })] })
    const second = await pull(first.cursor)
    expect(second).toMatchObject({ notes: [{ id: 'yesterday' }], reset: false })
    expect(await pull(second.cursor)).toMatchObject({ notes: [], cursor: second.cursor })
  })

  test('a cursor that this database did not give this user brings everything', async () => {
    const { push, pull, guest } = await start()
    await push({ notes: [note('n')] })
    const ahead = (await pull()).cursor.replace(/\d+$/, '2')
    for (const since of [NOW, '0', ahead, (await (await guest()).pull()).cursor]) {
      expect(await pull(since)).toMatchObject({ notes: [{ id: 'n' }], reset: true })
    }
  })

  test.each([
    ['count', 1000, ''],
    ['size', 150, 'x'.repeat(5000)],
  ])('pages are cut by %s, and an edit between pages is not lost', async (by, count, body) => {
    const { push, pull } = await start()
    await push({ notes: many(count, (id) => note(id, { body })) })
    const replies = [await pull()]
    await push({ notes: [note('r0', { ...LATER, body: 'edited' })] })
    while (replies.at(-1).hasMore) replies.push(await pull(replies.at(-1).cursor))
    const received = replies.flatMap(({ notes }) => notes)
    expect(replies[0].notes.length).toBeLessThan(count)
    expect([received.length, received.at(-1).body]).toEqual([count + 1, 'edited'])
  })

  test('an older version is superseded, and a retried push changes nothing', async () => {
    const { push, pull } = await start()
    const newer = { notes: [note('n', { ...LATER, body: 'newer' })] }
    await push(newer)
    const { cursor } = await pull()
    expect(await push({ notes: [note('n')] })).toMatchObject([
      { status: 'superseded', record: { body: 'newer' } },
    ])
    expect(statuses(await push(newer))).toEqual(['saved'])
    expect((await pull()).cursor).toBe(cursor)
  })

  test('a later edit that says it is based on another version than the stored one is superseded', async () => {
    const { push } = await start()
    await push({ notes: [note('n', LATER)] })
    const edit = (basedOn) => ({ notes: [note('n', { updatedAt: NOW, body: 'edited', basedOn })] })
    expect(await push(edit(note('n').updatedAt))).toMatchObject([{ status: 'superseded', record: LATER }])
    for (let sending = 0; sending < 2; sending++)
      expect(statuses(await push(edit(LATER.updatedAt)))).toEqual(['saved'])
  })

  test('a future stamp is clamped, and its retry changes nothing, even once that time has come', async () => {
    const { push, clock } = await start()
    const fast = { notes: [note('n', { body: 'fast', updatedAt: '2026-07-15T16:00:00Z' })] }
    const clamped = [{ status: 'saved', record: { updatedAt: NOW } }]
    expect(await push(fast)).toMatchObject(clamped)
    clock.advance(MINUTE)
    expect(await push(fast)).toMatchObject(clamped)

    await push({ notes: [note('n', { body: 'later', updatedAt: '2026-07-15T15:00:30Z' })] })
    clock.advance(DAY)
    expect(await push(fast)).toMatchObject([{ status: 'superseded', record: { body: 'later' } }])
  })

  test('a batch that holds two future versions of one record can be retried too', async () => {
    const { push } = await start()
    const batch = {
      notes: [2098, 2099].map((year) => note('n', { body: `${year}`, updatedAt: `${year}-01-01T00:00Z` })),
    }
    const results = await push(batch)
    expect(results).toMatchObject([{ status: 'superseded' }, { status: 'saved', record: { body: '2099' } }])
    expect(await push(batch)).toEqual(results)
  })

  test('equal stamps end alike in either order and in one batch, and a tombstone beats them', async () => {
    const { push, pull } = await start()
    const [a, b] = ['a', 'b'].map((body) => (id) => note(id, { body }))
    await push({ notes: [a('1'), b('2'), note('4', { deleted: true })] })
    const results = await push({ notes: [b('1'), a('2'), a('3'), b('3'), b('4')] })
    expect(statuses(results)).toEqual(['saved', 'superseded', 'superseded', 'saved', 'superseded'])
    expect(Object.fromEntries((await pull()).notes.map(({ id, body }) => [id, body]))).toEqual({
      1: 'b',
      2: 'b',
      3: 'b',
      4: '',
    })
  })

  test('a tombstone is kept, without its text', async () => {
    const { push, pull } = await start()
    await push({ watchlists: [watchlist('w')], notes: [note('n')] })
    await push({
      watchlists: [{ id: 'w', deleted: true, ...LATER }],
      notes: [note('n', { deleted: true, ...LATER })],
    })
    expect(await pull()).toMatchObject({
      watchlists: [{ id: 'w', deleted: true, name: '', symbols: [] }],
      notes: [{ id: 'n', deleted: true, title: '', body: '' }],
    })
  })

  test('each bad record is refused by itself, with the reason', async () => {
    const { push, pull } = await start()
    const bad = [
      null,
      'text',
      note({ $gt: '' }),
      note('long', { body: 'x'.repeat(5001) }),
      note('when', { updatedAt: 'now' }),
    ]
    const results = await push({
      notes: [...bad, note('good')],
      alerts: [alert('free', { price: 0 }), alert('good')],
    })
    expect(statuses(results)).toEqual([...Array(5).fill('refused'), 'saved', 'refused', 'saved'])
    expect(results[3]).toMatchObject({
      id: 'long',
      reason: 'invalid',
      record: null,
      message: expect.stringMatching('5000'),
    })
    expect(await pull()).toMatchObject({ notes: [{ id: 'good' }], alerts: [{ id: 'good' }] })
  })

  test('a push past the limits, or of the wrong shape, saves nothing', async () => {
    const { call, pull } = await start()
    const put = (body) => call('put', '/sync').send(body)
    await put({ notes: many(LIMITS.pushRecords + 1, note) }).expect(413)
    await put({ notes: [note('n'), note('big', { body: 'x'.repeat(LIMITS.pushBytes) })] }).expect(413)
    await put({ notes: note('n') }).expect(400)
    await put('notes=1').expect(400)
    expect((await pull()).notes).toEqual([])
  })

  test('a second list with a name is renamed, once, and still fits 40 characters', async () => {
    const { push, pull } = await start()
    const long = 'x'.repeat(40)
    await push({ watchlists: [watchlist('a', { name: 'Tech' }), watchlist('l1', { name: long })] })
    const clash = [
      watchlist('c', { name: 'Tech', ...LATER }),
      watchlist('b', { name: ' TECH ' }),
      watchlist('l2', { name: long }),
    ]
    const results = await push({ watchlists: clash })
    expect(await push({ watchlists: clash })).toEqual(results)
    expect(namesById(await pull())).toEqual({
      a: 'Tech',
      b: 'TECH (2)',
      c: 'Tech (3)',
      l1: long,
      l2: `${'x'.repeat(36)} (2)`,
    })
  })

  test('names and slots are judged by what the whole batch leaves', async () => {
    const { push, pull } = await start()
    await push({ watchlists: many(20, watchlist) })
    const edit = (id, fields) => watchlist(id, { ...LATER, ...fields })
    const swap = [edit('r0', { name: 'r1' }), edit('r1', { name: 'r0' })]
    const results = await push({
      watchlists: [edit('new', { name: 'r2' }), ...swap, edit('r2', { deleted: true })],
    })
    expect(statuses(results)).toEqual(Array(4).fill('saved'))
    expect(namesById(await pull())).toMatchObject({ r0: 'r1', r1: 'r0', new: 'r2' })
  })

  test('the 21st list and the 51st active alert are refused for the limit, and the others stay editable', async () => {
    const { push } = await start()
    await push({ watchlists: many(20, watchlist), alerts: many(50, alert) })
    const results = await push({
      watchlists: [watchlist('extra'), watchlist('r0', { name: 'Renamed', ...LATER })],
      alerts: [alert('extra'), alert('done', { state: 'triggered', triggeredAt: NOW })],
    })
    expect(results.map(({ status, reason }) => reason ?? status)).toEqual([
      'limit',
      'saved',
      'limit',
      'saved',
    ])
  })

  test('the 5,001st note is refused until one is deleted, and the others stay editable', async () => {
    const { push } = await start()
    const notes = many(LIMITS.notes, note)
    while (notes.length > 0) await push({ notes: notes.splice(0, LIMITS.pushRecords) })
    expect(
      await push({ notes: [note('extra'), note('r0', { ...LATER, body: 'x'.repeat(99) })] }),
    ).toMatchObject([
      { reason: 'limit', message: 'You can have at most 5,000 notes. Delete one to make room.' },
      { status: 'saved' },
    ])
    const swap = [note('r0', { updatedAt: NOW, deleted: true }), note('extra'), note('another')]
    expect(statuses(await push({ notes: swap }))).toEqual(['saved', 'saved', 'refused'])
  })

  test('an account is full at 16 MB, of tombstones too, and can still delete and end an alert', async () => {
    const { push } = await start()
    await push({ alerts: [alert('a')] })
    const notes = many(840, (id) => note(id, { body: '📈'.repeat(5000) }))
    const results = []
    while (notes.length > 0) results.push(...(await push({ notes: notes.splice(0, 100) })))
    expect(statuses(results).indexOf('refused')).toBe(831)
    const tombstones = await push({ notes: many(200, (id) => note(`gone-${id}`, { deleted: true })) })
    expect(tombstones.at(-1)).toMatchObject({
      reason: 'limit',
      message: expect.stringMatching('at most 16 MB'),
    })

    const ended = alert('a', {
      ...LATER,
      state: 'triggered',
      triggeredAt: NOW,
      createdAt: NOW,
      source: 'simulated',
    })
    expect(statuses(await push({ alerts: [ended] }))).toEqual(['saved'])
    expect(statuses(await push({ notes: [note('r0', { ...LATER, deleted: true }), note('new')] }))).toEqual([
      'saved',
      'saved',
    ])
  })

  test("the store lists every user's live watchlists and active alerts", async () => {
    const { push, guest, store } = await start()
    await push({
      watchlists: [watchlist('gone', { deleted: true })],
      alerts: [alert('a'), alert('off', { state: 'cancelled' })],
    })
    await (await guest()).push({ watchlists: [watchlist('w')], alerts: [alert('b')] })
    const ids = async (kind) => (await store.records.inUse(kind, 9)).map(({ id }) => id).sort()
    expect([await ids('watchlists'), await ids('alerts')]).toEqual([['w'], ['a', 'b']])
    expect(await store.records.inUse('alerts', 1)).toHaveLength(1)
  })

  test('pushes that race keep the limit, and a reader among them misses nothing', async () => {
    const { push, pull } = await start()
    const pushes = Promise.all(
      many(8, (id) => push({ watchlists: many(3, (suffix) => watchlist(id + suffix)) })),
    )
    const seen = []
    let cursor
    async function read() {
      const page = await pull(cursor)
      seen.push(...page.watchlists)
      cursor = page.cursor
    }
    for (let round = 0; round < 8; round++) await read()
    const saved = (await pushes).flat().filter(({ status }) => status === 'saved')
    await read()
    expect([saved.length, seen.length]).toEqual([20, 20])
  })

  test("a deleted account's cursor is told apart from another database's", async () => {
    const { guest, pull, call } = await start()
    const [{ cursor }, { cursor: foreign }] = [await pull(), await (await start()).pull()]
    expect(await pull(cursor)).toMatchObject({ reset: false, replaced: false })
    await call('delete', '/auth/account').expect(200)
    const successor = await guest()
    expect(await successor.pull(cursor)).toMatchObject({ reset: true, replaced: true })
    expect(await successor.pull(foreign)).toMatchObject({ reset: true, replaced: false })
  })

  test("an id or a userId never reaches another user's record, and other fields are dropped", async () => {
    const { guest, ...ann } = await start()
    const bob = await guest()
    await ann.push({ notes: [note('n')] })
    const extras = { userId: ann.user.id, plan: 'advanced', passcodeHash: 'hash' }
    await bob.push({ ...extras, notes: [note('n', { ...LATER, ...extras, body: 'his' })] })
    expect((await ann.pull()).notes).toEqual([note('n', { userId: ann.user.id })])
    expect((await bob.pull()).notes).toEqual([note('n', { ...LATER, body: 'his', userId: bob.user.id })])
    expect((await bob.plan()).plan).toBe('free')
  })
})

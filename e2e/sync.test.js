import { describe, expect, test } from 'vitest'
import { DAY, MINUTE } from '../shared/index.js'
import { BATCH } from '../mobile/src/services/sync/syncQueue.js'
import { loseReply, startSyncTest, syncInTurn, whileInFlight } from './support/syncDevices.js'

const ALERT = { contractSymbol: 'AAPL260717C00200000', condition: 'above', price: 2 }
const fieldOf = async (phone, kind, field) => (await phone.list(kind)).map((record) => record[field]).sort()
const names = (phone) => fieldOf(phone, 'watchlists', 'name')
const bodies = (phone) => fieldOf(phone, 'notes', 'body')
const notes = (count, body = '') => Array(count).fill({ symbol: 'AAPL', body })

/** Two phones of one account that both hold this record. */
async function twoPhonesWith(kind, record, skews = []) {
  const { server, phoneOf } = await startSyncTest()
  const [a, b] = [await phoneOf(undefined, { skew: skews[0] }), await phoneOf(undefined, { skew: skews[1] })]
  const { id } = await a.save(kind, record)
  await syncInTurn(a, b)
  const later = () => server.clock.advance(MINUTE)
  later()
  return { server, a, b, id, later }
}
const twoPhonesWithList = (skews) => twoPhonesWith('watchlists', { name: 'Tech' }, skews)
const twoPhonesWithNote = () => twoPhonesWith('notes', { symbol: 'AAPL', title: 'Idea', body: 'first' })

describe('order', () => {
  test('an edit made offline yesterday reaches a phone that has synced since', async () => {
    const { server, a, b, id } = await twoPhonesWithList()
    await a.save('watchlists', { id, name: 'Yesterday' })
    server.clock.advance(DAY)
    await b.save('watchlists', { name: 'Today' })
    await syncInTurn(b, b, a, b)
    expect(await names(b)).toEqual(['Today', 'Yesterday'])
  })

  test('the later edit wins, though its clock is slow and the other is fast', async () => {
    const { a, b, id, later } = await twoPhonesWithList([DAY, -DAY])
    await a.save('watchlists', { id, name: 'Earlier' })
    later()
    await b.save('watchlists', { id, name: 'Later' })
    await syncInTurn(b, a, b)
    expect([await names(a), await names(b)]).toEqual([['Later'], ['Later']])
  })

  test('a retried push from a clock that jumped ahead does not undo a later edit', async () => {
    const { a, b, id, later } = await twoPhonesWithList()
    a.skew = DAY
    await a.save('watchlists', { id, name: 'Earlier' })
    a.faults.put.push(loseReply)
    expect(await a.sync()).toMatchObject({ offline: true })
    later()
    await b.save('watchlists', { id, name: 'Later' })
    await syncInTurn(b, a, b)
    expect([await names(a), await names(b)]).toEqual([['Later'], ['Later']])
  })

  test('equal stamps end the same on both phones', async () => {
    const { a, b, id } = await twoPhonesWithList()
    const edits = [
      await a.save('watchlists', { id, name: 'B' }),
      await b.save('watchlists', { id, name: 'A' }),
    ]
    expect(edits[0].updatedAt).toBe(edits[1].updatedAt)
    await syncInTurn(b, a, b)
    expect([await names(a), await names(b)]).toEqual([['B'], ['B']])
  })

  test('a phone that was away cannot bring a deleted list back', async () => {
    const { a, b, id, later } = await twoPhonesWithList()
    await b.save('watchlists', { id, symbols: ['AAPL'] })
    later()
    await a.remove('watchlists', id)
    await syncInTurn(a, b, a)
    expect([await names(a), await names(b)]).toEqual([[], []])
  })
})

describe('in flight', () => {
  test("a push's reply leaves an edit that was made meanwhile", async () => {
    const { a, b, id } = await twoPhonesWithNote()
    await a.save('notes', { id, body: 'sent' })
    a.faults.put.push(whileInFlight(() => a.save('notes', { id, body: 'sent, and more' })))
    await syncInTurn(a, b)
    expect([await bodies(a), await bodies(b)]).toEqual([['sent, and more'], ['sent, and more']])
  })

  test('a pull leaves a newer edit that is still queued', async () => {
    const { a, b, id, later } = await twoPhonesWithList()
    await b.save('watchlists', { id, name: 'Pulled' })
    await syncInTurn(b)
    later()
    a.faults.get.push(whileInFlight(() => a.save('watchlists', { id, name: 'Typed' })))
    a.faults.put.push((send, lose) => lose())
    await a.sync()
    expect(await names(a)).toEqual(['Typed'])
    expect((await a.summary()).queued).toBe(1)
  })

  test('a server that never answers counts as offline after the 10 s timeout, and the queue is kept', async () => {
    const { server, a, id } = await twoPhonesWithList()
    await a.save('watchlists', { id, name: 'Chips' })
    expect(a.requests.at(-1).timeout).toBe(10_000)
    a.client.http.defaults.timeout = 50
    server.parts.app = () => {}
    expect(await a.sync()).toMatchObject({ offline: true })
    expect((await a.summary()).queued).toBe(1)
  })

  test('one sync runs at a time, and the calls made during it share the next', async () => {
    const { a } = await twoPhonesWithList()
    let others
    a.requests.length = 0
    a.faults.get.push((send) => {
      others = Promise.all([a.sync(), a.sync(), a.sync()])
      return send().finally(() => expect(a.requests).toHaveLength(1))
    })
    await syncInTurn(a)
    expect(await others).toEqual([null, null, null])
    expect(a.requests).toHaveLength(2)
  })

  test('a page that cannot be stored leaves the cursor where it was', async () => {
    const { a, b } = await twoPhonesWithList()
    await a.save('watchlists', { name: 'Energy' })
    await a.save('notes', { symbol: 'XOM', body: 'oil' })
    await syncInTurn(a)
    await b.connection.execAsync(
      "CREATE TRIGGER crash BEFORE INSERT ON records WHEN new.kind = 'notes' BEGIN SELECT RAISE(ABORT, 'crash'); END",
    )
    expect((await b.sync()).message).toBe('crash')
    expect(await names(b)).toEqual(['Tech'])

    await b.connection.execAsync('DROP TRIGGER crash')
    await b.relaunch()
    await syncInTurn(b)
    expect([await names(b), await bodies(b)]).toEqual([['Energy', 'Tech'], ['oil']])
  })
})

describe('the queue', () => {
  test('a long queue goes in small batches, and comes down in pages', async () => {
    const { a, b } = await twoPhonesWithList()
    await a.saveMany('notes', [...notes(600), ...notes(150, '語'.repeat(5000))])
    await syncInTurn(a, b)
    const sizes = a.requests
      .filter(({ method }) => method === 'put')
      .map(({ data }) => Buffer.byteLength(data))
    expect(Math.max(...sizes)).toBeLessThan(BATCH.bytes + 1000)
    expect(await b.list('notes')).toEqual(await a.list('notes'))
    expect(await a.summary()).toMatchObject({ queued: 0, stuck: [] })
  })

  test('a refused record stays on the phone with the reason, blocks nothing, and syncs once mended', async () => {
    const { a, b, id } = await twoPhonesWithNote()
    await a.save('notes', { id, body: 'second' })
    await a.connection.runAsync("UPDATE records SET body = json_set(body, '$.trend', 'spiral')")
    await a.save('watchlists', { name: 'Tech' })
    await syncInTurn(a, b)
    expect(await names(b)).toEqual(['Tech'])
    expect(await a.list('notes')).toMatchObject([{ body: 'second', unsynced: 'refused' }])
    expect(await a.summary()).toMatchObject({
      queued: 0,
      stuck: [{ message: expect.stringMatching('trend') }],
    })

    await a.save('notes', { id, trend: 'up' })
    await syncInTurn(a, b)
    expect(await bodies(b)).toEqual(['second'])
  })

  test('two lists named Tech both survive, also when a reply is lost', async () => {
    const { a, b, later } = await twoPhonesWithNote()
    await a.save('watchlists', { name: 'Tech' })
    later()
    await b.save('watchlists', { name: ' tech' })
    await syncInTurn(a)
    b.faults.put.push(loseReply)
    await b.sync()
    await syncInTurn(b, a)
    expect(await names(a)).toEqual(['Tech', 'tech (2)'])
    expect(await names(b)).toEqual(['Tech', 'tech (2)'])
  })

  test.each([
    ['watchlists', 20, (n) => ({ name: `List ${n}` }), { deleted: true }],
    ['alerts', 50, (n) => ({ ...ALERT, price: n + 1 }), { state: 'cancelled' }],
  ])('%s past %i are held back, and sync when there is room', async (kind, limit, make, ending) => {
    const { a, b } = await twoPhonesWithNote()
    const [first] = await a.saveMany(
      kind,
      Array.from({ length: limit }, (_, n) => make(n)),
    )
    await b.saveMany(kind, [make(100), make(101)])
    await syncInTurn(a, b, a)
    expect(await a.list(kind)).toHaveLength(limit)
    expect((await b.list(kind)).filter(({ unsynced }) => unsynced === 'held')).toHaveLength(2)
    b.requests.length = 0
    await syncInTurn(b)
    expect(b.requests.map(({ method }) => method)).toEqual(['get'])

    await a.save(kind, { id: first.id, ...ending })
    await syncInTurn(a, b, a)
    const { stuck } = await b.summary()
    expect(stuck).toMatchObject([{ state: 'held', message: expect.stringMatching(`at most ${limit}`) }])
    expect(await a.list(kind)).toHaveLength((await b.list(kind)).length - 1)
  })
})

describe('two edits to one list', () => {
  const TECH = { name: 'Tech', symbols: ['A', 'B', 'C'] }
  const expectLists = async (phones, lists) => {
    for (const phone of phones) expect(await phone.list('watchlists')).toMatchObject(lists)
  }

  test.each(['editor', 'sorter'])(
    'a later reorder undoes no edit or deletion, when the %s syncs first',
    async (first) => {
      const { a, b, id, later } = await twoPhonesWith('watchlists', TECH)
      const old = await a.save('watchlists', { name: 'Old', order: 1, symbols: ['X', 'Y'] })
      await syncInTurn(a, b)
      await a.save('watchlists', { id, name: 'Chips', symbols: ['A', 'C', 'D'] })
      await a.remove('watchlists', old.id)
      later()
      await b.saveMany('watchlists', [
        { id: old.id, order: 0, symbols: ['Y', 'X'] },
        { id, order: 1, symbols: ['C', 'A', 'B'] },
      ])
      await syncInTurn(first === 'editor' ? a : b, b, a, b)
      await expectLists([a, b], [{ name: 'Chips', order: 1, symbols: ['C', 'A', 'D'] }])
    },
  )

  test("a symbol pushed between another phone's pull and its push is kept", async () => {
    const { a, b, id, later } = await twoPhonesWithList()
    await a.save('watchlists', { id, symbols: ['A'] })
    later()
    await b.save('watchlists', { id, symbols: ['B'] })
    b.faults.get.push(whileInFlight(() => syncInTurn(a)))
    await syncInTurn(b, a)
    await expectLists([a, b], [{ symbols: ['A', 'B'] }])
  })

  test('an addition whose reply was lost is not replayed over its removal', async () => {
    const { a, b, id } = await twoPhonesWithList()
    await a.save('watchlists', { id, symbols: ['A'] })
    a.faults.put.push(loseReply)
    await a.sync()
    await a.save('watchlists', { id, symbols: ['A', 'B'] })
    await syncInTurn(b)
    await b.save('watchlists', { id, symbols: [] })
    await syncInTurn(b, a, b)
    await expectLists([a, b], [{ symbols: ['B'] }])
  })

  test('symbols that a merge takes past 100 go to a second list', async () => {
    const symbols = Array.from({ length: 99 }, (_, n) => `S${n}`)
    const { a, b, id } = await twoPhonesWith('watchlists', { name: 'Tech', symbols })
    await a.save('watchlists', { id, symbols: [...symbols, 'A'] })
    await b.save('watchlists', { id, symbols: [...symbols, 'B'] })
    await syncInTurn(a, b, a)
    await expectLists([a, b], [{ symbols: [...symbols, 'A'] }, { name: 'Tech (2)', symbols: ['B'] }])
  })
})

describe('two edits to one note', () => {
  test.each(['before', 'during'])(
    'text pushed %s the later sync is kept, title whole, though its phone never syncs again',
    async (when) => {
      const { a, b, id, later } = await twoPhonesWithNote()
      const title = 't'.repeat(80)
      await a.save('notes', { id, title, body: 'earlier' })
      later()
      await b.save('notes', { id, body: 'later' })
      if (when === 'before') await syncInTurn(a)
      else b.faults.get.push(whileInFlight(() => syncInTurn(a)))
      await syncInTurn(b)
      expect(await b.list('notes')).toMatchObject([
        { id, body: 'later' },
        { title, body: 'earlier', isConflictCopy: true },
      ])
      expect((await b.summary()).unsynced).toBe(0)
    },
  )

  test('a later change of sentiment keeps the new text, without a copy', async () => {
    const { a, b, id, later } = await twoPhonesWithNote()
    await a.save('notes', { id, body: 'second' })
    later()
    await b.save('notes', { id, sentiment: 'bearish' })
    await syncInTurn(a, b, a)
    expect(await a.list('notes')).toMatchObject([{ body: 'second', sentiment: 'bearish' }])
  })

  test.each(['loser', 'winner'])(
    'the loser keeps its text as a copy, when the %s syncs first',
    async (first) => {
      const { a: loser, b: winner, id, later } = await twoPhonesWithNote()
      await loser.save('notes', { id, body: 'earlier' })
      later()
      await winner.save('notes', { id, body: 'later' })
      await syncInTurn(first === 'loser' ? loser : winner, winner, loser, winner, loser)
      const expected = [
        { id, title: 'Idea', body: 'later' },
        { title: 'Idea (conflict copy)', body: 'earlier', symbol: 'AAPL' },
      ]
      expect([await loser.list('notes'), await winner.list('notes')]).toMatchObject([expected, expected])
    },
  )

  test('text that a deletion never saw is kept as a copy', async () => {
    const { a, b, id, later } = await twoPhonesWithNote()
    await a.save('notes', { id, body: 'unseen' })
    later()
    await b.remove('notes', id)
    await syncInTurn(a, b, a, b)
    expect(await b.list('notes')).toMatchObject([{ title: 'Idea (conflict copy)', body: 'unseen' }])
  })

  test('edits in turn, lost replies and a deletion make no copy', async () => {
    const { a, b, id } = await twoPhonesWithNote()
    await b.save('notes', { id, body: 'second' })
    b.faults.put.push(loseReply)
    await b.sync()
    await b.save('notes', { id, body: 'third' })
    await syncInTurn(b, a)
    expect(await bodies(a)).toEqual(['third'])
    await a.remove('notes', id)
    await syncInTurn(a, b, a)
    expect([await bodies(a), await bodies(b)]).toEqual([[], []])
  })
})

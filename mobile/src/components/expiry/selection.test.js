import { expect, test } from 'vitest'
import { createStore } from '@/src/utils/createStore'
import { askedByLink, createSelection } from './selection'

const EXPIRIES = ['2026-03-13', '2026-03-20', '2026-03-27', '2026-04-17']
const DAYS = ['2026-03-06', '2026-03-09', '2026-03-10']

function dayOf(expiries) {
  const list = expiries.map((expiry) => ({ root: 'AMD', expiry }))
  const time = Date.parse('2026-03-10T15:00Z')
  return { days: DAYS, date: null, time, list, lastList: list, liveSeries: list, listing: { data: {} } }
}

function open(link = {}, fallback = null) {
  const asked = createStore({ ...askedByLink(link, fallback), filter: 'all', isStripOpen: false })
  const day = createStore(dayOf(EXPIRIES))
  return { asked, day, selection: createSelection({ symbol: 'AMD', asked, day, showsSums: true }) }
}

test('steps taken before anything renders all count, and stop at the ends', () => {
  const { asked, selection } = open()
  const { step, stepDay } = selection.get()
  for (const direction of [-1, 1, 1]) step(direction)
  expect(selection.get().series.expiry).toBe('2026-03-27')
  for (const direction of [1, 1, 1, -1]) step(direction)
  expect(selection.get().series.expiry).toBe('2026-03-27')
  for (const direction of [-1, -1, -1, 1]) stepDay(direction)
  expect(asked.get().date).toBe('2026-03-09')
})

test('a step arrives at the very view that was prepared, unless the list has changed since', () => {
  const { day, selection } = open({ expiry: '2026-03-20' })
  const [before, after] = selection.get().view.neighbours()
  expect([before.series.expiry, after.series.expiry]).toEqual(['2026-03-13', '2026-03-27'])
  selection.get().step(1)
  expect(selection.get().view).toBe(after)

  day.set(dayOf(EXPIRIES.slice(0, 3)))
  expect(selection.get().view).not.toBe(after)
  expect(selection.get().view.steps[1]).toBeUndefined()
})

test('a missing series is reported if a link named it, and quietly replaced if it was only remembered', () => {
  const gone = { root: 'AMD', expiry: '2026-03-06' }
  expect(open(gone).selection.get()).toMatchObject({
    missing: gone,
    hasQuietStandIn: false,
    toRemember: null,
  })

  const { asked, selection } = open({}, gone)
  expect(selection.get()).toMatchObject({ missing: null, hasQuietStandIn: true })
  selection.get().adoptStandIn()
  expect(asked.get().wanted).toEqual({ root: 'AMD', expiry: '2026-03-13' })
  expect(selection.get()).toMatchObject({ hasQuietStandIn: false, isOwn: false })
})

test('a tab that shows no sums shows the last series of one', () => {
  const { asked, day, selection } = open({ through: '2026-03-27' })
  expect(selection.get().through).toBe('2026-03-27')
  const ofChain = createSelection({ symbol: 'AMD', asked, day, showsSums: false })
  expect(ofChain.get()).toMatchObject({ through: null, series: { expiry: '2026-03-27' } })
})

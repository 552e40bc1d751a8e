import { expect, test, vi } from 'vitest'
import { alertStatus, triggerNotice } from './alertWords'
import { createAlertCheck } from './createAlertCheck'

const SET_AT = '2026-03-10T15:00:00.000Z'
const CROSSING = { time: '2026-03-10T15:04:00.000Z', price: 2.05 }
const ALERT = {
  contractSymbol: 'ACME260320C00102500',
  condition: 'above',
  price: 2,
  state: 'active',
  createdAt: SET_AT,
}

function setUp({ count = 1, crossing = CROSSING, status = 'watching' } = {}) {
  const alerts = Array.from({ length: count }, (_, index) => ({ ...ALERT, id: `a${index}` }))
  const checked = {}
  const parts = {
    listAlerts: async () => structuredClone(alerts),
    findCrossings: vi.fn(async (asked) =>
      asked.map(({ id }) => ({ id, status, crossing, checkedTo: CROSSING.time, backfillMark: 'm' })),
    ),
    progress: { read: async () => checked, write: async (news) => Object.assign(checked, news) },
    settle: vi.fn(async (id, changes) =>
      Object.assign(
        alerts.find((stored) => stored.id === id),
        changes,
      ),
    ),
    sync: vi.fn(async () => {}),
    announce: vi.fn(),
  }
  return { ...parts, alerts, ...createAlertCheck(parts), relaunch: () => createAlertCheck(parts) }
}

test('an alert fires once, however many checks overlap or follow, and keeps the price reached', async () => {
  const { check, alerts, announce, findCrossings } = setUp()
  await Promise.all([check(), check()])
  await check()
  expect(alerts[0]).toMatchObject({ state: 'triggered', triggeredAt: CROSSING.time, reachedPrice: 2.05 })
  expect(announce).toHaveBeenCalledTimes(1)
  expect(findCrossings).toHaveBeenCalledTimes(1)
})

test('50 alerts cost one request, and the next launch asks only for what is new', async () => {
  const { check, relaunch, findCrossings, sync } = setUp({ count: 50, crossing: null })
  await check()
  await relaunch().check()
  const [[first], [second]] = findCrossings.mock.calls
  expect([first.length, second.length, first[49].checkedTo]).toEqual([50, 50, undefined])
  expect(second[49]).toMatchObject({ checkedTo: CROSSING.time, backfillMark: 'm' })
  expect(sync).not.toHaveBeenCalled()
})

test('alerts that a merge left over the limit are watched too', async () => {
  const { check, settle, findCrossings } = setUp({ count: 51 })
  await check()
  expect(findCrossings.mock.calls.map(([asked]) => asked.length)).toEqual([50, 1])
  expect(settle).toHaveBeenCalledTimes(51)
})

test.each(['cancelled', 'triggered'])('an alert that another device has %s is left so', async (state) => {
  const { check, alerts, settle, sync } = setUp()
  sync.mockImplementationOnce(async () => (alerts[0].state = state))
  await check()
  expect(settle).not.toHaveBeenCalled()
})

test('a crossing that could not be stored is not announced, and is looked for again', async () => {
  const { check, settle, announce, findCrossings, obstacles } = setUp()
  settle.mockRejectedValueOnce(new Error('The disk is full.'))
  await expect(check()).rejects.toThrow('disk')
  expect(announce).not.toHaveBeenCalled()
  expect(obstacles.get()).toEqual({ a0: 'The disk is full.' })

  await check()
  expect(findCrossings.mock.lastCall[0][0].checkedTo).toBeUndefined()
  expect(announce).toHaveBeenCalledTimes(1)
  expect(obstacles.get()).toEqual({})
})

test.each([
  [null, { state: 'cancelled', expiredAt: '2026-03-20T20:00:00.000Z' }],
  [CROSSING, { state: 'triggered' }],
])('an expired contract ends its alert, and a last crossing still fires: %j', async (crossing, ending) => {
  const { check, alerts } = setUp({ status: 'expired', crossing })
  await check()
  expect(alerts[0]).toMatchObject(ending)
})

test.each([
  ['reading', /still reading/],
  ['unlisted', /no chain/],
])('a status of %s is an obstacle', async (status, why) => {
  const { check, obstacles } = setUp({ status, crossing: null })
  await check()
  expect(obstacles.get().a0).toMatch(why)
})

test.each([
  ['active', {}],
  ['paused', { withoutPlan: 'signInEnded', obstacle: 'Refused.' }],
  ['unchecked', { obstacle: 'Refused.' }],
  ['expired', { withoutPlan: 'free', now: Date.parse('2026-03-21T00:00Z') }],
])('an active record reads as %s with %j', (name, conditions) =>
  expect(alertStatus(ALERT, { now: Date.parse(SET_AT), ...conditions }).name).toBe(name),
)

test('the notice names the contract and the exact price, and says when that is simulated', () => {
  const fired = { ...ALERT, reachedPrice: 2.005, triggeredAt: CROSSING.time }
  expect(triggerNotice({ ...fired, source: 'real' })).toEqual({
    title: 'ACME 102.5 call, Mar 20, 2026',
    body: 'Above 2.00: reached 2.005 on Mar 10, 2026 11:04 ET',
  })
  expect(triggerNotice({ ...fired, source: 'simulated' }).title).toMatch(/^Simulated: /)
  expect(triggerNotice(ALERT).body).toBe('Above 2.00: reached')
})

import { expect, test, vi } from 'vitest'
import { triggerNotice } from './alertWords'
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

function setUp({ count = 1, crossing = CROSSING } = {}) {
  const alerts = Array.from({ length: count }, (_, index) => ({ ...ALERT, id: `a${index}` }))
  const parts = {
    listAlerts: async () => structuredClone(alerts),
    findCrossings: vi.fn(async (asked) =>
      asked.map(({ id }) => ({ id, crossing, checkedTo: CROSSING.time })),
    ),
    settle: vi.fn(async (id, changes) => {
      const alert = alerts.find((stored) => stored.id === id)
      return alert.state === 'active' ? Object.assign(alert, changes) : null
    }),
    sync: vi.fn(async () => {}),
    notifier: { schedule: vi.fn() },
  }
  return { ...parts, alerts, check: createAlertCheck(parts) }
}

test('an alert fires once, however many checks overlap or follow', async () => {
  const { check, alerts, notifier, findCrossings } = setUp()
  await Promise.all([check(), check()])
  await check()
  expect(alerts[0]).toMatchObject({ state: 'triggered', triggeredAt: CROSSING.time })
  expect(notifier.schedule.mock.calls).toEqual([[{ ...alerts[0], reachedPrice: 2.05 }]])
  expect(findCrossings).toHaveBeenCalledTimes(1)
})

test('50 alerts cost one request, and the next asks only for what is new', async () => {
  const { check, findCrossings, sync } = setUp({ count: 50, crossing: null })
  await check()
  await check()
  const asked = findCrossings.mock.calls.map(([alerts]) => [alerts.length, alerts[49].checkedTo])
  expect(asked).toEqual([
    [50, undefined],
    [50, CROSSING.time],
  ])
  expect(sync).not.toHaveBeenCalled()
})

test('alerts that a merge left over the limit are watched too', async () => {
  const { check, notifier } = setUp({ count: 51 })
  await check()
  expect(notifier.schedule).toHaveBeenCalledTimes(51)
})

test.each(['cancelled', 'triggered'])('an alert that another device has %s stays silent', async (state) => {
  const { check, alerts, notifier, sync } = setUp()
  sync.mockImplementationOnce(async () => (alerts[0].state = state))
  await check()
  expect(alerts[0].state).toBe(state)
  expect(notifier.schedule).not.toHaveBeenCalled()
})

test('a crossing that could not be stored is not announced, and is looked for again', async () => {
  const { check, settle, notifier, findCrossings } = setUp()
  settle.mockRejectedValueOnce(new Error('The disk is full.'))
  await expect(check()).rejects.toThrow('disk')
  expect(notifier.schedule).not.toHaveBeenCalled()

  await check()
  expect(findCrossings.mock.lastCall[0][0].checkedTo).toBeUndefined()
  expect(notifier.schedule).toHaveBeenCalledTimes(1)
})

test('the notice names the contract and the exact price, and says when that is simulated', () => {
  const fired = { ...ALERT, reachedPrice: 2.005, triggeredAt: CROSSING.time }
  expect(triggerNotice({ ...fired, source: 'real' })).toEqual({
    title: 'ACME 102.5 call, Mar 20, 2026',
    body: 'Above 2.00: reached 2.005 on Mar 10, 2026 11:04 ET',
  })
  expect(triggerNotice({ ...fired, source: 'simulated' }).title).toMatch(/^Simulated: /)
})

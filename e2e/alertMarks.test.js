// What each device of an account keeps for itself beside an alert, through real syncs.
import { expect, test } from 'vitest'
import { accountOf } from '../mobile/src/services/createSession.js'
import { startSyncTest, syncInTurn } from './support/syncDevices.js'

const ALERT = { contractSymbol: 'AAPL260717C00200000', condition: 'above', price: 2 }
const TRIGGER = { state: 'triggered', triggeredAt: '2026-07-15T15:00:00.000Z', reachedPrice: 2.05 }

const marks = (phone, name, ...args) => phone.alertMarks[name](accountOf(phone.session.state.get()), ...args)
const dueNotification = (phone) => marks(phone, 'advance', null, 'notified')

test('each device announces a trigger once, and one that joins later does not', async () => {
  const { phoneOf } = await startSyncTest()
  const [finder, open, closed] = [await phoneOf(), await phoneOf(), await phoneOf()]
  const { id } = await finder.save('alerts', ALERT)
  await syncInTurn(finder, open)
  await finder.save('alerts', { id, ...TRIGGER })
  await syncInTurn(finder, open, closed)

  for (const phone of [finder, open, closed]) {
    expect(await dueNotification(phone)).toMatchObject([{ id, reachedPrice: 2.05 }])
    await phone.relaunch()
    await syncInTurn(phone)
    expect(await dueNotification(phone)).toEqual([])
  }
  expect(await dueNotification(await phoneOf())).toEqual([])

  await marks(open, 'markSeen', [id])
  await syncInTurn(open, closed)
  expect([(await open.list('alerts'))[0].notice, (await closed.list('alerts'))[0].notice]).toEqual([
    'seen',
    'notified',
  ])
})

test('two devices that find one crossing each announce it once', async () => {
  const { phoneOf } = await startSyncTest()
  const phones = [await phoneOf(), await phoneOf(undefined, { skew: 5000 })]
  const { id } = await phones[0].save('alerts', ALERT)
  await syncInTurn(...phones)
  for (const phone of phones) {
    await phone.save('alerts', { id, ...TRIGGER })
    expect(await dueNotification(phone)).toHaveLength(1)
  }
  await syncInTurn(...phones, ...phones)
  for (const phone of phones) expect(await dueNotification(phone)).toEqual([])
})

test("how far an alert was checked outlasts a sync and a relaunch, and stays the device's own", async () => {
  const { phoneOf } = await startSyncTest()
  const [phone, other] = [await phoneOf(), await phoneOf()]
  const { id } = await phone.save('alerts', ALERT)
  const checked = { [id]: { checkedTo: TRIGGER.triggeredAt, backfillMark: null } }
  await marks(phone, 'writeChecked', checked)
  await syncInTurn(phone, other)
  await phone.relaunch()
  expect(await marks(phone, 'readChecked')).toEqual(checked)
  expect(await marks(other, 'readChecked')).toEqual({ [id]: null })
})

import { describe, expect, test } from 'vitest'
import { alertPrice, firstCrossing, isSetOn, meetsAlert, parsePrice } from './alerts.js'

const quote = (fields) => ({ bid: null, ask: null, last: null, volume: 0, ...fields })
const at = (minute) => `2026-03-10T15:0${minute}:00.000Z`
const history = (...mids) => mids.map((mid, minute) => quote({ time: at(minute), bid: mid, ask: mid }))

describe('the price that alerts watch', () => {
  test.each([
    ['the mid', { bid: 2, ask: 2.1, last: 9, volume: 5 }, 2.05],
    ["today's last without a bid", { bid: 0, ask: 2.1, last: 1.8, volume: 5 }, 1.8],
    ["today's last when the quote is crossed", { bid: 2.2, ask: 2.1, last: 1.8, volume: 5 }, 1.8],
    ["the ask, when today's last is above it", { bid: 0, ask: 0.05, last: 1.8, volume: 5 }, 0.05],
    ["never an earlier day's last", { bid: 0, ask: 2.1, last: 1.8, volume: 0 }, null],
    ['never a last of zero', { last: 0, volume: 5 }, null],
  ])('is %s', (_, fields, price) => expect(alertPrice(quote(fields))).toBe(price))
})

describe('meetsAlert', () => {
  test.each([
    ['above', 1.995, false],
    ['above', 2, true],
    ['above', 2.05, true],
    ['below', 2.005, false],
    ['below', 2, true],
    ['below', 1.9, true],
    ['below', null, false],
  ])('%s 2.00 at %s: %s', (condition, price, met) =>
    expect(meetsAlert({ condition, price: 2 }, price)).toBe(met),
  )

  test('a mid of exactly the threshold counts in both directions, for every quote up to $20', () => {
    const missed = []
    for (let bid = 1; bid <= 2000; bid++) {
      for (let ask = bid; ask <= bid + 60; ask++) {
        const mid = alertPrice(quote({ bid: bid / 100, ask: ask / 100 }))
        const price = (bid + ask) / 200
        if (!['above', 'below'].every((condition) => meetsAlert({ condition, price }, mid)))
          missed.push([bid, ask])
      }
    }
    expect(missed).toEqual([])
  })
})

describe('firstCrossing', () => {
  const alert = { condition: 'above', price: 2, createdAt: at(0) }

  test('finds a crossing that has since reversed', () => {
    expect(firstCrossing(alert, history(1.9, 1.95, 2.05, 2.4, 1.9))).toEqual({ time: at(2), price: 2.05 })
  })

  test('ignores prices from before the alert, and from its own instant', () => {
    expect(firstCrossing({ ...alert, createdAt: at(1) }, history(2.5, 2.5, 1.9))).toBeNull()
  })

  test('an ask alone fires "below", and never "above"', () => {
    const asks = [3, 2].map((ask, minute) => quote({ time: at(minute + 1), bid: 0, ask }))
    expect(firstCrossing({ ...alert, condition: 'below' }, asks)).toEqual({ time: at(2), price: 2 })
    expect(firstCrossing(alert, asks)).toBeNull()
  })

  test('a contract without a price does not count as below', () => {
    expect(firstCrossing({ ...alert, condition: 'below' }, history(3, null, 0))).toBeNull()
  })
})

test('an alert belongs to the feed that it was set on', () => {
  expect(['real', 'simulated', undefined].map((source) => isSetOn({ source }, 'real'))).toEqual([
    true,
    false,
    true,
  ])
})

describe('parsePrice', () => {
  test.each([
    ['2.05', 2.05],
    ['2,05', 2.05],
    [' $2.05 ', 2.05],
    ['$ 2', 2],
    ['.5', 0.5],
    ['2.', 2],
    ['0,125', 0.125],
    ['1,250', 1250],
    ['1,250.50', 1250.5],
  ])('reads %j', (text, price) => expect(parsePrice(text)).toBe(price))

  test.each([
    '',
    '.',
    '$',
    '0',
    '0,00',
    '-2',
    '2.0.5',
    '2,05.1',
    '1e3',
    '0x10',
    'two',
    '2 05',
    '0.00001',
    '9'.repeat(400),
  ])('refuses %j', (text) => expect(parsePrice(text)).toBeNull())
})

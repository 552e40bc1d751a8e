import { expect, test } from 'vitest'
import { readAddress } from './address.js'

const BASE = 'http://127.0.0.1:1'

test('an index takes its own address, where there is one', () => {
  const { urlOf } = readAddress({ url: `${BASE}/{symbol}.json`, indexUrl: `${BASE}/?s=_{symbol}` })
  expect(['BRK.B', 'SPX'].map(urlOf)).toEqual([`${BASE}/BRK.B.json`, `${BASE}/?s=_SPX`])
  expect(readAddress({ url: `${BASE}/{symbol}` }).urlOf('SPX')).toBe(`${BASE}/SPX`)
  expect(readAddress({ indexUrl: `${BASE}/{symbol}` }).urlOf('SPY')).toBeUndefined()
})

test.each([
  ['http', { url: 'hunter2/{symbol}' }],
  ['http', { url: 'file:///hunter2/{symbol}' }],
  ['{symbol}', { url: `${BASE}/hunter2` }],
  ['{symbol}', { url: `${BASE}/hunter2#{symbol}` }],
  ['{symbol}', { indexUrl: 'http://{symbol}.localhost/hunter2/{symbol}' }],
  ['POLL_HEADER', { url: 'http://me:hunter2@127.0.0.1/{symbol}' }],
  ['POLL_KEY', { url: `${BASE}/hunter2/{symbol}?key={key}` }],
  ['POLL_HEADER', { url: `${BASE}/{symbol}`, header: 'hunter2' }],
])('a bad setting names %s, and not the key', (words, settings) => {
  expect(() => readAddress(settings)).toThrow(words)
  expect(() => readAddress(settings)).not.toThrow('hunter2')
})

test('a key is hidden however it is echoed, and the words around it stay', () => {
  const { redact } = readAddress({
    url: `${BASE}/v3/options/Path9Key8/{symbol}?apiKey=qu%2Bery7Key==&limit=250`,
    header: `Authorization: Basic ${btoa('trader:Pass5word')}\nX-Key: HeaderKey123456`,
  })
  const echoes = [
    'path9key8',
    'qu+ery7Key==',
    'apiKey=qu%2Bery7Key',
    'Pass5word',
    '(HEADERKEY123456).',
    '**123456',
    'Head****3456',
    'Head…',
  ]
  for (const echo of echoes)
    expect(redact(`no options for "key ${echo}" past 250 a day`)).toBe(
      'no options for "key …" past 250 a day',
    )
})

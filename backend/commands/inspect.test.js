import { spawnSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { temporaryFolder } from '../testing/folders.js'
import { CLI } from '../testing/processes.js'

const CHAIN = `Date,Symbol,Bid,Ask,Volume,OI,Spot
2025-06-20,ACME250620C00100000,0,0,9,0,100
2025-06-20,ACME260620C00090000,0,0,1,10,100
2025-06-20,ACME260620C00100000,10.4506,10.4506,1500,20,100
2025-06-20,ACME260620C00110000,0,0,3,100,100
2025-06-20,ACME260620P00100000,5.5735,5.5735,4,10,100
2025-06-20,ACME260620P00110000,0,0,5,20,100
`

function inspect(text, flags = [], env = {}) {
  const file = join(temporaryFolder(), 'ACME.csv')
  writeFileSync(file, text)
  return spawnSync(process.execPath, [CLI, 'inspect', file, ...flags], {
    encoding: 'utf8',
    env: { ...process.env, RISK_FREE_RATE: '', ...env },
  })
}
const json = (text, flags = [], env) => JSON.parse(inspect(text, ['--json', ...flags], env).stdout)

test('--json gives a row per series, expired ones included', () => {
  expect(json(CHAIN, ['--rate', '0.05'])).toEqual({
    symbol: 'ACME',
    asOf: '2025-06-20T20:00:00.000Z',
    oiDate: '2025-06-20',
    volumeDate: '2025-06-20',
    underlyingPrice: 100,
    priceIsImplied: false,
    series: [
      {
        root: 'ACME',
        expiry: '2025-06-20',
        settlement: 'pm',
        expired: true,
        forward: null,
        callVolume: 9,
        putVolume: null,
        totalCallOI: 0,
        totalPutOI: null,
        maxPain: null,
      },
      {
        root: 'ACME',
        expiry: '2026-06-20',
        settlement: 'pm',
        expired: false,
        forward: expect.closeTo(105.127, 3),
        callVolume: 1504,
        putVolume: 9,
        totalCallOI: 130,
        totalPutOI: 30,
        maxPain: 100,
      },
    ],
  })
})

test('--greeks values each contract from its mid, and lists the rest with nulls', () => {
  const [unquoted, call] = json(CHAIN, ['--greeks', '--rate', '0.05']).series[1].contracts
  expect(unquoted).toEqual({
    contractSymbol: 'ACME260620C00090000',
    iv: null,
    delta: null,
    gamma: null,
    theta: null,
    vega: null,
    rho: null,
    parityGap: null,
  })
  expect(call).toMatchObject({
    iv: expect.closeTo(0.2, 4),
    vega: expect.closeTo(0.3752, 4),
    theta: expect.closeTo(-0.01757, 5),
    parityGap: expect.closeTo(0, 3),
  })
})

test('--model american finds less volatility in a put, whose price includes early exercise', () => {
  const [european, american] = [[], ['--model', 'american']].map(
    (flags) => json(CHAIN.replace('P00110000,0,0', 'P00110000,13,13'), ['--greeks', ...flags]).series[1],
  )
  expect([european.model, american.model]).toEqual(['black-scholes', 'american'])
  expect(american.contracts.at(-1).iv).toBeLessThan(european.contracts.at(-1).iv - 0.01)
})

test('a file with no date names the flag that gives one', () => {
  expect(inspect('Symbol,Volume,OI\nACME250620C00100000,1,2\n').stderr).toMatch(
    /ACME\.csv: it does not say when.*; pass --as-of/,
  )
  expect(inspect(CHAIN, ['--as-of', 'friday']).stderr).toContain('Expected a date')
})

test('the rate is --rate, else RISK_FREE_RATE, else 4%', () => {
  const rateUsed = (flags, env) =>
    Math.log((json(CHAIN, flags, env).series[1].forward - 100) / (10.4506 - 5.5735))
  expect(rateUsed(['--rate', '0.01'], { RISK_FREE_RATE: '0.02' })).toBeCloseTo(0.01, 6)
  expect(rateUsed([], { RISK_FREE_RATE: '0.02' })).toBeCloseTo(0.02, 6)
  expect(rateUsed()).toBeCloseTo(0.04, 6)
})

test('the table', () => {
  const { stdout } = inspect(CHAIN, ['--greeks', '--rate', '0.05'])
  expect(stdout).toMatch(/^ACME +2025-06-20 +PM, expired +— +9 +— +0 +— +—$/m)
  expect(stdout).toMatch(/^ACME +2026-06-20 +PM +105\.13 +1,504 +9 +130 +30 +100$/m)
  expect(stdout).toMatch(/^ACME260620C00100000 +20\.00% +0\.6368 /m)
})

test('of several symbols it asks which, and of several dates it shows the newest', () => {
  const text = `${CHAIN}2025-06-17,BB250718C00010000,1,2,3,4,10\n2025-06-18,BB250718C00010000,1,2,5,6,10\n`
  expect(inspect(text)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('2 symbols (ACME, BB); pick one of them with --symbol'),
  })
  const { stdout, stderr } = inspect(text, ['--json', '--symbol', 'bb'])
  expect(JSON.parse(stdout).series[0].totalCallOI).toBe(6)
  expect(stderr).toContain('holds 2 snapshots')
})

test('a bad file is one line on stderr', () => {
  expect(inspect('Strike,Bid,Ask\n1,2,3\n')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*ACME\.csv: it has no open interest column.*\n$/),
  })
})

test('candles are summed up', () => {
  expect(
    json('Date,Open,High,Low,Close,Volume\n2025-01-06,1,2,1,2,5\n2025-01-07,2,3,2,3,6\n').candles,
  ).toEqual([
    {
      symbol: 'ACME',
      interval: '1D',
      count: 2,
      from: '2025-01-06T05:00:00.000Z',
      to: '2025-01-07T05:00:00.000Z',
      lastClose: 3,
      totalVolume: 11,
    },
  ])
})

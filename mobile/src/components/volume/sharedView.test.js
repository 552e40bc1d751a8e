import { sumByStrike } from '@ovc/shared'
import { expect, test } from 'vitest'
import { testChain } from '@/testing/market'
import { fileNameOf, pictureCaptions, strikesCsv, viewPath } from './sharedView'
import { strikeView } from './strikeView'

const figures = ({ type }) => ({ bid: null, ask: null, volume: type === 'call' ? 1200 : null, oiChange: -3 })
const CHAIN = {
  ...testChain({ symbol: 'SPX', root: 'SPXW', expiry: '2026-03-20', strikes: [100, 102.5], figures }),
  source: 'simulated',
  volumeDate: '2026-03-09',
}
const { contracts, ...LISTING } = CHAIN
const SUM = { ...LISTING, source: 'real', through: 'all', date: '2026-03-10', ...sumByStrike([CHAIN], 100) }
const CHOICES = { window: { from: 90.12345, to: 110 }, metric: 'change', style: 'stacked', painCurve: true }

test('a picture and its file say what they show, and that it is simulated', () => {
  expect(pictureCaptions(strikeView(CHAIN))).toEqual({
    symbol: 'SPX',
    expiry: 'Expires Fri, Mar 20, 2026 · SPXW PM',
    feed: 'Simulated feed: not real prices · as of Mar 10, 2026 11:00 ET',
    dates: 'Volume Mar 9, 2026 · OI Mar 10, 2026',
  })
  expect(pictureCaptions(strikeView({ ...SUM, hasClockTime: false }))).toMatchObject({
    expiry: 'All expiries · 1 series',
    feed: 'Real feed · as of Mar 10, 2026',
  })
  expect([CHAIN, SUM].map((reply) => fileNameOf(strikeView(reply)))).toEqual([
    'simulated-SPXW-2026-03-20-oi-2026-03-10',
    'SPX-through-all-oi-2026-03-10',
  ])
})

test('the CSV has every strike and measure, with empty cells for what is unknown', () => {
  expect(strikesCsv(strikeView(CHAIN)).split('\r\n')).toEqual([
    'strike,callVolume,putVolume,callOI,putOI,callOIChange,putOIChange,callGamma,putGamma,symbol,root,expiry,feed,volumeDate,oiDate,previousOiDate',
    '100,1200,,5000,5000,-3,-3,,,SPX,SPXW,2026-03-20,simulated,2026-03-09,2026-03-10,',
    '102.5,1200,,100,100,-3,-3,,,SPX,SPXW,2026-03-20,simulated,2026-03-09,2026-03-10,',
    '',
  ])
})

test('a link holds the whole view, and a chosen strike only while it is in view', () => {
  expect(viewPath({ view: strikeView(CHAIN), strike: 102.5, ...CHOICES })).toBe(
    '/symbol/SPX?feed=simulated&tab=volume&expiry=2026-03-20&root=SPXW&metric=change&style=stacked&curve=on&range=90.123-110&strike=102.5',
  )
  expect(viewPath({ view: strikeView(SUM), strike: 300, ...CHOICES })).toBe(
    '/symbol/SPX?feed=real&tab=volume&through=all&date=2026-03-10&metric=change&style=stacked&curve=on&range=90.123-110',
  )
})

import { SENTIMENTS, TRENDS } from '@ovc/shared'

export const MARKS = {
  bullish: { label: 'Bullish', tone: 'call' },
  neutral: { label: 'Neutral', tone: 'primary' },
  bearish: { label: 'Bearish', tone: 'put' },
  up: { label: '▲ Up', tone: 'call' },
  sideways: { label: 'Sideways', tone: 'primary' },
  down: { label: '▼ Down', tone: 'put' },
}

const toOption = (value) => ({ value, label: MARKS[value].label })
export const SENTIMENT_OPTIONS = SENTIMENTS.map(toOption)
export const TREND_OPTIONS = TRENDS.map(toOption)

import { expect, test } from 'vitest'
import { THEMES } from './theme'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a))

const WORDS = ['text', 'muted', 'primary', 'callText', 'putText', 'warningText']
const PAIRS = [
  ...WORDS.flatMap((words) => ['card', 'page'].map((ground) => [words, ground])),
  ...['call', 'put', 'warning'].map((tone) => [`${tone}Text`, `${tone}Soft`]),
  ...WORDS.filter((words) => words !== 'muted').map((words) => [words, 'inTheMoney']),
  ['primary', 'primarySoft'],
  ['flip', 'flipSoft'],
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
]

test.each(Object.keys(THEMES))('text reaches 4.5:1 in the %s theme', (name) => {
  const { colors } = THEMES[name]
  expect(PAIRS.filter(([words, ground]) => contrast(colors[words], colors[ground]) < 4.5)).toEqual([])
})

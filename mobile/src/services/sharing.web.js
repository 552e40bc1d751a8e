import { setStringAsync } from 'expo-clipboard'
import { FONTS } from '@/src/config/theme'

const PICTURE_SCALE = 3

async function shareFile(file) {
  // A phone's browser has a share sheet; at a desk a download is more use.
  if (matchMedia('(pointer: coarse)').matches && navigator.canShare?.({ files: [file] })) {
    try {
      return await navigator.share({ files: [file] })
    } catch (error) {
      if (error.name === 'AbortError') return
    }
  }
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}

const toDataUrl = (blob) =>
  new Promise((resolve, reject) =>
    Object.assign(new FileReader(), {
      onload: ({ target }) => resolve(target.result),
      onerror: ({ target }) => reject(target.error),
    }).readAsDataURL(blob),
  )

// An SVG that is drawn as an image cannot reach the page's fonts. One that cannot be fetched gives way to the system's.
async function embeddedFonts() {
  const faces = [...document.styleSheets]
    .flatMap((sheet) => (sheet.href ? [] : [...sheet.cssRules]))
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map(({ style }) => ({
      family: style.fontFamily.replaceAll('"', ''),
      src: style.getPropertyValue('src'),
    }))
    .filter(({ family }) => Object.values(FONTS).includes(family))
  const rules = await Promise.allSettled(
    faces.map(async ({ family, src }) => {
      const reply = await fetch(/url\("?([^")]+)/.exec(src)[1], { cache: 'force-cache' })
      return `@font-face{font-family:"${family}";src:url(${await toDataUrl(await reply.blob())})}`
    }),
  )
  return rules.map(({ value }) => value ?? '').join('')
}

/** Shares or saves the one SVG inside `view`, as a PNG. */
export async function sharePicture(view, name) {
  const svg = view.querySelector('svg').cloneNode(true)
  const canvas = document.createElement('canvas')
  for (const side of ['width', 'height']) {
    canvas[side] = svg.viewBox.baseVal[side] * PICTURE_SCALE
    svg.setAttribute(side, canvas[side])
  }
  svg.appendChild(document.createElementNS(svg.namespaceURI, 'style')).textContent = await embeddedFonts()

  const image = new Image()
  image.src = await toDataUrl(
    new Blob([new XMLSerializer().serializeToString(svg)], { type: 'image/svg+xml' }),
  )
  await image.decode()
  canvas.getContext('2d').drawImage(image, 0, 0)
  const png = await new Promise((resolve) => canvas.toBlob(resolve))
  await shareFile(new File([png], name, { type: 'image/png' }))
}

export const shareCsv = (text, name) => shareFile(new File([text], name, { type: 'text/csv' }))

export async function copyLink(path) {
  const link = location.origin + path
  if (!(await setStringAsync(link))) throw new Error(`The browser refused the clipboard. The link is ${link}`)
  return link
}

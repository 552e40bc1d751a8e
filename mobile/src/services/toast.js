import { createStore } from '@/src/utils/createStore'

/** The banners on show or waiting for room, oldest first. */
export const banners = createStore([])

/** A function to close each open sheet, the topmost last. A sheet covers the app, so it shows the banners itself. */
export const openSheets = createStore([])

const timed = new WeakSet()
let lastId = 0

/** An in-app banner. `tone` is 'info', 'success' or 'error'. It replaces only one with the same words. */
export function showToast({ tone = 'info', title, message, onPress, seconds = 5 }) {
  const others = banners.get().filter((banner) => banner.title !== title || banner.message !== message)
  banners.set([...others, { id: ++lastId, tone, title, message, onPress, seconds }])
}

export const hideToasts = (...gone) => banners.set(banners.get().filter((banner) => !gone.includes(banner)))

/** A banner's time runs from when it is first drawn, and not again when it moves into or out of a sheet. */
export function startCountdown(banner) {
  if (timed.has(banner)) return
  timed.add(banner)
  setTimeout(() => hideToasts(banner), banner.seconds * 1000)
}

/** For going to another screen from outside the sheets, which would otherwise stay on top of it. */
export const closeSheets = () => openSheets.get().forEach((close) => close())

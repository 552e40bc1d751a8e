// Only one tab can have the database open. The newest tab asks for it, and the holder saves its work and steps aside.
const NAME = 'options-volume-chart-storage'
const ASK_EVERY_MS = 250

export const wasDisplaced = () => sessionStorage.getItem(NAME) === 'displaced'

export function takeStorageBack() {
  sessionStorage.removeItem(NAME)
  location.reload()
}

export function claimStorage({ beforeLeaving }) {
  const tabs = new BroadcastChannel(NAME)
  const asking = setInterval(() => tabs.postMessage('wanted'), ASK_EVERY_MS)

  async function stepAside() {
    tabs.close()
    await beforeLeaving()
    sessionStorage.setItem(NAME, 'displaced')
    // Only unloading the page ends the worker that holds the files.
    location.reload()
  }

  return new Promise((claimed) => {
    navigator.locks.request(NAME, () => {
      clearInterval(asking)
      tabs.onmessage = stepAside
      claimed()
      return new Promise(() => {})
    })
  })
}

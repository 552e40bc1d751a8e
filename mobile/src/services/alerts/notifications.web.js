import { createStore } from '@/src/utils/createStore'

const lastTap = createStore(null)

export const askPermission = async () => (await Notification.requestPermission()) === 'granted'

export async function present({ id, title, body, contractSymbol }) {
  const notification = new Notification(title, { body, tag: id })
  notification.onclick = () => {
    window.focus()
    notification.close()
    lastTap.set({ contractSymbol })
  }
}

export const onTap = (listener) => lastTap.subscribe(({ contractSymbol }) => listener(contractSymbol))

import { createStore } from '@/src/utils/createStore'

const lastTap = createStore(null)

export const askPermission = async () => (await Notification.requestPermission()) === 'granted'

export async function present({ title, body, data }) {
  const notification = new Notification(title, { body, tag: data.id })
  notification.onclick = () => {
    window.focus()
    notification.close()
    lastTap.set({ ...data })
  }
}

export const onTap = lastTap.subscribe

// The phone's local notifications. The web twin has the same three functions.
import * as Notifications from 'expo-notifications'

const channelId = 'price-alerts'

// Without a handler, a notification that arrives while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

// Android shows neither its permission prompt nor a notification without a channel. On iOS this does nothing.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Price alerts',
    importance: Notifications.AndroidImportance.HIGH,
  })

export async function askPermission() {
  await openChannel()
  return (await Notifications.requestPermissionsAsync()).granted
}

export async function present({ title, body, data }) {
  await openChannel()
  await Notifications.scheduleNotificationAsync({
    identifier: data.id,
    content: { title, body, sound: true, data },
    trigger: { channelId },
  })
}

/** Calls `listener(data)` for each tap, starting with the one that launched the app. */
export function onTap(listener) {
  function take(response) {
    if (!response) return
    Notifications.clearLastNotificationResponse()
    listener(response.notification.request.content.data)
  }
  take(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(take)
  return () => subscription.remove()
}

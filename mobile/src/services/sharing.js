import { setStringAsync } from 'expo-clipboard'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { captureRef } from 'react-native-view-shot'

function shareFile(name, contents, encoding, type) {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(contents, { encoding })
  return shareAsync(file.uri, type)
}

/** Opens the phone's share sheet with a picture of `view`. */
export async function sharePicture(view, name) {
  const png = await captureRef(view, { format: 'png', result: 'base64' })
  await shareFile(name, png, 'base64', { mimeType: 'image/png', UTI: 'public.png' })
}

export const shareCsv = async (text, name) =>
  shareFile(name, text, 'utf8', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })

/** The link is to the web app on this build's server, so that it opens for someone without the phone app too. */
export async function copyLink(path) {
  const link = process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '') + path
  await setStringAsync(link)
  return link
}

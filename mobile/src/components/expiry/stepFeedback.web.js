// react-native-web announces nothing, so a live region off the screen does.
const region = document.body.appendChild(document.createElement('div'))
region.role = 'status'
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%);contain:strict'

export function stepFeedback(announcement) {
  region.textContent = announcement
}

import { DOUBLE_TAP } from '@/src/config/doubleTap'

// Covering the spot also shields what is not a Touchable, such as a field or the tab bar.
function cover({ clientX, clientY }) {
  const { ms, radius } = DOUBLE_TAP
  const patch = document.body.appendChild(document.createElement('div'))
  patch.style.cssText = `position: fixed; z-index: 2147483647; border-radius: 50%; touch-action: manipulation;
    left: ${clientX - radius}px; top: ${clientY - radius}px; width: ${2 * radius}px; height: ${2 * radius}px`
  // A field that the first tap focused keeps its keyboard.
  patch.onmousedown = (event) => event.preventDefault()
  // An animation starts with the next frame, so a slow render does not use up the time.
  patch.animate(null, ms).onfinish = () => patch.remove()
}

/** Always true: the second tap of a pair never reaches a control. A key press has no `detail`, and covers nothing. */
export function admitTap({ nativeEvent }, { rapid }) {
  if (!rapid && nativeEvent?.detail > 0) cover(nativeEvent)
  return true
}

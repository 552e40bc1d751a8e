import { DOUBLE_TAP } from '@/src/config/doubleTap'

let last = null

/** Whether a press is a tap of its own. One without a place, as from a screen reader, always is. */
export function admitTap(event, { rapid }) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {}
  const isEcho =
    last !== null &&
    timestamp - last.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.radius
  if (!isEcho) last = rapid ? null : { pageX, pageY, timestamp }
  return !isEcho
}

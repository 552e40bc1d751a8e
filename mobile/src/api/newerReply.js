import { replaceEqualDeep } from '@tanstack/react-query'

// Two servers' clocks differ by less than this.
const CLOCK_SKEW_MS = 30_000

/**
 * Which of two replies to keep. Behind a load balancer, a later request can be answered from an older snapshot.
 * A simulated market restarted at an earlier time has left the held reply in its future, and does replace it.
 */
export function newerReply(held, reply, feedNow) {
  if (held?.source !== reply.source) return reply
  const heldTime = Date.parse(held.time)
  const ahead = Date.parse(reply.time) - heldTime
  if (ahead === 0) return replaceEqualDeep(held, reply)
  return ahead > 0 || (reply.source === 'simulated' && heldTime > feedNow + CLOCK_SKEW_MS) ? reply : held
}

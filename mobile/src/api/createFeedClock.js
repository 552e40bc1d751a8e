/**
 * The feed's time: that of its last reply, counted on by the `steady` clock, since the `wall` clock may be wrong.
 * A phone's steady clock stops while it sleeps, so time away from the app is measured on the wall clock instead.
 */
export function createFeedClock({ steady, wall }) {
  let offset = null
  let leadOnLeaving = null
  const wallLead = () => wall() - steady()
  const slept = () => (leadOnLeaving === null ? 0 : Math.max(0, wallLead() - leadOnLeaving))

  return {
    /** In ms; null before the first reply. */
    now: () => (offset === null ? null : steady() + offset + slept()),
    set(time) {
      offset = time - steady() - slept()
    },
    setInFront(inFront) {
      if (offset !== null) offset += slept()
      leadOnLeaving = inFront ? null : wallLead()
    },
  }
}

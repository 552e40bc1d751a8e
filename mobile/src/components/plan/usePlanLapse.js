import { openSignIn } from '@/src/components/account/links'
import { usePlan } from '@/src/context/PlanContext'
import { useAttempt } from '@/src/hooks/useAttempt'

const WORDS = {
  signInEnded: {
    icon: 'person-circle-outline',
    title: 'Sign in again',
    message: 'Your sign-in has ended, so your plan cannot be checked.',
  },
  unchecked: {
    icon: 'cloud-offline-outline',
    title: 'Your plan could not be checked',
    message: 'The server has not confirmed your plan in the last 24 hours. Advanced is off until it does.',
  },
  clockTurnedBack: {
    icon: 'time-outline',
    title: 'Your plan could not be checked',
    message: "This device's clock went back. Advanced is off until the server confirms your plan.",
  },
}

/** `{ icon, title, message, action }` when the plan is off for a reason that buying would not mend; else null. */
export function usePlanLapse() {
  const { reason, check } = usePlan()
  const { attempt, busy } = useAttempt()
  if (!WORDS[reason]) return null
  const action =
    reason === 'signInEnded'
      ? { label: 'Sign in', onPress: openSignIn }
      : { label: 'Check again', busy, onPress: () => attempt(check) }
  return { ...WORDS[reason], action }
}

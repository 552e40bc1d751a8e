import { MINUTE } from '@ovc/shared'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import { planRefusal } from '@/src/api/advanced'
import { useStore } from '@/src/hooks/useStore'
import { BillingService } from '@/src/services/plan/BillingService'
import { createPlan, reasonWithoutPlan } from '@/src/services/plan/createPlan'
import * as secrets from '@/src/services/storage/secrets'
import { showToast } from '@/src/services/toast'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { useAccount } from './AccountContext'

const [PlanContext, usePlan] = createRequiredContext('Plan')
export { usePlan }

const onLatePurchase = () =>
  showToast({ tone: 'success', title: 'Advanced is on', message: 'The server has now confirmed your plan.' })

/**
 * Gives `{ ready, advanced, reason, expiresAt, unconfirmed, sandbox, check, purchase, restore }`. `reason` says why
 * the plan is not in force, as `reasonWithoutPlan` does. `unconfirmed` means in grace.
 */
export function PlanProvider({ children }) {
  const [plan] = useState(() => createPlan({ billing: BillingService, secrets, onLatePurchase }))
  const { ready, verdict, failure } = useStore(plan.state)
  const { ready: userKnown, user, needsSignIn } = useAccount()

  useEffect(() => {
    plan.load()
    const checkInFront = () => focusManager.isFocused() && plan.check()
    const timer = setInterval(checkInFront, MINUTE)
    const stops = [
      () => clearInterval(timer),
      focusManager.subscribe(checkInFront),
      planRefusal.subscribe(plan.check),
    ]
    return () => stops.forEach((stop) => stop())
  }, [plan])

  useEffect(() => {
    if (userKnown) plan.check()
  }, [plan, userKnown, user?.id, needsSignIn])

  const reason = reasonWithoutPlan({ verdict, failure }, { user, needsSignIn })
  const advanced = reason === null
  const expiresAt = advanced || reason === 'expired' ? verdict.planExpiresAt : null
  const unconfirmed = advanced && failure !== null
  const value = useMemo(
    () => ({
      ready: ready && userKnown,
      advanced,
      reason,
      expiresAt,
      unconfirmed,
      sandbox: BillingService.sandbox,
      check: plan.check,
      purchase: plan.purchase,
      restore: plan.restore,
    }),
    [plan, ready, userKnown, advanced, reason, expiresAt, unconfirmed],
  )
  return <PlanContext value={value}>{children}</PlanContext>
}

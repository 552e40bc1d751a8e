import { MINUTE } from '@ovc/shared'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import { planRefusal } from '@/src/api/advanced'
import { useStore } from '@/src/hooks/useStore'
import { BillingService } from '@/src/services/plan/BillingService'
import { createPlan, subscriberOf } from '@/src/services/plan/createPlan'
import * as secrets from '@/src/services/storage/secrets'
import { createRequiredContext } from '@/src/utils/createRequiredContext'
import { useAccount } from './AccountContext'

const [PlanContext, usePlan] = createRequiredContext('Plan')
export { usePlan }

/** Gives `{ ready, advanced, expiresAt, unconfirmed, sandbox, purchase, restore }`. `unconfirmed` means in grace. */
export function PlanProvider({ children }) {
  const [plan] = useState(() => createPlan({ billing: BillingService, secrets }))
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

  const advanced = verdict?.plan === 'advanced' && verdict.subscriber === subscriberOf(user)
  const expiresAt = advanced ? verdict.planExpiresAt : null
  const unconfirmed = advanced && failure !== null
  const value = useMemo(
    () => ({
      ready: ready && userKnown,
      advanced,
      expiresAt,
      unconfirmed,
      sandbox: BillingService.sandbox,
      purchase: plan.purchase,
      restore: plan.restore,
    }),
    [plan, ready, userKnown, advanced, expiresAt, unconfirmed],
  )
  return <PlanContext value={value}>{children}</PlanContext>
}

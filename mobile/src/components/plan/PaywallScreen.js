import { useEffect } from 'react'
import { goBack } from '@/src/components/common/Header'
import { Screen } from '@/src/components/common/Screen'
import { LoadingState } from '@/src/components/common/StateViews'
import { usePlan } from '@/src/context/PlanContext'
import { Paywall } from './Paywall'

/** It closes once there is a plan, which uncovers the feature that led here. */
export function PaywallScreen() {
  const { ready, advanced } = usePlan()
  useEffect(() => {
    if (advanced) goBack()
  }, [advanced])
  return (
    <Screen title="Plan" back>
      {ready ? <Paywall /> : <LoadingState />}
    </Screen>
  )
}

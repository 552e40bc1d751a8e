import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { goBack } from '@/src/components/common/Header'
import { Screen } from '@/src/components/common/Screen'
import { LoadingState } from '@/src/components/common/StateViews'
import { usePlan } from '@/src/context/PlanContext'
import { Paywall } from './Paywall'

/** It closes once there is a plan, which uncovers the feature that led here. */
export function PaywallScreen() {
  const { ready, advanced } = usePlan()
  // The sign-in form may be on top of it, and closes itself.
  const isDone = useIsFocused() && advanced
  useEffect(() => {
    if (isDone) goBack()
  }, [isDone])
  return (
    <Screen title="Plan" back>
      {ready ? <Paywall /> : <LoadingState />}
    </Screen>
  )
}

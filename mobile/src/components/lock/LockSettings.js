import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Card } from '@/src/components/common/Card'
import { Row, SwitchRow } from '@/src/components/common/Row'
import { useLock } from '@/src/context/LockContext'
import { showToast } from '@/src/services/toast'
import { RemovePasscodeSheet, SetPasscodeSheet } from './PasscodeSheets'

function BiometricsRow() {
  const { biometricEnabled, setBiometricEnabled, biometricsAvailable } = useLock()
  // Asked again on resume, since the user may have enrolled a finger meanwhile.
  const { data: available } = useQuery({ queryKey: ['biometrics'], queryFn: biometricsAvailable })
  const change = (wanted) =>
    setBiometricEnabled(wanted).catch(({ message }) => showToast({ tone: 'error', title: message }))
  return (
    <SwitchRow
      label="Face or fingerprint"
      detail={available === false ? 'Not set up on this device' : 'Unlock without typing the passcode'}
      disabled={!available && !biometricEnabled}
      value={biometricEnabled}
      onChange={change}
    />
  )
}

export function LockSettings() {
  const { enabled } = useLock()
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  return (
    <Card title="Lock">
      <SwitchRow
        label="Passcode lock"
        detail="Asked at launch, and after a minute away"
        value={enabled}
        onChange={(wanted) => setSheet(wanted ? 'set' : 'remove')}
      />
      {enabled && <BiometricsRow />}
      {enabled && <Row label="Change passcode" onPress={() => setSheet('set')} />}
      {sheet === 'set' && <SetPasscodeSheet onClose={close} />}
      {sheet === 'remove' && <RemovePasscodeSheet onClose={close} />}
    </Card>
  )
}

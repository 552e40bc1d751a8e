import { parseContractSymbol } from '@ovc/shared'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Button } from '@/src/components/common/Button'
import { FEED_NAMES, switchFeed } from '@/src/components/common/FeedLine'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { cancelAlert, clearAlerts } from '@/src/services/alerts/alerts'
import { formatCondition, isWaiting } from '@/src/services/alerts/alertWords'
import { showToast } from '@/src/services/toast'
import { formatContract, formatDatedContract } from '@/src/utils/formatContract'
import { formatDate } from '@/src/utils/formatDates'
import { contractLink } from '@/src/utils/links'

const BADGES = {
  active: { label: 'Active', tone: 'primary' },
  paused: { label: 'Paused', tone: 'warning' },
  unchecked: { label: 'Not being checked', tone: 'warning' },
  triggered: { label: 'Triggered', tone: 'call' },
  cancelled: { label: 'Cancelled', tone: 'put' },
  expired: { label: 'Expired', tone: 'put' },
}

const CANCEL = { kind: 'secondary', label: 'Cancel', failed: 'cancelled', run: ({ id }) => cancelAlert(id) }
const CLEAR = { kind: 'plain', label: 'Clear', failed: 'cleared', run: (alert) => clearAlerts([alert]) }

/** On the alert's own feed: the other one's prices have nothing to do with it. */
export function openAlertContract({ contractSymbol, source }) {
  if (source) switchFeed(source, 'The alert was set there.')
  router.push(contractLink(contractSymbol))
}

export function AlertRow({ alert, isNew }) {
  const styles = useStyles(rowStyles)
  const contract = parseContractSymbol(alert.contractSymbol)
  const { kind, label, failed, run } = isWaiting(alert) ? CANCEL : CLEAR
  const report = ({ message }) => showToast({ tone: 'error', title: `The alert was not ${failed}`, message })
  return (
    <View style={styles.row} testID="alert-row">
      <Touchable style={styles.words} onPress={() => openAlertContract(alert)}>
        <View style={styles.line}>
          <Text variant="strong">{formatContract(contract)}</Text>
          <Text variant="cell" tone="muted">
            {formatDate(contract.expiry)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text>{formatCondition(alert)}</Text>
          <Badge {...BADGES[alert.status.name]} />
          {isNew && <Badge label="New" />}
        </View>
        {alert.status.why && <Text variant="caption">{alert.status.why}</Text>}
        {alert.source && (
          <Text variant="caption" tone="muted">
            {FEED_NAMES[alert.source]}
          </Text>
        )}
      </Touchable>
      <Button
        kind={kind}
        label={label}
        aria-label={`${label} ${formatDatedContract(contract)}, ${formatCondition(alert).toLowerCase()}`}
        onPress={() => run(alert).catch(report)}
      />
    </View>
  )
}

const rowStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
})

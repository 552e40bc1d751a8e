import { parseContractSymbol } from '@ovc/shared'
import { router } from 'expo-router'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Button } from '@/src/components/common/Button'
import { FEED_NAMES } from '@/src/components/common/FeedLine'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { cancelAlert } from '@/src/services/alerts/alerts'
import { formatCondition } from '@/src/services/alerts/alertWords'
import { showToast } from '@/src/services/toast'
import { formatContract, formatDatedContract } from '@/src/utils/formatContract'
import { formatDate, formatMarketTime } from '@/src/utils/formatDates'
import { contractLink } from '@/src/utils/links'

function statusOf({ state, triggeredAt, paused }) {
  if (state === 'triggered')
    return { label: 'Triggered', tone: 'call', note: triggeredAt && formatMarketTime(triggeredAt) }
  if (state === 'cancelled') return { label: 'Cancelled', tone: 'put' }
  return paused ? { label: 'Paused', tone: 'warning' } : { label: 'Active', tone: 'primary' }
}

const cancel = (id) =>
  cancelAlert(id).catch(({ message }) =>
    showToast({ tone: 'error', title: 'The alert was not cancelled', message }),
  )

export function AlertRow({ alert }) {
  const styles = useStyles(rowStyles)
  const { label, tone, note } = statusOf(alert)
  const contract = parseContractSymbol(alert.contractSymbol)
  return (
    <View style={styles.row} testID="alert-row">
      <Touchable style={styles.words} onPress={() => router.push(contractLink(alert.contractSymbol))}>
        <View style={styles.line}>
          <Text variant="strong">{formatContract(contract)}</Text>
          <Text variant="cell" tone="muted">
            {formatDate(contract.expiry)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text>{formatCondition(alert)}</Text>
          <Badge label={label} tone={tone} />
        </View>
        <Text variant="caption" tone="muted">
          {[FEED_NAMES[alert.source], note].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      {alert.state === 'active' && (
        <Button
          kind="secondary"
          label="Cancel"
          aria-label={`Cancel ${formatDatedContract(contract)}, ${formatCondition(alert).toLowerCase()}`}
          onPress={() => cancel(alert.id)}
        />
      )}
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

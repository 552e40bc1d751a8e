import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { ConfirmSheet } from '@/src/components/common/ConfirmSheet'
import { Icon } from '@/src/components/common/Icon'
import { Notice } from '@/src/components/common/Notice'
import { Page } from '@/src/components/common/Screen'
import { EmptyState, LoadingState } from '@/src/components/common/StateViews'
import { PINNED, Text } from '@/src/components/common/Text'
import { RADIUS, SPACE } from '@/src/config/theme'
import { usePlan } from '@/src/context/PlanContext'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useStyles } from '@/src/hooks/useStyles'
import { BillingService } from '@/src/services/plan/BillingService'
import { showToast } from '@/src/services/toast'
import { formatLocalTime } from '@/src/utils/formatDates'
import { usePlanLapse } from './usePlanLapse'

const FEATURES = [
  {
    icon: 'flame-outline',
    title: 'Unusual volume and OI',
    detail: 'Contracts at 2× to 10× their usual level',
  },
  { icon: 'cash-outline', title: 'Big money', detail: 'Contracts trading $1 million or more today' },
  { icon: 'trending-up-outline', title: 'Top IV', detail: 'The largest rises and falls since the close' },
  {
    icon: 'analytics-outline',
    title: 'Option price and IV charts',
    detail: 'Minute by minute through the day',
  },
  {
    icon: 'notifications-outline',
    title: 'Option price alerts',
    detail: 'Up to 50, above or below your price',
  },
]

function Feature({ icon, title, detail }) {
  const styles = useStyles(paywallStyles)
  return (
    <View style={styles.feature} accessible>
      <View style={styles.icon}>
        <Icon name={icon} tone="primary" size={20} />
      </View>
      <View style={styles.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="cell" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  )
}

const HELD_BY_ANOTHER_ACCOUNT = 409

function Offer() {
  const styles = useStyles(paywallStyles)
  const { sandbox, purchase, restore } = usePlan()
  const { attempt, busy, error, clearError } = useAttempt()
  const [restoring, setRestoring] = useState(false)
  const mustAsk = restoring && error?.status === HELD_BY_ANOTHER_ACCOUNT

  function obtain(action) {
    setRestoring(action !== purchase)
    attempt(async () => {
      if ((await action()) !== 'advanced') throw new Error('No active subscription was found.')
      showToast({ tone: 'success', title: 'Advanced is on', seconds: 3 })
    })
  }

  return (
    <>
      {sandbox && (
        <View style={styles.feature}>
          <Badge label="Sandbox" tone="warning" />
          <Text variant="caption" tone="muted" style={styles.fill} {...PINNED}>
            A test purchase of one month. Nothing is charged.
          </Text>
        </View>
      )}
      {error && !mustAsk && (
        <Text role="alert" variant="cell" tone="put">
          {error.message}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          style={styles.action}
          label="Subscribe"
          busy={busy && !restoring}
          disabled={busy}
          onPress={() => obtain(purchase)}
        />
        <Button
          kind="plain"
          style={styles.action}
          label="Restore purchase"
          busy={busy && restoring}
          disabled={busy}
          onPress={() => obtain(restore)}
        />
      </View>

      {mustAsk && (
        <ConfirmSheet
          title="Take the plan from its account?"
          message="This purchase belongs to an account that is not signed in here. Moving it ends Advanced on that account's devices. To keep it there, sign in to that account instead."
          action="Move the plan here"
          onConfirm={() => obtain(() => restore({ takeFromAccount: true }))}
          onClose={clearError}
        />
      )}
    </>
  )
}

/** The Advanced plan's features, with subscribe and restore. Where buying is not the remedy, it says what is. */
export function Paywall() {
  const styles = useStyles(paywallStyles)
  const { reason, expiresAt } = usePlan()
  const lapse = usePlanLapse()
  const sale = useQuery({ queryKey: ['planOnSale'], queryFn: BillingService.isOnSale })
  if (lapse) return <EmptyState {...lapse} />

  return (
    <View testID="paywall" style={styles.fill}>
      {reason === 'expired' && <Notice message={`Your plan ended on ${formatLocalTime(expiresAt)}.`} />}
      <Page contentStyle={styles.column}>
        <View style={styles.intro}>
          <Text variant="display" role="heading" aria-level={2}>
            Advanced
          </Text>
          <Text tone="muted">A monthly plan that scans the whole market and watches your contracts.</Text>
        </View>
        <Card style={styles.features}>
          {FEATURES.map((feature) => (
            <Feature key={feature.title} {...feature} />
          ))}
        </Card>
      </Page>
      <View style={styles.footer}>
        <View style={[styles.column, styles.offer]}>
          {sale.data === false ? (
            <Text style={styles.unsold}>
              This server does not sell the plan. Whoever runs it can add Advanced to your account.
            </Text>
          ) : sale.isFetched ? (
            <Offer />
          ) : (
            <LoadingState />
          )}
        </View>
      </View>
    </View>
  )
}

const paywallStyles = ({ colors }) => ({
  column: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  offer: { gap: 10, paddingHorizontal: SPACE.page, paddingTop: SPACE.gap, paddingBottom: 6 },
  unsold: { paddingBottom: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  action: { flexGrow: 1, flexBasis: 220 },
  intro: { gap: 4, paddingVertical: 4 },
  features: { gap: 16, padding: SPACE.page },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  icon: { padding: 9, borderRadius: RADIUS.button, backgroundColor: colors.primarySoft },
  fill: { flex: 1 },
})

import { memo, useCallback, useState } from 'react'
import { View } from 'react-native'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { IconButton } from '@/src/components/common/Button'
import { ExpiryBar } from '@/src/components/expiry/ExpiryBar'
import { SelectedChain } from '@/src/components/expiry/SelectedChain'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { chainModel } from './chainModel'
import { ChainOptionsSheet } from './ChainOptionsSheet'
import { ChainSummary } from './ChainSummary'
import { ChainTable } from './ChainTable'
import { GoToStrikeSheet } from './GoToStrikeSheet'
import { PresetChips } from './PresetChips'

/** The last place that the trader or a link asked for: `{ strike }`, where no strike means the spot. */
function useRequest(linked) {
  const [request, setRequest] = useState({ strike: linked, linked })
  if (request.linked !== linked) setRequest({ strike: linked, linked })
  return [request, (strike) => setRequest({ strike, linked })]
}

export const ChainTab = memo(function ChainTab({ symbol, strike }) {
  const styles = useStyles(tabStyles)
  const landscape = useLandscape()
  const [request, goTo] = useRequest(strike)
  const [sheet, setSheet] = useState(null)
  const findStrike = useCallback(() => setSheet('strike'), [])
  const closeSheet = () => setSheet(null)

  const toOptions = (
    <IconButton icon="options-outline" label="Chain options" onPress={() => setSheet('options')} />
  )
  const toSpot = <IconButton icon="locate" label="Return to the spot price" onPress={() => goTo()} />

  return (
    <SelectedChain prepare={chainModel}>
      <ExpiryBar symbol={symbol}>
        {landscape && (
          <View style={styles.sidewaysButtons}>
            {toSpot}
            {toOptions}
          </View>
        )}
      </ExpiryBar>
      {!landscape && (
        <View style={[styles.bar, styles.above]}>
          <ChainSummary style={styles.fill} />
          {toSpot}
        </View>
      )}
      <ChartBox testID="chain-table" style={styles.table}>
        {(size) => <ChainTable size={size} request={request} onFindStrike={findStrike} />}
      </ChartBox>
      {landscape ? (
        <ChainSummary style={[styles.below, styles.sidewaysSummary]} />
      ) : (
        <View style={[styles.bar, styles.below]}>
          <PresetChips style={styles.fill} />
          {toOptions}
        </View>
      )}
      {sheet === 'options' && <ChainOptionsSheet onClose={closeSheet} />}
      {sheet === 'strike' && <GoToStrikeSheet onGo={goTo} onClose={closeSheet} />}
    </SelectedChain>
  )
})

const tabStyles = ({ colors }) => {
  const strip = { backgroundColor: colors.card, borderColor: colors.border }
  return {
    fill: { flex: 1 },
    table: { flex: 1, backgroundColor: colors.card },
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, paddingLeft: SPACE.card },
    above: { ...strip, borderBottomWidth: 1 },
    below: { ...strip, borderTopWidth: 1 },
    sidewaysButtons: { flexDirection: 'row', marginLeft: 'auto' },
    sidewaysSummary: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: SPACE.gap,
      minHeight: 24,
      paddingHorizontal: SPACE.card,
    },
  }
}

import { nearestIndex, seriesKey } from '@ovc/shared'
import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router'
import { memo, useCallback, useEffect, useMemo, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { IconButton } from '@/src/components/common/Button'
import { Chips } from '@/src/components/common/Chips'
import { FeedLine } from '@/src/components/common/FeedLine'
import { PendingState } from '@/src/components/common/StateViews'
import { ExpiryBar } from '@/src/components/expiry/ExpiryBar'
import { SelectedChain, useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useLatest } from '@/src/hooks/useLatest'
import { useStyles } from '@/src/hooks/useStyles'
import { contractLink } from '@/src/utils/links'
import { chainModel, contractAtDelta } from './chainModel'
import { useColumnChoice, useEarlyExercise, useSides, useStrikeCount } from './chainOptions'
import { ChainOptionsSheet } from './ChainOptionsSheet'
import { ChainSummary } from './ChainSummary'
import { ChainTable } from './ChainTable'
import { GoToSheet } from './GoToSheet'
import { useReading } from './useReading'

/** A link's `side` is cleared once it is shown, so that the same link works again. */
const LinkedContract = memo(function LinkedContract({ onShow }) {
  const { strike, side } = useLocalSearchParams()
  const navigation = useNavigation()
  useEffect(() => {
    if (!side) return
    if (Number(strike) > 0)
      onShow({ strike: Number(strike), type: ['call', 'put'].find((type) => type === side) })
    navigation.setParams({ side: undefined })
  }, [navigation, onShow, strike, side])
  return null
})

/** Contract detail polls the same chain. The table behind it waits, since a hidden list cannot keep its place. */
function useWhileInFront(value) {
  const inFront = useIsFocused()
  const [held, setHeld] = useState(value)
  if (inFront && held !== value) setHeld(value)
  return inFront ? value : held
}

const Presets = memo(function Presets({ columns: { presets, preset, setPreset } }) {
  const styles = useStyles(paneStyles)
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.below}>
      <Chips
        label="Column preset"
        options={presets}
        value={preset}
        onChange={setPreset}
        style={styles.presets}
      />
    </ScrollView>
  )
})

/** The listed strike that a request comes to in this chain, and for a delta the contract `found` there. */
function resolve(chain, request, earlyExercise) {
  if (!chain) return {}
  if (request.delta) {
    const found = contractAtDelta(chain, request, earlyExercise)
    return { target: found?.contract.strike, found }
  }
  const { strikes } = chainModel(chain)
  return { target: request.strike ? strikes[nearestIndex(strikes, request.strike)] : undefined }
}

/**
 * The selected series' chain with its controls, under a `SelectedChain`. `place` is a store that outlives the pane.
 * A new `strike` is marked and brought into view, and `onChoose` hears of one chosen here. On a phone,
 * `renderBar(buttons)` draws the expiry bar, which sideways takes the pane's buttons.
 */
export function ChainPane({ strike, onChoose, place, renderBar }) {
  const styles = useStyles(paneStyles)
  const sideways = useLandscape() && Boolean(renderBar)
  const query = useSelectedChain()
  const chain = useWhileInFront(query.data)
  const { series, date } = useExpiry()
  const columns = useColumnChoice()
  const [sides, setSides] = useSides()
  const [count, setCount] = useStrikeCount()
  const [earlyExercise] = useEarlyExercise()
  const [{ request, marked, bothSides, wholeSeries }, change] = useReading(place, strike)
  const { target, found } = useMemo(
    () => resolve(chain, request, earlyExercise),
    [chain, request, earlyExercise],
  )
  const shownSides = bothSides ? 'both' : sides

  const [sheet, setSheet] = useState(null)
  const findStrike = useCallback(() => setSheet('go'), [])
  const closeSheet = () => setSheet(null)

  const announce = useLatest((chosen) => {
    if (!onChoose || chosen === strike) return
    change({ told: chosen })
    onChoose(chosen)
  })
  const goTo = useLatest((wanted) => {
    const isHidden = wanted.type && sides !== 'both' && sides !== wanted.type
    change({ request: wanted, marked: true, ...(isHidden && { bothSides: true }) })
    if (!wanted.delta) announce(resolve(chain, wanted).target ?? wanted.strike)
  })
  useEffect(() => void (request.delta && target && announce(target)), [announce, request, target])
  const chooseRow = useCallback((chosen) => goTo({ strike: chosen, mayStay: true }), [goTo])
  const showAll = useLatest(() => change({ wholeSeries: seriesKey(series) }))
  const openContract = useLatest((contract) => router.navigate(contractLink(contract, date)))

  const buttons = useMemo(
    () => (
      <View style={styles.buttons}>
        <IconButton icon="locate" label="Return to the spot price" onPress={() => goTo({})} />
        <IconButton icon="options-outline" label="Chain options" onPress={() => setSheet('options')} />
      </View>
    ),
    [styles, goTo],
  )
  const summary = (
    <ChainSummary
      chain={chain}
      earlyExercise={earlyExercise}
      following={request.delta ? { ...request, found } : null}
      style={sideways ? styles.summaryLine : styles.summary}
    />
  )

  return (
    <>
      <LinkedContract onShow={goTo} />
      {renderBar?.(sideways && buttons)}
      {!sideways && (
        <View style={styles.above}>
          {summary}
          {buttons}
        </View>
      )}
      <ChartBox testID="chain-table" style={styles.table}>
        {(size) => (
          <ChainTable
            size={size}
            chain={chain}
            day={date}
            keys={columns.keys}
            sides={shownSides}
            count={wholeSeries === seriesKey(series) ? 'all' : count}
            earlyExercise={earlyExercise}
            request={request}
            target={target}
            mark={marked || request.delta ? (request.type ?? 'strike') : null}
            place={place}
            onOpen={openContract}
            onChoose={onChoose && chooseRow}
            onFindStrike={findStrike}
            onShowAll={showAll}
          >
            {!chain && <PendingState query={query} />}
          </ChainTable>
        )}
      </ChartBox>
      {sideways ? (
        <View style={styles.sidewaysFoot}>
          {summary}
          {chain && <FeedLine reply={chain} style={styles.feed} />}
        </View>
      ) : (
        <Presets columns={columns} />
      )}
      {sheet === 'options' && (
        <ChainOptionsSheet
          sides={shownSides}
          onSides={(next) => {
            change({ bothSides: false })
            setSides(next)
          }}
          count={count}
          onCount={(next) => {
            change({ wholeSeries: null })
            setCount(next)
          }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'go' && (
        <GoToSheet title="Go to" action="Go" chain={chain} last={request} onGo={goTo} onClose={closeSheet} />
      )}
    </>
  )
}

export const ChainTab = memo(function ChainTab({ symbol, strike, place }) {
  return (
    <SelectedChain prepare={chainModel}>
      <ChainPane
        strike={strike}
        place={place}
        renderBar={(buttons) => <ExpiryBar symbol={symbol}>{buttons}</ExpiryBar>}
      />
    </SelectedChain>
  )
})

const paneStyles = ({ colors }) => {
  const strip = { backgroundColor: colors.card, borderColor: colors.border }
  const row = { flexDirection: 'row', alignItems: 'center' }
  return {
    summary: { flex: 1, paddingVertical: 3 },
    table: { flex: 1, backgroundColor: colors.card },
    buttons: { flexDirection: 'row', marginLeft: 'auto' },
    above: { ...strip, ...row, minHeight: TOUCH_TARGET, paddingLeft: SPACE.card, borderBottomWidth: 1 },
    below: { ...strip, flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
    presets: { flexWrap: 'nowrap', paddingHorizontal: SPACE.card },
    summaryLine: { ...row, columnGap: 10 },
    feed: { flexShrink: 1 },
    sidewaysFoot: {
      ...strip,
      ...row,
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: SPACE.gap,
      minHeight: 24,
      paddingHorizontal: SPACE.card,
      borderTopWidth: 1,
    },
  }
}

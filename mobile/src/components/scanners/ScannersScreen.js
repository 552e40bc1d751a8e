import { naturalOrder, SCAN_SORTS } from '@ovc/shared'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chips } from '@/src/components/common/Chips'
import { Screen } from '@/src/components/common/Screen'
import { LoadingState } from '@/src/components/common/StateViews'
import { TextTabs } from '@/src/components/common/TextTabs'
import { Paywall } from '@/src/components/plan/Paywall'
import { SPACE } from '@/src/config/theme'
import { usePlan } from '@/src/context/PlanContext'
import { useLandscape } from '@/src/hooks/useLandscape'
import { FILTERS, SCANNER_TABS, SCANNERS } from './scanners'
import { ScanResults } from './ScanResults'
import { ScanHeadings } from './ScanTable'

const sortedBy = (sort) => ({ sort, order: naturalOrder(sort) })

function Scanners() {
  const [kind, setKind] = useState(SCANNER_TABS[0].value)
  const [chosen, setChosen] = useState({})
  const [sorts, setSorts] = useState({})
  const scanner = SCANNERS[kind]

  const filters = useMemo(
    () => ({
      kind,
      ...Object.fromEntries(
        SCANNERS[kind].filters.map((name) => [name, chosen[name] ?? FILTERS[name].initial]),
      ),
      ...(sorts[kind] ?? sortedBy(SCAN_SORTS[kind][0])),
    }),
    [kind, chosen, sorts],
  )

  function sortBy(sort) {
    const reversed = { sort, order: filters.order === 'asc' ? 'desc' : 'asc' }
    setSorts({ ...sorts, [kind]: sort === filters.sort ? reversed : sortedBy(sort) })
  }

  return (
    <>
      <TextTabs label="Scanner" options={SCANNER_TABS} value={kind} onChange={setKind} />
      <View style={styles.filters}>
        {scanner.filters.map((name) => (
          <Chips
            key={name}
            label={FILTERS[name].label}
            options={FILTERS[name].options}
            value={filters[name]}
            style={styles.chips}
            onChange={(value) => setChosen({ ...chosen, [name]: value })}
          />
        ))}
      </View>
      <ScanHeadings scanner={scanner} sort={filters.sort} order={filters.order} onSort={sortBy} />
      <ScanResults filters={filters} />
    </>
  )
}

export function ScannersScreen() {
  const { ready, advanced } = usePlan()
  const landscape = useLandscape()
  return (
    <Screen title="Scanners" bare={landscape && advanced}>
      {!ready ? <LoadingState /> : advanced ? <Scanners /> : <Paywall />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: SPACE.page,
    paddingVertical: 2,
  },
  chips: { columnGap: 4 },
})

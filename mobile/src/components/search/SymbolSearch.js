import { useState } from 'react'
import { Keyboard, ScrollView, View } from 'react-native'
import { FeedLine } from '@/src/components/common/FeedLine'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useSymbolSearch } from '@/src/hooks/market'
import { useStyles } from '@/src/hooks/useStyles'
import { matchesOf } from './matches'
import { MatchRow } from './MatchRow'
import { SearchField } from './SearchField'

function NoMatches({ search, query }) {
  if (search.error?.offline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Search needs the server"
        message="You can still type a whole symbol, such as AAPL."
        action={{ label: 'Try again', kind: 'secondary', onPress: () => search.refetch() }}
      />
    )
  }
  if (!search.data) return <PendingState query={search} />
  return query ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="This feed has no symbol or name like that. Check the spelling."
    />
  ) : (
    <EmptyState
      icon="document-outline"
      title="No chains loaded"
      message="Symbols appear here once the server has read a chain file or received a snapshot."
    />
  )
}

/**
 * A search field over its matches. With `isChecked(symbol)` the matches are checkboxes, and the keyboard stays
 * for the next one. `renderAction(symbol)` puts a second control on each row.
 */
export function SymbolSearch({ onPick, isChecked, renderAction, autoFocus }) {
  const styles = useStyles(searchStyles)
  const [text, setText] = useState('')
  const query = text.trim()
  const search = useSymbolSearch(query)
  const matches = matchesOf(search, query)

  function pick(symbol) {
    if (!isChecked) Keyboard.dismiss()
    onPick(symbol)
  }

  // The rows on screen may still answer an earlier keystroke, so the best match is asked for.
  async function pickBest() {
    if (!query) return
    const [best] = matchesOf(await search.refetch(), query)
    if (best && !isChecked?.(best.symbol)) pick(best.symbol)
  }

  return (
    <>
      <SearchField value={text} onChangeText={setText} onSubmitEditing={pickBest} autoFocus={autoFocus} />
      <View style={styles.heading}>
        <Text variant="label" tone="muted">
          {query ? 'Matches' : 'Symbols with options'}
        </Text>
        {search.data && <FeedLine source={search.data.source} />}
      </View>
      <ScrollView key={query} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.matches}>
        {matches.map((match) => (
          <MatchRow
            key={match.symbol}
            match={match}
            checked={isChecked?.(match.symbol)}
            onPress={() => pick(match.symbol)}
          >
            {renderAction?.(match.symbol)}
          </MatchRow>
        ))}
        {matches.length === 0 && <NoMatches search={search} query={query} />}
      </ScrollView>
    </>
  )
}

const searchStyles = ({ colors }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: 38,
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.gap,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  matches: { flexGrow: 1 },
})

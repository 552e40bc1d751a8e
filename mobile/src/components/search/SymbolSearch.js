import { isSymbol, normalizeSymbol, symbolType } from '@ovc/shared'
import { useState } from 'react'
import { Keyboard, ScrollView, View } from 'react-native'
import { ADD_DATA, FeedLine } from '@/src/components/common/FeedLine'
import { EmptyState, LoadingState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useSourceStatus } from '@/src/hooks/feedStatus'
import { useSymbolSearch } from '@/src/hooks/market'
import { useLatest } from '@/src/hooks/useLatest'
import { useStyles } from '@/src/hooks/useStyles'
import { MatchRow } from './MatchRow'
import { SearchField } from './SearchField'

const fits = ({ symbol, name }, typed) => symbol.startsWith(typed) || name?.toUpperCase().startsWith(typed)

// The typed symbol is offered too where the server can fetch it, and offline, so that lists stay editable.
function matchesOf({ data, error, isPlaceholderData }, query, fetchesAny) {
  // Until the answer comes, only those of the last query's rows stay that fit this one too.
  if (isPlaceholderData)
    return data?.symbols.filter((match) => query && fits(match, query.toUpperCase())) ?? []
  const found = data?.symbols ?? []
  const symbol = normalizeSymbol(query)
  const name = data
    ? fetchesAny && 'Not loaded yet: fetch its chain'
    : error?.offline && 'As typed: not checked while offline'
  const isOffered = name && isSymbol(symbol) && !found.some((match) => match.symbol === symbol)
  return isOffered ? [...found, { symbol, name, type: symbolType(symbol) }] : found
}

function NoMatches({ search, query, inSheet }) {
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
  if (search.isPlaceholderData) return <LoadingState />
  if (!search.data) return <PendingState query={search} />
  const isReal = search.data.source === 'real'
  const words = isReal
    ? {
        icon: 'document-outline',
        title: query ? 'No chain loaded' : 'No chains loaded',
        message: `The real feed has ${query ? 'nothing like that' : 'no symbols'} yet. Add a chain that you have downloaded.`,
      }
    : {
        icon: 'search-outline',
        title: 'No matches',
        message:
          'The simulated market has no symbol or name like that. Check the spelling, or add its real chain.',
      }
  return <EmptyState {...words} action={inSheet ? undefined : ADD_DATA} />
}

/**
 * A search field over its matches. With `isChecked(symbol)` the matches are checkboxes, and the keyboard stays
 * for the next one. `renderAction(symbol)` puts a second control on each row.
 */
export function SymbolSearch({ onPick, isChecked, renderAction, autoFocus, inSheet = true }) {
  const styles = useStyles(searchStyles)
  const [text, setText] = useState('')
  const query = text.trim()
  const search = useSymbolSearch(query)
  const { fetchesAny } = useSourceStatus()
  const matches = matchesOf(search, query, fetchesAny)

  function pick(symbol) {
    if (!isChecked) Keyboard.dismiss()
    onPick(symbol)
  }

  const pickFirst = useLatest((answer, asked) => {
    const [best] = asked === query ? matchesOf(answer, query, fetchesAny) : []
    if (best && !isChecked?.(best.symbol)) pick(best.symbol)
  })
  // The rows on screen may still answer an earlier keystroke, so the best match is asked for.
  const pickBest = async () => query && pickFirst(await search.refetch(), query)

  return (
    <>
      <SearchField value={text} onChangeText={setText} onSubmitEditing={pickBest} autoFocus={autoFocus} />
      <View style={styles.heading}>
        <Text variant="label" tone="muted">
          {query ? 'Matches' : 'Symbols with options'}
        </Text>
        {search.data && <FeedLine reply={search.data} inSheet={inSheet} />}
      </View>
      <ScrollView key={query} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.matches}>
        {matches.map((match) => (
          <MatchRow
            key={match.symbol}
            match={match}
            checked={isChecked?.(match.symbol)}
            disabled={search.isPlaceholderData && isChecked?.(match.symbol)}
            onPress={() => pick(match.symbol)}
          >
            {renderAction?.(match.symbol)}
          </MatchRow>
        ))}
        {matches.length === 0 && <NoMatches search={search} query={query} inSheet={inSheet} />}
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

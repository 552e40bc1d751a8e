import { replaceEqualDeep } from '@tanstack/react-query'
import { useState } from 'react'
import { useQuotes } from '@/src/hooks/market'
import { newestTime, quoteRows } from './quoteRows'

function missingReason({ data, error, isPlaceholderData }) {
  if (error?.offline) return 'No saved price'
  return error || (data && !isPlaceholderData) ? 'No data' : 'Loading'
}

/** A list's rows, from one request every poll. A row stays the same object until its figures change. */
export function useQuoteRows(symbols) {
  const query = useQuotes(symbols)
  const quotes = query.data?.quotes.filter(({ symbol }) => symbols.includes(symbol)) ?? []

  const [shown, setShown] = useState([])
  const rows = replaceEqualDeep(shown, quoteRows(symbols, quotes, missingReason(query)))
  if (rows !== shown) setShown(rows)

  return { rows, source: query.data?.source, time: newestTime(quotes), error: query.error }
}

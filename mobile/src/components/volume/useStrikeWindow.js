import { useMemo, useState } from 'react'
import { useStore } from '@/src/hooks/useStore'
import { hasStrikesIn, openingWindow } from './strikeWindow'

/**
 * The strikes in view. A window that the trader chose is `kept` across series, unless one has nothing in it.
 * Otherwise it is fitted for each series, width and recentring, but never for a refresh.
 */
export function useStrikeWindow({ columns, seriesKey, width, kept }) {
  const chosen = useStore(kept)
  const [recentrings, setRecentrings] = useState(0)
  // eslint-disable-next-line react-hooks/exhaustive-deps -- new columns of the same series must not move the view
  const fitted = useMemo(() => openingWindow(columns, width), [seriesKey, width, recentrings])

  function setWindow(window) {
    kept.set(window && { window, seriesKey })
    if (!window) setRecentrings((count) => count + 1)
  }

  const stays = chosen && (chosen.seriesKey === seriesKey || hasStrikesIn(columns.strikes, chosen.window))
  return [stays ? chosen.window : fitted, setWindow]
}

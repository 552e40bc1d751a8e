import { router, useNavigation } from 'expo-router'
import pLimit from 'p-limit'
import { useCallback, useState } from 'react'
import { chooseFeed } from '@/src/api/feed'
import { importFile, refreshImports } from '@/src/api/imports'
import { showToast } from '@/src/services/toast'
import { symbolLink } from '@/src/utils/links'

const oneAtATime = pLimit(1)
let lastId = 0

/** Opens a symbol on the real feed: the chain of `date`, which `holdings` may show to be past, or else its candles. */
export function openRealChart(symbol, date, holdings = []) {
  const newest = holdings.find((held) => held.symbol === symbol)?.days.at(-1)?.date
  chooseFeed('real')
  router.push(symbolLink(symbol, { tab: date ? 'volume' : 'chart', ...(date < newest && { date }) }))
}

/**
 * The files sent from this screen, the latest batch first. An upload is `{ id, file, answers, state }`, with
 * `progress` while 'sending', `imported` once 'done', or `error` and perhaps `needs` once 'failed'.
 */
export function useUploads(maxBytes) {
  const [uploads, setUploads] = useState([])
  const navigation = useNavigation()

  const send = useCallback(
    async (upload, answer) => {
      const { id, file, isAlone } = upload
      const update = (changes) =>
        setUploads((all) => all.map((other) => (other.id === id ? { ...other, ...changes } : other)))
      const onProgress = (progress) => update({ state: 'sending', progress })
      const answers = { ...upload.answers, ...answer }
      update({ state: 'waiting', answers })
      try {
        if (file.size > maxBytes) throw new Error(`It is over the limit of ${maxBytes / 2 ** 20} MB.`)
        const { imported } = await oneAtATime(() => {
          onProgress(0)
          return importFile(file, answers, onProgress)
        })
        update({ state: 'done', imported })
        const holdings = await refreshImports()
        const chain = imported.at(-1)
        if (!chain || !navigation.isFocused()) return
        if (isAlone) openRealChart(chain.symbol, chain.oiDate, holdings)
        else chooseFeed('real')
      } catch ({ message, status, needs }) {
        // An answer that the server could not read is asked for again.
        const asked = status === 400 && answer ? upload.needs : undefined
        update({
          state: 'failed',
          error: message,
          needs: needs ?? asked,
          canRetry: status === null || status >= 429,
        })
        if (!navigation.isFocused())
          showToast({ tone: 'error', title: `${file.name} was not added`, message })
      }
    },
    [maxBytes, navigation],
  )

  const add = useCallback(
    (files) => {
      const added = files.map((file) => ({
        id: ++lastId,
        file,
        isAlone: files.length === 1,
        state: 'waiting',
      }))
      setUploads((all) => [...added, ...all.filter(({ state }) => state !== 'done')])
      for (const upload of added) send(upload)
    },
    [send],
  )

  const dismiss = ({ id }) => setUploads((all) => all.filter((other) => other.id !== id))
  return { uploads, add, send, dismiss }
}

import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'

const carriesFiles = (event) => event.dataTransfer?.types.includes('Files')

/** Hands `onFiles`, which must be stable, the files that are dropped anywhere on the page. */
export function useFileDrop(onFiles) {
  const [isOver, setOver] = useState(false)
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused) return
    const listening = new AbortController()
    const on = (type, handle) =>
      window.addEventListener(
        type,
        (event) => {
          if (!carriesFiles(event)) return
          event.preventDefault()
          handle(event)
        },
        { signal: listening.signal },
      )
    on('dragover', () => setOver(true))
    on('dragleave', ({ relatedTarget }) => relatedTarget ?? setOver(false))
    on('drop', ({ dataTransfer }) => {
      setOver(false)
      onFiles([...dataTransfer.files].map((file) => ({ name: file.name, size: file.size, body: file })))
    })
    return () => listening.abort()
  }, [isFocused, onFiles])

  return { canDrop: window.matchMedia('(hover: hover)').matches, isOver }
}

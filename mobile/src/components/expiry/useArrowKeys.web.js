import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'

const DIRECTIONS = { ArrowLeft: -1, ArrowRight: 1 }

export function useArrowKeys(step) {
  const focused = useIsFocused()
  useEffect(() => {
    if (!focused) return
    function press(event) {
      const modified = event.altKey || event.metaKey || event.ctrlKey || event.shiftKey
      if (!DIRECTIONS[event.key] || modified || event.target.closest('input, textarea, [aria-modal]')) return
      event.preventDefault()
      step(DIRECTIONS[event.key])
    }
    document.addEventListener('keydown', press)
    return () => document.removeEventListener('keydown', press)
  }, [focused, step])
}

import { useLayoutEffect, useRef } from 'react'
import { Text } from './Text'

// The words go straight to their node, which spares React the way down to each of them.
export function LiveText({ store, select, ...props }) {
  const holder = useRef(null)
  useLayoutEffect(() => {
    let shown = select(store.get())
    const node = holder.current.appendChild(document.createTextNode(shown))
    const stop = store.subscribe(() => {
      const words = select(store.get())
      if (words !== shown) node.data = shown = words
    })
    return () => {
      stop()
      node.remove()
    }
  }, [store, select])
  return <Text ref={holder} {...props} />
}

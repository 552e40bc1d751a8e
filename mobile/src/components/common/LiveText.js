import { useStore } from '@/src/hooks/useStore'
import { Text } from './Text'

const Words = ({ store, select }) => useStore(store, select)

/** A `Text` of the string that `select` makes of a store's value. A change renders only the words. */
export const LiveText = ({ store, select, ...props }) => (
  <Text {...props}>
    <Words store={store} select={select} />
  </Text>
)

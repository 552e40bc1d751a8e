import { StyleSheet, Text } from 'react-native'

/**
 * Words for a screen reader alone, such as the column that a figure stands under. Unlike a label on the
 * whole row, they leave its visible words in its name, which voice control needs.
 */
export const Unseen = ({ children }) => <Text style={styles.unseen}>{children}</Text>

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
})

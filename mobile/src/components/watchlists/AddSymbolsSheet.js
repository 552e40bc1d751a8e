import { LIMITS } from '@ovc/shared'
import { View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Notice } from '@/src/components/common/Notice'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { SymbolSearch } from '@/src/components/search/SymbolSearch'
import { SPACE } from '@/src/config/theme'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useStyles } from '@/src/hooks/useStyles'
import { toggleSymbol } from '@/src/services/watchlists'

/** Stays open, so that a list is filled in one go. */
export function AddSymbolsSheet({ list, onClose }) {
  const styles = useStyles(sheetStyles)
  const { attempt, error } = useAttempt()
  return (
    <Sheet tall title={`Add to ${list.name}`} onClose={onClose}>
      <SymbolSearch
        autoFocus
        isChecked={(symbol) => list.symbols.includes(symbol)}
        onPick={(symbol) => attempt(() => toggleSymbol(list, symbol))}
      />
      {error && <Notice message={error.message} />}
      <View style={styles.footer}>
        <Text variant="cell" tone="muted" style={styles.count}>
          {`${list.symbols.length} of ${LIMITS.watchlistSymbols} symbols`}
        </Text>
        <Button label="Done" onPress={onClose} style={styles.done} />
      </View>
    </Sheet>
  )
}

const sheetStyles = ({ colors }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.page,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  count: { flex: 1 },
  done: { minWidth: 112 },
})

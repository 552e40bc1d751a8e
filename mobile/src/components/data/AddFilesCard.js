import { counted } from '@ovc/shared'
import { getDocumentAsync } from 'expo-document-picker'
import { View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Text } from '@/src/components/common/Text'
import { RADIUS } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { showToast } from '@/src/services/toast'
import { FirstFew } from './OutcomeRow'
import { UploadRow } from './UploadRow'
import { useFileDrop } from './useFileDrop'
import { openRealChart, useUploads } from './useUploads'

// In a batch of a hundred, what needs the trader comes first.
const STATE_ORDER = ['failed', 'sending', 'waiting', 'done']

// Any type: phones call a CSV by half a dozen names, and would grey out the rest.
async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false })
  return (assets ?? []).map(({ name, size, file, uri }) => ({ name, size, body: file ?? { uri } }))
}

export function AddFilesCard({ holdings, maxBytes }) {
  const styles = useStyles(cardStyles)
  const { uploads, add, send, dismiss } = useUploads(maxBytes)
  const { canDrop, isOver } = useFileDrop(add)
  const added = uploads.filter(({ state }) => state === 'done').length
  const choose = () =>
    pickFiles().then(
      (files) => files.length > 0 && add(files),
      ({ message }) => showToast({ tone: 'error', title: 'The files could not be opened', message }),
    )

  return (
    <Card
      title="Add real data"
      aside={
        uploads.length > 1 && (
          <Text variant="caption" tone="muted" aria-live="polite">
            {`${added} of ${counted(uploads.length, 'file')} added`}
          </Text>
        )
      }
    >
      <View style={[styles.zone, isOver && styles.over]}>
        <Button
          testID="import-files"
          icon="document-attach-outline"
          label="Choose files"
          onPress={choose}
          style={styles.choose}
        />
        {canDrop && <Text variant="cell">{isOver ? 'Let go to add them' : 'or drop them on this page'}</Text>}
        <Text variant="caption" tone="muted" style={styles.formats}>
          Options chains as CSV, Excel or JSON, just as you downloaded them
        </Text>
      </View>
      {uploads.length > 0 && (
        <FirstFew
          items={STATE_ORDER.flatMap((state) => uploads.filter((upload) => upload.state === state))}
          render={(upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onSend={(answer) => send(upload, answer)}
              onOpen={({ symbol, oiDate }) => openRealChart(symbol, oiDate, holdings)}
              onDismiss={() => dismiss(upload)}
            />
          )}
        />
      )}
    </Card>
  )
}

const cardStyles = ({ colors }) => ({
  zone: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
    backgroundColor: colors.page,
  },
  over: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  choose: { minWidth: 200 },
  formats: { textAlign: 'center', maxWidth: 240 },
})

import { isDate, isSymbol, newYorkDate, normalizeSymbol } from '@ovc/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { feedNow } from '@/src/api/feed'
import { Button, IconButton } from '@/src/components/common/Button'
import { TextField } from '@/src/components/common/TextField'
import { useStyles } from '@/src/hooks/useStyles'
import { asSentence, formatImported } from './dataWords'
import { OutcomeRow } from './OutcomeRow'

const today = () => newYorkDate(feedNow('real') ?? Date.now())

const QUESTIONS = {
  asOf: {
    field: {
      label: 'Date of the download',
      placeholder: 'YYYY-MM-DD',
      keyboardType: 'numbers-and-punctuation',
    },
    isValid: (text) => isDate(text.slice(0, 10)),
    advice: 'Write the year, month and day, such as 2026-03-02.',
  },
  symbol: {
    field: { label: 'Symbol', placeholder: 'AAPL', autoCapitalize: 'characters' },
    isValid: (text) => isSymbol(normalizeSymbol(text)),
    advice: 'Write a symbol such as AAPL, BRK.B or SPX.',
  },
}

function Question({ needs, earlier = '', onAnswer }) {
  const styles = useStyles(uploadStyles)
  const { field, isValid, advice } = QUESTIONS[needs]
  const [text, setText] = useState(earlier)
  const [refused, setRefused] = useState(null)
  const submit = () => (isValid(text.trim()) ? onAnswer({ [needs]: text.trim() }) : setRefused(text))
  return (
    <>
      <TextField
        {...field}
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={refused === text && advice}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <View style={styles.buttons}>
        {needs === 'asOf' && (
          <Button
            kind="secondary"
            label="It was today"
            onPress={() => onAnswer({ asOf: today() })}
            style={styles.button}
          />
        )}
        <Button label="Add file" onPress={submit} style={styles.button} />
      </View>
    </>
  )
}

function Progress({ name, share }) {
  const styles = useStyles(uploadStyles)
  const percent = Math.round(share * 100)
  return (
    <OutcomeRow state="sending" title={name} detail={share < 1 ? `Sending, ${percent}%` : 'Reading'}>
      <View
        role="progressbar"
        aria-label={name}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </OutcomeRow>
  )
}

/** One chosen file: its progress, then its result, its cause, or a question. `onSend(answer)` sends it again. */
export function UploadRow({ upload, onSend, onOpen, onDismiss }) {
  const { file, state, progress, imported, error, needs, answers, canRetry } = upload
  if (state === 'waiting') return <OutcomeRow state={state} title={file.name} detail="Waiting" />
  if (state === 'sending') return <Progress name={file.name} share={progress} />
  if (state === 'done') {
    const chain = imported.at(-1)
    const open = chain && (
      <IconButton
        icon="bar-chart-outline"
        label={`Chart ${file.name}`}
        size={20}
        onPress={() => onOpen(chain)}
      />
    )
    return <OutcomeRow state={state} title={file.name} detail={formatImported(imported)} action={open} />
  }
  return (
    <OutcomeRow
      state={needs ? 'asking' : state}
      title={file.name}
      detail={asSentence(error)}
      action={
        <IconButton icon="close" tone="muted" size={20} label={`Dismiss ${file.name}`} onPress={onDismiss} />
      }
    >
      {needs && <Question needs={needs} earlier={answers[needs]} onAnswer={onSend} />}
      {canRetry && <Button kind="secondary" label="Try again" onPress={() => onSend()} />}
    </OutcomeRow>
  )
}

const uploadStyles = ({ colors }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexBasis: 120 },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.primarySoft },
  bar: { height: 4, backgroundColor: colors.primary },
})

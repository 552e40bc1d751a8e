import { LIMITS, recordProblem } from '@ovc/shared'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { ChoiceField } from '@/src/components/common/ChoiceField'
import { Notice } from '@/src/components/common/Notice'
import { Page } from '@/src/components/common/Screen'
import { TextField } from '@/src/components/common/TextField'
import { SPACE } from '@/src/config/theme'
import { useAttempt } from '@/src/hooks/useAttempt'
import { keepDraft, saveDraft } from '@/src/services/notes/drafts'
import { showToast } from '@/src/services/toast'
import { formatNumber } from '@/src/utils/format'
import { SENTIMENT_OPTIONS, TREND_OPTIONS } from './noteOptions'

const reportKept = ({ message }) =>
  showToast({ tone: 'error', title: 'The note is kept as a draft', message })

/** Edits `initial`, a draft. However the editor goes away, what was typed is saved. */
export function NoteEditor({ initial, onDone }) {
  const [draft, setDraft] = useState(initial)
  const { attempt, busy, error } = useAttempt()
  const { id, symbol, fields } = draft
  const problem = recordProblem('notes', { symbol, ...fields })

  useEffect(() => () => void saveDraft(id).catch(reportKept), [id])

  const change = (name) => (value) => {
    const next = { ...draft, fields: { ...fields, [name]: value } }
    setDraft(next)
    keepDraft(next)
  }

  // No `maxLength`: it would cut a long paste short without a word.
  function text(name, limit) {
    const count = `${formatNumber([...fields[name]].length)} of ${formatNumber(limit)}`
    return {
      value: fields[name],
      onChangeText: change(name),
      readOnly: busy,
      hint: count,
      error: problem?.field === name && `${count}. ${problem.message}`,
    }
  }

  return (
    <Page>
      <TextField
        label="Title"
        autoFocus={!fields.title && !fields.body}
        {...text('title', LIMITS.noteTitle)}
      />
      <TextField label="Note" multiline inputStyle={styles.body} {...text('body', LIMITS.noteBody)} />
      <View style={styles.choices}>
        <ChoiceField
          label="Sentiment"
          options={SENTIMENT_OPTIONS}
          value={fields.sentiment}
          onChange={change('sentiment')}
        />
        <ChoiceField label="Trend" options={TREND_OPTIONS} value={fields.trend} onChange={change('trend')} />
      </View>
      {error && <Notice message={error.message} />}
      <Button
        label="Save"
        busy={busy}
        disabled={Boolean(problem)}
        onPress={() => attempt(() => saveDraft(id).then(onDone))}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: SPACE.gap },
})

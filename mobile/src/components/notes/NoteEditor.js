import { LIMITS, recordProblem } from '@ovc/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { ChoiceField } from '@/src/components/common/ChoiceField'
import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { goBackOr } from '@/src/components/common/Header'
import { Notice } from '@/src/components/common/Notice'
import { Page, Screen } from '@/src/components/common/Screen'
import { Sheet } from '@/src/components/common/Sheet'
import { TextField } from '@/src/components/common/TextField'
import { SPACE } from '@/src/config/theme'
import { useAttempt } from '@/src/hooks/useAttempt'
import { deleteNote, dropDraft, keepDraft, saveDraft } from '@/src/services/notes/drafts'
import { changedFields, isBlank } from '@/src/services/notes/noteFromDraft'
import { formatNumber } from '@/src/utils/format'
import { symbolLink } from '@/src/utils/links'
import { SENTIMENT_OPTIONS, TREND_OPTIONS } from './noteOptions'

/** Edits `initial`, a draft. Only Save changes the note: if the editor goes away unasked, the draft is kept. */
export function NoteEditor({ title, initial, isStored }) {
  const [draft, setDraft] = useState(initial)
  const [asking, setAsking] = useState(null)
  const { attempt, busy, error, clearError } = useAttempt()
  const { id, symbol, fields } = draft
  const problem = recordProblem('notes', { symbol, ...fields })
  const isChanged = changedFields(draft).length > 0

  const stopAsking = () => setAsking(null)
  const leave = () => goBackOr(symbolLink(symbol, { tab: 'notes' }))
  const remove = { icon: 'trash-outline', label: 'Delete note', onPress: () => setAsking('delete') }

  const leaveAfter = (action) => () => {
    stopAsking()
    attempt(() => action().then(leave))
  }
  const discard = leaveAfter(() => dropDraft(id))
  const save = leaveAfter(async () => {
    if (isBlank(draft)) throw new Error('The note is empty. Write a title or some text to save it.')
    await saveDraft(id)
  })

  const change = (name) => (value) => {
    const next = { ...draft, fields: { ...fields, [name]: value } }
    setDraft(next)
    keepDraft(next)
    clearError()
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
    <Screen
      title={title}
      back={isChanged ? () => setAsking('leave') : leave}
      actions={isStored ? [remove] : []}
    >
      {error && <Notice message={error.message} />}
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
          <ChoiceField
            label="Trend"
            options={TREND_OPTIONS}
            value={fields.trend}
            onChange={change('trend')}
          />
        </View>
        <Button label="Save" busy={busy} disabled={Boolean(problem)} onPress={save} />
        {isChanged && <Button kind="plain" label="Discard changes" onPress={() => setAsking('leave')} />}
      </Page>
      {asking === 'leave' && (
        <Sheet title="Your changes are not saved" onClose={stopAsking}>
          <Button label="Save changes" disabled={Boolean(problem)} onPress={save} />
          <Button kind="secondary" label="Keep as a draft" onPress={leaveAfter(() => keepDraft(draft))} />
          <Button kind="danger" label="Discard" onPress={discard} />
        </Sheet>
      )}
      {asking === 'delete' && (
        <DeleteSheet
          title="Delete the saved note?"
          message="It goes from all your synced devices."
          onDelete={() => deleteNote(id).then(leave)}
          onClose={stopAsking}
        >
          {isChanged && <Button kind="secondary" label="Discard only my changes" onPress={discard} />}
        </DeleteSheet>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: SPACE.gap },
})

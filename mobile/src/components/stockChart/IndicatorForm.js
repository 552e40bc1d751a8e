import { describeRange, INDICATORS, parameterProblems } from '@ovc/shared'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { ChoiceField } from '@/src/components/common/ChoiceField'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'

const PERIOD_HINT = 'Auto is a day on intraday candles, a month on 1D and a year on 1W.'

// Some regions' keypads have only a comma for the decimal point. In a whole number it is refused.
function readNumber(text, whole) {
  const plain = whole ? text.trim() : text.trim().replace(',', '.')
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN
}

function PeriodField({ parameter: { label, choices }, text, onChange }) {
  const options = choices.map((choice, place) => ({
    value: String(place),
    label: choice[0].toUpperCase() + choice.slice(1),
  }))
  return <ChoiceField label={label} hint={PERIOD_HINT} options={options} value={text} onChange={onChange} />
}

function NumberField({ parameter, text, problem, onChange, onSubmit }) {
  return (
    <TextField
      label={parameter.label}
      value={text}
      error={problem}
      hint={`A ${describeRange(parameter)}.`}
      inputMode={parameter.whole ? 'numeric' : 'decimal'}
      selectTextOnFocus
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  )
}

/** An indicator's parameters. Problems show from the first try to save. `action` labels the button that saves. */
export function IndicatorForm({ indicator: { name, params }, others, action, onSave, onCancel }) {
  const [texts, setTexts] = useState(() => params.map(String))
  const [tried, setTried] = useState(false)
  const { parameters } = INDICATORS[name]
  const indicator = { name, params: texts.map((text, place) => readNumber(text, parameters[place].whole)) }
  const problems = parameterProblems(indicator)
  const repeats = others.some(
    (other) => other.name === name && String(other.params) === String(indicator.params),
  )

  function submit() {
    setTried(true)
    if (!repeats && !problems.some(Boolean)) onSave(indicator)
  }

  return (
    <>
      {parameters.map((parameter, place) => {
        const Field = parameter.choices ? PeriodField : NumberField
        return (
          <Field
            key={parameter.label}
            parameter={parameter}
            text={texts[place]}
            problem={tried ? problems[place] : null}
            onChange={(typed) => setTexts(texts.map((text, at) => (at === place ? typed : text)))}
            onSubmit={submit}
          />
        )
      })}
      {tried && repeats && (
        <Text variant="caption" tone="put" role="alert">
          The chart already has this one, with the same settings.
        </Text>
      )}
      <Button label={action} onPress={submit} />
      <Button kind="secondary" label="Cancel" onPress={onCancel} />
    </>
  )
}

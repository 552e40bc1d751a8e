import { emailProblem, LIMITS, passwordProblem } from '@ovc/shared'
import { useNavigation } from 'expo-router'
import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { goBackOr } from '@/src/components/common/Header'
import { SwitchRow } from '@/src/components/common/Row'
import { Page, Screen } from '@/src/components/common/Screen'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { SPACE } from '@/src/config/theme'
import { useAccount } from '@/src/context/AccountContext'
import { useAttempt } from '@/src/hooks/useAttempt'
import { accountStore } from '@/src/services/device'
import { showToast } from '@/src/services/toast'
import { MergeSheet } from './MergeSheet'

const MODES = {
  signIn: {
    title: 'Sign in',
    intro: 'Your watchlists, notes and alerts sync with your other devices.',
    checkPassword: (password) => (password ? null : 'Enter your password.'),
    passwordField: {
      autoComplete: 'current-password',
      hint: 'Forgot it? Whoever runs your server can set a new one.',
    },
    other: { mode: 'signUp', label: 'Create an account instead' },
  },
  signUp: {
    title: 'Create account',
    intro: 'What you have made on this device joins the account, and syncs with your other devices.',
    checkPassword: passwordProblem,
    passwordField: { autoComplete: 'new-password', hint: `At least ${LIMITS.passwordMin} characters.` },
    other: { mode: 'signIn', label: 'Sign in instead' },
  },
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false }

const leave = () => goBackOr('/settings')

// One screen for both, so that changing over keeps what was typed.
function CredentialsScreen({ initialMode }) {
  const account = useAccount()
  const navigation = useNavigation()
  const [mode, setMode] = useState(initialMode)
  const [typedEmail, setEmail] = useState(null)
  const [password, setPassword] = useState('')
  const [isPasswordShown, setPasswordShown] = useState(false)
  const [wasSubmitted, setSubmitted] = useState(false)
  const [submittedAs, setSubmittedAs] = useState(null)
  const [strays, setStrays] = useState(null)
  const passwordInput = useRef(null)
  const { attempt, busy, error, clearError } = useAttempt()

  const { title, intro, checkPassword, passwordField, other } = MODES[mode]
  const email = typedEmail ?? account.user?.email ?? ''
  const currentEmail = submittedAs ?? account.user?.email
  const problems = { email: emailProblem(email), password: checkPassword(password) }

  async function enter() {
    // So that the words above the form stay as they are while the screen closes.
    setSubmittedAs(account.user?.email ?? '')
    const user = await account[mode]({ email, password })
    showToast({ tone: 'success', title: 'Signed in', message: user.email, seconds: 3 })
    const found = await accountStore.countStrays(user.id).catch(() => [])
    // The user may have left while the server was answering.
    if (!navigation.isFocused()) return
    if (found.length > 0) setStrays(found)
    else leave()
  }

  function submit() {
    setSubmitted(true)
    if (!problems.email && !problems.password && !busy) attempt(enter)
  }

  function changeMode() {
    setMode(other.mode)
    setSubmitted(false)
    clearError()
  }

  return (
    <Screen title={title} back={leave}>
      <Page>
        <Card style={styles.form}>
          <Text tone="muted">
            {currentEmail
              ? `What ${currentEmail} has on this device stays with that account, and syncs when you sign in to it.`
              : intro}
          </Text>
          <TextField
            label="Email"
            value={email}
            onChangeText={setEmail}
            error={wasSubmitted && problems.email}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current.focus()}
            {...VERBATIM}
          />
          <TextField
            ref={passwordInput}
            label="Password"
            value={password}
            onChangeText={setPassword}
            error={wasSubmitted && problems.password}
            secureTextEntry={!isPasswordShown}
            enterKeyHint="go"
            onSubmitEditing={submit}
            {...passwordField}
            {...VERBATIM}
          />
          <SwitchRow label="Show password" value={isPasswordShown} onChange={setPasswordShown} />
          {error && (
            <Text role="alert" tone="put">
              {error.message}
            </Text>
          )}
          <Button label={title} busy={busy} onPress={submit} />
          <Button kind="plain" label={other.label} disabled={busy} onPress={changeMode} />
        </Card>
      </Page>
      {strays && <MergeSheet strays={strays} onClose={leave} />}
    </Screen>
  )
}

export const SignInScreen = () => <CredentialsScreen initialMode="signIn" />
export const SignUpScreen = () => <CredentialsScreen initialMode="signUp" />

const styles = StyleSheet.create({
  form: { gap: SPACE.gap, width: '100%', maxWidth: 480, alignSelf: 'center' },
})

import { useState } from 'react'
import { saveOperatorToken } from '@/src/api/imports'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { useAttempt } from '@/src/hooks/useAttempt'

export function TokenCard() {
  const [token, setToken] = useState('')
  const { attempt, busy, error, clearError } = useAttempt()
  const submit = () => attempt(() => saveOperatorToken(token.trim()))

  function type(text) {
    setToken(text)
    clearError()
  }

  return (
    <Card title="Add real data">
      <Text variant="cell" tone="muted">
        Everyone on this server sees the same data, so only its operator can change it. Enter the token once,
        and this device keeps it.
      </Text>
      <TextField
        label="Operator token"
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={token}
        error={error?.status === 401 ? "That is not this server's token." : error?.message}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Button label="Unlock" icon="key-outline" busy={busy} onPress={submit} />
    </Card>
  )
}

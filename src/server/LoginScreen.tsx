import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { addressProblem, parseAddress } from '@/lib/address'
import { routes } from '@/lib/routes'
import { withPro } from '@/pro/entitlement'
import { acceptAddress } from '@/settings/acceptAddress'
import { useCollection } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Field } from '@/ui/Field'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { useAction } from '@/ui/useAction'
import { logIn, servers, type Server } from './servers'

const FREE_SERVERS = 1

export function LoginScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>()
  return useCollection(servers) ? <LoginForm known={servers.get(id)} /> : null
}

function LoginForm({ known }: { known?: Server }) {
  const [address, setAddress] = useState(known?.baseUrl ?? '')
  const [username, setUsername] = useState(known?.username ?? '')
  const [password, setPassword] = useState('')
  const [tried, setTried] = useState(false)
  const errors = {
    address: addressProblem(address),
    username: username.trim() ? undefined : 'Enter your username',
  }

  const { run, busy, failure } = useAction(async () => {
    const baseUrl = parseAddress(address)
    if (!known && !(await acceptAddress(baseUrl, 'your password and what you play'))) return
    router.dismissTo(routes.server(await logIn(baseUrl, username.trim(), password)))
  })

  function submit() {
    setTried(true)
    if (errors.address || errors.username) return
    if (known || servers.all().length < FREE_SERVERS) run()
    else withPro(run)
  }

  return (
    <Screen title={known ? 'Log in again' : 'Add a server'} overline="Audiobookshelf">
      <Card>
        <Field
          label="Server URL"
          kind="address"
          placeholder="books.example.org"
          readOnly={!!known}
          value={address}
          error={tried ? errors.address : undefined}
          onChangeText={setAddress}
        />
        <Field
          label="Username"
          kind="name"
          autoComplete="username"
          readOnly={!!known}
          value={username}
          error={tried ? errors.username : undefined}
          onChangeText={setUsername}
        />
        <Field
          label="Password"
          kind="secret"
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      </Card>
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      <Button title="Log in" busy={busy} onPress={submit} />
    </Screen>
  )
}

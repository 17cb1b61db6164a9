import { useState } from 'react'
import { addressProblem, parseAddress } from '@/lib/address'
import { useStore } from '@/lib/useStore'
import { acceptAddress } from '@/settings/acceptAddress'
import { Button } from '@/ui/Button'
import { Field } from '@/ui/Field'
import { Group } from '@/ui/Group'
import { Icon } from '@/ui/Icon'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { useAction } from '@/ui/useAction'
import { account, signIn, signOut } from './account'

export function AccountSettings() {
  const { user } = useStore(account)
  const [open, setOpen] = useState(false)
  const leaving = useAction(signOut)
  const problem = leaving.failure && (
    <Notice
      message={leaving.failure.message}
      detail={user ? leaving.failure.detail : 'You are signed out on this device.'}
    />
  )
  return (
    <Group title="Account">
      {user ? (
        <Row icon="account-circle" title={user.email} help="Signed in">
          {problem}
          <Button kind="outlined" title="Sign out" busy={leaving.busy} onPress={leaving.run} />
        </Row>
      ) : (
        <Row
          icon="account-circle"
          title="Account sign-in"
          help="Optional. Nothing in the app needs it."
          aria-expanded={open}
          trailing={<Icon name={open ? 'expand-less' : 'expand-more'} color="hint" />}
          onPress={() => setOpen(!open)}
        >
          {(problem || open) && (
            <>
              {problem}
              {open && <SignInForm />}
            </>
          )}
        </Row>
      )}
    </Group>
  )
}

function SignInForm() {
  const [address, setAddress] = useState(account.get().address)
  const [email, setEmail] = useState('')
  const [password, setPassword] = useState('')
  const [errors, setErrors] = useState<{ address?: string; email?: string }>({})
  const { run, busy, failure } = useAction(async () => {
    const found = {
      address: addressProblem(address),
      email: email.includes('@') ? undefined : 'Enter your email address',
    }
    setErrors(found)
    if (found.address || found.email) return
    const backend = parseAddress(address)
    if (await acceptAddress(backend, 'your password')) await signIn(backend, email.trim(), password)
  })
  return (
    <>
      <Field
        label="Account service address"
        kind="address"
        value={address}
        error={errors.address}
        onChangeText={setAddress}
      />
      <Field
        label="Email"
        kind="email"
        value={email}
        error={errors.email}
        onChangeText={setEmail}
      />
      <Field
        label="Password"
        kind="secret"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => run()}
      />
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      <Button title="Sign in" busy={busy} onPress={run} />
    </>
  )
}

import { useState } from 'react'
import { addressProblem } from '@/lib/address'
import { Failure } from '@/lib/failure'
import { useLoad } from '@/lib/useLoad'
import { acceptAddress } from '@/settings/acceptAddress'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Field } from '@/ui/Field'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import { useAction } from '@/ui/useAction'
import { useUnsavedGuard } from '@/ui/useSavingForm'
import { baseUrlOf, complete, type Provider } from './chat'
import { TEST_PROMPT } from './prompts'
import { providerSetting, readProvider, removeProvider, saveProvider } from './provider'

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$)/

export function ProviderScreen() {
  const { value, failure } = useLoad('provider', readProvider)
  if (value) return <ProviderForm saved={value} />
  if (!failure) return <Screen title="AI provider">{null}</Screen>
  const unread = new Failure('The saved key could not be read', 'Enter it again.')
  return <ProviderForm saved={{ ...providerSetting.get(), apiKey: '' }} unread={unread} />
}

function ProviderForm({ saved, unread }: { saved: Provider; unread?: Failure }) {
  const [form, setForm] = useState(saved)
  const [errors, setErrors] = useState<Partial<Provider>>({})
  const [worked, setWorked] = useState<Provider>()
  const leave = useUnsavedGuard(form !== saved)

  const fieldOf = (name: keyof Provider) => ({
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => setForm({ ...form, [name]: text }),
  })

  async function checked(): Promise<Provider | undefined> {
    const model = form.model.trim()
    const found = {
      baseUrl: addressProblem(form.baseUrl),
      model: model ? undefined : 'Enter the model’s name',
    }
    setErrors(found)
    if (found.baseUrl || found.model) return undefined
    const baseUrl = baseUrlOf(form.baseUrl)
    const trusted = baseUrl === saved.baseUrl || LOOPBACK.test(baseUrl)
    if (!trusted && !(await acceptAddress(baseUrl, 'your key and your notes'))) return undefined
    return { baseUrl, model, apiKey: form.apiKey.trim() }
  }

  const test = useAction(async () => {
    setWorked(undefined)
    const provider = await checked()
    if (provider && (await complete(provider, TEST_PROMPT))) setWorked(form)
  })
  const save = useAction(async () => {
    const provider = await checked()
    if (provider) await saveProvider(provider).then(leave)
  })
  const remove = useAction(() => removeProvider().then(leave))
  const failure =
    save.failure ?? remove.failure ?? test.failure ?? (form.apiKey ? undefined : unread)

  return (
    <Screen
      title="AI provider"
      actions={<Button title="Save" busy={save.busy} onPress={save.run} />}
    >
      <Text variant="detail" color="secondary">
        Any service with a chat completions API works, on the internet or on your own computer. It
        gets only the notes that you choose, when you ask.
      </Text>
      <Card>
        <Field
          label="Base URL"
          kind="address"
          placeholder="https://api.example.org/v1"
          {...fieldOf('baseUrl')}
        />
        <Field label="Model name" kind="name" {...fieldOf('model')} />
        <Field
          label="API key"
          kind="secret"
          placeholder="Empty for a local provider"
          {...fieldOf('apiKey')}
        />
      </Card>
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      {worked === form && <Notice tone="success" message="The provider answered" />}
      <Button kind="outlined" icon="bolt" title="Test" busy={test.busy} onPress={test.run} />
      {saved.baseUrl !== '' && (
        <Button kind="danger" icon="delete-outline" title="Remove provider" onPress={remove.run} />
      )}
    </Screen>
  )
}

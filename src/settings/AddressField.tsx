import { useState } from 'react'
import { parseAddress } from '@/lib/address'
import { Field } from '@/ui/Field'
import { useAction } from '@/ui/useAction'

interface Props {
  label: string
  placeholder: string
  /** Empty means none, or the default. */
  value: string
  onSave(address: string): Promise<void>
}

/** An address that is checked and saved when the user leaves the field. */
export function AddressField({ value, onSave, ...field }: Props) {
  const [typed, setTyped] = useState(value)
  const { run, failure } = useAction(async () => {
    const address = typed.trim() && parseAddress(typed)
    setTyped(address)
    await onSave(address)
  })
  return (
    <Field
      {...field}
      kind="address"
      value={typed}
      error={failure?.message}
      onChangeText={setTyped}
      onBlur={() => run()}
    />
  )
}

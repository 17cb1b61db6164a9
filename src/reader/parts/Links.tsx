import { useState } from 'react'
import { Linking } from 'react-native'
import { inBackground } from '@/lib/failure'
import { Button } from '@/ui/Button'
import { confirm } from '@/ui/confirm'
import { Sheet } from '@/ui/Sheet'
import { Text } from '@/ui/Text'
import type { Reader } from '../createReader'
import { useQuoteFont } from '../display/useQuoteFont'
import { footnoteTapped, linkTapped, outsideLinkTapped, type Footnote } from '../messages'
import { useMessage } from './useMessage'

async function openOnceConfirmed(address: string) {
  const question = { title: 'Open this link outside Margent?', detail: address, action: 'Open' }
  if (await confirm(question)) await Linking.openURL(address)
}

/** What a tapped link does: a note opens in place, and a link to the outside asks first. */
export function Links({ reader }: { reader: Reader }) {
  const font = useQuoteFont()
  const [note, setNote] = useState<Footnote & { open: boolean }>()
  useMessage(reader, linkTapped, (cfi) => reader.jump({ cfi }))
  useMessage(reader, footnoteTapped, (footnote) => setNote({ ...footnote, open: true }))
  useMessage(reader, outsideLinkTapped, (address) =>
    inBackground(openOnceConfirmed(address), 'Could not open this link'),
  )
  if (!note) return null
  const close = () => setNote({ ...note, open: false })
  return (
    <Sheet open={note.open} onClose={close} title="Footnote" maxHeight={0.6}>
      <Text selectable style={font}>
        {note.text}
      </Text>
      <Button
        kind="outlined"
        title="Show it in the book"
        onPress={() => {
          close()
          reader.jump({ cfi: note.cfi })
        }}
      />
    </Sheet>
  )
}

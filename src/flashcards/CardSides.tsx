import { Field } from '@/ui/Field'
import type { CardDraft } from './flashcards'

export const isWhole = ({ front, back }: CardDraft) => front.trim() !== '' && back.trim() !== ''

interface Props<Card> {
  card: Card
  onChange(card: Card): void
  /** Says which side is still empty. */
  showErrors: boolean
}

export function CardSides<Card extends CardDraft>({ card, onChange, showErrors }: Props<Card>) {
  const side = (name: 'front' | 'back') => ({
    multiline: true,
    value: card[name],
    error: showErrors && card[name].trim() === '' ? `Write the ${name} of the card` : undefined,
    onChangeText: (text: string) => onChange({ ...card, [name]: text }),
  })
  return (
    <>
      <Field label="Front" {...side('front')} />
      <Field label="Back" {...side('back')} />
    </>
  )
}

import type { Unsubscribe } from '@/lib/store'
import type { IconName } from '@/ui/Icon'
import type { Channel, Message } from './channel'

/** A selection, or the sentence under a tap. */
export interface Passage {
  /** A range. */
  cfi: string
  /** The tapped character, or the start of the selection. */
  pointCfi: string
  text: string
}

export interface PassageAction {
  label: string
  icon: IconName
  run(passage: Passage): void
}

/** What a part of the Reader screen may use. One object for as long as the book is open. */
export interface ReaderHandle extends Channel {
  bookId: string
  /**
   * Sends state: now, and again to each new page before it shows text. The last payload under a
   * key counts; the key is the message's type unless given.
   */
  keep<Payload>(message: Message<Payload>, payload: Payload, key?: string): void
  /** The user moved the text or selected some, in the page or with any control. */
  onBrowse(listener: () => void): Unsubscribe
}

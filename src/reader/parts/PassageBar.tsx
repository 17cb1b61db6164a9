import { setStringAsync } from 'expo-clipboard'
import { StyleSheet } from 'react-native'
import { startCard } from '@/flashcards/capture'
import { inBackground } from '@/lib/failure'
import { editNote, startNote } from '@/notes/capture'
import { noteOnPassage } from '@/notes/noteOnPassage'
import { onKeys } from '@/platform/keys'
import { usePassageActions } from '@/readalong/usePassageActions'
import { Icon } from '@/ui/Icon'
import { Pinned, Text } from '@/ui/Text'
import { showToast } from '@/ui/toast'
import { Touch } from '@/ui/Touch'
import type { Reader } from '../createReader'
import { dismiss } from '../messages'
import type { Passage, PassageAction } from '../readerHandle'
import { FloatingPill } from './FloatingPill'

const studyActions = (bookId: string): PassageAction[] => [
  {
    label: 'Note',
    icon: 'edit-note',
    run: ({ cfi, text }) => startNote({ bookId, cfi, quote: text }),
  },
  { label: 'Flashcard', icon: 'style', run: ({ text }) => startCard({ bookId, quote: text }) },
  {
    label: 'Copy',
    icon: 'content-copy',
    run: ({ text }) =>
      inBackground(
        setStringAsync(text).then((done) =>
          showToast({ message: done ? 'Copied' : 'Could not copy' }),
        ),
      ),
  },
]

export function PassageBar({ reader, passage }: { reader: Reader; passage: Passage }) {
  const { bookId } = reader
  const note = noteOnPassage(bookId, passage.cfi)
  const actions = [...usePassageActions(bookId), ...studyActions(bookId)]
  if (note)
    actions.unshift({ label: 'Open note', icon: 'sticky-note-2', run: () => editNote(note) })
  const close = () => reader.send(dismiss, null)
  return (
    <FloatingPill
      role="toolbar"
      aria-label="Passage"
      {...onKeys({ Escape: close })}
      style={styles.bar}
    >
      {actions.map(({ label, icon, run }) => (
        <Touch
          key={label}
          style={styles.action}
          onPress={() => {
            run(passage)
            close()
          }}
        >
          <Icon name={icon} size={20} color="accentText" />
          <Pinned>
            <Text variant="label" centered>
              {label}
            </Text>
          </Pinned>
        </Touch>
      ))}
    </FloatingPill>
  )
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', alignItems: 'stretch', paddingHorizontal: 6 },
  action: {
    minWidth: 48,
    maxWidth: 78,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 4,
  },
})

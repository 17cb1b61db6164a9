import { usePreventRemove } from 'expo-router'
import { useMemo } from 'react'
import type { Failure } from '@/lib/failure'
import { Button } from '@/ui/Button'
import { confirm } from '@/ui/confirm'
import { Group } from '@/ui/Group'
import { IconButton } from '@/ui/IconButton'
import { IconTile } from '@/ui/IconTile'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { buildChapters } from '../chapters'
import type { Draft } from '../draft'
import type { ImportSession } from '../importSession'
import { nameOf } from '../names'
import { DraftDetails } from './DraftDetails'
import { DraftNotices } from './DraftNotices'
import { FileOrder } from './FileOrder'

interface Props {
  session: ImportSession
  draft: Draft
  isEdited?: boolean
  isBusy?: boolean
  failure?: Failure
}

export function CheckStep({ session, draft, isEdited, isBusy, failure }: Props) {
  const { files, refused } = draft
  const chapterCount = useMemo(() => buildChapters(files, '').length, [files])

  // The system's Back does what the header's does.
  usePreventRemove(Boolean(isEdited), startAgain)

  async function startAgain() {
    const question = { title: 'Discard your corrections?', action: 'Discard' }
    if (!isEdited || (await confirm(question))) await session.reset()
  }

  const without = refused.length === 1 ? 'without that file' : 'without those files'
  return (
    <Screen
      overline="Step 2 of 3"
      title="Check the book"
      onLeave={startAgain}
      footer={
        <>
          {failure && <Notice message={failure.message} detail={failure.detail} />}
          <Button
            icon="library-add"
            title={refused.length > 0 ? `Add ${without}` : 'Add to library'}
            busy={isBusy}
            disabled={!draft.title.trim()}
            onPress={session.save}
          />
          <Button kind="plain" title="Cancel" onPress={startAgain} />
        </>
      }
    >
      <DraftNotices draft={draft} />
      <DraftDetails session={session} draft={draft} chapterCount={chapterCount} />
      <EpubRow session={session} draft={draft} />
      <FileOrder files={files} onChange={(changed) => session.edit({ files: changed })} />
    </Screen>
  )
}

function EpubRow({ session, draft: { epub } }: Pick<Props, 'session' | 'draft'>) {
  const leading = <IconTile icon="menu-book" gold />
  const remove = () => session.edit({ epub: undefined })
  return (
    <Group>
      {epub ? (
        <Row
          title={nameOf(epub.path)}
          help="Will be attached, for reading along"
          leading={leading}
          trailing={<IconButton bare icon="close" label="Leave out the EPUB" onPress={remove} />}
        />
      ) : (
        <Row
          label="Add an EPUB"
          title="Add an EPUB"
          help="Optional: the book’s text, for reading along"
          leading={leading}
          onPress={session.chooseEpub}
        />
      )}
    </Group>
  )
}

import { router } from 'expo-router'
import type { Failure } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { goBack } from '@/ui/goBack'
import { Group } from '@/ui/Group'
import { IconTile } from '@/ui/IconTile'
import { Notice } from '@/ui/Notice'
import { ProgressBar } from '@/ui/ProgressBar'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { Text } from '@/ui/Text'
import type { ImportSession } from '../importSession'

interface Props {
  session: ImportSession
  /** Files read so far, while what was picked is being read. */
  reading?: { done: number; total: number }
  failure?: Failure
}

export function ChooseStep({ session, reading, failure }: Props) {
  return (
    <Screen
      overline="Step 1 of 3"
      title="Import an audiobook"
      leave="close"
      footer={<Button kind="plain" title="Cancel" onPress={reading ? session.cancel : goBack} />}
    >
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      {reading ? <Reading {...reading} /> : <Sources session={session} />}
    </Screen>
  )
}

function Reading({ done, total }: { done: number; total: number }) {
  return (
    <Card>
      <Text>{total > 1 ? `Reading ${done} of ${total} files` : 'Reading the book'}</Text>
      <ProgressBar label="Files read" fraction={total > 0 ? done / total : 0} />
    </Card>
  )
}

function Sources({ session }: { session: ImportSession }) {
  return (
    <>
      <Group>
        <Row
          label="Choose audio files"
          title="Choose audio files"
          help="An M4B, several parts, or an EPUB with its own narration"
          leading={<IconTile icon="audio-file" />}
          onPress={session.chooseFiles}
        />
        <Row
          label="Choose a folder"
          title="Choose a folder"
          help="Its MP3 files become one book, disc folders included"
          leading={<IconTile icon="folder-open" />}
          onPress={session.chooseFolder}
        />
      </Group>
      <Text variant="detail" color="secondary">
        Books are copied into Margent and stay on this device. Only files without DRM can be played.
      </Text>
      <Group>
        <Row
          title="From your Audiobookshelf server"
          leading={<IconTile icon="dns" gold />}
          onPress={() => router.push(routes.servers)}
        />
      </Group>
    </>
  )
}

import { openURL } from 'expo-linking'
import { useState } from 'react'
import { attachDownload } from '@/companion/attachDownload'
import { companions } from '@/companion/companions'
import { pickAndAttach } from '@/companion/pickAndAttach'
import { inBackground } from '@/lib/failure'
import { isUnanswered, requestPieces } from '@/lib/request'
import { useStore } from '@/lib/useStore'
import { withRouteBook } from '@/library/withRouteBook'
import { blockedOrigin } from '@/platform/blockedOrigin'
import { catalogueAddress, networkSettings } from '@/settings/network'
import { Button } from '@/ui/Button'
import { confirm } from '@/ui/confirm'
import { EmptyState } from '@/ui/EmptyState'
import { goBack } from '@/ui/goBack'
import { Group } from '@/ui/Group'
import { Icon } from '@/ui/Icon'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { SearchField } from '@/ui/SearchField'
import { showToast } from '@/ui/toast'
import { useAction } from '@/ui/useAction'
import { searchCatalogue, searchWordsFor, type CatalogueText } from './gutendex'

const STALL_MS = 30_000

const describe = ({ authors, translators, languages }: CatalogueText) =>
  [authors, translators && `translated by ${translators}`, languages].filter(Boolean).join(' · ')

export const FindTextScreen = withRouteBook(function FindText({ book }) {
  const allowed = useStore(networkSettings).lookups
  const [typed, setTyped] = useState(() => searchWordsFor(book.title, book.author))
  const [found, setFound] = useState<{
    words: string
    page: number
    texts: CatalogueText[]
    hasMore: boolean
  }>()
  const [blocked, setBlocked] = useState<CatalogueText>()

  const searching = useAction(
    async (words: string, page: number = 1, earlier: CatalogueText[] = []) => {
      const { texts, hasMore } = await searchCatalogue(catalogueAddress(), words, page)
      setFound({ words, page, texts: [...earlier, ...texts], hasMore })
    },
  )
  const search = () => void (typed.trim() && searching.run(typed.trim()))

  const attaching = useAction(async (text: CatalogueText) => {
    setBlocked(undefined)
    await companions.load()
    const question = { title: 'Replace this book’s EPUB?', detail: text.title, action: 'Replace' }
    if (companions.get(book.id) && !(await confirm(question))) return
    try {
      await attachDownload(book.id, (maxBytes, take) =>
        requestPieces(text.epubUrl, { deadlineMs: STALL_MS, rolling: true, maxBytes }, take),
      )
    } catch (error) {
      if (isUnanswered(error) && (await blockedOrigin(text.epubUrl))) return setBlocked(text)
      throw error
    }
    showToast({ message: 'EPUB attached' })
    goBack()
  })
  const picking = useAction(async () => (await pickAndAttach(book.id)) && goBack())
  const failure = searching.failure ?? attaching.failure ?? picking.failure

  return (
    <Screen
      title="Find public-domain text"
      overline={book.title}
      footer={
        <>
          {failure && <Notice message={failure.message} detail={failure.detail} />}
          {attaching.busy && <Notice tone="info" message="Getting the EPUB…" />}
          {blocked && (
            <Notice
              tone="info"
              message="This browser may not download the file itself"
              detail="Open the link to save the EPUB, then attach it."
            >
              <Button
                kind="outlined"
                icon="open-in-new"
                title="Open link"
                onPress={() => inBackground(openURL(blocked.epubUrl))}
              />
              <Button icon="attach-file" title="Attach" busy={picking.busy} onPress={picking.run} />
            </Notice>
          )}
        </>
      }
    >
      {allowed ? (
        <>
          <SearchField
            label="Title and author"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={search}
          />
          <Button title="Search Project Gutenberg" busy={searching.busy} onPress={search} />
          {found?.texts.length === 0 && (
            <EmptyState
              icon="search-off"
              title="Nothing found"
              detail="Every word must match, so try fewer."
            />
          )}
          {found && found.texts.length > 0 && (
            <Group>
              {found.texts.map((text, index) => (
                <Row
                  key={index}
                  title={text.title}
                  help={describe(text)}
                  trailing={<Icon name="download" color="accentText" />}
                  disabled={attaching.busy}
                  onPress={() => attaching.run(text)}
                />
              ))}
            </Group>
          )}
          {found?.hasMore && (
            <Button
              kind="outlined"
              title="More results"
              busy={searching.busy}
              onPress={() => searching.run(found.words, found.page + 1, found.texts)}
            />
          )}
        </>
      ) : (
        <EmptyState
          icon="public-off"
          title="Network lookups are off"
          detail="A search sends your words to the book catalogue. The same switch lets a marker service be asked, if you have set one."
        >
          <Button
            title="Turn on lookups"
            onPress={() => inBackground(networkSettings.update({ lookups: true }))}
          />
        </EmptyState>
      )}
    </Screen>
  )
})

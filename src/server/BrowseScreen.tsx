import { FlashList } from '@shopify/flash-list'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { inBackground } from '@/lib/failure'
import { routes } from '@/lib/routes'
import { useStore } from '@/lib/useStore'
import { ChipRow } from '@/ui/ChipRow'
import { scrolledByKeys } from '@/platform/keys'
import { useCollection } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { EmptyState } from '@/ui/EmptyState'
import { useLayout } from '@/ui/layout'
import { Notice } from '@/ui/Notice'
import { Pill } from '@/ui/Pill'
import { Screen } from '@/ui/Screen'
import { SearchField } from '@/ui/SearchField'
import { Skeleton } from '@/ui/Skeleton'
import { space } from '@/ui/tokens'
import { createBrowser } from './browsing'
import { ItemRow } from './ItemRow'
import { ItemSheet } from './ItemSheet'
import type { Item } from './replies'
import { hostOf, servers, type Server } from './servers'
import { useItemSearch } from './useItemSearch'
import { useReachable } from './useReachable'

export function BrowseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  if (!useCollection(servers)) return null
  const server = servers.get(id)
  return server ? <Browse key={id} server={server} /> : <Redirect href={routes.servers} />
}

function Browse({ server }: { server: Server }) {
  const { column } = useLayout()
  const { bottom } = useSafeAreaInsets()
  const [browser] = useState(() => createBrowser(server.id))
  const { libraries, libraryId, pages, failure } = useStore(browser.listing)
  const reachable = useReachable(server.id)
  const usable = reachable && server.loggedIn
  const [query, setQuery] = useState('')
  const [chosen, setChosen] = useState<{ item: Item; open: boolean }>()

  const listed = useMemo(() => pages.flatMap((page) => page.results), [pages])
  const search = useItemSearch(usable ? server.id : undefined, libraryId, query, listed)
  const problem = usable && (search.failure ?? failure)
  const waiting =
    usable && !problem && (search.loading || !libraries || (!!libraryId && pages.length === 0))

  // Again when the server comes back, or after a new login.
  useEffect(() => inBackground(browser.refresh()), [browser, usable])

  return (
    <Screen
      title={hostOf(server)}
      overline="Audiobookshelf"
      scrolls={false}
      actions={!reachable && <Pill title="Offline" icon="cloud-off" />}
    >
      <View style={[column, { gap: space.sm, paddingBottom: space.sm }]}>
        {!server.loggedIn && (
          <Notice message="Log in again" detail="The server no longer accepts this login.">
            <Button title="Log in" onPress={() => router.push(routes.serverLogin(server.id))} />
          </Notice>
        )}
        {problem && (
          <Notice message={problem.message} detail={problem.detail}>
            <Button
              kind="outlined"
              title="Retry"
              onPress={() => (search.failure ? search.retry() : inBackground(browser.refresh()))}
            />
          </Notice>
        )}
        <SearchField label="Search the server" value={query} onChangeText={setQuery} />
        {libraries && libraries.length > 1 && (
          <ChipRow
            label="Library"
            choices={libraries.map(({ id, name }) => ({ id, title: name }))}
            chosenId={libraryId}
            onChoose={browser.choose}
          />
        )}
        {waiting && search.items.length === 0 && <Skeleton height={72} />}
      </View>
      {search.items.length > 0 ? (
        <FlashList
          {...scrolledByKeys}
          data={search.items}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottom + space.lg }}
          onEndReached={query.trim() ? undefined : browser.more}
          onEndReachedThreshold={2}
          renderItem={({ item }) => (
            <View style={[column, { paddingBottom: space.sm }]}>
              <ItemRow
                item={item}
                baseUrl={server.baseUrl}
                greyed={!usable}
                onPress={() => setChosen({ item, open: true })}
              />
            </View>
          )}
        />
      ) : (
        !waiting &&
        !problem && (
          <EmptyState
            icon={reachable ? 'search-off' : 'cloud-off'}
            title={reachable ? 'No books found' : 'The server could not be reached'}
            detail={reachable ? 'Try other words, or another library.' : 'Margent keeps trying.'}
          />
        )
      )}
      {chosen && (
        <ItemSheet
          key={chosen.item.id}
          {...chosen}
          serverId={server.id}
          onClose={() => setChosen({ ...chosen, open: false })}
        />
      )}
    </Screen>
  )
}

import { router } from 'expo-router'
import { routes } from '@/lib/routes'
import { withPro } from '@/pro/entitlement'
import { useCollection } from '@/storage/useCollection'
import { Button } from '@/ui/Button'
import { confirm } from '@/ui/confirm'
import { EmptyState } from '@/ui/EmptyState'
import { Group } from '@/ui/Group'
import { IconTile } from '@/ui/IconTile'
import { Notice } from '@/ui/Notice'
import { Row } from '@/ui/Row'
import { Screen } from '@/ui/Screen'
import { useAction } from '@/ui/useAction'
import { hostOf, logOut, removeServer, servers, type Server } from './servers'

const addServer = () => router.push(routes.serverLogin())

async function removeOnceConfirmed(server: Server) {
  const agreed = await confirm({
    title: `Remove ${hostOf(server)}?`,
    detail: 'Downloaded books still play. Streamed ones wait until you add the server again.',
    action: 'Remove',
    danger: true,
  })
  if (agreed) await removeServer(server)
}

export function ServersScreen() {
  const all = useCollection(servers)
  const { run, failure } = useAction((work: typeof logOut, server: Server) => work(server))
  return (
    <Screen title="Audiobookshelf">
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      {all?.length === 0 && (
        <EmptyState
          icon="dns"
          title="No server yet"
          detail="Stream or download the books on your own Audiobookshelf server."
        >
          <Button title="Add a server" icon="add" onPress={addServer} />
        </EmptyState>
      )}
      {all?.map((server) => (
        <Group key={server.id}>
          <Row
            title={hostOf(server)}
            help={server.loggedIn ? `Browse as ${server.username}` : `Log in as ${server.username}`}
            leading={<IconTile icon="dns" gold />}
            onPress={() =>
              router.push((server.loggedIn ? routes.server : routes.serverLogin)(server.id))
            }
          />
          {server.loggedIn && (
            <Row
              icon="logout"
              title="Log out"
              trailing={null}
              onPress={() => run(logOut, server)}
            />
          )}
          <Row
            danger
            icon="delete-outline"
            title="Remove"
            trailing={null}
            onPress={() => run(removeOnceConfirmed, server)}
          />
        </Group>
      ))}
      {all && all.length > 0 && (
        <Button
          kind="outlined"
          icon="add"
          title="Add another server"
          onPress={() => withPro(addServer)}
        />
      )}
    </Screen>
  )
}

import { bytesToHex } from '@noble/hashes/utils.js'
import * as v from 'valibot'
import { Failure } from '@/lib/failure'
import { isUnanswered, RequestFailure } from '@/lib/request'
import { createStore } from '@/lib/store'
import { blockedOrigin } from '@/platform/blockedOrigin'
import { sha256 } from '@/platform/digest'
import { files } from '@/platform/files'
import { secrets } from '@/platform/secrets'
import { database } from '@/storage/database'
import { createApi, type ServerApi } from './api'
import { checkStatus, createSession, requestTokens, type Session, type TokenStore } from './session'

const ServerSchema = v.object({
  id: v.string(),
  baseUrl: v.string(),
  username: v.string(),
  /** The tokens themselves are in secure storage. */
  loggedIn: v.boolean(),
  lastSyncAt: v.optional(v.string()),
})
export type Server = v.InferOutput<typeof ServerSchema>

export const servers = database.collection({
  name: 'server',
  schema: ServerSchema,
  keyOf: (s) => s.id,
})

/** The ids of the servers whose last request went unanswered. */
export const unreachableServers = createStore<readonly string[]>([])

export const hostOf = ({ baseUrl }: Server) => baseUrl.replace(/^https?:\/\//, '')

export const cacheFolderOf = (serverId: string) => `servers/${serverId}`

export async function updateServer(serverId: string, change: Partial<Server>) {
  const server = servers.get(serverId)
  if (server) await servers.save({ ...server, ...change })
}

const tokenStoreOf = (serverId: string): TokenStore => ({
  read: async () => JSON.parse((await secrets.read(`server.${serverId}`)) ?? 'null') ?? undefined,
  async write(tokens) {
    const name = `server.${serverId}`
    await (tokens ? secrets.write(name, JSON.stringify(tokens)) : secrets.remove(name))
    if (!tokens) await updateServer(serverId, { loggedIn: false })
  },
})

const sessions = new Map<string, Session>()

function sessionOf({ id, baseUrl }: Server) {
  const session = sessions.get(id) ?? createSession(baseUrl, tokenStoreOf(id))
  sessions.set(id, session)
  return session
}

/** A proxy answers for a server that is down with one of these. */
const GATEWAY_STATUSES = [502, 503, 504]

function noteReachable(serverId: string, reachable: boolean) {
  const before = unreachableServers.get()
  if (before.includes(serverId) !== reachable) return
  unreachableServers.set(reachable ? before.filter((id) => id !== serverId) : [...before, serverId])
}

/** Runs requests against a server, and notes whether it answered. */
export async function withServer<T>(
  serverId: string | undefined,
  work: (api: ServerApi, server: Server) => Promise<T>,
): Promise<T> {
  await servers.load()
  const server = servers.get(serverId ?? '')
  if (!server) throw new Failure('This book’s server is not connected', 'Add it again in Settings.')
  try {
    const result = await work(createApi(server.baseUrl, sessionOf(server)), server)
    noteReachable(server.id, true)
    return result
  } catch (error) {
    const isGateway =
      error instanceof RequestFailure && GATEWAY_STATUSES.includes(error.status ?? 0)
    if (isUnanswered(error) || isGateway) noteReachable(server.id, false)
    throw error
  }
}

async function explain(baseUrl: string, error: unknown): Promise<unknown> {
  if (!(error instanceof RequestFailure) || error.problem === 'redirected') return error
  if (!isUnanswered(error)) {
    return new Failure('No Audiobookshelf server answers there', 'Check the port and the path.')
  }
  const origin = await blockedOrigin(`${baseUrl}/status`)
  if (!origin)
    return new Failure(error.message, 'Check the address. Type http:// if it has no HTTPS.')
  return new Failure(
    'The server does not let this browser in',
    `In Audiobookshelf’s settings, add ${origin} to Allowed CORS Origins.`,
  )
}

/** The same for the same account, so that its books play again after it was removed and added. */
async function idOf(baseUrl: string, username: string) {
  const digest = await sha256(new TextEncoder().encode(`${baseUrl}\n${username.toLowerCase()}`))
  return bytesToHex(digest.subarray(0, 12))
}

export async function logIn(baseUrl: string, username: string, password: string): Promise<string> {
  // The password goes only to an address that answers as such a server does.
  await checkStatus(baseUrl).catch(async (error) => Promise.reject(await explain(baseUrl, error)))
  const tokens = await requestTokens(baseUrl, username, password)
  const id = await idOf(baseUrl, username)
  await tokenStoreOf(id).write(tokens)
  await servers.save({ ...servers.get(id), id, baseUrl, username, loggedIn: true })
  noteReachable(id, true)
  return id
}

export const logOut = (server: Server) => sessionOf(server).logOut()

export async function removeServer(server: Server) {
  await logOut(server)
  await files.remove(cacheFolderOf(server.id))
  await servers.remove(server.id)
}

import * as v from 'valibot'
import { Failure } from '@/lib/failure'
import { hasStatus, requestJson, requestText } from '@/lib/request'
import { secrets } from '@/platform/secrets'
import { database } from '@/storage/database'

const TOKEN_NAME = 'account.token'
const DEADLINE_MS = 10_000

const UserSchema = v.object({ userId: v.string(), email: v.string() })
const LoginSchema = v.object({ ...UserSchema.entries, token: v.pipe(v.string(), v.nonEmpty()) })

export const account = database.setting(
  'account',
  v.object({
    /** While signed in, the backend that issued the token. */
    address: v.optional(v.string(), process.env.EXPO_PUBLIC_ACCOUNT_ADDRESS ?? ''),
    user: v.optional(UserSchema),
  }),
)

export async function signIn(address: string, email: string, password: string) {
  const { token, ...user } = await requestJson(`${address}/auth/login`, LoginSchema, {
    deadlineMs: DEADLINE_MS,
    json: { email, password },
  }).catch((error) =>
    Promise.reject(hasStatus(error, 401) ? new Failure('Wrong email or password') : error),
  )
  await secrets.write(TOKEN_NAME, token)
  await account.update({ address, user })
}

/** Signs out here first, so a backend that fails leaves the user signed out all the same. */
export async function signOut() {
  const token = await secrets.read(TOKEN_NAME)
  await secrets.remove(TOKEN_NAME)
  await account.update({ user: undefined })
  if (!token) return
  await requestText(`${account.get().address}/auth/logout`, {
    deadlineMs: DEADLINE_MS,
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
  })
}

import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import sirv from 'sirv'
import { Failure } from '@/lib/failure'

/** Serves the built browser app to this computer only. */
export async function serve(folder: string, port: number) {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Failure('The browser app is not built', 'Run: npm run build:web')
  }
  const server = createServer(
    sirv(folder, { single: true, etag: true, ignores: '^/(_expo|assets)/' }),
  )
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return { server, url: `http://localhost:${(server.address() as AddressInfo).port}` }
}

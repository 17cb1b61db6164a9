import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'

export interface SeenRequest {
  method: string
  url: URL
  headers: IncomingHttpHeaders
  body: string
}

export function sendJson(response: ServerResponse, body: unknown, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}

/** An HTTP server on loopback that any page may call. A handler that never answers is a hang. */
export async function startStandIn(
  handle: (request: SeenRequest, response: ServerResponse) => unknown,
  { port = 0, allowsPages = true } = {},
) {
  const requests: SeenRequest[] = []
  const server = createServer(async (incoming, response) => {
    const { method, headers } = incoming
    if (allowsPages) {
      response.setHeader('Access-Control-Allow-Origin', '*')
      response.setHeader('Access-Control-Allow-Methods', '*')
      response.setHeader('Access-Control-Allow-Headers', '*, Authorization')
    }
    if (method === 'OPTIONS') return void response.writeHead(204).end()
    const request = { method, headers, url: new URL(incoming.url, url), body: await text(incoming) }
    requests.push(request)
    await handle(request, response)
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${server.address().port}`
  return {
    url,
    requests,
    async stop() {
      if (!server.listening) return
      const closed = once(server.close(), 'close')
      server.closeAllConnections()
      await closed
    },
  }
}

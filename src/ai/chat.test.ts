import fc from 'fast-check'
import { mutatedJson, unlessRefused } from '@test/fixtures/mutations'
import { sendJson, startStandIn } from '@test/support/standIn'
import { baseUrlOf, complete } from './chat'

const prompt = { instruction: 'Do it.', text: 'My note' }
const saying = (content) => (_, response) =>
  sendJson(response, { choices: [{ message: { content } }] })

let provider
afterEach(() => provider?.stop())

async function askStandIn(handle, apiKey = 'sk-1') {
  provider = await startStandIn(handle)
  return complete({ baseUrl: `${provider.url}/v1`, model: 'm', apiKey }, prompt)
}

test.each(['a.example/v1', ' https://a.example/v1/ ', 'https://a.example/v1/chat/completions/'])(
  'the base URL may be typed as "%s"',
  (typed) => expect(baseUrlOf(typed)).toBe('https://a.example/v1'),
)

test.each(['', 'ftp://a.example', 'two words', 'https://me:pw@a.example'])(
  '"%s" is no address',
  (typed) => expect(() => baseUrlOf(typed)).toThrow('Enter an address'),
)

test('a local provider gets no Authorization header, and its thoughts are dropped', async () => {
  expect(await askStandIn(saying('<think>Hm.</think>\n Done. '), '')).toBe('Done.')
  const [{ url, headers }] = provider.requests
  expect(url.pathname).toBe('/v1/chat/completions')
  expect(headers.authorization).toBeUndefined()
})

test.each([
  ['Check your API key', (_, response) => sendJson(response, {}, 401)],
  ['The provider is busy', (_, response) => sendJson(response, {}, 429)],
  ['The provider refused the request', (_, response) => sendJson(response, {}, 500)],
  ['not understood', (_, response) => response.end('<html>')],
  ['too large', (_, response) => response.writeHead(200, { 'Content-Length': 2 ** 27 }).write('{')],
  ['leads on to another', (_, response) => response.writeHead(307, { Location: '/x' }).end()],
  ['an empty reply', saying(null)],
  ['could not be reached', (_, response) => response.destroy()],
])('a bad answer says "%s"', async (message, handle) => {
  await expect(askStandIn(handle)).rejects.toThrow(message)
})

test('a key with a line break is refused before anything is sent', async () => {
  await expect(askStandIn(saying('x'), 'sk\nX-Evil: 1')).rejects.toThrow('Check your API key')
  expect(provider.requests).toEqual([])
})

test('a mutated reply gives an answer or a refusal', async () => {
  const reply = {
    choices: [{ message: { content: [{ text: '<think>Hm</think>' }, { text: 'Yes' }] } }],
  }
  const fetched = jest.spyOn(globalThis, 'fetch')
  const property = fc.asyncProperty(mutatedJson(reply), async (text) => {
    fetched.mockResolvedValue(new Response(text))
    const asking = complete({ baseUrl: 'https://a.example', model: 'm', apiKey: '' }, prompt)
    return (await unlessRefused(asking)) !== ''
  })
  await fc.assert(property, { seed: 10, numRuns: 100 }).finally(() => fetched.mockRestore())
})

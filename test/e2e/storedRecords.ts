import type { Page } from '@playwright/test'

/** Every record in the browser's storage, as its key and its text. */
export const readStored = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const store = (await done(indexedDB.open('margent')))
      .transaction('records')
      .objectStore('records')
    const [keys, texts] = await Promise.all([done(store.getAllKeys()), done(store.getAll())])
    return Object.fromEntries(keys.map((key, index) => [key, texts[index]]))
  })

export const readRecords = async (page: Page, kind: string) =>
  Object.entries(await readStored(page))
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([, text]) => JSON.parse(text).data)

/** Puts texts in storage as an earlier run would have. Reload afterwards. */
export const writeStored = (page: Page, texts: Record<string, string>) =>
  page.evaluate(async (json) => {
    const opening = indexedDB.open('margent')
    await new Promise((resolve) => (opening.onsuccess = resolve))
    const transaction = opening.result.transaction('records', 'readwrite')
    for (const [key, text] of Object.entries(JSON.parse(json))) {
      transaction.objectStore('records').put(text, key)
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve))
  }, JSON.stringify(texts))

export const writeRecords = (page: Page, records: Record<string, object>) =>
  writeStored(
    page,
    Object.fromEntries(
      Object.entries(records).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]),
    ),
  )

export const bookRecord = (id: string, title: string, author = '', durationMs = 3_600_000) => ({
  [`book/${id}`]: {
    ...{ id, title, author, durationMs, source: 'local', audioFormat: 'm4b', audioHash: id },
    createdAt: '2027-01-01T00:00:00.000Z',
  },
})

export const noteRecord = (bookId: string, id: string, fields: object) => ({
  [`note/${bookId}/${id}`]: {
    ...{ id, bookId, body: '', createdAt: '2027-01-02T00:00:00.000Z' },
    updatedAt: '2027-01-02T00:00:00.000Z',
    ...fields,
  },
})

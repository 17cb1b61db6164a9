import * as v from 'valibot'
import { asFailure, type Failure } from '@/lib/failure'
import { createQueue } from '@/lib/queue'
import { createStore } from '@/lib/store'
import { readJsonFile, writeJsonFile } from '@/storage/jsonFile'
import { PAGE_SIZE, type ServerApi } from './api'
import { LibrarySchema, PageSchema, type ItemPage, type Library } from './replies'
import { cacheFolderOf, updateServer, withServer } from './servers'

export interface Listing {
  libraries?: Library[]
  libraryId?: string
  /** From the first page on, with none missing. */
  pages: ItemPage[]
  failure?: Failure
}

/** One server's libraries and items, a page at a time: first as cached, then as the server has them. */
export function createBrowser(serverId: string) {
  const listing = createStore<Listing>({ pages: [] })
  const change = (part: Partial<Listing>) => listing.set({ ...listing.get(), ...part })
  const pagesAsked = new Set<string>()
  const inTurn = createQueue()

  async function load<T>(
    name: string,
    schema: v.GenericSchema<unknown, T>,
    request: (api: ServerApi) => Promise<T>,
    show: (value: T) => void,
  ) {
    const path = `${cacheFolderOf(serverId)}/${name}.json`
    const [cached] = await Promise.allSettled([readJsonFile(path, schema)])
    if (cached.status === 'fulfilled') show(cached.value)
    try {
      const fresh = await withServer(serverId, request)
      show(fresh)
      change({ failure: undefined })
      await inTurn(() => writeJsonFile(path, fresh))
      return true
    } catch (error) {
      change({ failure: asFailure(error) })
      return false
    }
  }

  function loadPage(libraryId: string, page: number) {
    const name = `${libraryId}-${page}`
    if (pagesAsked.has(name)) return
    pagesAsked.add(name)
    void load(
      name,
      PageSchema,
      (api) => api.page(libraryId, page),
      (value) => {
        const { pages, libraryId: shownId } = listing.get()
        if (shownId !== libraryId || page > pages.length) return
        change({ pages: Object.assign([...pages], { [page]: value }) })
      },
    )
  }

  function showLibraries(libraries: Library[]) {
    const { libraryId: shownId, pages } = listing.get()
    const libraryId = (libraries.find(({ id }) => id === shownId) ?? libraries.at(0))?.id
    change({ libraries, libraryId, pages: libraryId === shownId ? pages : [] })
    if (libraryId) loadPage(libraryId, 0)
  }

  return {
    listing,
    async refresh() {
      pagesAsked.clear()
      if (
        await load('libraries', v.array(LibrarySchema), (api) => api.libraries(), showLibraries)
      ) {
        await updateServer(serverId, { lastSyncAt: new Date().toISOString() })
      }
    },
    choose(libraryId: string) {
      pagesAsked.clear()
      change({ libraryId, pages: [] })
      loadPage(libraryId, 0)
    },
    more() {
      const { libraryId, pages } = listing.get()
      const hasMore = pages.length > 0 && pages.length * PAGE_SIZE < pages[0].total
      if (libraryId && hasMore) loadPage(libraryId, pages.length)
    },
  }
}

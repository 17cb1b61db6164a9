const query = (params: Record<string, string | undefined>) => {
  const pairs = Object.entries(params).filter((pair): pair is [string, string] => !!pair[1])
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''
}

/** Every screen's address, so that features lead to one another without importing one another. */
export const routes = {
  library: '/',
  notes: '/notes',
  bookNotes: (id: string) => `/book/${id}/notes`,
  import: '/import',
  book: (id: string) => `/book/${id}`,
  editBook: (id: string) => `/book/${id}/edit`,
  /** Opens at `cfi`, at the narration with `follow`, or else at the reading place. */
  reader: (id: string, at: { cfi?: string; follow?: boolean } = {}) =>
    `/book/${id}/read${query({ cfi: at.cfi, follow: at.follow ? '1' : undefined })}`,
  pairing: (id: string) => `/book/${id}/pairing`,
  findText: (id: string) => `/book/${id}/find-text`,
  player: '/player',
  noteEditor: '/note',
  cardEditor: '/card',
  deck: (bookId: string) => `/deck/${bookId}`,
  review: (bookId: string) => `/deck/${bookId}/review`,
  generateCards: (bookId: string) => `/deck/${bookId}/generate`,
  paywall: '/paywall',
  servers: '/servers',
  /** Without an id it adds a server. */
  serverLogin: (id?: string) => `/servers/login${query({ id })}`,
  server: (id: string) => `/servers/${id}`,
  readingSettings: '/settings/reading',
  aiSettings: '/settings/ai',
  licences: '/settings/licences',
} as const

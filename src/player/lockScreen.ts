import type { Readable, Unsubscribe } from '@/lib/store'
import type { NowPlaying } from '@/platform/audio.types'
import type { PlayerState } from './createPlayer'
import type { PlaybackPrefs } from './playbackPrefs'

interface Options {
  state: Readable<PlayerState | undefined>
  prefs: Readable<PlaybackPrefs>
  uriOf(path: string): Promise<string>
  show(nowPlaying: NowPlaying | undefined): void
}

/**
 * Shows the controls from the first play until the book ends, fails or goes. Android needs them
 * for background play. It follows the stores directly, since React may not render with the screen off.
 */
export function keepLockScreen({ state, prefs, uriOf, show }: Options): Unsubscribe {
  let shown: NowPlaying | undefined
  let cover: { path?: string; uri?: string } = {}

  function findCover(path: string | undefined) {
    const wanted: typeof cover = (cover = { path })
    if (!path) return
    // A cover that has gone leaves the controls without a picture, as it does the screens.
    void Promise.allSettled([uriOf(path)]).then(([found]) => {
      if (found.status === 'fulfilled') wanted.uri = found.value
      sync()
    })
  }

  function describe(): NowPlaying | undefined {
    const now = state.get()
    if (!now || now.finished || now.failure || !(now.playing || shown)) return undefined
    if (now.book.coverPath !== cover.path) findCover(now.book.coverPath)
    return {
      title: now.book.title,
      author: now.book.author,
      chapter: now.chapters[now.chapterIndex].title,
      coverUri: cover.uri,
      skipSeconds: prefs.get().skipSeconds,
    }
  }

  function sync() {
    const next = describe()
    if (JSON.stringify(next) !== JSON.stringify(shown)) show((shown = next))
  }

  sync()
  const stops = [state.subscribe(sync), prefs.subscribe(sync)]
  return () => stops.forEach((stop) => stop())
}

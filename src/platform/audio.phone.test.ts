import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio'
import type { AudioEngine, EngineStatus } from './audio.types'

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}))

const METHODS =
  'play pause replace seekTo setPlaybackRate setActiveForLockScreen updateLockScreenMetadata clearLockScreenControls'
const AT_REST = { currentTime: 12, duration: 60, playbackRate: 1, isLoaded: true, playing: false }

function start(create: () => AudioEngine) {
  const calls: unknown[][] = []
  let emit: (status: Partial<AudioStatus>) => void
  const native = {
    ...Object.fromEntries(
      METHODS.split(' ').map((name) => [name, (...args) => void calls.push([name, ...args])]),
    ),
    addListener: (_event, listener) => (emit = listener),
    currentStatus: AT_REST as Partial<AudioStatus>,
    currentTime: 12,
    isLoaded: true,
    paused: true,
    volume: 1,
  }
  jest.mocked(createAudioPlayer).mockReturnValue(native as never)
  const engine = create()
  let latest: EngineStatus
  engine.onStatus((status) => (latest = status))
  const report = (status: Partial<AudioStatus>) => (emit({ ...AT_REST, ...status }), latest)
  return { engine, native, calls, report }
}

describe.each([
  ['a phone', require('./audio').createAudioEngine, 'medium'],
  ['the browser', require('./audio.web').createAudioEngine, 'high'],
])('the audio engine of %s', (_side, create, pitchQuality) => {
  test('plays in the background with exclusive focus, which it keeps between files', () => {
    start(create)
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMixPersistent',
    })
    expect(jest.mocked(createAudioPlayer).mock.lastCall[1].keepAudioSessionActive).toBe(true)
  })

  test('loads paused, keeps rate, pitch and volume, and seeks with no tolerance', async () => {
    const { engine, native, calls } = start(create)
    engine.setRate(3)
    engine.setVolume(0.4)
    native.volume = 1
    calls.length = 0
    engine.load({ uri: 'file:///a.mp3' })
    await engine.seek(1500)
    expect(calls).toEqual([
      ['pause'],
      ['replace', { uri: 'file:///a.mp3' }],
      ['setPlaybackRate', 3, pitchQuality],
      ['seekTo', 1.5, 0, 0],
    ])
    expect(native.volume).toBe(0.4)
  })

  test('applies a new rate during a wait for data, and starts nothing that is paused', () => {
    const { engine, native, calls } = start(create)
    const playsWhen = (state: object) => {
      Object.assign(native, state)
      calls.length = 0
      engine.setRate(2)
      return calls.some(([name]) => name === 'play')
    }
    expect(playsWhen({ paused: true, playing: false })).toBe(false)
    expect(playsWhen({ paused: false, playing: true })).toBe(false)
    expect(playsWhen({ paused: false, playing: false })).toBe(true)
  })

  test('tells a wait for data from a pause, as each platform words it', () => {
    const { native, report } = start(create)
    expect(report({ playbackState: 'buffering', playing: true }).motion).toBe('waiting')
    expect(report({ playbackState: 'readyToPlay', isBuffering: true }).motion).toBe('paused')
    native.paused = false
    expect(report({ timeControlStatus: 'waitingToPlayAtSpecifiedRate' }).motion).toBe('waiting')
    expect(report({ playing: true, playbackRate: 1.100000023 })).toMatchObject({
      motion: 'playing',
      rate: 1.1,
      positionMs: 12_000,
    })
  })

  test('remembers a file’s end, but not one that arrives after the next load', async () => {
    const { engine, native, report } = start(create)
    expect(report({ currentTime: 60, playbackState: 'readyToPlay' }).ended).toBe(true)
    expect(report({ currentTime: 75, playbackState: 'ready' }).ended).toBe(false)
    expect(engine.read().ended).toBe(false)
    report({ didJustFinish: true })
    expect(engine.read().ended).toBe(true)
    engine.load({ uri: 'file:///b.mp3' })
    Object.assign(native, { currentTime: 0, isLoaded: false })
    report({ didJustFinish: true })
    expect(engine.read()).toMatchObject({ ended: false, loaded: false })
  })

  test('reports errors, and a reset of the system’s audio as one', () => {
    const { report } = start(create)
    expect(report({ error: null }).error).toBeUndefined()
    expect(report({ error: 'Source error' }).error).toBe('Source error')
    expect(report({ mediaServicesDidReset: true }).error).toMatch(/reset/)
  })

  test('starts the lock screen once, with skips and no next track, and then updates it', () => {
    const { engine, calls } = start(create)
    const book = { title: 'Emma', author: 'Austen', coverUri: 'file:///c.jpg', skipSeconds: 15 }
    engine.showNowPlaying({ ...book, chapter: 'One' })
    engine.showNowPlaying({ ...book, chapter: 'Two' })
    engine.showNowPlaying(undefined)
    const shown = { artist: 'Emma · Austen', albumTitle: 'Emma', artworkUrl: 'file:///c.jpg' }
    const skips = {
      showSeekBackward: true,
      showSeekForward: true,
      seekBackwardIntervalSeconds: 15,
      seekForwardIntervalSeconds: 15,
      isLiveStream: false,
    }
    expect(calls).toEqual([
      ['setActiveForLockScreen', true, { ...shown, title: 'One' }, skips],
      ['updateLockScreenMetadata', { ...shown, title: 'Two' }],
      ['clearLockScreenControls'],
    ])
  })
})

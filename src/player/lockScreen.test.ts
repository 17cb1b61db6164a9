import { createRig, HOUR_BOOK, MINUTE_MS } from '@test/support/playerRig'
import { keepLockScreen } from './lockScreen'

test('the controls come with the first play, last through files and pauses, and go at the end', async () => {
  const rig = createRig({ a: HOUR_BOOK })
  const show = jest.fn()
  const uriOf = async (path: string) => `file:///${path}`
  keepLockScreen({ state: rig.player.state, prefs: rig.prefs, uriOf, show })
  await rig.changeBook('a', { coverPath: 'cover.jpg' })
  await rig.player.open('a', { atMs: 20 * MINUTE_MS - 1000 })
  await rig.pass(1000)
  expect(show).not.toHaveBeenCalled()

  rig.player.play()
  await rig.pass(3000)
  rig.player.pause()
  expect(show).not.toHaveBeenCalledWith(undefined)
  expect(show).toHaveBeenLastCalledWith({
    title: 'a',
    author: 'Ann Author',
    chapter: 'Chapter 3',
    coverUri: 'file:///cover.jpg',
    skipSeconds: 30,
  })

  rig.player.seek(Infinity)
  expect(show).toHaveBeenLastCalledWith(undefined)
})

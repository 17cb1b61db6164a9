import { Platform } from 'react-native'
import { needsSeekTable } from '@/platform/mp3Seeking'

test('only Android asks for a seek table', () => {
  expect(needsSeekTable()).toBe(Platform.OS === 'android')
})

import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

// In a copy, so that a developer's own ios/ and android/ are left alone.
const project = mkdtempSync(join(tmpdir(), 'margent-prebuild-'))
const written = (path) => readFileSync(join(project, path), 'utf8')

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins', 'targets']) {
    cpSync(name, join(project, name), { recursive: true })
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'))
  execFileSync(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  })
}, 240_000)

afterAll(() => rmSync(project, { recursive: true }))

describe('the Android project', () => {
  const manifest = () => written('android/app/src/main/AndroidManifest.xml')
  const permission = (name) =>
    new RegExp(`<uses-permission android:name="android.permission.${name}"[^>]*>`).exec(
      manifest(),
    )?.[0]

  test('plays in the background through a media service', () => {
    expect(manifest()).toMatch(/AudioControlsService"[^>]*foregroundServiceType="mediaPlayback"/)
    expect(permission('FOREGROUND_SERVICE_MEDIA_PLAYBACK')).not.toContain('remove')
  })

  test.each(['RECORD_AUDIO', 'ACTIVITY_RECOGNITION'])('strikes out the %s permission', (name) => {
    expect(permission(name)).toContain('tools:node="remove"')
  })

  test('raises the storage cap under the name that AsyncStorage reads', () => {
    const library = 'node_modules/@react-native-async-storage/async-storage/android/config.gradle'
    const [, key, megabytes] = /^(AsyncStorage\w+)=(\d+)$/m.exec(
      written('android/gradle.properties'),
    )
    expect(Number(megabytes)).toBeGreaterThanOrEqual(100)
    expect(readFileSync(library, 'utf8')).toContain(key)
  })

  test('is not mirrored on a phone whose language runs from right to left', () => {
    expect(manifest()).toContain('android:supportsRtl="false"')
  })

  test('can reach a server over plain HTTP', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="true"')
  })
})

describe('the iOS project', () => {
  const plist = () => written('ios/Margent/Info.plist').replace(/\s+/g, '')

  test('plays in the background', () => {
    expect(plist()).toContain('<key>UIBackgroundModes</key><array><string>audio</string>')
  })

  test('has the watch app as a target of its own', () => {
    const targets = written('ios/Margent.xcodeproj/project.pbxproj')
    expect(targets).toContain('SDKROOT = watchos')
    expect(targets).toContain('INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.margent.player')
    expect(targets).toContain('Embed Watch Content')
  })

  test('has its records backed up with its files, under the name that AsyncStorage reads', () => {
    const library = 'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm'
    const [, key] = /objectForInfoDictionaryKey:@"(\w+Backup)"/.exec(readFileSync(library, 'utf8'))
    expect(plist()).toContain(`<key>${key}</key><false/>`)
  })

  test('asks for neither microphone, motion nor face', () => {
    expect(plist()).not.toMatch(/NS(Microphone|Motion|FaceID)UsageDescription/)
  })

  test('can reach a server over plain HTTP', () => {
    expect(plist()).toContain('<key>NSAllowsArbitraryLoads</key><true/>')
    // Beside this key, iOS ignores the one above.
    expect(plist()).not.toContain('NSAllowsLocalNetworking')
  })
})

import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { cachedFolder } from '../fixtures/audio'
import { button, expect, test } from './app'
import { probeAudio } from './audioProbe'
import { press } from './controls'
import { importBook } from './importBook'

const [FIRST_HZ, HZ_A_SECOND] = [300, 40]

/** Two minutes of a rising tone, whose pitch tells the time. Noise makes the first 50 s bulky. */
function risingTone(...options: string[]) {
  const tone = `0.5*sin(2*PI*(${FIRST_HZ}+${HZ_A_SECOND / 2}*t)*t)+0.2*lt(t,50)*(random(0)-0.5)`
  const input = ['-v', 'error', '-f', 'lavfi', '-i', `aevalsrc='${tone}':s=22050:d=120`]
  const build = (folder) => execFileSync('ffmpeg', [...input, ...options, join(folder, 'a.mp3')])
  return join(cachedFolder([input, options], build), 'a.mp3')
}

/** The pitch that sounds, with the time that the element reports. */
function listen() {
  const audio = window.probedAudio
  if (!audio.analyser) {
    const context = new AudioContext()
    audio.analyser = new AnalyserNode(context, { fftSize: 8192, smoothingTimeConstant: 0 })
    context.createMediaElementSource(audio).connect(audio.analyser).connect(context.destination)
  }
  const levels = new Float32Array(audio.analyser.frequencyBinCount)
  audio.analyser.getFloatFrequencyData(levels)
  const hz = (levels.indexOf(Math.max(...levels)) * audio.analyser.context.sampleRate) / 8192
  return { hz, seconds: audio.currentTime }
}

test('a seek in a VBR MP3 plays the moment that it reports', async ({ page }) => {
  const audio = await probeAudio(page)
  await importBook(page, { audio: [risingTone('-q:a', '4', '-write_xing', '0')] })
  await press(page, 'Play')
  await expect.poll(async () => (await audio()).ms).toBeGreaterThan(200)
  await button(page, 'Forward 30 seconds').click({ clickCount: 2 })
  await expect(async () => {
    const { hz, seconds } = await page.evaluate(listen)
    expect(seconds).toBeGreaterThan(60)
    expect(Math.abs((hz - FIRST_HZ) / HZ_A_SECOND - seconds)).toBeLessThan(0.5)
  }).toPass({ timeout: 15_000 })
})

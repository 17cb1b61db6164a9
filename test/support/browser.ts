import { findChromium } from '../../scripts/findProgram.mjs'

export const PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1024, height: 768 }

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
}

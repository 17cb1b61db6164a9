import { installPackages } from './install.mjs'
import { run } from './run.mjs'

installPackages()
run('node', 'scripts/build-pages.mjs')
// Without a desktop, Expo would stop on failing to open a browser.
const hasDesktop =
  process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY
if (!hasDesktop) process.env.BROWSER ??= 'none'
run('expo', 'start', '--dev-client', '--web', ...process.argv.slice(2))

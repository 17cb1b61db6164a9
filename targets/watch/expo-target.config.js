/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'MargentWatch',
  displayName: 'Margent',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#e0654a' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
}

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

/**
 * The app's own text is English. On an Arabic or Hebrew phone Android would mirror the layout but
 * not the touches, so every slider would run against the finger.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults)
    application.$['android:supportsRtl'] = 'false'
    return manifest
  })

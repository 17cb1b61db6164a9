const { withGradleProperties } = require('expo/config-plugins')

const KEY = 'AsyncStorage_db_size_in_MB'
const CAP_MB = 512

/**
 * AsyncStorage on Android stops at 6 MB unless this property is set.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== 'property' || item.key !== KEY),
      { type: 'property', key: KEY, value: String(CAP_MB) },
    ]
    return gradle
  })

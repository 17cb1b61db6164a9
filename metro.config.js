const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

config.resolver.assetExts.push('epub', 'm4b')

config.resolver.resolveRequest = (context, name, platform) => {
  // The reader library draws into a web view; the browser has an iframe in its place.
  if (name === 'react-native-webview' && platform === 'web') {
    return { type: 'sourceFile', filePath: path.join(__dirname, 'src/platform/WebView.web.tsx') }
  }
  return context.resolveRequest(context, name, platform)
}

module.exports = config

import NetInfo from '@react-native-community/netinfo'

// Left on, the library probes a public address of its own.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const isOnline = async () => (await NetInfo.refresh()).isConnected !== false

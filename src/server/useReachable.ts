import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { useStore } from '@/lib/useStore'
import { unreachableServers, withServer } from './servers'
import { checkStatus } from './session'

const CHECK_EVERY_MS = 5000

/** Whether the server answers. It is asked again and again while the screen is in front. */
export function useReachable(serverId: string) {
  useFocusEffect(
    useCallback(() => {
      // The outcome is noted by withServer.
      const check = () =>
        Promise.allSettled([
          withServer(serverId, (_, { baseUrl }) => checkStatus(baseUrl, CHECK_EVERY_MS)),
        ])
      const timer = setInterval(check, CHECK_EVERY_MS)
      return () => clearInterval(timer)
    }, [serverId]),
  )
  return useStore(unreachableServers, (ids) => !ids.includes(serverId))
}

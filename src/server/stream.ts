import * as v from 'valibot'
import type { AudioFile, Book } from '@/library/model'
import type { AudioAddress } from '@/platform/audio.types'
import { newId } from '@/platform/ids'
import { database } from '@/storage/database'
import { changedOnServer } from './api'
import { withServer } from './servers'
import { trackIndexOf } from './trackPaths'

export interface Stream {
  addressOf(file: AudioFile): AudioAddress
}

/** A server closes a device's last session when that device opens another. */
const device = database.setting('device', v.object({ id: v.optional(v.string(), '') }))

/**
 * The player asks when a streamed book first plays, and again after each failed load, because a
 * server's play session can expire. A Failure is shown as it is, and the place is kept.
 */
export async function openStream({ serverId, serverItemId = '' }: Book): Promise<Stream> {
  if (!device.get().id) await device.update({ id: newId() })
  const uris = await withServer(serverId, (api) => api.openStream(serverItemId, device.get().id))
  return {
    addressOf(file) {
      const uri = uris.at(trackIndexOf(file))
      if (!uri) throw changedOnServer()
      return { uri }
    },
  }
}

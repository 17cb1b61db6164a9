import { childrenOf, readBox, type Box } from '@/importing/audio/mp4/boxes'
import { measureFragment, readDefaults } from '@/importing/audio/mp4/fragments'
import { ticksOfSamples } from '@/importing/audio/mp4/tables'
import type { Track } from '@/importing/audio/mp4/tracks'
import type { ByteSource } from '@/lib/bytes'
import { lastIndexWhere } from '@/lib/numbers'
import { addPacket, indexedPackets, type FindPackets, type Packet } from './mp4Packets'

const LANDMARK_EVERY_SECONDS = 20

/** Finds packets in a fragmented MP4, whose first packets may still be in its plain tables. */
export async function fragmentedPackets(
  source: ByteSource,
  track: Track,
  moov: Box,
  mvex: Box,
): Promise<FindPackets> {
  const defaults = await readDefaults(source, await childrenOf(source, mvex), track)
  const findIndexed = indexedPackets(source, track.tables)
  const indexedTicks = await ticksOfSamples(source, track.tables, track.tables.sampleCount)
  const landmarks = [{ offset: moov.end, tick: indexedTicks }]

  return async (fromTick, toTick) => {
    const found = await findIndexed(fromTick, toTick)
    function take(packet: Packet, tick: number) {
      if (tick + packet.ticks <= fromTick || tick >= toTick) return
      if (found.packets.length === 0) found.startTick = tick
      addPacket(found.packets, packet)
    }

    const before = lastIndexWhere(landmarks.length, (index) => landmarks[index].tick <= fromTick)
    let { offset, tick } = landmarks[Math.max(0, before)]
    let box: Box | undefined
    while (tick < toTick && (box = await readBox(source, offset, source.size))) {
      const sinceLandmark = tick - landmarks[landmarks.length - 1].tick
      if (sinceLandmark >= LANDMARK_EVERY_SECONDS * track.ticksPerSecond) {
        landmarks.push({ offset, tick })
      }
      offset = box.end
      if (box.type !== 'moof' || box.end > source.size) continue
      const listed: Packet[] = []
      await measureFragment(source, box, track, defaults, (packet) => addPacket(listed, packet))
      for (const packet of listed) {
        take(packet, tick)
        tick += packet.ticks
      }
    }
    return found
  }
}

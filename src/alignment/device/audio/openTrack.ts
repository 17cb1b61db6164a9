import { buffered, charsAt } from '@/importing/audio/binary'
import { MP4_START } from '@/importing/audio/readAudioFile'
import type { ByteSource } from '@/lib/bytes'
import { openMp3Track } from './mp3Track'
import { openMp4Track } from './mp4Track'
import type { Track } from './track'

export async function openTrack(file: ByteSource): Promise<Track> {
  const source = buffered(file)
  const isMp4 = MP4_START.test(charsAt(await source.read(0, 8), 0, 8))
  return isMp4 ? openMp4Track(source) : openMp3Track(source)
}

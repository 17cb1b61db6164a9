import type { ByteSource } from '@/lib/bytes'

/**
 * The address at which the audio engine plays a stored file. An engine that seeks a VBR MP3 exactly
 * only inside an MP4 gets the file behind the head that `mp4HeadFor` makes.
 */
export type AudioUriOf = (
  path: string,
  mp4HeadFor: (file: ByteSource) => Promise<Uint8Array<ArrayBuffer> | undefined>,
) => Promise<string>

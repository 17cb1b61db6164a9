/** Whether the audio engine needs, and reads, an ID3 seek table in an MP3 of variable bit rate. */
export type NeedsSeekTable = () => boolean

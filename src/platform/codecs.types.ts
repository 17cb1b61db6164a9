/** Whether this device is known to decode a codec, named as in a MIME type's `codecs`. */
export type CanDecode = (codec: string) => boolean

export const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 }
export const DIRECTORY_HEADER = { signature: 0x02014b50, bytes: 46 }
export const DIRECTORY_END = { signature: 0x06054b50, bytes: 22 }

export const STORED = 0
export const DEFLATED = 8

export interface ZipEntry {
  name: string
  method: number
  needsPassword: boolean
  crc: number
  packedSize: number
  /** Unpacked, as the directory declares it. Reading holds the entry to it. */
  size: number
  headerOffset: number
}

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length)

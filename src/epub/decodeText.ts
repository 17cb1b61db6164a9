export const decodeText = (bytes: Uint8Array) => new TextDecoder().decode(bytes)

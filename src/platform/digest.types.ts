/** The 32 bytes of a SHA-256 digest, computed natively. */
export type Sha256 = (bytes: Uint8Array) => Promise<Uint8Array>

/** A whole file of the app's own as base64. A phone encodes it natively, since Hermes is slow at that. */
export type FileBase64 = (uri: string) => Promise<string>

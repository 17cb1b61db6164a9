/** A whole file of the app's own as base64, encoded outside JavaScript. */
export type FileBase64 = (uri: string) => Promise<string>

/** After a failed request: the app's origin, if `url` answers but a browser may not read it. */
export type BlockedOrigin = (url: string) => Promise<string | undefined>

/** Small records of text. Writes are applied in the order in which they were asked for. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>
  /** The text is null for a record that exists but that the system cannot read. */
  readPrefix(prefix: string): Promise<(readonly [key: string, text: string | null])[]>
  write(key: string, text: string): Promise<void>
  remove(keys: readonly string[]): Promise<void>
}

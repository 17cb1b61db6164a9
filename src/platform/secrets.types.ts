/** Tokens and keys. A name has only letters, digits, dots, dashes and underscores. */
export interface SecretStore {
  read(name: string): Promise<string | undefined>
  write(name: string, secret: string): Promise<void>
  remove(name: string): Promise<void>
}

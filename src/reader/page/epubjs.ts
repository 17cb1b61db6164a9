/** The part of epub.js, which the reader library ships, that lays out one section's document. */
export interface Contents {
  /** A negative length is left to the content. */
  size(width: number, height: number): void
  columns(width: number, height: number, columnWidth: number, gap: number, direction: string): void
  /** Scales a fixed page into a box. */
  fit(width: number, height: number): void
  viewport(size?: { width: number; height: number }): { width?: string; height?: string }
  writingMode(mode?: string): string
  destroy(): void
}

declare const ePub: { Contents: new (document: Document, content: HTMLElement) => Contents }

export function contentsOf(document: Document) {
  const contents = new ePub.Contents(document, document.body)
  // This only stops its listeners, one of which measures every line after each change of size.
  contents.destroy()
  return contents
}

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

export const contentsOf = (document: Document) => new ePub.Contents(document, document.body)

import type { ComponentType } from 'react'
import type { Readable } from '@/lib/store'

export interface HiddenPageEvents {
  onMessage(message: unknown): void
  /** The system ended the page, or could not load it. Nothing more will come from it. */
  onGone(): void
}

export interface HiddenPage {
  /** JSON, in which a value may also be a Uint8Array. */
  post(message: unknown): void
  /** Ends the page and its workers at once, and frees their memory. */
  close(): void
}

/** Unseen web pages, for work that needs a JIT or a browser's decoders. They have no network. */
export interface HiddenPages {
  /** The script reaches the app through `hiddenPageLink`, and must speak first. */
  open(script: string, events: HiddenPageEvents): HiddenPage
  /** False while the system would suspend a page. */
  canRun: Readable<boolean>
  /** Mounted once. */
  Host: ComponentType
}

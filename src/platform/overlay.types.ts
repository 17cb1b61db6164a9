export interface OverlayControl {
  /** Calls `dismiss` on Android's Back or on Escape, newest listener first. Returns the undo. */
  onDismissRequest(dismiss: () => void): () => void
  /** Remembers what has the keyboard's focus. Returns a function that gives it back. */
  keepFocus(): () => void
  /** A ref for an overlay's view, which moves the keyboard's focus there. */
  takeFocus(view: unknown): void
  /** Props that hide the view behind an overlay from keyboard and screen reader. */
  coveredProps: object
}

// Each section has a window of its own, so `instanceof` cannot tell what a node is.
export const isText = (node: Node): node is Text => node.nodeType === Node.TEXT_NODE
export const isElement = (node: Node): node is Element => node.nodeType === Node.ELEMENT_NODE

export const elementAt = (node: Node) => (isElement(node) ? node : node.parentElement)

/** A boundary in a section's tree. With an element, it is that element's own start. */
export interface DomPoint {
  node: Node
  offset: number
}

export function addStyle(document: Document, css: string): HTMLStyleElement {
  const style = document.createElement('style')
  style.textContent = css
  return document.head.appendChild(style)
}

export const prefersReducedMotion = () => matchMedia('(prefers-reduced-motion: reduce)').matches

/** Lets input and painting have a turn. */
export const nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel()
    port1.onmessage = resolve
    port2.postMessage(null)
  })

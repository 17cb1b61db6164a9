import { clamp } from '@/lib/numbers'

const TAP_SCALE = 2.5
const MAX_SCALE = 6

export const ZOOM_CSS = `
dialog { width: 100%; height: 100%; max-width: none; max-height: none; padding: 0; border: 0; background: #141210; }
dialog div { width: 100%; height: 100%; overflow: auto; touch-action: pan-x pan-y; }
dialog img { display: block; object-fit: contain; cursor: zoom-in; }
dialog button { position: fixed; top: 8px; right: 8px; width: 48px; height: 48px; border: 0;
  border-radius: 24px; background: #322f2b; color: #f4f1ea; font: 26px/1 sans-serif; }`

const spread = ([a, b]: Touch[]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)

export const closeZoom = () => document.querySelector('dialog')?.close()

/** Shows a picture over the whole page. A tap or a pinch enlarges it. */
export function zoomPicture(address: string, description: string) {
  const dialog = document.body.appendChild(document.createElement('dialog'))
  const pane = dialog.appendChild(document.createElement('div'))
  const picture = Object.assign(pane.appendChild(new Image()), { src: address, alt: description })
  const close = Object.assign(dialog.appendChild(document.createElement('button')), {
    textContent: '×',
    autofocus: true,
    onclick: () => dialog.close(),
  })
  close.setAttribute('aria-label', 'Close picture')
  dialog.setAttribute('aria-label', 'Picture')
  let scale = 1
  let pinch = { spread: 1, scale }

  /** What lies at (x, y) stays there. */
  function scaleTo(wanted: number, x: number, y: number) {
    const next = clamp(wanted, 1, MAX_SCALE)
    const [left, top] = [pane.scrollLeft + x, pane.scrollTop + y].map((at) => (at * next) / scale)
    scale = next
    picture.style.width = picture.style.height = `${scale * 100}%`
    pane.scrollTo(left - x, top - y)
  }

  picture.onclick = ({ clientX, clientY }) => scaleTo(scale > 1 ? 1 : TAP_SCALE, clientX, clientY)
  pane.addEventListener('touchstart', ({ touches }) => {
    if (touches.length === 2) pinch = { spread: spread([...touches]), scale }
  })
  pane.addEventListener('touchmove', (event) => {
    const [a, b] = [...event.touches]
    if (!b) return
    event.preventDefault()
    const wanted = (pinch.scale * spread([a, b])) / pinch.spread
    scaleTo(wanted, (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2)
  })
  dialog.onclose = () => dialog.remove()
  dialog.showModal()
  scaleTo(1, 0, 0)
}

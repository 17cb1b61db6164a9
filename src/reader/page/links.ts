import { formatCfi, parseCfi } from '@/epub/cfi'
import { isElement, lineOf, type MarkupElement } from '@/epub/markup'
import type { Epub } from '@/epub/openEpub'
import { offsetOfPoint, spanOfCfi, type SectionText } from '@/epub/sectionText'
import { Failure } from '@/lib/failure'
import type { Channel } from '../channel'
import { footnoteTapped, linkTapped, outsideLinkTapped } from '../messages'
import { cfiPointOf } from './domCfi'
import type { Frame } from './frame'
import type { TextOf } from './sectionTexts'

const OUTSIDE = /^(https?:\/\/|mailto:)/i
/** An element with less text than this is the note's label, and the note is its paragraph. */
const LONGEST_LABEL = 12
const LONGEST_NOTE = 4000
const BACK_ARROWS = /[↩↵⏎][\ufe0e\ufe0f]?/g

const paragraphAt = ({ paragraphs }: SectionText, offset: number) =>
  paragraphs.find(({ end }) => end > offset)

function noteText(section: SectionText, steps: number[], offset: number) {
  const element = steps.reduce<MarkupElement | undefined>(
    (parent, step) => parent?.children.filter(isElement)[step / 2 - 1],
    section.root,
  )
  const own = lineOf(element)
  const { start = 0, end = 0 } = paragraphAt(section, offset) ?? {}
  const text = own.length > LONGEST_LABEL ? own : section.text.slice(start, end)
  return text.replace(BACK_ARROWS, '').trim()
}

/** Tells the screen what a tapped link leads to: the outside, a note, or a place in the book. */
export function createLinkFollower(epub: Epub, textOf: TextOf, channel: Channel) {
  /** A mark that a narrator would skip, inside running text; at a note's own start it leads back. */
  async function isNoteMark(frame: Frame, anchor: Element) {
    const section = await textOf(frame.index)
    const point = cfiPointOf(frame.root, { node: anchor, offset: 0 })
    const span = spanOfCfi(section, formatCfi(section.cfiBase, point))
    const labels = `${anchor.getAttribute('epub:type')} ${anchor.getAttribute('role')}`
    if (/noteref/.test(labels)) return true
    if (!span || /backlink/.test(labels) || !anchor.textContent?.trim()) return false
    const before = anchor.ownerDocument.createRange()
    before.selectNodeContents(anchor.closest('p, li, div, td, dd, h1, h2, h3, h4, body') ?? anchor)
    before.setEndBefore(anchor)
    const isLeading = before.toString().trim().length < 2
    return span.end <= span.start && !isLeading && !anchor.textContent.match(BACK_ARROWS)
  }

  return async function follow(frame: Frame, anchor: Element, written: string) {
    const link = written.trim()
    if (OUTSIDE.test(link)) {
      return channel.send(
        outsideLinkTapped,
        link.replace(OUTSIDE, (scheme) => scheme.toLowerCase()),
      )
    }
    const { href, fragment = '' } = epub.resolve(frame.href, link) ?? {}
    if (parseCfi(fragment)) return channel.send(linkTapped, fragment)
    const spineIndex = epub.spine.findIndex((item) => item.href === href)
    if (spineIndex < 0) throw new Failure('This link leads nowhere in the book')

    const section = await textOf(spineIndex)
    const steps = section.anchors.get(fragment)
    const point = { spineIndex, steps: steps ?? section.bodySteps, offset: 0 }
    const cfi = formatCfi(section.cfiBase, point)
    const isNote = steps && (await isNoteMark(frame, anchor))
    const text = isNote ? noteText(section, steps, offsetOfPoint(section, point)) : ''
    if (!text) return channel.send(linkTapped, cfi)
    const cut = text.length > LONGEST_NOTE ? `${text.slice(0, LONGEST_NOTE)}…` : text
    channel.send(footnoteTapped, { cfi, text: cut })
  }
}

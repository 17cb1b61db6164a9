/** A length as declared, without layout. Undefined for `auto`, sums, and in engines without it. */
export function declaredLength(element: Element, property: string) {
  const length = element.computedStyleMap?.().get(property) as Partial<CSSUnitValue> | undefined
  const { value, unit } = length ?? {}
  return typeof value === 'number' ? { value, isPercent: unit === 'percent' } : undefined
}

/** A phone's column, for comparing percentages with pixels. */
const COLUMN_PX = 340

export function declaredPx(element: Element, property: string): number {
  const length = declaredLength(element, property)
  if (!length) return 0
  return length.isPercent ? (length.value * COLUMN_PX) / 100 : length.value
}

const FREE_INSET_PX = 16
const MAX_INSET_PX = 72

/**
 * An indent that does not grow with the text and leaves room for it. Deeper stays deeper, so
 * the steps of a poem keep their order.
 */
export function narrowedInset(element: Element, property: string): string | undefined {
  const px = declaredPx(element, property)
  if (Math.abs(px) < FREE_INSET_PX) return undefined
  const narrowed = Math.min(MAX_INSET_PX, FREE_INSET_PX + (Math.abs(px) - FREE_INSET_PX) / 3)
  return `${property}:${Math.round(Math.sign(px) * narrowed)}px`
}

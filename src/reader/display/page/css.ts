/** iOS before 17 knows the property only with its prefix. */
export const hyphens = (value: string) => [`-webkit-hyphens:${value}`, `hyphens:${value}`]

/** A rule that wins over the publisher's, once it is inside `layered`. */
export const rule = (selector: string, ...declarations: (string | false | undefined)[]) =>
  `${selector}{${declarations
    .filter(Boolean)
    .map((declaration) => `${declaration}!important;`)
    .join('')}}`

/** Important rules of the first layer beat all others in style sheets, however specific. */
export const layered = (rules: string[]) => `@layer display{${rules.join('')}}`

/** Gives elements with equal values the same number in an attribute, for one rule to serve. */
export function tagAlike<Value>(attribute: string, tagged: (readonly [Element, Value])[]) {
  const groups = new Map<string, { selector: string; value: Value; id: string }>()
  for (const [element, value] of tagged) {
    const key = JSON.stringify(value)
    const id = String(groups.size)
    const group = groups.get(key) ?? { selector: `[${attribute}="${id}"]`, value, id }
    groups.set(key, group)
    element.setAttribute(attribute, group.id)
  }
  return [...groups.values()]
}

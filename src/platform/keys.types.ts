/** Props that run a handler for each named key (as in KeyboardEvent.key) while a view has focus. */
export type OnKeys = (handlers: Record<string, (() => void) | undefined>) => object

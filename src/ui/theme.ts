import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { palettes, type Colors } from './tokens'

/** The shell provides the app's palette; a part of a screen may provide its own. */
export const ColorsContext = createContext<Colors>(palettes.dark)

export const useColors = () => use(ColorsContext)

/** A hook for styles that are made once for each palette. */
export function themedStyles<T extends Parameters<typeof StyleSheet.create>[0]>(
  make: (colors: Colors) => T,
) {
  const made = new WeakMap<Colors, T>()
  const stylesFor = (colors: Colors) => {
    const styles = made.get(colors) ?? (StyleSheet.create(make(colors)) as T)
    made.set(colors, styles)
    return styles
  }
  return function useStyles(): T {
    return stylesFor(useColors())
  }
}

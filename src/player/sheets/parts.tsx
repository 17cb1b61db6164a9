import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'

export interface SheetProps {
  open: boolean
  onClose(): void
}

export function Figure({ size, children }: { size: number; children: ReactNode }) {
  return (
    <Text variant="mono" centered fitted style={{ fontSize: size, lineHeight: size * 1.2 }}>
      {children}
    </Text>
  )
}

export const ChipRow = (props: ViewProps) => <View {...props} style={styles.chips} />

/** A slider over the words for its two ends. */
export function Scale({ from, to, children }: { from: string; to: string; children: ReactNode }) {
  return (
    <View>
      {children}
      <View aria-hidden style={styles.ends}>
        {[from, to].map((end) => (
          <Text key={end} variant="mono" color="secondary" style={styles.end}>
            {end}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.sm },
  end: { fontSize: 11 },
})

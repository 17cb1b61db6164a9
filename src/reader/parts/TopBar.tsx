import { StyleSheet, View } from 'react-native'
import { goBack } from '@/ui/goBack'
import { IconButton } from '@/ui/IconButton'
import { Text } from '@/ui/Text'
import { space, TARGET_DP } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'

export type SheetName = 'contents' | 'search' | 'display'

interface Props {
  title: string
  visible: boolean
  onShow(): void
  onOpen(sheet: SheetName): void
}

/** Hidden, it leaves a running head of the same height, so that the text never moves. */
export function TopBar({ title, visible, onShow, onOpen }: Props) {
  if (!visible) {
    return (
      <Touch label="Show the reader’s controls" onPress={onShow} style={styles.bar}>
        <Text variant="overline" color="secondary" centered fitted style={styles.head}>
          {title}
        </Text>
      </Touch>
    )
  }
  return (
    <View style={styles.bar}>
      <IconButton bare icon="arrow-back" label="Back" onPress={goBack} />
      <Text variant="control" role="heading" fitted style={styles.title}>
        {title}
      </Text>
      <IconButton bare icon="search" label="Search the book" onPress={() => onOpen('search')} />
      <IconButton bare icon="toc" size={26} label="Contents" onPress={() => onOpen('contents')} />
      <IconButton bare icon="text-fields" label="Display" onPress={() => onOpen('display')} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    height: TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, fontSize: 15 },
  head: { flex: 1, paddingHorizontal: space.xl },
})

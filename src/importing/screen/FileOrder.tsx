import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatBytes, formatClock } from '@/lib/format'
import { Group } from '@/ui/Group'
import { Icon } from '@/ui/Icon'
import { IconButton } from '@/ui/IconButton'
import { Row } from '@/ui/Row'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { Touch } from '@/ui/Touch'
import type { DraftFile } from '../draft'
import { inNameOrder } from '../order'

/** A book may have thousands of files, and few users look past the first. */
const PAGE_FILES = 40

const MOVES = [
  { icon: 'vertical-align-top', label: 'Move to the start', by: -Infinity },
  { icon: 'arrow-upward', label: 'Move up', by: -1 },
  { icon: 'arrow-downward', label: 'Move down', by: 1 },
  { icon: 'vertical-align-bottom', label: 'Move to the end', by: Infinity },
] as const

interface Props {
  files: DraftFile[]
  onChange(files: DraftFile[]): void
}

export function FileOrder({ files, onChange }: Props) {
  const [shownCount, setShownCount] = useState(PAGE_FILES)
  const [chosen, setChosen] = useState<DraftFile>()
  const [byName] = useState(() => inNameOrder(files))
  const kept = new Set(files)
  const sorted = byName.filter((file) => kept.has(file))
  const isSingle = files.length === 1

  function move(file: DraftFile, to: number) {
    const others = files.filter((other) => other !== file)
    others.splice(Math.max(0, to), 0, file)
    onChange(others)
  }

  return (
    <Group title={isSingle ? 'File' : `Play order · ${files.length} files`}>
      {sorted.some((file, index) => file !== files[index]) && (
        <Row
          icon="sort-by-alpha"
          title="Order by name"
          trailing={null}
          onPress={() => onChange(sorted)}
        />
      )}
      {files.slice(0, shownCount).map((file, index) => (
        <View key={byName.indexOf(file)}>
          {isSingle ? (
            <FileLine file={file} />
          ) : (
            <Touch
              aria-expanded={file === chosen}
              accessibilityHint="Shows ways to move this file"
              onPress={() => setChosen(file === chosen ? undefined : file)}
            >
              <FileLine file={file} place={index + 1} isOpen={file === chosen} />
            </Touch>
          )}
          {file === chosen && !isSingle && (
            <View style={styles.moves}>
              {MOVES.map(({ by, ...look }) => (
                <IconButton
                  key={look.label}
                  {...look}
                  disabled={index === (by < 0 ? 0 : files.length - 1)}
                  onPress={() => move(file, index + by)}
                />
              ))}
              <IconButton
                icon="remove-circle-outline"
                color="accentText"
                label="Leave out this file"
                onPress={() => onChange(files.filter((other) => other !== file))}
              />
            </View>
          )}
        </View>
      ))}
      {files.length > shownCount && (
        <Row
          icon="expand-more"
          title="Show more files"
          trailing={null}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </Group>
  )
}

function FileLine({ file, place, isOpen }: { file: DraftFile; place?: number; isOpen?: boolean }) {
  return (
    <View style={styles.line}>
      {place && (
        <Text variant="mono" color="hint" style={styles.place}>
          {place}
        </Text>
      )}
      <View style={styles.words}>
        <Text variant="control" numberOfLines={2}>
          {file.picked.path}
        </Text>
        <Text variant="small" color={file.cutShort ? 'accentText' : 'secondary'}>
          {formatClock(file.durationMs)} · {formatBytes(file.picked.size)}
          {file.cutShort && ' · incomplete'}
        </Text>
      </View>
      {place && <Icon name={isOpen ? 'expand-less' : 'swap-vert'} color="hint" />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  place: { minWidth: 22 },
  words: { flex: 1, gap: 2 },
  moves: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: space.sm },
})

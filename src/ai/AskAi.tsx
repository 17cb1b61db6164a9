import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Chip } from '@/ui/Chip'
import { Notice } from '@/ui/Notice'
import { Skeleton } from '@/ui/Skeleton'
import { Text } from '@/ui/Text'
import { space } from '@/ui/tokens'
import { useAction } from '@/ui/useAction'
import { notePrompt, textOf, type Material, type NoteTask } from './prompts'
import { ask, useHasProvider } from './provider'

const TASKS: NoteTask[] = ['Summarise', 'Explain']

export function AskAi({ material, onAdd }: { material: Material; onAdd(answer: string): void }) {
  const [open, setOpen] = useState(false)
  const [answer, setAnswer] = useState<string>()
  const { run, busy, failure } = useAction(async (task: NoteTask) => {
    setAnswer(undefined)
    setAnswer(await ask(notePrompt(task, material)))
  })
  if (!useHasProvider()) return null
  if (!open) {
    return (
      <Button kind="outlined" icon="auto-awesome" title="Ask AI" onPress={() => setOpen(true)} />
    )
  }
  return (
    <Card>
      <Text variant="overline">Ask AI</Text>
      <Text variant="detail" color="secondary">
        Only this quote and note are sent to your provider.
      </Text>
      <View style={styles.tasks}>
        {TASKS.map((task) => (
          <Chip
            key={task}
            title={task}
            disabled={busy || textOf(material) === ''}
            onPress={() => run(task)}
          />
        ))}
      </View>
      {busy && <Skeleton height={66} />}
      {failure && <Notice message={failure.message} detail={failure.detail} />}
      {answer && (
        <>
          <Text selectable aria-live="polite">
            {answer}
          </Text>
          <Button
            kind="outlined"
            icon="add"
            title="Add to note"
            onPress={() => {
              onAdd(answer)
              setAnswer(undefined)
            }}
          />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  tasks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
})

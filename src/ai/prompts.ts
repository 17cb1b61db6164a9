import type { Prompt } from './chat'

/** All that is ever sent of a note. */
export interface Material {
  quote?: string
  body: string
}

export const textOf = ({ quote, body }: Material) =>
  [quote && `Quote: ${quote}`, body.trim() && `Note: ${body.trim()}`].filter(Boolean).join('\n')

const PLAINLY = 'Answer in plain text without Markdown, in the language of the material.'

const TASKS = {
  Summarise: 'Summarise this study material in at most three sentences.',
  Explain: 'Explain this study material to a student, briefly and in simple words.',
}
export type NoteTask = keyof typeof TASKS

export const notePrompt = (task: NoteTask, material: Material): Prompt => ({
  instruction: `${TASKS[task]} ${PLAINLY}`,
  text: textOf(material),
})

export const cardsPrompt = (materials: readonly Material[]): Prompt => ({
  instruction:
    'Write one or two flashcards for each numbered item, in its language, using only what it ' +
    'says. Reply with a JSON array and nothing else: ' +
    '[{"item": 1, "front": "a question", "back": "its short answer"}]',
  text: materials.map((material, index) => `${index + 1}.\n${textOf(material)}`).join('\n\n'),
})

export const TEST_PROMPT: Prompt = { instruction: 'Reply with one word.', text: 'Hello' }

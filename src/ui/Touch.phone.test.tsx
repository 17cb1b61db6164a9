import { fireEvent, render, screen } from '@testing-library/react-native'
import { Touch } from './Touch'

jest.unmock('@/platform/doubleTap')

test('the second tap of a double tap presses only the control that took the first', async () => {
  const pressed: string[] = []
  const control = (name: string) => <Touch label={name} onPress={() => pressed.push(name)} />
  await render(
    <>
      {control('Reveal')}
      {control('Good')}
    </>,
  )
  const tap = (name: string, timestamp: number, pageX?: number) =>
    fireEvent(screen.getByRole('button', { name }), 'press', {
      nativeEvent: { timestamp, pageX, pageY: 700 },
    })

  await tap('Reveal', 0, 200)
  await tap('Reveal', 100, 200)
  await tap('Good', 250, 205)
  expect(pressed).toEqual(['Reveal', 'Reveal'])

  await tap('Good', 1000, 205)
  await tap('Reveal', 1100, 100)
  await tap('Good', 1200, undefined)
  expect(pressed.slice(2)).toEqual(['Good', 'Reveal', 'Good'])
})

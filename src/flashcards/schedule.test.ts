import { execFileSync } from 'node:child_process'
import fc from 'fast-check'
import { firstSchedule, GRADES, isDue, localDay, reschedule } from './schedule'

const now = new Date(2027, 0, 31, 23, 30)
const seasoned = { easeFactor: 2.5, intervalDays: 10, dueAt: '2027-01-31', reps: 3 }

test('a new card is due today, and its first interval is 1 day, or 4 for Easy', () => {
  const card = firstSchedule(now)
  expect(isDue(card, localDay(now))).toBe(true)
  expect(GRADES.map((grade) => reschedule(card, grade, now).intervalDays)).toEqual([1, 1, 1, 4])
})

test.each([
  ['Again', { intervalDays: 1, easeFactor: 2.3, dueAt: '2027-02-01', reps: 0 }],
  ['Hard', { intervalDays: 12, easeFactor: 2.35, dueAt: '2027-02-12', reps: 4 }],
  ['Good', { intervalDays: 25, easeFactor: 2.5, dueAt: '2027-02-25', reps: 4 }],
  ['Easy', { intervalDays: 33, easeFactor: 2.5, dueAt: '2027-03-05', reps: 4 }],
])('%s follows its rule', (grade, expected) => {
  expect(reschedule(seasoned, grade, now)).toEqual(expected)
})

test('Good adds a day even at the lowest ease', () => {
  const weak = { ...seasoned, easeFactor: 1.3, intervalDays: 1 }
  expect(reschedule(weak, 'Good', now).intervalDays).toBe(2)
})

test('any run of grades keeps ease from 1.3 up, and whole days in the future', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...GRADES), { maxLength: 80, size: 'max' }), (grades) => {
      let card = firstSchedule(now)
      for (const grade of grades) {
        card = reschedule(card, grade, now)
        expect(card.easeFactor).toBeGreaterThanOrEqual(1.3)
        expect(Number.isInteger(card.intervalDays)).toBe(true)
        expect(isDue(card, localDay(now))).toBe(false)
      }
    }),
    { seed: 7 },
  )
})

test('tomorrow is the next local day on the nights when the clocks change', () => {
  const script = `
    const { localDay } = require('./src/flashcards/schedule')
    const nights = ['2027-03-13T23:30', '2027-11-07T00:30']
    console.log(nights.map((night) => localDay(new Date(night), 1)).join())`
  const env = { ...process.env, TZ: 'America/Los_Angeles' }
  const printed = execFileSync('node_modules/.bin/tsx', ['-e', script], { env })
  expect(printed.toString().trim()).toBe('2027-03-14,2027-11-08')
})

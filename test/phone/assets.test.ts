import { readdirSync } from 'node:fs'

// A release build makes each asset a resource, named without its extension, and fails on a pair.
test('no two of the sample’s files are one resource on Android', () => {
  const names = readdirSync('assets/sample').map((file) =>
    file.toLowerCase().replace(/\.\w+$|\W/g, ''),
  )
  expect(names).toEqual([...new Set(names)])
})

import { createHash } from 'node:crypto'
import * as fc from 'fast-check'
import { CHARACTER_SETS, generateValue } from './generateValue'

function createRandomSource(getNextByte) {
  return { getRandomValues: (bytes) => bytes.map(getNextByte) }
}

function createSeededSource(seed) {
  let byteCount = 0
  return createRandomSource(() => createHash('sha256').update(`${seed}/${byteCount++}`).digest()[0])
}

test('a value has the length and each chosen set, and no other character', async () => {
  const setNames = fc.subarray(Object.keys(CHARACTER_SETS), { minLength: 1 })
  const property = fc.property(fc.nat(), fc.integer({ min: 8, max: 128 }), setNames, (seed, length, names) => {
    const characters = [...generateValue(createSeededSource(seed), length, names)]
    const usedNames = characters.map((character) => names.find((name) => CHARACTER_SETS[name].includes(character)))
    expect(characters).toHaveLength(length)
    expect(new Set(usedNames)).toEqual(new Set(names))
  })
  await fc.assert(property, { seed: 1 })
})

test('equally frequent bytes give equally frequent characters', () => {
  let byteCount = 0
  const random = createRandomSource(() => byteCount++ % 256)
  const digits = Array.from({ length: 20 }, () => generateValue(random, 125, ['digits'])).join('')
  const counts = [...'0123456789'].map((digit) => digits.split(digit).length - 1)
  expect(counts).toEqual([250, 250, 250, 250, 250, 250, 250, 250, 250, 250])
})

test.each([7, 129, 8.5])('the length %d is refused', (length) => {
  expect(() => generateValue(crypto, length, ['digits'])).toThrow(
    `length must be an integer from 8 to 128, got ${length}`
  )
})

test('no character set is refused', () => {
  expect(() => generateValue(crypto, 8, [])).toThrow('setNames must not be empty')
})

import { base64 } from '@scure/base'
import * as fc from 'fast-check'
import { findUsageRestriction } from './algorithms'
import { decodeText, encodeBytes, isDisplayableText } from './encoding'
import { findInputProblems } from './playground'

const INPUT = { operation: 'encrypt', algorithm: 'RSA-OAEP-256', text: 'a', encoding: 'text', signature: '' }

function findProblems(changes, size = 2048) {
  return findInputProblems(base64, { keyType: 'RSA', size, curve: null, operations: [] }, { ...INPUT, ...changes })
}

test.each([
  [2048, 'RSA-OAEP-256', 190],
  [3072, 'RSA-OAEP-256', 318],
  [4096, 'RSA-OAEP', 470],
  [2048, 'RSA1_5', 245],
])('%d bits with %s take %d bytes and no more', (size, algorithm, limit) => {
  expect(findProblems({ algorithm, text: 'a'.repeat(limit) }, size).text).toBeNull()
  expect(findProblems({ algorithm, text: 'a'.repeat(limit + 1) }, size).text).toMatchObject({ type: 'tooLong', limit })
})

test.each([
  ['48 emoji', { text: '🔑'.repeat(48) }, { type: 'tooLong', byteCount: 192, limit: 190 }],
  ['no text', { text: '' }, { type: 'empty' }],
  ['a character outside base64', { encoding: 'base64', text: 'aGk*' }, { type: 'notBase64' }],
  ['truncated base64', { encoding: 'base64', text: 'aGVsbG' }, { type: 'notBase64' }],
  [
    'a short ciphertext',
    { operation: 'decrypt', encoding: 'base64', text: 'aGk=' },
    { type: 'wrongLength', byteCount: 2, limit: 256 },
  ],
  [
    'a message over 64 KB',
    { operation: 'sign', text: 'a'.repeat(65_537) },
    { type: 'tooLong', byteCount: 65_537, limit: 65_536 },
  ],
])('%s is refused', (_description, changes, problem) => {
  expect(findProblems(changes).text).toEqual(problem)
})

test('a signature of the wrong length is refused', () => {
  const { signature } = findProblems({ operation: 'verify', signature: 'aGk' })
  expect(signature).toEqual({ type: 'wrongLength', byteCount: 2, limit: 256 })
})

test.each(['base64', 'base64url'])("%s matches Node's encoding and decodes to the same bytes", async (encoding) => {
  await fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      const text = encodeBytes(base64, bytes, encoding)
      expect(text).toBe(Buffer.from(bytes).toString(encoding))
      expect([...decodeText(base64, ` ${text}\n`, encoding)]).toEqual([...bytes])
    }),
    { seed: 1 }
  )
})

test.each([
  [[0x68, 0x69, 0x0a], true],
  [[0xf0, 0x9f, 0x94, 0x91], true],
  [[0xff, 0xfe], false],
  [[0x68, 0x00], false],
])('the bytes %j are displayable text: %s', (bytes, isExpected) => {
  expect(isDisplayableText(Uint8Array.from(bytes))).toBe(isExpected)
})

test.each([
  [{ enabled: false }, 'decrypt', 'disabled'],
  [{ expires: 999 }, 'sign', 'expired'],
  [{ expires: 999 }, 'decrypt', null],
  [{ notBefore: 1001 }, 'wrapKey', 'notYetActive'],
  [{ notBefore: 1001 }, 'verify', null],
])('at time 1000, the attributes %j restrict %s as %s', (changes, operation, restriction) => {
  const attributes = { enabled: true, notBefore: null, expires: null, ...changes }
  expect(findUsageRestriction(attributes, operation, 1000)).toBe(restriction)
})

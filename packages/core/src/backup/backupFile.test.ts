import { createDecipheriv, pbkdf2Sync } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import * as fc from 'fast-check'
import { cryptoServices } from '../../tests/sampleCloud'
import {
  decodeBackupFile,
  encodeBackupFile,
  isPassphraseLongEnough,
  MAX_BACKUP_FILE_BYTES,
  parseBackupFile,
} from './backupFile'

const PASSPHRASE = 'correct horse café'
const BACKUP = {
  manifest: {
    createdAt: 1_799_000_000_000,
    environment: 'commercial',
    vaultName: 'kv-payments-prod',
    subscriptionId: '11111111-1111-4111-8111-000000000001',
    location: 'westeurope',
    isComplete: true,
  },
  entries: [
    { kind: 'secret', name: 'smtp-password', blob: 'c2VjcmV0' },
    { kind: 'key', name: 'token-signing', blob: 'a2V5' },
    { kind: 'certificate', name: 'api-example-com', blob: 'Y2VydGlmaWNhdGU' },
  ],
}

const readFixture = (name) =>
  new Uint8Array(readFileSync(path.join(__dirname, '../../../../dev/fixtures/backups', name)))
const openFile = async (bytes, passphrase = PASSPHRASE) =>
  decodeBackupFile(cryptoServices, parseBackupFile(bytes), passphrase)
const replaceText = (bytes, pattern, replacement) =>
  new Uint8Array(Buffer.from(Buffer.from(bytes).toString('latin1').replace(pattern, replacement), 'latin1'))

test.each(['v1-plain.keystow', 'v1-encrypted.keystow'])('the released file %s restores', async (name) => {
  expect(await openFile(readFixture(name))).toEqual(BACKUP)
})

test('a plain file round-trips', async () => {
  expect(await openFile(await encodeBackupFile(cryptoServices, BACKUP, null))).toEqual(BACKUP)
})

test("Node's crypto decrypts a file from the documented format alone", async () => {
  const file = Buffer.from(await encodeBackupFile(cryptoServices, BACKUP, PASSPHRASE))
  const bodyOffset = file.indexOf('\n', 'KEYSTOW-BACKUP\n'.length) + 1
  const { encryption } = JSON.parse(file.subarray('KEYSTOW-BACKUP\n'.length, bodyOffset))

  const key = pbkdf2Sync(PASSPHRASE.normalize('NFKC'), Buffer.from(encryption.salt, 'base64'), 600_000, 32, 'sha256')
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(encryption.nonce, 'base64'))
  decipher.setAAD(file.subarray(0, bodyOffset)).setAuthTag(file.subarray(-16))
  const payload = Buffer.concat([decipher.update(file.subarray(bodyOffset, -16)), decipher.final()])

  expect(
    payload
      .toString()
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toEqual([BACKUP.manifest, ...BACKUP.entries])
})

test('an encrypted file shows no vault or item name', async () => {
  const text = Buffer.from(await encodeBackupFile(cryptoServices, BACKUP, PASSPHRASE)).toString('latin1')
  expect(text).not.toMatch(/kv-payments-prod|smtp-password/)
})

test('a passphrase in another Unicode normal form decrypts', async () => {
  expect(await openFile(readFixture('v1-encrypted.keystow'), PASSPHRASE.normalize('NFD'))).toEqual(BACKUP)
})

test('the passphrase length counts characters, not UTF-16 units', () => {
  expect(['🔑'.repeat(11), '🔑'.repeat(12)].map(isPassphraseLongEnough)).toEqual([false, true])
})

test('a wrong passphrase cannot decrypt', async () => {
  await expect(openFile(readFixture('v1-encrypted.keystow'), 'wrong horse battery')).rejects.toMatchObject({
    problem: 'cannotDecrypt',
  })
})

test.each([
  ['an altered header', '{"version":1,', '{"version":1, ', 'cannotDecrypt'],
  ['a truncated body', /.$/s, '', 'cannotDecrypt'],
  ['a newer version', '"version":1', '"version":2', 'newerVersion'],
  ['an extreme iteration count', '600000', '2000000000', 'unsupportedIterations'],
  ['a weak iteration count', '600000', '1000', 'unsupportedIterations'],
  ['a file saved with CRLF', /\n/g, '\r\n', 'damaged'],
  ['another kind of file', 'KEYSTOW-BACKUP', '%PDF-1.7', 'notABackup'],
])('%s is refused', async (_description, pattern, replacement, problem) => {
  await expect(openFile(replaceText(readFixture('v1-encrypted.keystow'), pattern, replacement))).rejects.toMatchObject({
    problem,
  })
})

test('a file over 200 MB is refused', async () => {
  await expect(openFile(new Uint8Array(MAX_BACKUP_FILE_BYTES + 1))).rejects.toMatchObject({ problem: 'tooLarge' })
})

test('a plain file that is truncated anywhere gives a named error', async () => {
  const bytes = readFixture('v1-plain.keystow')
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
    await expect(openFile(bytes.slice(0, length))).rejects.toMatchObject({
      problem: expect.stringMatching(/^(notABackup|damaged)$/),
    })
  })
  await fc.assert(property, { seed: 7 })
})

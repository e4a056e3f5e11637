import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describeImport } from './describeImport'

const RSA_RESULT = {
  outcome: 'accept',
  keyType: 'RSA',
  keySize: 2048,
  spkiSha1: '860F9D588937EB4ED3703410E7F5F24C1B4931C1',
}
const EC_RESULT = {
  outcome: 'accept',
  keyType: 'EC',
  curve: 'P-256',
  spkiSha1: 'DAF58755044A717A0AE5DA8A1D17FE00ACE2AF84',
}

test.each([
  ['keys/rsa-private.jwk.json', RSA_RESULT],
  ['keys/rsa-private.jwks.json', RSA_RESULT],
  ['keys/ec-private.jwk.json', EC_RESULT],
  ['keys/ec-curly-quotes.jwk.txt', EC_RESULT],
  ['keys/rsa-public-only.jwk.json', { outcome: 'reject', errorCode: 'no_private_key' }],
])('%s gives its expected result', async (file, expectedResult) => {
  expect(await describeImport(readFileSync(path.join(__dirname, '../fixtures', file)))).toEqual(expectedResult)
})

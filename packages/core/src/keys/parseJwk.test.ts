import { createPublicKey, generateKeyPairSync } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { base64 } from '@scure/base'
import * as fc from 'fast-check'
import { parseJwk } from './parseJwk'
import { toPublicJwkText, toPublicKeyPem } from './publicKey'

const readFixture = (name) => readFileSync(path.join(__dirname, '../../../../dev/fixtures/keys', name), 'utf8')
const RSA_JWK = JSON.parse(readFixture('rsa-private.jwk.json'))
const EC_JWK = JSON.parse(readFixture('ec-private.jwk.json'))
const RSA_TEXT = JSON.stringify(RSA_JWK)

const parseObject = (object) => parseJwk(base64, JSON.stringify(object))
const generateJwk = (type, options) => generateKeyPairSync(type, options).privateKey.export({ format: 'jwk' })
const mapNumbers = (convert) =>
  Object.fromEntries(Object.entries(RSA_JWK).map(([name, value]) => [name, name === 'kty' ? value : convert(value)]))

describe('accepted input', () => {
  test.each([
    ['a plain JWK', RSA_TEXT],
    ['a key set with one key', JSON.stringify({ keys: [RSA_JWK] })],
    ['an array with one key', JSON.stringify([RSA_JWK])],
    ['an Azure key bundle', JSON.stringify({ key: { ...RSA_JWK, kty: 'RSA-HSM', crv: null } })],
    ['extra fields', JSON.stringify({ ...RSA_JWK, alg: 'RS256', ext: true, kid: 'the “main” key' })],
    [
      'padded standard base64',
      JSON.stringify(mapNumbers((value) => Buffer.from(value, 'base64url').toString('base64'))),
    ],
    [
      'a leading zero byte',
      JSON.stringify(mapNumbers((value) => Buffer.from([0, ...Buffer.from(value, 'base64url')]).toString('base64url'))),
    ],
    ['curly quotes', RSA_TEXT.replace(/"(.*?)"/g, '“$1”')],
    ['single quotes', RSA_TEXT.replaceAll('"', "'")],
    ['wrapped lines', RSA_TEXT.replace(/.{72}/g, '$&\r\n')],
    ['a byte order mark and non-breaking spaces', `\ufeff${RSA_TEXT.replaceAll(':', ':\u00a0')}`],
    ['a type in lower case with spaces', JSON.stringify({ ...RSA_JWK, kty: ' rsa ' })],
    ['UTF-16 read as UTF-8', Buffer.from(`\ufeff${RSA_TEXT}`, 'utf16le').toString()],
    ['a trailing comma', RSA_TEXT.replace('}', ',}')],
    ['a code fence', `\`\`\`json\n${RSA_TEXT}\n\`\`\``],
    ['a JSON string', JSON.stringify(RSA_TEXT)],
    ['exactly 64 KB', RSA_TEXT.padEnd(65_536)],
  ])('%s gives the canonical key', (_description, text) => {
    expect(parseJwk(base64, text).jwk).toEqual(RSA_JWK)
  })

  test.each([
    ['P-256', 'P-256'],
    ['P-384', 'P-384'],
    ['P-521', 'P-521'],
    ['secp256k1', 'P-256K'],
  ])("curve %s gets Azure's name %s", (namedCurve, curve) => {
    const jwk = generateJwk('ec', { namedCurve })
    expect(parseObject(jwk)).toMatchObject({ keyType: 'EC', curve, jwk: { ...jwk, crv: curve } })
  })

  test.each([
    [{}, ['encrypt', 'decrypt', 'sign', 'verify', 'wrapKey', 'unwrapKey']],
    [{ use: 'sig' }, ['sign', 'verify']],
    [{ use: 'enc' }, ['encrypt', 'decrypt', 'wrapKey', 'unwrapKey']],
    [{ key_ops: ['decrypt', 'deriveKey'] }, ['encrypt', 'decrypt']],
  ])('the fields %j preselect the operations %j', (fields, operations) => {
    expect(parseObject({ ...RSA_JWK, ...fields }).operations).toEqual(operations)
  })
})

describe('refused input', () => {
  test.each([
    ['a public key', { kty: 'RSA', n: RSA_JWK.n, e: RSA_JWK.e, d: null }, { errorCode: 'no_private_key' }],
    ['missing numbers', { ...RSA_JWK, q: undefined, qi: '' }, { errorCode: 'missing_fields', fields: ['q', 'qi'] }],
    ['a missing type', { ...RSA_JWK, kty: undefined }, { errorCode: 'missing_fields', fields: ['kty'] }],
    ['a missing curve', { ...EC_JWK, crv: undefined }, { errorCode: 'missing_fields', fields: ['crv'] }],
    [
      'numbers that are not base64',
      { ...RSA_JWK, e: 65537, p: 'a*b' },
      { errorCode: 'invalid_fields', fields: ['e', 'p'] },
    ],
    ['a number of 30 KB', { ...RSA_JWK, n: 'Q'.repeat(40_000) }, { errorCode: 'invalid_fields', fields: ['n'] }],
    ['two keys', { keys: [RSA_JWK, EC_JWK] }, { errorCode: 'multiple_keys', keyCount: 2 }],
    ['an empty key set', { keys: [] }, { errorCode: 'no_key' }],
    ['a symmetric key', { kty: 'oct', k: 'AAAA' }, { errorCode: 'unsupported_key_type' }],
    ['an unknown curve', { ...EC_JWK, crv: 'P-224' }, { errorCode: 'unsupported_curve' }],
    ['the wrong curve', { ...EC_JWK, crv: 'P-384' }, { errorCode: 'inconsistent_key' }],
    ['a private scalar of zero', { ...EC_JWK, d: 'AA' }, { errorCode: 'inconsistent_key' }],
    ['1024 bits', generateJwk('rsa', { modulusLength: 1024 }), { errorCode: 'unsupported_key_size', keySize: 1024 }],
  ])('%s is refused with its cause', (_description, object, rejection) => {
    expect(parseObject(object)).toEqual(rejection)
  })

  test.each([
    ['truncated JSON', RSA_TEXT.slice(0, 900), 'invalid_json'],
    ['two JWKs in a row', `${RSA_TEXT}\n${RSA_TEXT}`, 'multiple_keys'],
    ['PEM', '-----BEGIN PRIVATE KEY-----\nAAAA\n-----END PRIVATE KEY-----', 'pem_not_jwk'],
    ['one byte over 64 KB', RSA_TEXT.padEnd(65_537), 'too_large'],
    ['over 64 KB in fewer characters', '密'.repeat(22_000), 'too_large'],
  ])('%s is refused with its cause', (_description, text, errorCode) => {
    expect(parseJwk(base64, text).errorCode).toBe(errorCode)
  })

  test.each([
    ...['n', 'e', 'd', 'p', 'q', 'dp', 'dq', 'qi'].map((name) => ['RSA', name, RSA_JWK]),
    ...['x', 'y', 'd'].map((name) => ['EC', name, EC_JWK]),
  ])('one changed character in the %s field %s is detected', (_keyType, name, jwk) => {
    const changedValue = (jwk[name].startsWith('B') ? 'C' : 'B') + jwk[name].slice(1)
    expect(parseObject({ ...jwk, [name]: changedValue })).toEqual({ errorCode: 'inconsistent_key' })
  })

  test('any value in any field gives a result and no exception', async () => {
    const fieldName = fc.constantFrom('kty', 'crv', 'n', 'd', 'p', 'x', 'keys', 'key', 'key_ops', 'use')
    await fc.assert(
      fc.property(fc.constantFrom(RSA_JWK, EC_JWK, {}), fieldName, fc.jsonValue(), (jwk, name, value) => {
        expect(parseObject({ ...jwk, [name]: value })).toBeInstanceOf(Object)
      }),
      { seed: 1, numRuns: 100 }
    )
  })
})

describe.each([
  ['RSA', RSA_JWK],
  ...['P-256', 'P-384', 'P-521', 'secp256k1'].map((namedCurve) => [namedCurve, generateJwk('ec', { namedCurve })]),
])('the public half of a %s key', (_name, privateJwk) => {
  const expectedPem = createPublicKey({ key: privateJwk, format: 'jwk' }).export({ type: 'spki', format: 'pem' })
  const { kty, n, e, crv, x, y } = parseObject(privateJwk).jwk

  test("is the same PEM as Node's", () => {
    expect(toPublicKeyPem({ kty, n, e, crv, x, y })).toBe(expectedPem)
  })

  test('is a JWK that Node reads', () => {
    const key = JSON.parse(toPublicJwkText({ kty, n, e, crv, x, y }, 'https://a.vault.azure.net/keys/b/1'))
    expect(createPublicKey({ key, format: 'jwk' }).export({ type: 'spki', format: 'pem' })).toBe(expectedPem)
  })
})

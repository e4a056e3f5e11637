import { constants, publicEncrypt, verify } from 'node:crypto'
import { base64 } from '@scure/base'
import { createSampleCloud } from '../../tests/sampleCloud'
import { getAlgorithms, getAvailableOperations } from './algorithms'
import { runPlayground } from './playground'
import { toPublicKeyPem } from './publicKey'

const TEXT = 'héllo 🔑'
const ATTRIBUTES = { enabled: true, notBefore: null, expires: null, tags: {} }
const RSA_KEYS = [
  ['RSA', 2048],
  ['RSA-HSM', 3072],
  ['RSA', 4096],
]
const EC_KEYS = [
  ['EC', 'P-256', 'ES256'],
  ['EC-HSM', 'P-384', 'ES384'],
  ['EC', 'P-521', 'ES512'],
  ['EC', 'P-256K', 'ES256K'],
]
const SIGNATURE_CASES = [
  ...RSA_KEYS.flatMap((key) => ['RS256', 'RS384', 'RS512', 'PS256', 'PS384', 'PS512'].map((name) => [...key, name])),
  ...EC_KEYS,
]
const ENCRYPTION_CASES = RSA_KEYS.flatMap((key) => ['RSA-OAEP-256', 'RSA-OAEP', 'RSA1_5'].map((name) => [...key, name]))

const { cloud, api, getAddress } = createSampleCloud()
const vault = getAddress('kv-payments-prod')
const keys = new Map()

/** Each key is generated once, because a large RSA key takes up to seconds. */
async function getKey(keyType, strength) {
  const name = `${keyType}-${strength}`
  const input = { ...ATTRIBUTES, name, keyType, size: strength, curve: strength }
  if (!keys.has(name)) keys.set(name, await api.keys.create(vault, input))
  return keys.get(name)
}

function runOperation(key, operation, algorithm, input, signature = '') {
  const [text, encoding] = typeof input === 'string' ? [input, 'text'] : [base64.encode(input), 'base64']
  return runPlayground({ api, vault, crypto, base64 }, key, { operation, algorithm, text, encoding, signature })
}

const decodeUtf8 = ({ bytes }) => new TextDecoder().decode(bytes)

afterEach(() => cloud.faults.clear())

describe.each(ENCRYPTION_CASES)('%s %d with %s', (keyType, size, algorithm) => {
  test.each([
    ['encrypt', 'decrypt'],
    ['wrapKey', 'unwrapKey'],
  ])('%s and %s round-trip', async (operation, inverseOperation) => {
    const key = await getKey(keyType, size)
    const { bytes } = await runOperation(key, operation, algorithm, TEXT)
    expect(decodeUtf8(await runOperation(key, inverseOperation, algorithm, bytes))).toBe('héllo 🔑')
  })

  test("decrypts what Node's crypto encrypts with the exported public key", async () => {
    const key = await getKey(keyType, size)
    const padding = algorithm === 'RSA1_5' ? constants.RSA_PKCS1_PADDING : constants.RSA_PKCS1_OAEP_PADDING
    const oaepHash = algorithm === 'RSA-OAEP-256' ? 'sha256' : 'sha1'
    const ciphertext = publicEncrypt({ key: toPublicKeyPem(key.publicKey), padding, oaepHash }, Buffer.from(TEXT))
    expect(decodeUtf8(await runOperation(key, 'decrypt', algorithm, ciphertext))).toBe('héllo 🔑')
  })
})

describe.each(SIGNATURE_CASES)('%s %s with %s', (keyType, strength, algorithm) => {
  let key
  let signature
  beforeAll(async () => {
    key = await getKey(keyType, strength)
    signature = (await runOperation(key, 'sign', algorithm, TEXT)).bytes
  })

  test('sign and verify round-trip', async () => {
    expect((await runOperation(key, 'verify', algorithm, TEXT, base64.encode(signature))).isValid).toBe(true)
  })

  test('a changed message does not verify', async () => {
    expect((await runOperation(key, 'verify', algorithm, 'hello', base64.encode(signature))).isValid).toBe(false)
  })

  test("Node's crypto verifies the signature with the exported public key", () => {
    const publicKey = {
      key: toPublicKeyPem(key.publicKey),
      dsaEncoding: 'ieee-p1363',
      ...(algorithm.startsWith('PS') && {
        padding: constants.RSA_PKCS1_PSS_PADDING,
        saltLength: constants.RSA_PSS_SALTLEN_DIGEST,
      }),
    }
    expect(verify(`sha${algorithm.slice(2, 5)}`, Buffer.from(TEXT), publicKey, signature)).toBe(true)
  })
})

test('signing returns the digest of the message', async () => {
  const { digest } = await runOperation(await getKey('EC', 'P-256'), 'sign', 'ES256', 'abc')
  expect(Buffer.from(digest).toString('hex')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad')
})

test('a changed ciphertext fails to decrypt', async () => {
  const key = await getKey('RSA', 2048)
  const { bytes } = await runOperation(key, 'encrypt', 'RSA-OAEP-256', TEXT)
  bytes[100] ^= 1
  expect(await runOperation(key, 'decrypt', 'RSA-OAEP-256', bytes)).toEqual({ type: 'decryptionFailure' })
})

test('RSA1_5 refuses a block without its padding', async () => {
  const key = await getKey('RSA', 2048)
  const publicKey = { key: toPublicKeyPem(key.publicKey), padding: constants.RSA_NO_PADDING }
  const ciphertext = publicEncrypt(publicKey, Buffer.alloc(256, 1))
  expect(await runOperation(key, 'decrypt', 'RSA1_5', ciphertext)).toEqual({ type: 'decryptionFailure' })
})

test.each([
  ['RSA', 2048, 'RS256', 256],
  ['RSA', 2048, 'PS256', 256],
  ['EC', 'P-256', 'ES256', 64],
])('%s %s with %s finds arbitrary bytes to be no signature', async (keyType, strength, algorithm, byteCount) => {
  const signature = base64.encode(new Uint8Array(byteCount).fill(0xff))
  expect((await runOperation(await getKey(keyType, strength), 'verify', algorithm, TEXT, signature)).isValid).toBe(
    false
  )
})

test('after a rotation, only the version that encrypted can decrypt', async () => {
  const oldVersion = await getKey('RSA', 2048)
  const { bytes } = await runOperation(oldVersion, 'encrypt', 'RSA-OAEP', TEXT)
  const newVersion = await api.keys.rotate(vault, 'RSA-2048')

  expect((await runOperation(newVersion, 'decrypt', 'RSA-OAEP', bytes)).type).toBe('decryptionFailure')
  expect((await runOperation(oldVersion, 'decrypt', 'RSA-OAEP', bytes)).type).toBe('plaintext')
})

test.each(['serverError', 'unreachable'])('the fault %s does not claim an unknown outcome', async (type) => {
  const key = await getKey('EC', 'P-256')
  cloud.faults.add({ type })
  await expect(runOperation(key, 'sign', 'ES256', TEXT)).rejects.toMatchObject({ details: { isOutcomeUnknown: false } })
})

test.each([
  ['card-data-encryption', ['encrypt', 'decrypt', 'wrapKey', 'unwrapKey']],
  ['ledger-signing', ['sign', 'verify']],
  ['settlement-wrapping', []],
])('the sample key %s offers the operations %j', async (name, operations) => {
  expect(getAvailableOperations(await api.keys.get(vault, { name }))).toEqual(operations)
})

test.each(EC_KEYS)('%s %s signs only with %s', async (keyType, curve, algorithm) => {
  expect(getAlgorithms(await getKey(keyType, curve), 'sign')).toEqual([algorithm])
})

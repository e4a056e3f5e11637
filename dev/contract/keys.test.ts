import { createPublicKey } from 'node:crypto'
import { CryptographyClient, KeyClient } from '@azure/keyvault-keys'
import { collectPages } from '@keystow/core'
import { toPublicJwkText, toPublicKeyPem } from '@keystow/core/keys'
import { verifyWithEc } from '@keystow/fake-cloud/keys/ellipticCurves'
import { verifyWithRsa } from '@keystow/fake-cloud/keys/rsaOperations'
import EC_JWK from '../fixtures/keys/ec-private.jwk.json'
import RSA_JWK from '../fixtures/keys/rsa-private.jwk.json'
import { createReplayApi, RECORDED_VAULT, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

const NEW_KEY = { operations: ['sign', 'verify'], enabled: true, notBefore: 1e12, expires: 4e12, tags: { a: 'b' } }
const ANY_KEY = { name: 'any', version: '1' }
const DIGEST = Buffer.alloc(32, 7)

describe('requests', () => {
  test('every request that manages a key is valid under the OpenAPI documents', async () => {
    const { api, getAddress, findProblems } = createSampleCloud()
    const vault = getAddress('kv-payments-prod')
    const policy = { rotateAfterCreate: 'P3M', rotateBeforeExpiry: null, expiryTime: 'P1Y', notifyBefore: 'P30D' }

    await api.keys.create(vault, { ...NEW_KEY, name: 'rsa', keyType: 'RSA-HSM', size: 2048 })
    await api.keys.import(vault, { ...NEW_KEY, name: 'imported-rsa', jwk: RSA_JWK, isHsm: true })
    await api.keys.import(vault, { ...NEW_KEY, name: 'imported-ec', jwk: EC_JWK, isHsm: false })
    const { metadata } = await api.keys.create(vault, { ...NEW_KEY, name: 'ec', keyType: 'EC', curve: 'P-521' })
    await api.keys.get(vault, { name: 'ec' })
    await api.keys.get(vault, metadata)
    await api.keys.setOperations(vault, metadata, ['verify'])
    await api.keys.setRotationPolicy(vault, 'ec', policy)
    await api.keys.setRotationPolicy(vault, 'ec', { ...policy, rotateAfterCreate: null, rotateBeforeExpiry: 'P7D' })
    await api.keys.setRotationPolicy(vault, 'ec', { ...policy, expiryTime: null, notifyBefore: null })
    await api.keys.getRotationPolicy(vault, 'ec')
    await api.keys.rotate(vault, 'ec')
    await api.items.update(vault, metadata, { enabled: false })
    await collectPages(api.items.listVersions(vault, metadata))
    await api.items.delete(vault, metadata)

    expect(findProblems()).toEqual([])
  })

  test('every cryptographic request is valid under the OpenAPI documents', async () => {
    const { api, getAddress, findProblems } = createSampleCloud()
    const vault = getAddress('kv-payments-dev')
    const { metadata } = await api.keys.get(vault, { name: 'test-encryption' })
    const runOperation = (operation, algorithm, value) =>
      api.keys.runOperation(vault, metadata, { operation, algorithm, value })
    const digest = DIGEST.toString('base64url')

    await runOperation('decrypt', 'RSA-OAEP-256', await runOperation('encrypt', 'RSA-OAEP-256', 'aGk'))
    await runOperation('unwrapKey', 'RSA1_5', await runOperation('wrapKey', 'RSA1_5', 'aGk'))
    const signature = await runOperation('sign', 'PS256', digest)
    await api.keys.verify(vault, metadata, { algorithm: 'PS256', digest, signature })

    expect(findProblems()).toEqual([])
  })
})

describe('recorded responses', () => {
  const replayKey = (name, index) => createReplayApi([readRecording(name)[index]]).keys

  test.each([
    ['keys/lifecycle', 0, { keyType: 'RSA', size: 2048, curve: null, metadata: { name: 'key1-000004' } }],
    ['keys/lifecycle', 42, { keyType: 'EC', size: null, curve: 'P-521' }],
    ['keys/lifecycle', 45, { keyType: 'RSA-HSM', size: 4096, operations: ['import'] }],
    ['keys/disabled-get', 1, { operations: ['verify'], metadata: { enabled: false, expires: 1_567_128_012_000 } }],
    ['keys/rotation', 3, { metadata: { version: '3ecfd1e55da049639b001c445c7dc9cc', expires: 1_788_884_463_000 } }],
    ['keys/delete-recover', 4, { keyType: 'RSA', size: 2048 }],
  ])('%s, exchange %d, parses to its key', async (name, index, expectedKey) => {
    expect(await replayKey(name, index).get(RECORDED_VAULT, ANY_KEY)).toMatchObject(expectedKey)
  })

  test.each([
    [
      'keys/rotation',
      2,
      { rotateAfterCreate: 'P15D', rotateBeforeExpiry: null, expiryTime: 'P30D', notifyBefore: 'P7D' },
    ],
    [
      'keys/rotation-default',
      1,
      { rotateAfterCreate: null, rotateBeforeExpiry: null, expiryTime: null, notifyBefore: 'P30D' },
    ],
  ])('%s, exchange %d, parses to its policy', async (name, index, expectedPolicy) => {
    expect(await replayKey(name, index).getRotationPolicy(RECORDED_VAULT, 'any')).toEqual(expectedPolicy)
  })

  test.each([
    ['keys/lifecycle', 4, 'decrypt', 'abcdef'],
    ['keys/unwrap', 1, 'unwrapKey', '5063e6aaa845f15'],
  ])('%s, exchange %d, parses to the output of %s', async (name, index, operation, expectedStart) => {
    const parameters = { operation, algorithm: 'RSA-OAEP', value: 'AA' }
    const value = await replayKey(name, index).runOperation(RECORDED_VAULT, ANY_KEY, parameters)
    expect(Buffer.from(value, 'base64url').toString()).toMatch(new RegExp(`^${expectedStart}`))
  })

  test.each([
    ['keys/sign-rsa', verifyWithRsa],
    ['keys/sign-ec', verifyWithEc],
  ])("the fake's algorithm accepts Azure's signature in %s", async (name, verifySignature) => {
    const { publicKey } = await replayKey(name, 0).get(RECORDED_VAULT, ANY_KEY)
    const { requestBody, responseBody } = readRecording(name).at(-1)
    const [digest, signature] = [requestBody, responseBody].map(({ value }) => Buffer.from(value, 'base64url'))
    expect(verifySignature(publicKey, requestBody.alg, digest, signature)).toBe(true)
  })

  test.each([0, 41, 42, 45])(
    'the public key of keys/lifecycle, exchange %d, exports as the same standard key in PEM and JWK',
    async (index) => {
      const { publicKey } = await replayKey('keys/lifecycle', index).get(RECORDED_VAULT, ANY_KEY)
      const expectedJwk = createPublicKey(toPublicKeyPem(publicKey)).export({ format: 'jwk' })
      expect(JSON.parse(toPublicJwkText(publicKey, 'uri'))).toEqual({ ...expectedJwk, kid: 'uri' })
    }
  )
})

describe("Microsoft's client on the fake", () => {
  function createClients(vaultName) {
    const { getAddress, credential, sdkOptions } = createSampleCloud()
    return {
      client: new KeyClient(getAddress(vaultName).vaultUri, credential, sdkOptions),
      createCryptographyClient: (key) => new CryptographyClient(key, credential, sdkOptions),
    }
  }

  test('creates, updates and reads a key', async () => {
    const { client } = createClients('kv-payments-prod')
    const { properties } = await client.createEcKey('sdk', { curve: 'P-384', hsm: true })
    await client.updateKeyProperties('sdk', properties.version, { keyOps: ['verify'], tags: { a: 'b' } })

    expect(await client.getKey('sdk')).toMatchObject({
      keyType: 'EC-HSM',
      keyOperations: ['verify'],
      key: { crv: 'P-384' },
      properties: { tags: { a: 'b' } },
    })
  })

  test('imports a key', async () => {
    const [x, y, d] = [EC_JWK.x, EC_JWK.y, EC_JWK.d].map((value) => Buffer.from(value, 'base64url'))
    const { key } = await createClients('kv-payments-dev').client.importKey('sdk', { kty: 'EC', crv: 'P-256', x, y, d })
    expect(Buffer.from(key.x).toString('base64url')).toBe('uAiJXbCif1zkBmjhPZOzuxbEU8HIR3xaEk-yJ6b5D4A')
  })

  test('sets and reads a rotation policy', async () => {
    const { client } = createClients('kv-identity-prod')
    const policy = { expiresIn: 'P6M', lifetimeActions: [{ action: 'Rotate', timeBeforeExpiry: 'P10D' }] }
    await client.updateKeyRotationPolicy('token-signing', policy)
    expect(await client.getKeyRotationPolicy('token-signing')).toMatchObject(policy)
  })

  test('rotates a key', async () => {
    const { client } = createClients('kv-identity-prod')
    await client.rotateKey('token-signing')
    expect(await Array.fromAsync(client.listPropertiesOfKeyVersions('token-signing'))).toHaveLength(3)
  })

  test('decrypts what it encrypted locally', async () => {
    const { client, createCryptographyClient } = createClients('kv-payments-dev')
    const cryptography = createCryptographyClient(await client.getKey('test-encryption'))
    const { result: ciphertext } = await cryptography.encrypt({ algorithm: 'RSA-OAEP', plaintext: Buffer.from('hi') })
    const { result } = await cryptography.decrypt({ algorithm: 'RSA-OAEP', ciphertext })
    expect(Buffer.from(result).toString()).toBe('hi')
  })

  test('signs and verifies with the current version', async () => {
    const cryptography = createClients('kv-identity-prod').client.getCryptographyClient('token-signing')
    const { result: signature } = await cryptography.sign('ES256', DIGEST)
    expect((await cryptography.verify('ES256', DIGEST, signature)).result).toBe(true)
  })
})

import { SecretClient } from '@azure/keyvault-secrets'
import { collectPages } from '@keystow/core'
import { findRequestProblems } from './support/openApi'
import { createReplayApi, RECORDED_VAULT, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

const SECRET_INPUT = {
  name: 'contract',
  value: 'a',
  contentType: 'text/plain',
  enabled: true,
  notBefore: 1e12,
  expires: 4e12,
  tags: { a: 'b' },
}

describe('requests', () => {
  test('every secret and shared item request is valid under the OpenAPI documents', async () => {
    const { api, getAddress, findProblems } = createSampleCloud()
    const vault = getAddress('kv-payments-dev')

    const secret = await api.secrets.set(vault, SECRET_INPUT)
    await api.secrets.getValue(vault, { name: 'contract' })
    await api.secrets.getValue(vault, secret)
    await api.items.update(vault, { kind: 'secret', name: 'contract' }, { enabled: false, expires: 5e12, tags: {} })
    await collectPages(api.items.listVersions(vault, secret))
    await api.items.delete(vault, secret)
    await api.items.recover(vault, secret)
    await api.items.delete(vault, secret)
    await api.items.purge(vault, secret)
    for (const kind of ['secret', 'key', 'certificate']) {
      await collectPages(api.items.list(getAddress('kv-payments-prod'), kind))
      await collectPages(api.items.listDeleted(vault, kind))
    }

    expect(findProblems()).toEqual([])
  })

  test.each([
    ['an unknown property', { value: 'a', content_type: 'b' }],
    ['a missing property', {}],
    ['a wrong type', { value: 'a', attributes: { exp: '2030-01-01' } }],
  ])('the check reports %s', (_description, body) => {
    const url = new URL('https://example.vault.azure.net/secrets/a?api-version=7.5')
    expect(findRequestProblems({ method: 'PUT', url, bodyText: JSON.stringify(body) })).toHaveLength(1)
  })
})

describe('recorded responses', () => {
  test('a secret parses to its value and metadata', async () => {
    const api = createReplayApi([readRecording('secrets/crud')[3]])

    expect(await api.secrets.getValue(RECORDED_VAULT, { name: 'any' })).toMatchObject({
      value: 'crud_secret_value',
      metadata: {
        name: 'livekvtestcrud-secretca0e2fa4',
        version: '1e3d6ca12b104ed8963110188c9310c4',
        contentType: 'password',
        notBefore: 1_422_864_000_000,
        expires: 2_527_401_600_000,
        tags: { foo: 'created tag' },
      },
    })
  })

  test('a deleted secret parses to its purge date', async () => {
    const api = createReplayApi([readRecording('secrets/crud')[5]])

    expect(await api.items.delete(RECORDED_VAULT, { kind: 'secret', name: 'any' })).toMatchObject({
      deletedAt: 1_707_334_237_000,
      scheduledPurgeAt: 1_707_939_037_000,
      isPurgeable: true,
    })
  })

  test('an empty value stays empty', async () => {
    const api = createReplayApi(readRecording('secrets/empty-value'))
    expect((await api.secrets.getValue(RECORDED_VAULT, { name: 'any' })).value).toBe('')
  })

  test('a missing name has no version', async () => {
    const api = createReplayApi(readRecording('secrets/versions-of-missing-name'))
    expect(await api.items.findAnyVersion(RECORDED_VAULT, { kind: 'secret', name: 'any' })).toBeNull()
  })

  test.each([
    ['403-managed-secret', 'managed'],
    ['403-rbac-new-vault', 'forbidden'],
    ['403-secret-disabled', 'disabled'],
    ['404-secret', 'notFound'],
    ['409-being-deleted', 'operationInProgress'],
    ['409-deleted-but-recoverable', 'deletedNameConflict'],
    ['400-bad-backup', 'badRequest'],
  ])('%s becomes the error kind %s', async (name, kind) => {
    const api = createReplayApi(readRecording(`errors/${name}`).slice(-1))
    await expect(api.secrets.getValue(RECORDED_VAULT, { name: 'any' })).rejects.toMatchObject({ kind })
  })
})

describe("Microsoft's client on the fake", () => {
  function createSecretClient(vaultName) {
    const { getAddress, credential, sdkOptions } = createSampleCloud()
    return new SecretClient(getAddress(vaultName).vaultUri, credential, sdkOptions)
  }

  test('sets, updates and reads a secret', async () => {
    const client = createSecretClient('kv-payments-dev')
    const { properties } = await client.setSecret('sdk', 'value', { contentType: 'text/plain', tags: { a: 'b' } })
    await client.updateSecretProperties('sdk', properties.version, { expiresOn: new Date('2035-01-01Z') })

    expect(await client.getSecret('sdk')).toMatchObject({
      value: 'value',
      properties: { contentType: 'text/plain', tags: { a: 'b' }, expiresOn: new Date('2035-01-01Z') },
    })
  })

  test('pages through 60 versions', async () => {
    const versions = await Array.fromAsync(
      createSecretClient('kv-payments-prod').listPropertiesOfSecretVersions('gateway-api-key')
    )
    expect(new Set(versions.map(({ version }) => version)).size).toBe(60)
  })

  test('deletes and recovers a secret', async () => {
    const client = createSecretClient('kv-payments-dev')
    await (await client.beginDeleteSecret('feature-flags', { intervalInMs: 1 })).pollUntilDone()
    await expect(client.getSecret('feature-flags')).rejects.toMatchObject({ statusCode: 404, code: 'SecretNotFound' })

    await (await client.beginRecoverDeletedSecret('feature-flags', { intervalInMs: 1 })).pollUntilDone()
    expect((await client.getSecret('feature-flags')).properties.contentType).toBe('application/json')
  })

  test('purges a deleted secret', async () => {
    const client = createSecretClient('kv-payments-dev')
    await client.purgeDeletedSecret('load-test-token')
    expect((await Array.fromAsync(client.listDeletedSecrets())).map(({ name }) => name)).toEqual([
      'staging-db-connection',
    ])
  })
})

import { CertificateClient } from '@azure/keyvault-certificates'
import { KeyClient } from '@azure/keyvault-keys'
import { SecretClient } from '@azure/keyvault-secrets'
import { createReplayApi, RECORDED_VAULT, readRecording } from './support/recordings'
import { createSampleCloud } from './support/sampleCloud'

const SAMPLES = [
  { kind: 'secret', vaultName: 'kv-payments-prod', name: 'smtp-password', Client: SecretClient, typeName: 'Secret' },
  { kind: 'key', vaultName: 'kv-identity-prod', name: 'token-signing', Client: KeyClient, typeName: 'Key' },
  {
    kind: 'certificate',
    vaultName: 'kv-payments-prod',
    name: 'api-example-com',
    Client: CertificateClient,
    typeName: 'Certificate',
  },
]

/** The sample vaults have purge protection, so the name is freed directly. */
function removeItem({ state }, { vaultName, name }) {
  for (const items of Object.values(state.vaults.get(vaultName).items)) items.delete(name)
}

test.each(SAMPLES)('the requests that back up and restore a $kind are valid', async (sample) => {
  const { api, cloud, getAddress, findProblems } = createSampleCloud()
  const vault = getAddress(sample.vaultName)

  const blob = await api.items.backUp(vault, sample)
  removeItem(cloud, sample)
  await api.items.restore(vault, sample.kind, blob)

  expect(findProblems()).toEqual([])
})

test.each(SAMPLES)("Microsoft's client backs up and restores a $kind on the fake", async (sample) => {
  const { cloud, getAddress, credential, sdkOptions } = createSampleCloud()
  const client = new sample.Client(getAddress(sample.vaultName).vaultUri, credential, sdkOptions)

  const blob = await client[`backup${sample.typeName}`](sample.name)
  removeItem(cloud, sample)

  expect((await client[`restore${sample.typeName}Backup`](blob)).name).toBe(sample.name)
})

test('a recorded restore gives a conflict and then the item', async () => {
  const api = createReplayApi(readRecording('secrets/backup-restore').slice(-2))

  await expect(api.items.restore(RECORDED_VAULT, 'secret', 'blob')).rejects.toMatchObject({ kind: 'conflict' })
  expect((await api.items.restore(RECORDED_VAULT, 'secret', 'blob')).name).toBe('livekvtestsecbak4b1c2c47')
})
